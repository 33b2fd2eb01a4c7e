import { act, screen } from '@testing-library/react-native';
import { SqlExecutor } from '../../src/database/SqlExecutor';
import {
  createTestContext,
  type TestContext,
} from '../support/createTestContext';
import { renderApp } from '../support/renderApp';

type App = Awaited<ReturnType<typeof renderApp>>;

/** Stores what a screen needs to show the tasks, and returns the action that shows them. */
type Scenario = (
  context: TestContext,
  taskIds: string[],
) => Promise<(app: App) => Promise<void>>;

function openEditor(objectId: string) {
  return async (app: App) => app.openScreen('ObjectEditor', { objectId });
}

const SCENARIOS: Record<string, Scenario> = {
  'the Object List':
    async ({ universe }) =>
    async app =>
      app.openScreen('ObjectList', { universeId: universe.id, typeId: 'task' }),
  'search results': async () => async app => {
    await app.openScreen('Search');
    await app.user.paste(await screen.findByRole('searchbox'), 'object');
  },
  'saved queries': async ({ savedQueryService, universe }, taskIds) => {
    for (const index of taskIds.keys()) {
      await savedQueryService.createSavedQuery({
        universeId: universe.id,
        name: `Object ${index}`,
        text: `SELECT task WHERE status = 'done' OR title CONTAINS ${index}`,
        scope: 'universe',
      });
    }
    return async app => app.openScreen('Search');
  },
  Trash: async ({ trashService }, taskIds) => {
    await trashService.deleteObjects(taskIds);
    return async app => app.openScreen('Trash');
  },
  'a board': async ({ createObject }, cardIds) => {
    const body = { columns: [{ id: 'column', name: 'Doing', cardIds }] };
    return openEditor((await createObject('board', 'Jobs', { body })).id);
  },
  'the Links panel': async ({ createObject, linkService }, taskIds) => {
    const { id } = await createObject('task', 'Target');
    for (const taskId of taskIds) {
      await linkService.createLink(taskId, id, 'reference');
    }
    return openEditor(id);
  },
};

async function countDriverCalls(prepareAction: Scenario, rowCount: number) {
  const context = await createTestContext();
  const tasks = await context.createObjects('task', rowCount);
  const runAction = await prepareAction(
    context,
    tasks.map(task => task.id),
  );
  const app = await renderApp(context);
  const waitForReads = () =>
    act(async () => {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      await context.dataStore.runRead(async () => null);
    });
  await waitForReads();
  const selectRows = jest.spyOn(SqlExecutor.prototype, 'selectRows');

  await runAction(app);
  await screen.findAllByText(/^Object \d+$/);
  await waitForReads();

  const callCount = selectRows.mock.calls.length;
  selectRows.mockRestore();
  screen.unmount();
  return callCount;
}

test.each(Object.entries(SCENARIOS))(
  'showing %s takes as many driver calls for 30 rows as for 10',
  async (_name, scenario) => {
    const callCountFor10 = await countDriverCalls(scenario, 10);
    const callCountFor30 = await countDriverCalls(scenario, 30);

    expect(callCountFor10).toBeGreaterThan(0);
    expect(callCountFor30).toBe(callCountFor10);
  },
);
