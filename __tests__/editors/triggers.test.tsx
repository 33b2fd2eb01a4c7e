import { screen, waitFor } from '@testing-library/react-native';
import type { Trigger } from '../../src/models/automations/automation';
import { chooseOption, pressButton, pressControl } from '../support/buttons';
import {
  createAutomationContext,
  TRIGGER,
} from '../support/createAutomationContext';
import { renderScreen } from '../support/renderApp';

/** "Routine" copies the title of the trigger's object. */
async function createTriggerContext() {
  const context = await createAutomationContext();
  const task = await context.createObject('task', 'Glaze');
  const runAutomation = jest.spyOn(context.automationService, 'runAutomation');

  async function openEditor(objectId: string, trigger: Trigger) {
    const { id } = await context.createAutomation(
      [['copyToClipboard', { text: TRIGGER }]],
      trigger,
    );
    await renderScreen(context, 'ObjectEditor', { objectId });
    await screen.findByLabelText('Title');
    return { id };
  }

  async function readCopiedTitle() {
    await screen.findByRole('button', { name: 'Snooze for 1 hour' });
    return context.platform.clipboard.readText();
  }

  async function openBoard(columnId: string) {
    const { id: otherId } = await context.createObject('task', 'Fire');
    const columns = [
      { id: 'next', name: 'Next', cardIds: [task.id, otherId] },
      { id: 'doing', name: 'Doing', cardIds: [] },
    ];
    const { id: objectId } = await context.createObject('board', 'Plan', {
      body: { columns },
    });
    return openEditor(objectId, { kind: 'boardDrop', objectId, columnId });
  }

  return {
    ...context,
    task,
    runAutomation,
    openEditor,
    openBoard,
    readCopiedTitle,
  };
}

test('a button on an object runs with that object', async () => {
  const { task, openEditor, readCopiedTitle } = await createTriggerContext();
  await openEditor(task.id, {
    kind: 'objectButton',
    objectId: task.id,
  });

  await pressButton('Routine');

  expect(await readCopiedTitle()).toBe('Glaze');
});

test('a button on a type runs in a full-screen editor', async () => {
  const { createObject, openEditor, readCopiedTitle } =
    await createTriggerContext();
  const board = await createObject('board', 'Plan');
  await openEditor(board.id, {
    kind: 'typeButton',
    typeId: 'board',
  });

  await pressButton('Routine');

  expect(await readCopiedTitle()).toBe('Plan');
});

test('a button on a type is absent in another universe', async () => {
  const { createObject, createUniverse, openEditor } =
    await createTriggerContext();
  const { id: universeId } = await createUniverse('Home');
  const task = await createObject('task', 'Sweep', { universeId });

  await openEditor(task.id, { kind: 'typeButton', typeId: 'task' });

  expect(screen.queryByRole('button', { name: 'Routine' })).toBeNull();
});

test('"Move to…" runs the automation of the column with the card', async () => {
  const { openBoard, readCopiedTitle } = await createTriggerContext();
  await openBoard('doing');

  await pressButton('Actions for Glaze');
  await pressButton('Move to…');
  await chooseOption('Doing');

  expect(await readCopiedTitle()).toBe('Glaze');
});

test('reordering a column runs nothing', async () => {
  const { openBoard, runAutomation } = await createTriggerContext();
  await openBoard('next');

  await pressButton('Actions for Glaze');
  await pressButton('Move down');

  await waitFor(() =>
    expect(
      screen.getAllByLabelText(/^Actions for (Glaze|Fire)/)[0],
    ).toHaveAccessibleName('Actions for Fire'),
  );
  expect(runAutomation).not.toHaveBeenCalled();
});

test('the column menu detaches an automation', async () => {
  const { openBoard, automationService } = await createTriggerContext();
  const { id } = await openBoard('doing');

  await pressButton('Actions for Doing');
  await pressButton(/^Run an automation on drop…/);
  await pressControl('switch', 'Run Routine on drop');

  await screen.findByRole('switch', { checked: false });
  expect(await automationService.findAutomation(id)).toMatchObject({
    trigger: { kind: 'manual' },
  });
});
