import { tapButtons } from '../support/buttons';
import { openQueryMode, runQuery } from '../support/runQuery';
import { defineScene } from './defineScene';

defineScene('without data', async ({ app, captureScreen }) => {
  await app.openTab('Search');
  await captureScreen('first-run');
  await openQueryMode(app);
  await captureScreen('query-no-universe');
});

defineScene('text mode', async ({ app, page, captureScreen }) => {
  await app.loadSampleData();
  await app.openTab('Search');
  const searchField = page.getByRole('searchbox');
  await searchField.fill('glaze');
  await searchField.press('Enter');
  await captureScreen('text-results');
  await searchField.fill('h');
  await captureScreen('text-one-letter');
  await page.getByRole('button', { name: 'Universe: All universes' }).tap();
  await page.getByRole('radio', { name: 'Studio' }).tap();
  await searchField.fill('rail pass');
  await captureScreen('text-no-results');
  await searchField.press('Enter');
  await searchField.fill('');
  await captureScreen('at-rest');
  await page.getByRole('button', { name: 'Edit', exact: true }).tap();
  await captureScreen('saved-queries-editing');
});

defineScene('query mode', async ({ app, page, captureScreen }) => {
  await app.loadSampleData();
  await openQueryMode(app);
  await captureScreen('query-empty');
  await runQuery(app, 'SELEC task');
  await captureScreen('query-error');
  await runQuery(app, 'SELECT record WHERE amount > 5000');
  await captureScreen('query-no-results');
  await runQuery(app, "SELECT task\nWHERE status = 'open'\nORDER BY due");
  await captureScreen('query-results');
  await page.getByRole('button', { name: 'Save query' }).tap();
  await captureScreen('query-save');
});

defineScene('long text', async ({ app, page, captureScreen }) => {
  await app.loadSampleData();
  await app.openTab('Search');
  await page.getByRole('searchbox').fill('a');
  await captureScreen('text-many-types');
  await runQuery(
    app,
    "SELECT * WHERE (status != 'done' AND due <= today+30) OR title CONTAINS '京都 café' ORDER BY amount DESC",
  );
  await captureScreen('query-long');
  await runQuery(app, 'SELECT client WHERE "Day rate" >= 400 AND stage =');
  await captureScreen('query-incomplete');
});

defineScene('search dialogs', async ({ app, page, captureScreen }) => {
  await app.loadSampleData();
  await app.openTab('Search');
  await tapButtons(page, 'Universe: All universes');
  await captureScreen('choose-universe');
  await page.getByRole('radio', { name: 'Studio' }).tap();
  await tapButtons(page, /^Edit$/, 'Rename');
  await captureScreen('query-rename');
});
