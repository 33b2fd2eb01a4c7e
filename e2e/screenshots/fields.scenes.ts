import { tapButtons } from '../support/buttons';
import { FieldsDriver } from '../support/FieldsDriver';
import { submitSheet } from '../support/itemForm';
import { defineScene } from './defineScene';

defineScene('task', async ({ app, captureScreen }) => {
  const driver = await FieldsDriver.seedUniverse(app);
  await driver.openObject('Send logo concepts');
  await driver.getInput('Notes').fill('Three routes for Kiln, in one PDF.');
  await driver.getRadio('Doing').tap();
  await driver.getButton('Due: Empty').tap();
  await driver.getButton(/^Time/).tap();
  await driver.getButton('OK').tap();
  await captureScreen('date-sheet');
  await driver.getButton(/^Date/).tap();
  await captureScreen('date-picker');
  await driver.getButton('Cancel').tap();
  await driver.getButton('Done').tap();
  await captureScreen('task');
});

defineScene('record', async ({ app, captureScreen }) => {
  const driver = await FieldsDriver.seedUniverse(app);
  await driver.openObject('Solaris');
  await captureScreen('record');
  await driver.getButton('Edit tags').tap();
  await captureScreen('list-value');
  await driver.getButton('Done').tap();
  await driver.getButton('Sci-fi').tap();
  await captureScreen('record-empty');
  await driver.addField('', 'Number');
  await captureScreen('new-field-error');
});

defineScene('mismatched values', async ({ app, captureScreen }) => {
  const driver = await FieldsDriver.seedUniverse(app);
  await driver.openObject('Fernway Books');
  await captureScreen('mismatched-values');
});

defineScene('custom type', async ({ app, captureScreen }) => {
  const driver = await FieldsDriver.seedUniverse(app);
  await driver.openObject('Kiln Ceramics');
  await captureScreen('custom-object');
  await driver.getButton('Edit type').tap();
  await captureScreen('type-editor');
  await driver.getButton('All icons').tap();
  await captureScreen('type-icons');
  await driver.getButton('Close').tap();
  await driver.getButton('Actions for Stage').tap();
  await driver.getButton('Edit options').tap();
  await driver.getInput('New option').waitFor();
  await captureScreen('type-options');
});

defineScene('new type', async ({ app, captureScreen }) => {
  const driver = await FieldsDriver.seedUniverse(app);
  await driver.openUniverse();
  await driver.getButton('New type').tap();
  await captureScreen('type-new');
  await driver.getInput('Type name').fill('Client');
  await captureScreen('type-name-error');
});

defineScene('field sheets', async ({ app, captureScreen }) => {
  const driver = await FieldsDriver.seedUniverse(app);
  await driver.openObject('Kiln Ceramics');
  await driver.addField('Budget', 'Number');
  await driver.waitForModalsToClose();
  await driver.getButton('Actions for Budget').tap();
  await captureScreen('field-menu');
  await driver.getButton(/^Change kind/).tap();
  await driver.getRadio('Date').waitFor();
  await captureScreen('field-kinds');
});

defineScene('type dialogs', async ({ app, page, captureScreen }) => {
  async function captureDialog(name: string) {
    await driver.getButton('Cancel').waitFor();
    await captureScreen(name);
    await submitSheet(page, 'Cancel');
  }

  const driver = await FieldsDriver.seedUniverse(app);
  await driver.openTypeEditor();
  await tapButtons(page, 'Actions for Stage', 'Rename field');
  await captureDialog('rename-field');
  await tapButtons(page, 'Actions for Stage', 'Delete field');
  await captureDialog('delete-field');
  await tapButtons(page, 'Actions for Stage', 'Edit options', 'Lead');
  await captureDialog('rename-option');
  await submitSheet(page, 'Close');

  await driver.getButton('More actions').tap();
  await captureScreen('type-menu');
  await tapButtons(page, 'Delete type');
  await captureDialog('delete-type');

  await driver.getInput('Type name').clear();
  await driver.getButton('Back').tap();
  await driver.getButton('Keep editing').waitFor();
  await captureScreen('type-discard');
});
