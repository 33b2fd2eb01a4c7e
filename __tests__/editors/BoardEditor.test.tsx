import { act, screen, waitFor } from '@testing-library/react-native';
import { chooseOption, pressButtons } from '../support/buttons';
import { openContainer } from '../support/containers';
import { createTestContext } from '../support/createTestContext';

async function openBoard(taskCount = 3) {
  const context = await createTestContext();
  const tasks = await context.createObjects('task', taskCount);
  const ids = tasks.map(task => task.id);
  const columns = [
    { id: 'next', name: 'Next', cardIds: ids },
    { id: 'shipped', name: 'Shipped', cardIds: [], status: 'done' },
  ];
  const editor = await openContainer(context, 'board', { columns });
  await screen.findByText('Object 1');
  return { ...editor, ids };
}

function listTitles() {
  return screen.queryAllByText(/^Object \d+$/).map(text => text.props.children);
}

test('an empty board offers three columns that set a status', async () => {
  const { expectBody } = await openContainer(
    await createTestContext(),
    'board',
  );

  await pressButtons('Add these three columns');

  await expectBody({
    columns: [
      { name: 'To do', status: 'open' },
      { name: 'Doing', status: 'doing' },
      { name: 'Done', status: 'done' },
    ],
  });
});

test('"Move to…" gives the task the status of its new column', async () => {
  const { ids, expectStored } = await openBoard();

  await pressButtons('Actions for Object 2', 'Move to…');
  await chooseOption('Shipped');

  await expectStored(ids[1], { fields: { status: 'done' } });
});

test('removing a card does not delete its object', async () => {
  const { ids, expectBody, expectStored } = await openBoard(1);

  await pressButtons('Actions for Object 1', /Remove from board/);

  await expectBody({ columns: [{ cardIds: [] }, { cardIds: [] }] });
  await expectStored(ids[0], { deletedAt: null });
});

test('a column is renamed from its menu', async () => {
  const { user, expectBody } = await openBoard(1);

  await pressButtons('Actions for Shipped', 'Rename');
  await user.paste(await screen.findByLabelText('Column name'), 'Sent');
  await pressButtons('Save');

  await expectBody({ columns: [{ name: 'Next' }, { name: 'Sent' }] });
});

test('the filter hides the cards that do not match', async () => {
  const { user } = await openBoard();

  await pressButtons('Filter');
  await user.paste(screen.getByLabelText('Filter cards'), 'object 2');

  expect(listTitles()).toEqual(['Object 2']);
});

test('a restored card returns to its position after other cards moved', async () => {
  const { context, ids } = await openBoard(4);
  await act(() => context.trashService.deleteObjects([ids[1]]));
  await pressButtons('Actions for Object 3', 'Move down');
  await waitFor(() =>
    expect(listTitles()).toEqual(['Object 1', 'Object 4', 'Object 3']),
  );

  await act(() => context.trashService.restoreObjects([ids[1]]));

  await screen.findByText('Object 2');
  expect(listTitles()).toEqual([
    'Object 1',
    'Object 2',
    'Object 4',
    'Object 3',
  ]);
});

test('a card over the free limit opens Upgrade and keeps its typed title', async () => {
  const { context, user, getCurrentRoute, goBack } = await openBoard(1);
  await act(() => context.createObjects('note', 48));

  await pressButtons('Add card to Next');
  await user.paste(screen.getByLabelText('New task'), 'Print labels');
  await pressButtons('Add');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Upgrade'));
  await goBack();
  expect(screen.getByLabelText('New task')).toHaveDisplayValue('Print labels');
});

test('a card that was typed at the free limit can be added after paying', async () => {
  const { context, user } = await openBoard(1);
  await act(() => context.createObjects('note', 48));
  await pressButtons('Add card to Next');
  await user.paste(screen.getByLabelText('New task'), 'Print labels');
  await pressButtons('Add');
  await screen.findByText('€24.99');

  await pressButtons('Unlock Asterism', 'Add');

  expect(await screen.findByText('Print labels')).toBeOnTheScreen();
});

test('the name of a new note is kept when the universe fills up during typing', async () => {
  const { context, user } = await openBoard(1);
  await pressButtons('Add card to Next', 'Another type', 'Note');
  await user.paste(await screen.findByLabelText('Name'), 'Label sizes');
  await act(() => context.createObjects('note', 48));
  await pressButtons('Add');
  await screen.findByText('€24.99');

  await pressButtons('Unlock Asterism', 'Another type', 'Note');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue(
    'Label sizes',
  );
});

test('a long column mounts one page, and a card that is added to it', async () => {
  const { user } = await openBoard(22);

  await user.press(screen.getByLabelText('Add card to Next'));
  await user.paste(screen.getByLabelText('New task'), 'Object 23');
  await user.press(screen.getByText('Add'));

  await screen.findByText('Object 23');
  expect(listTitles().slice(-2)).toEqual(['Object 20', 'Object 23']);
});

test('"Show more" mounts the next page', async () => {
  const { user } = await openBoard(22);

  await user.press(screen.getByText('Show more (2)'));

  expect(listTitles()).toHaveLength(22);
});

test('the only column can be deleted when its cards were purged', async () => {
  const { expectBody } = await openContainer(
    await createTestContext(),
    'board',
    { columns: [{ id: 'next', name: 'Next', cardIds: ['purged'] }] },
  );

  await pressButtons('Actions for Next', /Delete column/);

  await expectBody({ columns: [] });
});
