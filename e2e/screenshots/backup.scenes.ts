import { chooseBackup, shareExport } from '../support/backups';
import { tapButtons } from '../support/buttons';
import { openQueryMode, runQuery } from '../support/runQuery';
import { seedUniverse } from '../support/seedUniverse';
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

defineScene('backup progress', async ({ app, page, captureScreen }) => {
  await seedUniverse(app, 'Archive', 2);
  await app.openTab('Settings');
  await tapButtons(page, 'Export', 'Archive');
  const { buffer } = await shareExport(page);
  // A real export or restore would complete before the capture.
  await app.evaluate(({ services: { exportService, restoreService } }) => {
    const progress = { completedCount: 4500, totalCount: 12_000 };
    exportService.shareExport = (_request, options) =>
      new Promise(() => options?.onProgress?.(progress));
    restoreService.runRestore = (_plan, _name, options) =>
      new Promise(() => options?.onProgress?.(progress));
  });
  await tapButtons(page, 'Share');
  await captureScreen('export-progress');

  await tapButtons(page, 'Close', /^Back$/, 'Restore from backup');
  await captureScreen('restore');
  await chooseBackup(page, buffer);
  await tapButtons(page, /^Restore$/);
  await captureScreen('restore-progress');
});
