import { FieldsDriver } from './support/FieldsDriver';
import { expect, test } from './support/fixtures';

let driver: FieldsDriver;

test.beforeEach(async ({ app }) => {
  driver = await FieldsDriver.seedUniverse(app);
});

async function reopenObject(title: string) {
  await driver.restartApp();
  await driver.openObject(title);
}

test('ticking a task stores the status Done', async ({ page }) => {
  await driver.openObject('Send logo concepts');

  await page.getByRole('checkbox', { name: 'Done', exact: true }).tap();
  await reopenObject('Send logo concepts');

  await expect(driver.getRadio('Done')).toBeChecked();
});

test('a due date keeps the picked day and time', async ({ page }) => {
  await driver.openObject('Send logo concepts');

  await driver.getButton('Due: Empty').tap();
  await driver.getButton(/^Date/).tap();
  await page.getByLabel('Picker date').fill('2099-03-05');
  await driver.getButton('OK').tap();
  await driver.getButton(/^Time/).tap();
  await page.getByLabel('Picker time').fill('14:30');
  await driver.getButton('OK').tap();
  await reopenObject('Send logo concepts');

  await expect(driver.getButton('Due: 5 Mar 2099, 14:30')).toBeVisible();
});

test('a negative decimal is typed one key at a time', async () => {
  await driver.openObject('Kiln Ceramics');

  await driver.getInput('Hourly rate').clear();
  await driver.getInput('Hourly rate').pressSequentially('-10.050');
  await reopenObject('Kiln Ceramics');

  await expect(driver.getInput('Hourly rate')).toHaveValue('-10.05');
});

test('text in a number field is kept and flagged', async ({ page }) => {
  await driver.openObject('Kiln Ceramics');

  await driver.getInput('Hourly rate').fill('ask Tom');
  await reopenObject('Kiln Ceramics');

  await expect(driver.getInput('Hourly rate')).toHaveValue('ask Tom');
  await expect(page.getByText('Kept, but not as a number')).toBeVisible();
});

test('a select field stores the chosen option', async ({ page }) => {
  await driver.openObject('Kiln Ceramics');

  await page.getByRole('combobox', { name: 'Stage' }).selectOption('Past');
  await reopenObject('Kiln Ceramics');

  await expect(page.getByRole('combobox', { name: 'Stage' })).toHaveValue(
    'Past',
  );
});

test('a link that replaces a deleted target opens its object', async ({
  page,
}) => {
  await driver.openObject('Fernway Books');

  await driver.getButton('Brief: Deleted object').tap();
  await page.getByRole('dialog').getByText('Solaris').tap();
  await driver.getButton('Brief: Solaris').waitFor();
  await reopenObject('Fernway Books');
  await driver.getButton('Brief: Solaris').tap();

  await expect(driver.getInput('Title')).toHaveValue('Solaris');
});

test('an extra field can be called "constructor"', async () => {
  await driver.openObject('Sci-fi');

  await driver.addField('constructor', 'Text');
  await driver.waitForModalsToClose();
  await driver.getInput('constructor').fill('Brunel');
  await reopenObject('Sci-fi');

  await expect(driver.getInput('constructor')).toHaveValue('Brunel');
});

test('the extra field name "__proto__" is refused', async ({ page }) => {
  await driver.openObject('Sci-fi');

  await driver.addField('__proto__', 'Text');

  await expect(page.getByText('“__proto__” is reserved.')).toBeVisible();
});

test('a renamed extra field keeps its value', async () => {
  await driver.openObject('Solaris');

  await driver.getButton('Actions for year').tap();
  await driver.getButton('Rename field').tap();
  await driver.getInput('Field name').fill('Released');
  await driver.getButton('Save').tap();
  await reopenObject('Solaris');

  await expect(driver.getInput('Released')).toHaveValue('1972');
});

test('Undo restores a removed extra field', async () => {
  await driver.openObject('Solaris');
  await driver.getButton('Actions for year').tap();
  await driver.getButton('Remove field').tap();
  await expect(driver.getInput('year')).toHaveCount(0);

  await driver.getButton('Undo').tap();

  await expect(driver.getInput('year')).toHaveValue('1972');
});

test('a list value stores an added item', async () => {
  await driver.openObject('Solaris');

  await driver.getButton('Edit tags').tap();
  await driver.getButton('Add item').tap();
  await driver.getInput('Item 5').fill('classic');
  await driver.getButton('Done').tap();
  await reopenObject('Solaris');

  await expect(driver.getButton('classic')).toBeVisible();
});
