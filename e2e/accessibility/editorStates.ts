import type { Page } from '@playwright/test';
import { tapButtons } from '../support/buttons';
import { openSearchResult } from '../support/calendar';
import { getPin, waitForMap } from '../support/map';
import { ScoreDriver } from '../support/ScoreDriver';
import { getCell } from '../support/table';
import { closeModal, type StateOpeners } from './scanStates';

/** Leaves the open editor for Search, and opens the sample object `title`. */
async function openObject(page: Page, title: string) {
  await tapButtons(page, /^Back$/);
  // Earlier results stay until the next ones load, and could move during the tap.
  await page.getByRole('searchbox').fill('zzz');
  await page.getByText('No results').waitFor();
  await page.getByRole('searchbox').fill(title);
  await tapButtons(page, title);
}

export const DOCUMENT_EDITOR_STATES: StateOpeners = {
  task: async ({ app, page }) => {
    await openSearchResult(app, 'Send logo concepts');
    return page.getByRole('radio', { name: 'Doing' });
  },
  note: async ({ page }) => {
    await openObject(page, 'Glaze tests');
    return page.frameLocator('iframe').getByRole('textbox');
  },
  markdown: async ({ page }) => {
    await openObject(page, 'Studio handbook');
    return page.frameLocator('iframe').getByRole('textbox');
  },
  'markdown: reading view': async ({ page }) => {
    await page.getByRole('radio', { name: 'Read' }).tap();
    return page.frameLocator('iframe').getByRole('heading');
  },
  'markdown: links sheet': async ({ page }) => {
    await tapButtons(page, 'Links');
    return page.getByRole('button', { name: 'Add link' });
  },
  text: async ({ page }) => {
    await closeModal(page);
    await openObject(page, 'Address for the taxi');
    return page.getByRole('textbox', { name: 'Text' });
  },
  checklist: async ({ page }) => {
    await openObject(page, 'Logo handoff');
    return page.getByRole('checkbox');
  },
  list: async ({ page }) => {
    await openObject(page, 'Before we go');
    return page.getByRole('button', { name: 'Buy rail pass' });
  },
  record: async ({ page }) => {
    await openObject(page, 'Ryokan in Kyoto');
    return page.getByRole('button', { name: 'Add field' });
  },
  'record: new field dialog': async ({ page }) => {
    await tapButtons(page, 'Add field');
    return page.getByRole('radio', { name: 'Number' });
  },
  custom: async ({ page }) => {
    await closeModal(page, 'Cancel');
    await openObject(page, 'Kiln Ceramics');
    return page.getByRole('button', { name: 'Edit type' });
  },
  keyvalue: async ({ page }) => {
    await openObject(page, 'Trip essentials');
    return page.getByRole('button', { name: 'Copy Booking code' });
  },
  'keyvalue: pair form': async ({ page }) => {
    await tapButtons(page, 'Add pair');
    return page.getByRole('textbox', { name: 'Value' });
  },
  event: async ({ page }) => {
    await closeModal(page);
    await openObject(page, 'Kiln logo review');
    return page.getByRole('button', { name: 'Reminder' });
  },
  timeline: async ({ page }) => {
    await openObject(page, 'Milestones');
    return page.getByRole('button', { name: 'hands together' });
  },
  timelog: async ({ page }) => {
    await openObject(page, 'Kiln hours');
    return page.getByRole('radio', { name: 'Month' });
  },
  location: async ({ page }) => {
    await openObject(page, 'Hakone');
    await waitForMap(page);
    return page.getByRole('button', { name: 'Choose on map' });
  },
};

export const CANVAS_EDITOR_STATES: StateOpeners = {
  board: async ({ app, page }) => {
    await openSearchResult(app, 'Client work');
    return page.getByRole('button', { name: 'Kiln colour palette' });
  },
  table: async ({ page }) => {
    await openObject(page, 'Invoices');
    await getCell(page, 'Amount', 1).tap();
    return page.getByRole('button', { name: 'Edit Amount' });
  },
  'table: formula form': async ({ page }) => {
    await tapButtons(page, 'Edit Amount');
    return page.getByRole('button', { name: /^Save$/ });
  },
  'table: filter sheet': async ({ page }) => {
    await closeModal(page);
    await tapButtons(page, 'Filter');
    return page.getByRole('button', { name: 'Apply filter' });
  },
  hierarchy: async ({ page }) => {
    await closeModal(page);
    await openObject(page, 'Kiln rebrand');
    await tapButtons(page, 'Send logo concepts · level');
    return page.getByRole('button', { name: 'Relation' });
  },
  calendar: async ({ page }) => {
    await openObject(page, 'Studio calendar');
    return page.getByRole('button', { name: 'Kiln logo review' });
  },
  diagram: async ({ page }) => {
    await openObject(page, 'Project flow');
    return page.getByRole('button', { name: 'Shapes and connectors' });
  },
  'diagram: shape list': async ({ page }) => {
    await tapButtons(page, 'Shapes and connectors');
    return page.getByRole('button', { name: 'Diamond' });
  },
  layout: async ({ page }) => {
    await closeModal(page);
    await openObject(page, 'Kiln moodboard');
    return page.getByRole('button', { name: 'Mark sketches' });
  },
  grid: async ({ page }) => {
    await openObject(page, 'Trip at a glance');
    return page.getByRole('button', { name: 'Lake cruise' });
  },
  drawing: async ({ page }) => {
    await openObject(page, 'Mark sketches');
    return page.getByRole('radio', { name: 'Pink' });
  },
  image: async ({ page }) => {
    await openObject(page, 'Stoneware set');
    return page.getByRole('button', { name: 'Crop' });
  },
  score: async ({ page }) => {
    await openObject(page, 'Minuet in G');
    await new ScoreDriver(page).waitForStaves();
    return page.getByRole('button', { name: 'Note names' });
  },
  map: async ({ page }) => {
    await openObject(page, 'Spring route');
    return getPin(page, 'Kyoto');
  },
};
