import { FieldsDriver } from './support/FieldsDriver';
import { expect, test } from './support/fixtures';

let driver: FieldsDriver;

test.beforeEach(async ({ app }) => {
  driver = await FieldsDriver.seedUniverse(app);
});

test('a new type is stored without a Save button', async () => {
  await driver.openUniverse();
  await driver.getButton('New type').tap();

  await driver.getInput('Type name').pressSequentially('Task force');
  await driver.restartApp();
  await driver.openUniverse();

  await expect(driver.getButton('Task force: 0')).toBeVisible();
});

test('an untouched new type is discarded', async ({ app }) => {
  await driver.openUniverse();
  await driver.getButton('New type').tap();
  await driver.getInput('Type name').waitFor();

  await driver.getButton('Back').tap();

  expect(
    await app.evaluate(({ services }) =>
      services.customTypeService.listAllTypes(),
    ),
  ).toMatchObject([{ name: 'Client' }]);
});

test('leaving a type that has a field but no name asks first', async ({
  page,
}) => {
  await driver.openUniverse();
  await driver.getButton('New type').tap();
  await driver.addField('Price', 'Number');

  await driver.getButton('Back').tap();

  await expect(page.getByText('Discard this type?')).toBeVisible();
});

test('discarding a duplicate name keeps the earlier one', async ({ page }) => {
  await driver.openTypeEditor();
  await driver.getInput('Type name').clear();
  await driver.getInput('Type name').pressSequentially('Task');

  await driver.getButton('Back').tap();
  await driver.getButton('Discard').tap();

  await expect(page.getByRole('heading', { name: 'Client' })).toBeVisible();
});

test('a dragged field keeps its new position', async ({ page, touch }) => {
  const firstHandle = page.getByRole('button', { name: /^Reorder/ }).first();
  await driver.openTypeEditor();

  await touch.drag(
    driver.getButton('Reorder Hourly rate'),
    driver.getButton('Reorder Contact'),
  );
  await expect(firstHandle).toHaveAccessibleName('Reorder Hourly rate');
  await driver.restartApp();
  await driver.openTypeEditor();

  await expect(firstHandle).toHaveAccessibleName('Reorder Hourly rate');
});

test('a renamed option shows in the object that is open', async ({ page }) => {
  await driver.openTypeEditor();

  await driver.getButton('Actions for Stage').tap();
  await driver.getButton('Edit options').tap();
  await driver.getButton('Active').tap();
  await driver.getInput('Option name').fill('Current');
  await driver.getButton('Save').tap();
  await driver.getButton('Done').tap();
  await driver.getButton('Back').tap();

  await expect(page.getByRole('combobox', { name: 'Stage' })).toHaveValue(
    'Current',
  );
});

test('a number field changed to select keeps its value', async ({ page }) => {
  await driver.openTypeEditor();

  await driver.getButton('Kind of Hourly rate: Number').tap();
  await driver.getRadio('Select').tap();
  await driver.restartApp();
  await driver.openObject('Kiln Ceramics');

  await expect(page.getByRole('combobox', { name: 'Hourly rate' })).toHaveValue(
    '80',
  );
});

test('deleting a field that has values asks first', async ({ page }) => {
  await driver.openTypeEditor();

  await driver.getButton('Actions for Stage').tap();
  await driver.getButton('Delete field').tap();

  await expect(page.getByText('removed from 2 objects')).toBeVisible();
});

test('Undo restores a deleted type with its objects', async () => {
  await driver.openTypeEditor();
  await driver.getButton('More actions').tap();
  await driver.getButton('Delete type').tap();
  await driver.getButton('Delete').tap();
  await driver.getButton('New type').waitFor();
  await expect(driver.getButton('Client: 2')).toHaveCount(0);

  await driver.getButton('Undo').tap();

  await expect(driver.getButton('Client: 2')).toBeVisible();
});
