import type { AppDriver } from './support/AppDriver';
import { tapButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { openRecentObject } from './support/objectEditor';
import { getCell, seedTable } from './support/table';

test.beforeEach(async ({ app }) => {
  await seedTable(app, [
    ['Logo', 24, 80],
    ['Site', 32, 80],
    ['Tags', 9, 90],
  ]);
  await openRecentObject(app, 'Invoices');
});

async function reopenAfterReload(app: AppDriver) {
  await tapButton(app.page, 'Back');
  await expect(app.page.getByRole('textbox', { name: 'Title' })).toBeHidden();
  // Reads queue behind writes, so this waits for the last save.
  await app.evaluate(({ services }) =>
    services.universeService.listUniverses(),
  );
  await app.reload();
  await openRecentObject(app, 'Invoices');
}

test('stores a row that is typed from cell to cell', async ({ app, page }) => {
  await tapButton(page, 'Add row');
  await page.getByRole('textbox', { name: 'Edit Job' }).waitFor();
  await page.keyboard.type('Cups');
  await tapButton(page, 'Next cell');
  await page.keyboard.type('12.5');
  await tapButton(page, 'Next cell');
  await page.keyboard.type('100');

  await reopenAfterReload(app);

  await expect(page.getByLabel(', row 4:')).toContainText([
    'Cups',
    '12.5',
    '€100',
    '€1,250',
  ]);
});

test('undoes the typing in a cell as one step', async ({ page }) => {
  await getCell(page, 'Hours', 1).tap();
  await getCell(page, 'Hours', 1).tap();
  await page.getByRole('textbox', { name: 'Edit Hours' }).fill('1');
  await page.keyboard.type('00\n');
  await expect(getCell(page, 'Amount', 1)).toHaveText('€8,000');

  await tapButton(page, 'Undo');

  await expect(getCell(page, 'Amount', 1)).toHaveText('€1,920');
});

test('stores a formula that is built from chips', async ({ app, page }) => {
  await tapButton(page, 'Column');
  await page.getByRole('radio', { name: 'Formula' }).tap();
  const sheet = page.getByRole('dialog');
  for (const name of ['SUM', 'Hours', ',', 'Rate']) {
    await sheet.getByText(name, { exact: true }).tap();
  }
  await tapButton(page, 'Add');
  await expect(sheet).toBeHidden();

  await reopenAfterReload(app);

  await expect(getCell(page, 'Column 8', 1)).toHaveText('104');
});

test('stores a column width that is dragged', async ({ app, page, touch }) => {
  await getCell(page, 'Hours', 1).tap();

  await touch.swipe(page.getByRole('slider'), { x: 300, y: 140 });
  await expect(page.getByRole('slider')).not.toHaveAttribute(
    'aria-valuenow',
    '66',
  );
  await reopenAfterReload(app);

  expect(
    (await getCell(page, 'Hours', 1).boundingBox())?.width,
  ).toBeGreaterThan(150);
});

test('stores a row that is dragged to the end', async ({
  app,
  page,
  touch,
}) => {
  await getCell(page, 'Job', 1).tap();

  await touch.swipe(page.getByLabel('Reorder row'), getCell(page, 'Job', 3));
  await expect(getCell(page, 'Job', 3)).toHaveText('Logo');
  await reopenAfterReload(app);

  await expect(page.getByLabel('Job, row')).toHaveText([
    'Site',
    'Tags',
    'Logo',
  ]);
});

test('stores a sort and a filter on a formula column', async ({
  app,
  page,
}) => {
  await tapButton(page, /^Amount column/);
  await tapButton(page, 'Sort descending');
  await expect(getCell(page, 'Job', 1)).toHaveText('Site');
  await tapButton(page, 'Filter');
  await page.getByRole('textbox', { name: 'Value' }).fill('1000');
  await tapButton(page, 'Apply filter');

  await reopenAfterReload(app);

  await expect(page.getByLabel('Job, row')).toHaveText(['Site', 'Logo']);
});

test('pastes a block at a long-pressed cell', async ({ app, page, touch }) => {
  await app.evaluate(({ platform }) =>
    platform.clipboard.writeText('1\t10\n2\t20'),
  );

  await touch.longPress(getCell(page, 'Hours', 3));
  await tapButton(page, 'Paste');

  await expect(page.getByLabel('Amount, row')).toHaveText([
    '€1,920',
    '€2,560',
    '€10',
    '€40',
  ]);
});

test('shows an edit that is made in the opened row', async ({ page }) => {
  await getCell(page, 'Job', 1).tap();
  await tapButton(page, 'Open row');

  await page.getByRole('textbox', { name: 'Hours' }).fill('2');
  await tapButton(page, 'Back');

  await expect(getCell(page, 'Amount', 1)).toHaveText('€160');
});
