import {
  createFieldKey,
  getFieldValue,
  listVisibleFields,
  renameExtraField,
} from '../../src/models/fields';

test('infers the kind of each extra field from its value', () => {
  const fields = listVisibleFields([], {
    director: 'Scott',
    year: 1982,
    seen: true,
    released: '1982-06-25',
    genres: [{ objectId: 'a' }],
  });

  expect(fields.map(field => field.kind)).toEqual([
    'text',
    'number',
    'bool',
    'date',
    'link',
  ]);
});

test('hides the value of a deleted field', () => {
  const key = createFieldKey('0b6c1f0e-52d5-4b0a-9f53-0c1d2e3f4a5b');

  expect(listVisibleFields([], { [key]: 'Lead' })).toEqual([]);
});

test('does not read an inherited property as a value', () => {
  expect(getFieldValue({}, 'constructor')).toBeNull();
});

test('keeps the position of a renamed extra field', () => {
  const fields = renameExtraField({ cost: 12, note: 'tbc' }, 'cost', 'price');

  expect(Object.entries(fields)).toEqual([
    ['price', 12],
    ['note', 'tbc'],
  ]);
});
