import { chooseBackup, shareExport } from '../support/backups';
import { openQueryMode, runQuery } from '../support/runQuery';
import { defineScene } from './defineScene';

defineScene('export and restore', async ({ app, page, captureScreen }) => {
  await app.loadSampleData();
  await app.setEntitlement('full');
  await app.openTab('Settings');
  await captureScreen('settings');
  await page.getByRole('button', { name: /Export/ }).tap();
  await captureScreen('export');
  await page.getByRole('button', { name: /Studio/ }).tap();
  const { buffer } = await shareExport(page);
  await page.getByRole('button', { name: 'Save to a file' }).tap();
  await page.getByText(/Saved as/).waitFor();
  await captureScreen('export-saved');
  await page.getByRole('button', { name: 'Close' }).tap();
  await page.getByRole('button', { name: 'Back', exact: true }).tap();

  await page.getByRole('button', { name: 'Restore from backup' }).tap();
  await chooseBackup(page, buffer.subarray(0, 1000));
  await page.getByText('Nothing was restored').waitFor();
  await captureScreen('restore-error');
  await chooseBackup(page, buffer);
  await page.getByText('In this file').waitFor();
  await captureScreen('restore-preview');
  await page.getByRole('button', { name: 'Restore', exact: true }).tap();
  await page.getByText('Restore complete').waitFor();
  await captureScreen('restore-result');
});

defineScene(
  'no universes, and query results',
  async ({ app, page, captureScreen }) => {
    await app.openTab('Settings');
    await page.getByRole('button', { name: /Export/ }).tap();
    await captureScreen('export-empty');
    await app.loadSampleData();
    await openQueryMode(app);
    await runQuery(app, 'SELECT task ORDER BY due');
    await page.getByRole('button', { name: 'Export results' }).tap();
    await captureScreen('export-query');
  },
);
