import { screen } from '@testing-library/react-native';
import { createSortPreference } from '../../../src/models/objectList';
import {
  createTestContext,
  type TestContext,
} from '../../support/createTestContext';
import { renderScreen } from '../../support/renderApp';

function renderTaskList(context: TestContext) {
  return renderScreen(context, 'ObjectList', {
    universeId: context.universe.id,
    typeId: 'task',
  });
}

async function renderTasks(titles: string[]) {
  const context = await createTestContext();
  for (const title of titles) {
    await context.createObject('task', title);
  }
  return { ...context, ...(await renderTaskList(context)) };
}

async function findTaskTitles() {
  const titles = await screen.findAllByText(/^Task [A-Z]$/);
  return titles.map(title => title.props.children);
}

test('offers to create the first object', async () => {
  await renderTasks([]);

  expect(await screen.findByText('No tasks in Studio yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'New task' })).toBeVisible();
});

test('shows the count', async () => {
  await renderTasks(['Task A', 'Task B']);

  expect(await screen.findByText('2 tasks in Studio')).toBeVisible();
});

test('reverses the direction when the selected sort is pressed again', async () => {
  const { user } = await renderTasks(['Task A']);

  await user.press(await screen.findByRole('radio', { name: 'Title' }));
  await user.press(
    await screen.findByRole('radio', { name: 'Title', checked: true }),
  );

  expect(await screen.findByLabelText('Sorted by title, Z to A')).toBeVisible();
});

test('opens with the remembered sort', async () => {
  const context = await createTestContext();
  await context.createObject('task', 'Task A');
  await context.createObject('task', 'Task B');
  await context.preferenceService.setPreference(createSortPreference('task'), {
    key: 'title',
    direction: 'ascending',
  });

  await renderTaskList(context);

  expect(await findTaskTitles()).toEqual(['Task A', 'Task B']);
});

test('completes a task from its checkbox', async () => {
  const { user } = await renderTasks(['Task A']);

  await user.press(await screen.findByRole('checkbox', { name: 'Task A' }));

  expect(await screen.findByText('Done · just now')).toBeVisible();
});

test('opens Search for the type and universe', async () => {
  const { user, universe, getCurrentRoute } = await renderTasks([]);

  await user.press(await screen.findByRole('button', { name: 'Search Tasks' }));

  expect(getCurrentRoute()).toMatchObject({
    name: 'Search',
    params: { universeId: universe.id, typeId: 'task' },
  });
});

test('pins an object from its menu', async () => {
  const { user, selectRows } = await renderTasks(['Task A']);

  await user.longPress(await screen.findByRole('button', { name: /Task A/ }));
  await user.press(await screen.findByRole('button', { name: 'Pin' }));

  await screen.findByText('Pinned to the top of Studio');
  expect(await selectRows('SELECT is_pinned FROM objects')).toEqual([
    { is_pinned: 1 },
  ]);
});

test('brings a deleted object back with Undo', async () => {
  const { user } = await renderTasks(['Task A']);
  await user.longPress(await screen.findByRole('button', { name: /Task A/ }));
  await user.press(await screen.findByRole('button', { name: 'Delete' }));
  await screen.findByText('No tasks in Studio yet');

  await user.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(await findTaskTitles()).toEqual(['Task A']);
});

test('opens Upgrade instead of the editor when the universe is full', async () => {
  const context = await createTestContext();
  await context.createObjects('note', 50);
  const { user, getCurrentRoute } = await renderTaskList(context);

  await user.press(await screen.findByRole('button', { name: 'New task' }));

  expect(getCurrentRoute()?.name).toBe('Upgrade');
});
