import { expect, test } from './support/fixtures';
import {
  chooseEditorAction,
  openRecentObject,
  seedObject,
} from './support/objectEditor';

test.beforeEach(async ({ app }) => {
  await seedObject(app, { typeId: 'text', title: 'Shopping' });
  await openRecentObject(app, 'Shopping');
});

test('text typed just before going back survives a reload', async ({
  app,
  page,
}) => {
  const input = page.getByRole('textbox', { name: 'Text' });
  await input.tap();
  await page.keyboard.type('buy lentils');

  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(input).toBeHidden();
  await app.reload();

  await openRecentObject(app, 'Shopping');
  await expect(input).toHaveValue('buy lentils');
});

test('Return in the title continues in the text', async ({ page }) => {
  await page.getByRole('textbox', { name: 'Title' }).tap();

  await page.keyboard.type(' list\nrice');

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(
    'Shopping list',
  );
  await expect(page.getByRole('textbox', { name: 'Text' })).toHaveValue('rice');
});

test('a version restored from History can be undone', async ({ app, page }) => {
  const input = page.getByRole('textbox', { name: 'Text' });
  await input.fill('buy lentils');
  await chooseEditorAction(app, 'History');
  await page.getByRole('button', { name: 'Earliest version' }).tap();
  await page.getByRole('button', { name: 'Restore' }).tap();
  await expect(input).toHaveValue('');

  await page.getByRole('button', { name: 'Undo' }).tap();

  await expect(input).toHaveValue('buy lentils');
});
