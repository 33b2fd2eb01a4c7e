import { buildSteps } from '../../dev/buildSteps';
import type { AppDriver } from '../support/AppDriver';
import { AutomationDriver } from '../support/AutomationDriver';
import { tapButtons } from '../support/buttons';
import { chooseEditorAction } from '../support/objectEditor';
import { defineScene } from './defineScene';

const UNIVERSE_NAME =
  'Renovating the old boathouse at Lake Windermere, second year';
const TITLE = 'Ask the joiner about the roof beams and the jetty '.repeat(4);

/** Creates a pinned task, a linked text and an automation. Each has a title of 200 characters. */
function seedLongContent(app: AppDriver) {
  return app.evaluate(
    async ({ services }, { universeName, title, steps }) => {
      const { universeService, objectService } = services;
      const boathouse = await universeService.createUniverse(universeName);
      const archive = await universeService.createUniverse('Archive');
      const task = await objectService.createObject({
        universeId: boathouse.id,
        typeId: 'task',
        title,
        fields: { due: '2020-03-05' },
      });
      const text = await objectService.createObject({
        universeId: archive.id,
        typeId: 'text',
        title,
      });
      await objectService.updateObject(task.id, object => ({
        ...object,
        isPinned: true,
      }));
      await services.linkService.createLink(task.id, text.id, 'depends-on');
      await services.automationService.createAutomation({
        universeId: boathouse.id,
        name: title,
        trigger: { kind: 'objectButton', objectId: task.id },
        steps,
      });
    },
    {
      universeName: UNIVERSE_NAME,
      title: TITLE,
      steps: buildSteps([['composeText', { text: TITLE }]]),
    },
  );
}

defineScene('long object title', async ({ app, page, captureScreen }) => {
  await seedLongContent(app);
  await tapButtons(page, 'Renovating');
  await captureScreen('home');
  await tapButtons(page, '1 task');
  await captureScreen('list');
  await tapButtons(page, 'Ask the joiner');
  await captureScreen('editor');
  await tapButtons(page, 'Graph');
  await captureScreen('graph');
  await tapButtons(page, /^Back$/, 'Add link');
  await captureScreen('link-picker');
  await tapButtons(page, 'Close');
  await chooseEditorAction(app, 'Move to another universe');
  await page.getByRole('radio', { name: 'Archive' }).waitFor();
  await captureScreen('move');
  await tapButtons(page, 'Close');
  await chooseEditorAction(app, 'Export or share');
  await page.getByRole('radio', { name: 'CSV' }).waitFor();
  await captureScreen('export');
  await tapButtons(page, 'Close');
  await chooseEditorAction(app, 'Delete');
  await page.getByText(/^No tasks in/).waitFor();
  await captureScreen('deleted');
  await app.openTab('Settings');
  await tapButtons(page, 'Trash', 'Ask the joiner');
  await captureScreen('trash-menu');
  await tapButtons(page, 'Delete forever');
  await page.getByRole('button', { name: 'Cancel' }).waitFor();
  await captureScreen('delete-forever');
});

defineScene('long names in tabs', async ({ app, page, captureScreen }) => {
  const automations = new AutomationDriver(app);
  await seedLongContent(app);
  await app.openTab('Search');
  await page.getByRole('searchbox').fill('jetty');
  await tapButtons(page, 'Universe: All');
  await page.getByRole('radio', { name: UNIVERSE_NAME }).tap();
  await captureScreen('search');
  await page.getByRole('searchbox').fill(`${TITLE} zebra`);
  await captureScreen('search-no-results');

  await app.openTab('Automations');
  await captureScreen('automations');
  await tapButtons(page, 'Ask the joiner');
  await captureScreen('automation');
  await automations.tapButton('Run');
  await automations.getOutput().waitFor();
  await captureScreen('result');
  await automations.closeSheet();
  await automations.tapButton('Run history');
  await captureScreen('run-history');
});
