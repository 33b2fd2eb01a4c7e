import { createFixedParameter } from '../../../src/models/automations/parameters';
import { createShape } from '../../../src/services/diagrams/shapes';
import {
  chooseObjects,
  createAutomationContext,
  PREVIOUS,
} from '../../support/createAutomationContext';

/** Two tasks, and one object of `typeId` whose body `createBody` builds from their ids. */
async function createContainerContext(
  typeId: string,
  createBody: (taskIds: string[]) => unknown,
) {
  const context = await createAutomationContext();
  const tasks = await context.createObjects('task', 2);
  const taskIds = tasks.map(task => task.id);
  const container = await context.createObject(typeId, 'Container', {
    body: createBody(taskIds),
  });
  return {
    ...context,
    tasks,
    taskIds,
    container: chooseObjects(container),
    readBody: async () => (await context.readObject(container)).body,
  };
}

test('addToList appends the objects that are not members', async () => {
  const { container, readBody, runSteps, taskIds, tasks } =
    await createContainerContext('list', ids => ({ itemIds: [ids[1]] }));

  await runSteps([
    'addToList',
    { objects: chooseObjects(...tasks), list: container },
  ]);

  expect(await readBody()).toEqual({ itemIds: [taskIds[1], taskIds[0]] });
});

describe('board steps', () => {
  async function runBoardStep(kind: string, column?: string) {
    const context = await createContainerContext('board', cardIds => ({
      columns: [
        { id: 'todo', name: 'To do', cardIds },
        { id: 'doing', name: 'Doing', cardIds: [], status: 'doing' },
      ],
    }));
    const result = await context.runSteps([
      kind,
      {
        objects: chooseObjects(context.tasks[0]),
        board: context.container,
        column,
      },
    ]);
    return { ...context, result };
  }

  test('addToBoard moves a card to the column', async () => {
    const { readBody, taskIds } = await runBoardStep('addToBoard', 'doing');

    expect(await readBody()).toMatchObject({
      columns: [{ cardIds: [taskIds[1]] }, { cardIds: [taskIds[0]] }],
    });
  });

  test('addToBoard gives a task the status of the column', async () => {
    const { readObject, tasks } = await runBoardStep('addToBoard', 'doing');

    expect((await readObject(tasks[0])).fields.status).toBe('doing');
  });

  test('addToBoard fails when the column was deleted', async () => {
    const { result } = await runBoardStep('addToBoard', 'removed');

    expect(result.failure.message).toBe(
      'What you chose for “Column” has been deleted',
    );
  });

  test('addToBoard does not save the board for an empty list', async () => {
    const {
      container: board,
      dataStore,
      runSteps,
    } = await runBoardStep('addToBoard', 'doing');
    const savedIds = [];
    dataStore.subscribeToChanges(changes =>
      savedIds.push(...changes.objectIds),
    );

    await runSteps(
      ['runQuery', { query: 'SELECT note' }],
      ['addToBoard', { objects: PREVIOUS, board, column: 'doing' }],
    );

    expect(savedIds).toEqual([]);
  });

  test('removeFromBoard removes only the given cards', async () => {
    const { readBody, taskIds } = await runBoardStep('removeFromBoard');

    expect(await readBody()).toMatchObject({
      columns: [{ cardIds: [taskIds[1]] }, { cardIds: [] }],
    });
  });
});

test('removeFromGrid empties only the cells of the given objects', async () => {
  const { container, readBody, runSteps, taskIds, tasks } =
    await createContainerContext('grid', ids => ({
      rowCount: 2,
      columnCount: 1,
      cells: ids.map((ref, row) => ({
        id: `cell-${row}`,
        kind: 'object',
        ref,
        row,
        col: 0,
      })),
    }));

  await runSteps([
    'removeFromGrid',
    { objects: chooseObjects(tasks[0]), grid: container },
  ]);

  expect(await readBody()).toMatchObject({
    cells: [{ ref: taskIds[1], row: 1 }],
  });
});

test('addChecklistItem appends one item for each line', async () => {
  const { container, readBody, runSteps } = await createContainerContext(
    'checklist',
    () => ({ items: [{ id: 'a', text: 'Clay', done: true, order: 0 }] }),
  );

  await runSteps([
    'addChecklistItem',
    { text: 'Glaze\n\n- Brush', checklist: container },
  ]);

  expect(await readBody()).toMatchObject({
    items: [
      { text: 'Clay' },
      { text: 'Glaze' },
      { text: 'Brush', done: false, order: 2 },
    ],
  });
});

describe('key/value steps', () => {
  function createPairContext() {
    return createContainerContext('keyvalue', () => ({
      pairs: [{ id: 'a', key: 'Rate', value: '400' }],
    }));
  }

  test.each([
    ['rate', '400'],
    ['VAT', 'Step 1 failed: There is no key “VAT”'],
  ])('lookUpValue of %s gives "%s"', async (key, expected) => {
    const { container, runSteps } = await createPairContext();

    const result = await runSteps([
      'lookUpValue',
      { key, keyValue: container },
    ]);

    expect(result.output).toBe(expected);
  });

  test.each([
    ['rate', [{ key: 'Rate', value: '20' }]],
    [
      'VAT',
      [
        { key: 'Rate', value: '400' },
        { key: 'VAT', value: '20' },
      ],
    ],
  ])('setValue of %s gives %j', async (key, pairs) => {
    const { container, readBody, runSteps } = await createPairContext();

    await runSteps(['setValue', { key, value: '20', keyValue: container }]);

    expect(await readBody()).toMatchObject({ pairs });
  });
});

describe('diagram steps', () => {
  function createDiagramContext() {
    return createContainerContext('diagram', () => ({
      shapes: ['Brief', 'Review'].map((text, index) => ({
        ...createShape(`shape-${index}`, 'rectangle', { x: 0, y: 0 }),
        text,
      })),
      edges: [],
    }));
  }

  test('getShapeIds passes on every shape', async () => {
    const { container, runSteps } = await createDiagramContext();

    const result = await runSteps(['getShapeIds', { diagram: container }]);

    expect(result.output).toBe('shape-0\nshape-1');
  });

  test('styleShapes changes only the chosen style of the matching shapes', async () => {
    const {
      container: diagram,
      readBody,
      runSteps,
    } = await createDiagramContext();

    await runSteps(
      ['getShapeIds', { diagram, filter: 'review' }],
      ['styleShapes', { diagram, shapes: PREVIOUS, fill: 'emerald' }],
    );

    expect(await readBody()).toMatchObject({
      shapes: [
        { style: { fill: 'violet' } },
        { style: { fill: 'emerald', border: 'solid' } },
      ],
    });
  });

  test('styleShapes passes on the diagram', async () => {
    const { container: diagram, runSteps } = await createDiagramContext();

    const result = await runSteps(
      ['getShapeIds', { diagram }],
      ['styleShapes', { diagram, shapes: PREVIOUS, fill: 'emerald' }],
    );

    expect(result.value).toMatchObject([{ kind: 'object', typeId: 'diagram' }]);
  });

  test('styleShapes fails on a shape that no diagram has', async () => {
    const { runSteps } = await createDiagramContext();

    const result = await runSteps(
      ['runQuery', { query: 'SELECT diagram' }],
      [
        'styleShapes',
        {
          diagram: PREVIOUS,
          shapes: createFixedParameter(['removed']),
          fill: 'blue',
        },
      ],
    );

    expect(result.failure.message).toBe(
      'This shape is no longer in the diagram.',
    );
  });
});
