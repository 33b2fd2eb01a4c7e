import { AutomationDriver } from '../support/AutomationDriver';
import { tapButtons } from '../support/buttons';
import { liftItem, openSample } from '../support/containers';
import { chooseTrigger } from '../support/triggers';
import { defineScene } from './defineScene';

defineScene('trigger sheets', async ({ app, page, captureScreen }) => {
  await app.loadSampleData();
  await new AutomationDriver(app).openAutomation('Start work');
  await captureScreen('row-drop');
  await chooseTrigger(page);
  await captureScreen('kinds');
  await page.getByRole('radio', { name: /^Schedule/ }).tap();
  await page.getByRole('radio', { name: 'Weekly', exact: true }).tap();
  await captureScreen('schedule');
  await tapButtons(page, 'Save');
  await captureScreen('row-schedule');
  await chooseTrigger(page, 'Drop on a grid', 'Trip at a glance');
  await page.getByText('Choose a cell').waitFor();
  await captureScreen('cell');
});

defineScene('trigger targets', async ({ app, page, captureScreen }) => {
  const automations = new AutomationDriver(app);
  await app.loadSampleData();
  await automations.openAutomation('Wrap up the day');
  await chooseTrigger(page, 'Button on a type');
  await page.getByText('Choose a type').waitFor();
  await captureScreen('type');
  await automations.closeSheet('Close');
  await chooseTrigger(page, 'Drop on a board', 'Client work');
  await page.getByText('Choose a column').waitFor();
  await captureScreen('column');
  await automations.closeSheet('Close');
  await chooseTrigger(page, 'External shortcut');
  await captureScreen('row-shortcut');
});

defineScene('board drop', async ({ app, page, touch, captureScreen }) => {
  const { universeIds } = await app.loadSampleData();
  await app.evaluate(
    ({ services }, universeId) =>
      services.automationService.createAutomation({
        universeId,
        name: 'Clear done cards',
        trigger: { kind: 'typeButton', typeId: 'board' },
        steps: [],
      }),
    universeIds.Studio,
  );
  await openSample(app, 'Studio', 'Client work');
  await tapButtons(page, /Send logo concepts/);
  await captureScreen('button');
  await tapButtons(page, /^Back$/, 'Actions for Doing', 'Run an automation');
  await page.getByText('Run on drop').waitFor();
  await captureScreen('drop-sheet');
  await tapButtons(page, 'Close');
  await page.getByText('Run on drop').waitFor({ state: 'detached' });
  await liftItem(touch, page.getByTestId('draggable-item').first());
  await touch.moveTo({ x: 265, y: page.viewportSize()!.height * 0.68 });
  await captureScreen('board-drag');
});

defineScene('grid drop', async ({ app, page, touch, captureScreen }) => {
  await app.loadSampleData();
  await openSample(app, 'Japan trip', 'Trip at a glance');
  await tapButtons(
    page,
    'Book kiln tour, row 3',
    'Run an automation',
    'New automation',
  );
  await page.getByRole('textbox', { name: 'Name' }).fill('Book it');
  await tapButtons(page, /^Back$/);
  await captureScreen('grid-mark');
  await liftItem(touch, page.getByLabel('Lake cruise, row 2, column 1'));
  const target = (await page
    .getByLabel('Book kiln tour, row 3')
    .boundingBox())!;
  await touch.moveTo({ x: target.x + 60, y: target.y + 70 });
  await captureScreen('grid-drag');
});

defineScene('shortcuts', async ({ app, page, captureScreen }) => {
  await app.openTab('Settings');
  await tapButtons(page, 'Shortcuts');
  await captureScreen('shortcuts-empty');
  await app.loadSampleData();
  await captureScreen('shortcuts');
  await tapButtons(page, 'Reset links');
  await captureScreen('shortcuts-reset');
});
