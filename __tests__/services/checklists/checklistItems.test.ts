import { getProgress } from '../../../src/models/objectTypes/checklist';
import {
  appendItems,
  parseItems,
  removeItem,
  reorderItem,
  splitItem,
  updateItem,
} from '../../../src/services/checklists/checklistItems';

const rice = { id: 'rice', text: 'Rice', done: true };
const tea = { id: 'tea', text: 'Tea', done: false };
const body = {
  items: [
    { ...tea, order: 7 },
    { ...rice, order: 3 },
  ],
};
const createId = () => 'new';

test('appends after the item with the highest order', () => {
  const salt = { id: 'salt', text: 'Salt', done: false };

  expect(appendItems(body, [salt]).items).toEqual([
    { ...rice, order: 0 },
    { ...tea, order: 1 },
    { ...salt, order: 2 },
  ]);
});

test('updates only the given item', () => {
  expect(
    updateItem(body, 'tea', { text: 'Mint' }).items.map(item => item.text),
  ).toEqual(['Mint', 'Rice']);
});

test('removes an item', () => {
  expect(removeItem(body, 'rice').items).toEqual([{ ...tea, order: 0 }]);
});

test('moves an item to the position of another', () => {
  expect(reorderItem(body, 'tea', 'rice').items).toEqual([
    { ...tea, order: 0 },
    { ...rice, order: 1 },
  ]);
});

test('progress ignores items without text', () => {
  expect(
    getProgress(appendItems(body, [{ id: 'blank', text: '', done: false }])),
  ).toEqual({ itemCount: 2, doneCount: 1 });
});

test.each([
  ['- [x] Rice', { text: 'Rice', done: true }],
  ['  * [ ] Rice', { text: 'Rice', done: false }],
  ['• Rice\r\n\r\n', { text: 'Rice', done: false }],
  ['-5 degrees', { text: '-5 degrees', done: false }],
])('parses the pasted line %j', (text, expected) => {
  expect(parseItems(text)).toEqual([expected]);
});

test('Return at the end adds an empty item and moves the cursor there', () => {
  expect(splitItem(rice, 'Rice\n', createId)).toEqual({
    items: [rice, { id: 'new', text: '', done: false }],
    cursor: { itemId: 'new', index: 0 },
  });
});

test('Return in the middle splits the text', () => {
  expect(
    splitItem(rice, 'Ri\nce', createId).items.map(item => item.text),
  ).toEqual(['Ri', 'ce']);
});

test('Return at the start adds an empty item above', () => {
  expect(splitItem(rice, '\nRice', createId).items).toEqual([
    { id: 'new', text: '', done: false },
    rice,
  ]);
});

test('a paste makes one item for each line and moves the cursor to its end', () => {
  expect(splitItem(tea, 'Tea\n\n- [x] Salt\n', createId)).toEqual({
    items: [tea, { id: 'new', text: 'Salt', done: true }],
    cursor: { itemId: 'new', index: 4 },
  });
});
