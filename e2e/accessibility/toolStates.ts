import { AutomationDriver } from '../support/AutomationDriver';
import { tapButtons } from '../support/buttons';
import { openQueryMode, runQuery } from '../support/runQuery';
import { chooseTrigger } from '../support/triggers';
import { closeModal, type StateOpeners } from './scanStates';

export const SEARCH_STATES: StateOpeners = {
  Search: async ({ app, page }) => {
    await app.loadSampleData();
    await app.openTab('Search');
    return page.getByRole('heading', { name: 'Saved queries' });
  },
  'Search: text results': async ({ page }) => {
    await page.getByRole('searchbox').fill('glaze');
    return page.getByRole('button', { name: 'Glaze tests' });
  },
  'Search: example queries': async ({ app, page }) => {
    await openQueryMode(app);
    return page.getByRole('heading', { name: 'Try a query' });
  },
  'Search: query error': async ({ app, page }) => {
    await runQuery(app, 'SELEC task');
    return page.getByRole('alert');
  },
  'Search: query results': async ({ app, page }) => {
    await runQuery(app, "SELECT task WHERE status = 'done' LIMIT 5");
    return page.getByRole('button', { name: 'File VAT return' });
  },
};

export const AUTOMATION_STATES: StateOpeners = {
  Automations: async ({ app, page }) => {
    await app.openTab('Automations');
    return page.getByRole('button', { name: 'Run Clip to journal' });
  },
  AutomationEditor: async ({ app, page }) => {
    await new AutomationDriver(app).openAutomation('Wrap up the day');
    return page.getByRole('button', { name: 'Add step' });
  },
  'AutomationEditor: step form': async ({ page }) => {
    await page.getByText('Append to Markdown', { exact: true }).tap();
    return page.getByRole('dialog').getByRole('textbox');
  },
  'AutomationEditor: step picker': async ({ page }) => {
    await closeModal(page);
    await tapButtons(page, 'Add step');
    return page.getByRole('searchbox', { name: 'Search steps' });
  },
  'AutomationEditor: schedule form': async ({ page }) => {
    await closeModal(page);
    await chooseTrigger(page, 'Schedule');
    return page.getByRole('radio', { name: /^Weekly$/ });
  },
  'AutomationEditor: result sheet': async ({ app, page }) => {
    await closeModal(page);
    await tapButtons(page, /^Run$/);
    return new AutomationDriver(app).getOutput();
  },
  AutomationRuns: async ({ page }) => {
    await closeModal(page);
    await tapButtons(page, 'Run history');
    return page.getByRole('heading', { name: 'Run history' });
  },
};
