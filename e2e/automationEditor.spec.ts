import { buildSteps } from '../dev/buildSteps';
import { AutomationDriver } from './support/AutomationDriver';
import { expect, test } from './support/fixtures';
import { seedUniverse } from './support/seedUniverse';

test('"Wrap up the day" is built with taps, and stops the timer, writes the journal and copies the line', async ({
  app,
  page,
}) => {
  await page.clock.setSystemTime('2027-03-05T09:41:00Z');
  const journalId = await app.evaluate(
    async ({ services: { objectService } }, universeId) => {
      await objectService.createObject({
        universeId,
        typeId: 'timelog',
        title: 'Kiln hours',
        body: {
          sessions: [{ id: 'open', start: Date.parse('2027-03-05T08:17:00Z') }],
        },
      });
      const journal = await objectService.createObject({
        universeId,
        typeId: 'markdown',
        title: 'Work journal',
      });
      return journal.id;
    },
    await seedUniverse(app, 'Studio', 0),
  );
  const automations = new AutomationDriver(app);
  await automations.createAutomation('Wrap up the day');
  await automations.addStep('Stop timelog', { Timelog: 'Kiln hours' });
  await automations.addStep('Get timelog duration', {});
  await automations.startStep('Append to Markdown');
  await automations.fillText('Text', 'Kiln so far: ');
  await automations.insertReference('Text', 'Duration from step 2');
  await automations.chooseOption('Document', 'Work journal');
  await automations.closeSheet();
  await automations.addStep('Copy to clipboard');
  await page.clock.setSystemTime('2027-03-05T16:05:00Z');

  await automations.tapButton('Run');

  const expectedLine = /^Kiln so far: 7\sh\s48\smin$/;
  await expect(automations.getOutput()).toHaveText(expectedLine);
  await expect(page.getByText(/^Session 7\sh\s48\smin$/)).toBeVisible();
  const effects = await app.evaluate(
    async ({ services, platform }, id) => ({
      journal: await services.objectService.findObject(id),
      clipboardText: await platform.clipboard.readText(),
    }),
    journalId,
  );
  expect(effects).toMatchObject({
    journal: { body: { text: expect.stringMatching(expectedLine) } },
    clipboardText: expect.stringMatching(expectedLine),
  });
});

test('typing continues at the cursor after Backspace removes a reference', async ({
  app,
  page,
}) => {
  await seedUniverse(app, 'Studio', 0);
  const automations = new AutomationDriver(app);
  await automations.createAutomation('Quote');
  await automations.addStep('Paste from clipboard');
  await automations.startStep('Compose text');
  await automations.fillText('Text', 'From ');
  await automations.insertReference('Text', 'Text from step 1');
  const input = page.getByRole('textbox', { name: 'Text' });
  await input.press('End');
  await input.press('!');

  await input.press('ArrowLeft');
  await input.press('Backspace');
  await page.keyboard.type('me');

  await expect(input).toHaveValue('From me!');
});

test('a dragged step keeps its position through a restart', async ({
  app,
  page,
  touch,
}) => {
  await seedUniverse(app, 'Studio', 0);
  const automations = new AutomationDriver(app);
  await automations.createAutomation('Routine');
  await automations.addStep('Paste from clipboard');
  await automations.addStep('Count');
  const handles = page.getByRole('button', { name: /^Reorder/ });
  const firstHandleBox = await handles.first().boundingBox();

  await touch.pressAndHold(page.getByText('Count', { exact: true }));
  await page.getByTestId('lifted-item').waitFor();
  await touch.moveTo({ x: 120, y: firstHandleBox!.y - 30 });
  await touch.release();
  await page.getByTestId('lifted-item').waitFor({ state: 'detached' });

  await automations.tapButton('Back');
  await page.getByRole('button', { name: 'Run Routine' }).waitFor();
  await app.reload();
  await automations.openAutomation('Routine');
  await expect(handles.first()).toHaveAccessibleName('Reorder Count');
});

test('an automation with 200 steps names the limit instead of offering another', async ({
  app,
  page,
}) => {
  const universeId = await seedUniverse(app, 'Studio', 0);
  const steps = buildSteps(Array(200).fill(['composeText', { text: 'Hello' }]));
  await app.evaluate(
    ({ services }, input) =>
      services.automationService.createAutomation({
        ...input,
        trigger: { kind: 'manual' },
      }),
    { universeId, name: 'Long', steps },
  );

  await new AutomationDriver(app).openAutomation('Long');

  await expect(
    page.getByText('An automation can have up to 200 steps.'),
  ).toBeVisible();
  await expect(page.getByText('Add step')).toHaveCount(0);
});
