import type { Page } from '@playwright/test';
import { buildSteps } from '../../dev/buildSteps';
import { createObjectsParameter } from '../../src/models/automations/parameters';
import { AutomationDriver } from '../support/AutomationDriver';
import { tapButtons } from '../support/buttons';
import { seedUniverse } from '../support/seedUniverse';
import { defineScene } from './defineScene';

const LONG_NAME =
  'Chase every overdue task, file an invoice and update the project diagram';

async function openStep(page: Page, stepName: string) {
  await page.getByText(stepName, { exact: true }).tap();
  await page.getByRole('heading', { name: stepName }).waitFor();
}

defineScene('first automation', async ({ app, page, captureScreen }) => {
  const automations = new AutomationDriver(app);
  await app.openTab('Automations');
  await captureScreen('no-universe');

  await seedUniverse(app, 'Studio', 0);
  await captureScreen('empty');

  await automations.tapButton('New automation');
  await captureScreen('new');

  await automations.tapButton('Add step');
  await page.getByRole('radio', { name: 'Time' }).tap();
  await page.getByRole('checkbox', { name: 'Timelog' }).tap();
  await page.getByRole('checkbox', { name: 'Timeline' }).tap();
  await captureScreen('add-step');
});

defineScene('runs', async ({ app, page, captureScreen }) => {
  const automations = new AutomationDriver(app);
  await app.loadSampleData();
  await app.openTab('Automations');
  await automations.tapButton('Run Clip to journal');
  await page.getByRole('button', { name: 'Edit step' }).waitFor();
  await captureScreen('failure');
  await automations.closeSheet();

  await automations.openAutomation('Wrap up the day');
  await captureScreen('editor');

  await openStep(page, 'Append to Markdown');
  await captureScreen('text-step');
  await automations.closeSheet();

  await automations.tapButton('Run');
  await automations.getOutput().waitFor();
  await captureScreen('result');
  await automations.closeSheet('Snooze for 1 hour');

  await automations.tapButton('Run history');
  await captureScreen('history');

  await automations.tapButton('Back');
  await automations.tapButton('Back');
  await captureScreen('list');
});

defineScene('step forms', async ({ app, page, captureScreen }) => {
  const automations = new AutomationDriver(app);
  const { universeIds, objectIds } = await app.loadSampleData();
  const steps = buildSteps([
    [
      'runQuery',
      { query: "SELECT task WHERE due < today AND status != 'done'" },
    ],
    ['setField', { objects: { source: 'previous' }, field: 'due' }],
    ['addTableRow', { table: createObjectsParameter([objectIds.Invoices]) }],
    [
      'styleShapes',
      { diagram: createObjectsParameter([objectIds['Project flow']]) },
    ],
    ['startTimelog', { timelog: createObjectsParameter(['deleted']) }],
  ]);
  await app.evaluate(
    ({ services }, input) =>
      services.automationService.createAutomation({
        ...input,
        trigger: { kind: 'manual' },
      }),
    { universeId: universeIds.Studio, name: LONG_NAME, steps },
  );
  await automations.openAutomation(LONG_NAME);
  await page.getByRole('button', { name: 'Add step' }).scrollIntoViewIfNeeded();
  await captureScreen('problems');

  for (const [stepName, screenName] of [
    ['Run query', 'query-step'],
    ['Set field', 'field-step'],
    ['Add table row', 'row-step'],
    ['Style diagram shape', 'shape-step'],
  ]) {
    await openStep(page, stepName);
    await captureScreen(screenName);
    await automations.closeSheet();
  }
});

defineScene('menus and pickers', async ({ app, page, captureScreen }) => {
  const automations = new AutomationDriver(app);
  await app.loadSampleData();
  await app.openTab('Automations');
  await automations.tapButton('New automation');
  await captureScreen('choose-universe');
  await automations.closeSheet('Close');
  await automations.tapButton('Run Start work');
  await captureScreen('choose-object');
  await automations.closeSheet('Close');
  await automations.tapButton('Actions for Clip to journal');
  await captureScreen('menu');
  await automations.closeSheet('Run history');
  await page.getByText('No runs yet').waitFor();
  await captureScreen('history-empty');

  await tapButtons(page, /^Back$/, 'Clip to journal', 'Actions for step 1');
  await captureScreen('step-menu');
  await automations.closeSheet('Close');
  await app.evaluate(({ platform }) => {
    platform.clipboard.readText = () => new Promise(() => {});
  });
  await automations.tapButton('Run');
  await page.getByText(/^Running/).waitFor();
  await captureScreen('running', { isAnimated: true });
});

defineScene('deleted automation', async ({ app, page, captureScreen }) => {
  const { id } = await app.evaluate(
    ({ services }, universeId) =>
      services.automationService.createAutomation({
        universeId,
        name: 'Start work',
        trigger: { kind: 'manual' },
        steps: [],
      }),
    await seedUniverse(app, 'Studio', 0),
  );
  await new AutomationDriver(app).openAutomation('Start work');
  await app.evaluate(
    ({ services }, automationId) =>
      services.automationService.deleteAutomation(automationId),
    id,
  );
  await page.getByText('This automation was deleted').waitFor();
  await captureScreen('deleted');
});

defineScene('editor dialogs', async ({ app, page, captureScreen }) => {
  const automations = new AutomationDriver(app);
  const steps = buildSteps([
    ['runQuery', { query: 'SELECT task' }],
    ['addToList', { objects: { source: 'previous' } }],
    ['getField', { objects: { source: 'previous' } }],
  ]);
  await app.evaluate(
    ({ services }, input) =>
      services.automationService.createAutomation({
        ...input,
        name: 'Collect',
        trigger: { kind: 'manual' },
      }),
    { universeId: await seedUniverse(app, 'Studio', 0), steps },
  );
  await automations.openAutomation('Collect');
  await automations.tapButton('More actions');
  await captureScreen('editor-menu');
  await automations.closeSheet('Close');

  await openStep(page, 'Add objects to list');
  await captureScreen('list-step');
  await automations.closeSheet();

  await openStep(page, 'Get field');
  await automations.tapButton('Other…');
  await captureScreen('other-field');
});
