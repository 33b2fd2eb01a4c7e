import { screen } from '@testing-library/react-native';
import { pressButtons } from '../support/buttons';
import { openContainer } from '../support/containers';
import { createTestContext } from '../support/createTestContext';

async function openList() {
  const context = await createTestContext();
  const task = await context.createObject('task', 'Buy tickets');
  const note = await context.createObject('note', 'Museum hours');
  const editor = await openContainer(context, 'list', { itemIds: [task.id] });
  await screen.findByText('Buy tickets');
  return { ...editor, task, note };
}

test('ticking a task is a step that the list can undo', async () => {
  const { user, task, expectStored } = await openList();
  await user.press(screen.getByRole('checkbox', { name: 'Buy tickets' }));
  await expectStored(task.id, { fields: { status: 'done' } });

  await pressButtons('Undo');

  await expectStored(task.id, { fields: { status: 'open' } });
});

test('a typed title becomes a task', async () => {
  const { user } = await openList();

  await user.paste(screen.getByLabelText('Add a task'), 'Pack');
  await pressButtons('Add');

  expect(
    await screen.findByRole('checkbox', { name: 'Pack' }),
  ).not.toBeChecked();
});

test('leaving the list adds the typed title as a task', async () => {
  const { user, task, expectBody } = await openList();
  await user.paste(screen.getByLabelText('Add a task'), 'Pack');

  await pressButtons('Back');

  await expectBody({ itemIds: [task.id, expect.any(String)] });
});

test('an existing object is added at the end', async () => {
  const { user, task, note, expectBody } = await openList();

  await pressButtons('Add any object', /Add existing/);
  await user.press(await screen.findByText('Museum hours'));
  await pressButtons(/1 object/);

  await expectBody({ itemIds: [task.id, note.id] });
});

test('a new object of another type is added with its name', async () => {
  const { user } = await openList();

  await pressButtons('Add any object', 'Checklist');
  await user.paste(await screen.findByLabelText('Name'), 'Packing');
  await pressButtons('Add');

  expect(await screen.findByText('No items')).toBeOnTheScreen();
});

test('Edit shows the buttons that remove items', async () => {
  const { expectBody } = await openList();

  await pressButtons('Edit', 'Remove Buy tickets from list');

  await expectBody({ itemIds: [] });
});

test('a removed item is announced in a snackbar', async () => {
  await openList();

  await pressButtons('Edit', 'Remove Buy tickets from list');

  expect(await screen.findByText('Removed from list')).toBeOnTheScreen();
});
