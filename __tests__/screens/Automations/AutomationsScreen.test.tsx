import { act, screen, waitFor } from '@testing-library/react-native';
import type { StepInput } from '../../../dev/buildSteps';
import { ObjectRepository } from '../../../src/repositories/ObjectRepository';
import {
  createAutomationContext,
  TRIGGER,
} from '../../support/createAutomationContext';
import { pressButton } from '../../support/buttons';
import { renderScreen } from '../../support/renderApp';

const GREETING: StepInput = ['composeText', { text: 'Hello' }];

test('copies the output from the Result sheet', async () => {
  const context = await createAutomationContext();
  await context.createAutomation([GREETING]);
  await renderScreen(context, 'Automations');
  await pressButton('Run Routine');

  await pressButton('Copy');

  expect(await context.platform.clipboard.readText()).toBe('Hello');
});

test('opens the form of the step that failed', async () => {
  const context = await createAutomationContext();
  await context.createAutomation([GREETING, ['startTimelog']]);
  await renderScreen(context, 'Automations');
  await pressButton('Run Routine');

  await pressButton('Edit step');

  expect(
    await screen.findByRole('heading', { name: 'Start timelog' }),
  ).toBeOnTheScreen();
});

test('offers Upgrade after a step fails on the free limit', async () => {
  const context = await createAutomationContext();
  await context.createObjects('note', 50);
  await context.createAutomation([
    ['createObject', { type: 'task', title: 'One more' }],
  ]);
  const { getCurrentRoute } = await renderScreen(context, 'Automations');
  await pressButton('Run Routine');

  await pressButton('Upgrade');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Upgrade'));
});

test('asks for an object when a manual run needs the one with the button', async () => {
  const context = await createAutomationContext();
  await context.createObject('task', 'Send invoice', {
    fields: { status: 'doing' },
  });
  await context.createAutomation(
    [['getField', { objects: TRIGGER, field: 'status' }]],
    { kind: 'typeButton', typeId: 'task' },
  );
  await renderScreen(context, 'Automations');
  await pressButton('Run Routine');

  await pressButton(/Send invoice/);

  expect(await screen.findByTestId('run-output')).toHaveTextContent('doing');
});

test('Undo restores a deleted automation', async () => {
  const context = await createAutomationContext();
  await context.createAutomation([GREETING]);
  await renderScreen(context, 'Automations');
  await pressButton('Actions for Routine');
  await pressButton('Delete');
  await screen.findByText('No automations yet');

  await pressButton('Undo');

  expect(await screen.findByText('Routine')).toBeOnTheScreen();
});

test('ends a snooze from the menu', async () => {
  const context = await createAutomationContext();
  const { id } = await context.createAutomation([GREETING]);
  await context.automationService.snoozeAutomation(id);
  await renderScreen(context, 'Automations');
  const snoozeLabel = await screen.findByText('Snoozed until 13:00');

  await pressButton('Actions for Routine');
  await pressButton('End snooze');

  await waitFor(() => expect(snoozeLabel).not.toBeOnTheScreen());
});

test('offers Sign in after a topic step fails without an account', async () => {
  const context = await createAutomationContext();
  await context.createAutomation([
    ['pushToTopic', { text: 'Hello', topic: 'inbox' }],
  ]);
  const { getCurrentRoute } = await renderScreen(context, 'Automations');
  await pressButton('Run Routine');

  await pressButton('Sign in');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('SignIn'));
});

test('holds a result back until the open sheet has closed', async () => {
  const context = await createAutomationContext();
  const { id } = await context.createAutomation([GREETING]);
  await renderScreen(context, 'Automations');
  await pressButton('Actions for Routine');
  await act(() => context.automationService.runAutomation(id));
  expect(screen.queryByTestId('run-output')).toBeNull();

  await pressButton('Close');

  expect(await screen.findByTestId('run-output')).toHaveTextContent('Hello');
});

test('reads the objects of all triggers at once', async () => {
  const context = await createAutomationContext();
  for (const title of ['Invoice', 'Quote', 'Receipt']) {
    const { id } = await context.createObject('task', title);
    await context.createAutomation([], { kind: 'objectButton', objectId: id });
  }
  const findByIds = jest.spyOn(ObjectRepository.prototype, 'findByIds');

  await renderScreen(context, 'Automations');
  await screen.findByText('Button on Receipt');

  expect(findByIds).toHaveBeenCalledTimes(1);
  findByIds.mockRestore();
});
