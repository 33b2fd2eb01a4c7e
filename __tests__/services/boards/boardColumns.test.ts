import { boardType, listColumns } from '../../../src/models/objectTypes/board';
import { removeCards } from '../../../src/services/boards/boardCards';
import {
  addColumns,
  deleteColumn,
  moveColumn,
  updateColumn,
} from '../../../src/services/boards/boardColumns';

const NEXT = { id: 'next', name: 'Next', cardIds: ['a'] };
const SENT = { id: 'sent', name: 'Sent', cardIds: ['b'] };
const BODY = { columns: [NEXT, SENT] };

test('adds an empty column at the end', () => {
  expect(addColumns(BODY, [{ id: 'paid', name: 'Paid' }]).columns).toEqual([
    NEXT,
    SENT,
    { id: 'paid', name: 'Paid', cardIds: [] },
  ]);
});

test('sets the status of one column', () => {
  expect(updateColumn(BODY, 'sent', { status: 'done' }).columns).toEqual([
    NEXT,
    { ...SENT, status: 'done' },
  ]);
});

test.each([
  ['next', 1, [SENT, NEXT]],
  ['sent', -1, [SENT, NEXT]],
  ['next', -1, [NEXT, SENT]],
])(
  'moves the column %s by %d within the board',
  (columnId, offset, expectedColumns) => {
    expect(moveColumn(BODY, columnId, offset).columns).toEqual(expectedColumns);
  },
);

test.each([
  ['sent', { ...NEXT, cardIds: ['a', 'b'] }],
  ['next', { ...SENT, cardIds: ['b', 'a'] }],
])(
  'deleting the column %s moves its cards to the adjacent one',
  (columnId, expectedColumn) => {
    expect(deleteColumn(BODY, columnId).columns).toEqual([expectedColumn]);
  },
);

test('keeps the only column while it has cards', () => {
  expect(deleteColumn({ columns: [NEXT] }, 'next').columns).toEqual([NEXT]);
});

test('deletes the only column when it is empty', () => {
  expect(
    deleteColumn({ columns: [{ ...NEXT, cardIds: [] }] }, 'next').columns,
  ).toEqual([]);
});

test('the next column receives the deleted cards of the only column', () => {
  const column = { ...NEXT, cardIds: ['b', 'a'] };
  const emptyBody = deleteColumn({ columns: [column] }, 'next', () => false);

  const body = addColumns(emptyBody, [
    { id: 'sent', name: 'Sent' },
    { id: 'paid', name: 'Paid' },
  ]);

  expect(body).toEqual({
    columns: [
      { id: 'sent', name: 'Sent', cardIds: ['b', 'a'] },
      { id: 'paid', name: 'Paid', cardIds: [] },
    ],
  });
});

test('removing a card keeps the cards that have no column', () => {
  const body = { columns: [], unassignedCardIds: ['a'] };

  expect(removeCards(body, ['b'])).toEqual(body);
});

test('remaps the cards that have no column', () => {
  const body = { columns: [], unassignedCardIds: ['a'] };

  expect(boardType.remapIds(body, id => `${id}-copy`)).toEqual({
    columns: [],
    unassignedCardIds: ['a-copy'],
  });
});

test('reads a card that is stored in two columns once', () => {
  expect(
    listColumns({ columns: [NEXT, { ...SENT, cardIds: ['a', 'b'] }] }),
  ).toEqual([NEXT, SENT]);
});

test('column names are search text', () => {
  expect(boardType.getSearchText(BODY)).toBe('Next\nSent');
});
