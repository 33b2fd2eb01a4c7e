import { tapButtons } from '../support/buttons';
import { openSample } from '../support/containers';
import { pickDate, submitSheet } from '../support/itemForm';
import { openRecentObject, seedObject } from '../support/objectEditor';
import { defineScene } from './defineScene';

const RUNNING = { isAnimated: true };

// A Friday, so that the sample sessions fill the week.
defineScene.beforeEach(({ page }) =>
  page.clock.setSystemTime('2027-01-08T09:41:00Z'),
);

defineScene('empty', async ({ app, captureScreen }) => {
  await seedObject(app, { typeId: 'timelog', title: 'Reading' });
  await openRecentObject(app, 'Reading');
  await captureScreen('empty');
});

defineScene('totals and sessions', async ({ app, page, captureScreen }) => {
  await app.loadSampleData();
  await openSample(app, 'Studio', 'Kiln hours');
  await page.getByRole('radio', { name: 'Month' }).tap();
  await captureScreen('month');

  await page.getByRole('radio', { name: 'Range' }).tap();
  await captureScreen('range');

  await page.getByRole('button', { name: /^7 Jan:/ }).tap();
  await captureScreen('day');

  await page.getByRole('radio', { name: 'Week' }).tap();
  await page.getByRole('button', { name: '09:10 to 10:40' }).tap();
  await pickDate(page, 'End time', 'time', '14:00');
  await page.getByRole('button', { name: 'Save' }).tap();
  await captureScreen('overlap');

  await page.getByRole('button', { name: 'Close' }).tap();
  await submitSheet(page, 'Discard');
  await page.getByRole('button', { name: 'Start', exact: true }).tap();
  await page.getByRole('button', { name: 'to now' }).tap();
  await pickDate(page, 'Start time', 'time', '08:17');
  await submitSheet(page);
  await page.getByRole('textbox', { name: 'Title' }).scrollIntoViewIfNeeded();
  await captureScreen('running', RUNNING);

  await page.getByRole('button', { name: 'Back' }).tap();
  await page.getByRole('button', { name: 'Stop Kiln hours' }).waitFor();
  await captureScreen('home', RUNNING);

  await page.getByRole('button', { name: '1 timelog' }).tap();
  await page.getByText('1 timelog in Studio').waitFor();
  await captureScreen('list', RUNNING);
});

defineScene('all timelogs', async ({ app, page, captureScreen }) => {
  await app.loadSampleData();
  await tapButtons(page, 'Studio', '1 timelog');
  await page.getByRole('button', { name: /^This month.*min/ }).waitFor();
  await captureScreen('month-total');

  await tapButtons(page, 'This month');
  await page.getByRole('heading', { name: 'By timelog' }).waitFor();
  await captureScreen('all-timelogs');

  await tapButtons(page, 'Previous month', 'Previous month');
  await captureScreen('all-timelogs-empty');
});
