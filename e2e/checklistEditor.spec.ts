import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import {
  createChecklistBody,
  openRecentObject,
  seedObject,
} from './support/objectEditor';

test.beforeEach(async ({ app }) => {
  await seedObject(app, {
    typeId: 'checklist',
    title: 'Shopping',
    body: createChecklistBody(['Rice', 'Tea']),
  });
  await openRecentObject(app, 'Shopping');
});

async function readItemsAfterReload(app: AppDriver) {
  const { page } = app;
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeHidden();
  await app.reload();
  await openRecentObject(app, 'Shopping');
  const inputs = await page.getByRole('textbox', { name: 'Item' }).all();
  return Promise.all(inputs.map(input => input.inputValue()));
}

test('Return adds the next item, and ends the list on an empty one', async ({
  app,
  page,
}) => {
  await page.getByRole('button', { name: 'Add item' }).tap();

  await page.keyboard.type('Salt\nOil\n\n');

  expect(await readItemsAfterReload(app)).toEqual([
    'Rice',
    'Tea',
    'Salt',
    'Oil',
  ]);
});

test('Backspace removes an empty item and continues in the previous one', async ({
  app,
  page,
}) => {
  await page.getByRole('button', { name: 'Add item' }).tap();

  await page.keyboard.press('Backspace');
  await page.keyboard.type('pot');

  expect(await readItemsAfterReload(app)).toEqual(['Rice', 'Teapot']);
});

test('pasted lines become items', async ({ app, page }) => {
  await page.getByRole('button', { name: 'Add item' }).tap();
  await page.context().grantPermissions(['clipboard-write']);
  await page.evaluate(() => navigator.clipboard.writeText('- Salt\n\n- Oil\n'));

  await page.keyboard.press('ControlOrMeta+V');

  expect(await readItemsAfterReload(app)).toEqual([
    'Rice',
    'Tea',
    'Salt',
    'Oil',
  ]);
});

test('deletes the item that is being edited', async ({ app, page }) => {
  await page.getByRole('textbox', { name: 'Item 1' }).tap();

  await page.getByRole('button', { name: 'Delete Rice' }).tap();

  expect(await readItemsAfterReload(app)).toEqual(['Tea']);
});

test('dragging reorders the items', async ({ app, page, touch }) => {
  await touch.drag(
    page.getByRole('button', { name: 'Reorder Rice' }),
    page.getByRole('button', { name: 'Add item' }),
  );
  await expect(page.getByTestId('lifted-item')).toBeHidden();

  expect(await readItemsAfterReload(app)).toEqual(['Tea', 'Rice']);
});

test('a tick survives a reload without leaving the editor', async ({
  app,
  page,
}) => {
  await page.getByRole('checkbox', { name: 'Tea' }).tap();

  await app.reload();

  await openRecentObject(app, 'Shopping');
  await expect(page.getByRole('checkbox', { name: 'Tea' })).toBeChecked();
});
