import { RecordNotFoundError } from '../../../src/models/errors';
import type { BoardBody } from '../../../src/models/objectTypes/board';
import {
  placeCards,
  type CardTarget,
} from '../../../src/services/boards/boardCards';
import { filterCards } from '../../../src/services/boards/cardFilter';
import { createTestContext } from '../../support/createTestContext';

async function createBoard() {
  const context = await createTestContext();
  const task = await context.createObject('task', 'Print', {
    fields: { status: 'doing' },
  });
  const note = await context.createObject('note', 'Brief');
  const columns = [
    { id: 'next', name: 'Next', cardIds: [task.id, note.id], status: 'open' },
    { id: 'sent', name: 'Sent', cardIds: [], status: 'done' },
    { id: 'later', name: 'Later', cardIds: [] },
  ];
  const board = await context.createObject('board', 'Plan', {
    body: { columns },
  });

  function moveCard(cardId: string, target: CardTarget) {
    return context.dataStore.runWrite(async transaction =>
      placeCards(
        transaction,
        await transaction.getLiveObject<BoardBody>(board.id),
        { kind: 'existing', objectIds: [cardId] },
        target,
      ),
    );
  }

  const readObject = (id: string) => context.objectService.findObject(id);
  return { board, task, note, moveCard, readObject };
}

test('a card leaves its column when it arrives in another', async () => {
  const { board, task, note, moveCard, readObject } = await createBoard();

  await moveCard(task.id, { columnId: 'sent' });

  expect((await readObject(board.id))?.body).toMatchObject({
    columns: [{ cardIds: [note.id] }, { cardIds: [task.id] }, { cardIds: [] }],
  });
});

test.each([
  ['a column that sets a status', 'sent', 'done'],
  ['a column that sets none', 'later', 'doing'],
  ['its own column', 'next', 'doing'],
])(
  'a task moved to %s has the expected status',
  async (_name, columnId, status) => {
    const { task, moveCard, readObject } = await createBoard();

    await moveCard(task.id, { columnId });

    expect((await readObject(task.id))?.fields).toEqual({ status });
  },
);

test('a card of another type receives no status', async () => {
  const { note, moveCard, readObject } = await createBoard();

  await moveCard(note.id, { columnId: 'sent' });

  expect((await readObject(note.id))?.fields).toEqual({});
});

test('a board is never its own card', async () => {
  const { board, moveCard } = await createBoard();

  expect(await moveCard(board.id, { columnId: 'sent' })).toEqual([]);
});

test('rejects a column that no longer exists', async () => {
  const { task, moveCard } = await createBoard();

  await expect(moveCard(task.id, { columnId: 'deleted' })).rejects.toThrow(
    RecordNotFoundError,
  );
});

test.each([
  [{ text: 'CAFE menu', state: 'all' }, ['Café menu']],
  [{ text: 'fernway', state: 'all' }, ['Covers']],
  [{ text: '', state: 'notDone' }, ['Café menu', 'Covers', 'Labels']],
  [{ text: '', state: 'dueSoon' }, ['Café menu', 'Covers']],
  [{ text: '', state: 'overdue' }, ['Café menu']],
] as const)('the filter %j finds %j', async (filter, expectedTitles) => {
  const { createObject, objectService } = await createTestContext();
  await createObject('task', 'Café menu', { fields: { due: '2027-03-04' } });
  await createObject('task', 'Covers', {
    fields: { due: '2027-03-12', Client: 'Fernway' },
  });
  await createObject('task', 'Labels', { fields: { due: '2027-03-13' } });
  await createObject('task', 'VAT', {
    fields: { due: '2027-03-01', status: 'done' },
  });
  const cards = await objectService.listRecentHeaders(4);

  const matches = filterCards(cards, filter, '2027-03-05');

  expect(matches.map(card => card.title).sort()).toEqual(expectedTitles);
});
