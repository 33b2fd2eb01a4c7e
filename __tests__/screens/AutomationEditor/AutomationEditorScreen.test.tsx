import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import type { StepInput } from '../../../dev/buildSteps';
import {
  chooseObjects,
  createAutomationContext,
  PREVIOUS,
} from '../../support/createAutomationContext';
import { chooseOption, pressButton } from '../../support/buttons';
import { renderScreen } from '../../support/renderApp';

async function renderEditor(
  context: Awaited<ReturnType<typeof createAutomationContext>>,
  inputs: StepInput[],
) {
  const { id } = await context.createAutomation(inputs);
  const app = await renderScreen(context, 'AutomationEditor', {
    automationId: id,
  });

  function expectStoredSteps(expectedSteps: object[]) {
    return waitFor(async () =>
      expect(await context.automationService.findAutomation(id)).toMatchObject({
        steps: expectedSteps,
      }),
    );
  }

  return { ...app, id, expectStoredSteps };
}

test('marks an incomplete step', async () => {
  await renderEditor(await createAutomationContext(), [['startTimelog']]);

  expect(await screen.findByText('Fill in “Timelog”')).toBeOnTheScreen();
});

test('marks a step when its object is deleted', async () => {
  const context = await createAutomationContext();
  const timelog = await context.createObject('timelog', 'Hours');
  await renderEditor(context, [
    ['startTimelog', { timelog: chooseObjects(timelog) }],
  ]);

  await act(() => context.deleteObject(timelog.id));

  expect(
    await screen.findByText(/“Timelog” has been deleted/),
  ).toBeOnTheScreen();
});

test('offers the fields and options of the type that a query selects', async () => {
  const { expectStoredSteps } = await renderEditor(
    await createAutomationContext(),
    [
      ['runQuery', { query: 'SELECT task' }],
      ['setField', { objects: PREVIOUS }],
    ],
  );
  await pressButton(/^Set field/);

  await chooseOption('Status');
  await chooseOption('done');

  await expectStoredSteps([
    {},
    { params: { field: { value: 'status' }, value: { value: 'done' } } },
  ]);
});

test('offers the columns of the chosen board', async () => {
  const context = await createAutomationContext();
  await context.createObject('board', 'Work', {
    body: { columns: [{ id: 'column-1', name: 'Doing', cardIds: [] }] },
  });
  const { expectStoredSteps } = await renderEditor(context, [['addToBoard']]);
  await pressButton(/^Add objects to board/);

  await chooseOption('Work');
  await chooseOption('Doing');

  await expectStoredSteps([{ params: { column: { value: 'column-1' } } }]);
});

test('stores the text of a cell under its column', async () => {
  const context = await createAutomationContext();
  const table = await context.createObject('table', 'Invoices', {
    body: { columns: [{ id: 'title', label: 'Client' }], rowIds: [] },
  });
  const { expectStoredSteps } = await renderEditor(context, [
    ['addTableRow', { table: chooseObjects(table) }],
  ]);
  await pressButton(/^Add table row/);

  fireEvent.changeText(await screen.findByPlaceholderText('Type here'), 'Kiln');

  await expectStoredSteps([
    { params: { cells: { cells: { title: { parts: ['Kiln'] } } } } },
  ]);
});

test('testing a query shows the position of its error', async () => {
  await renderEditor(await createAutomationContext(), [
    ['runQuery', { query: 'SELEC task' }],
  ]);
  await pressButton(/^Run query/);

  await pressButton('Test query');

  expect(await screen.findByText(/^Position 1$/i)).toBeOnTheScreen();
});

test('Undo puts a deleted step back at its index', async () => {
  const { expectStoredSteps } = await renderEditor(
    await createAutomationContext(),
    [['pasteFromClipboard'], ['getCurrentDate']],
  );
  await pressButton('Actions for step 1');
  await pressButton('Delete');
  await expectStoredSteps([{ id: 'step-2' }]);

  await pressButton('Undo');

  await expectStoredSteps([{ id: 'step-1' }, { id: 'step-2' }]);
});

test('shows a change that was made elsewhere', async () => {
  const context = await createAutomationContext();
  const { id } = await renderEditor(context, []);

  await act(() =>
    context.automationService.updateAutomation(id, () => ({ name: 'Synced' })),
  );

  expect(await screen.findByDisplayValue('Synced')).toBeOnTheScreen();
});

test('"Edit step" reuses the open editor', async () => {
  const { getCurrentRoute } = await renderEditor(
    await createAutomationContext(),
    [['startTimelog']],
  );
  const editorKey = getCurrentRoute()?.key;
  await pressButton('Run');

  await pressButton('Edit step');

  await screen.findByRole('heading', { name: 'Start timelog' });
  expect(getCurrentRoute()?.key).toBe(editorKey);
});

test('a form offers the values of the three nearest steps first', async () => {
  await renderEditor(await createAutomationContext(), [
    ...Array(5).fill(['pasteFromClipboard']),
    ['countItems'],
  ]);

  await userEvent.press(await screen.findByText('Count'));

  await screen.findByRole('radio', { name: 'Text from step 5' });
  expect(screen.getAllByRole('radio')).toHaveLength(3);
});
