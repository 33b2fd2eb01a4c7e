import { chooseBackup, shareExport } from './support/backups';
import { expect, test } from './support/fixtures';
import { chooseEditorAction } from './support/objectEditor';

test('a backup from the universe menu restores as a universe whose objects export', async ({
  app,
  page,
  touch,
}) => {
  await app.loadSampleData();
  await app.setEntitlement('full');
  await touch.longPress(page.getByText('Studio', { exact: true }));
  await page.getByRole('button', { name: 'Export or back up' }).tap();
  const { buffer } = await shareExport(page);
  await page.getByRole('button', { name: 'Close' }).tap();

  await app.openTab('Settings');
  await page.getByRole('button', { name: 'Restore from backup' }).tap();
  await chooseBackup(page, buffer);
  await page.getByRole('button', { name: 'Restore', exact: true }).tap();
  await expect(page.getByText(/now in “Studio copy”/)).toBeVisible();

  await page.getByRole('button', { name: 'Open universe' }).tap();
  await page
    .getByRole('button', { name: /Kiln|Launch|Send/ })
    .first()
    .tap();
  await chooseEditorAction(app, 'Export or share');
  await page.getByRole('radio', { name: /CSV/ }).tap();
  expect((await shareExport(page)).name).toMatch(/\.csv$/);
});
