import type { FieldKind, FieldValue } from '../../../src/models/fields';
import { createTypeContext } from '../../support/createTypeContext';

const CONVERSIONS: [FieldValue, FieldKind, FieldValue][] = [
  ['12', 'number', 12],
  ['tbc', 'number', 'tbc'],
  ['00420', 'number', '00420'],
  ['1.10', 'number', 1.1],
  ['1,200', 'number', 1200],
  [['2.0', 'tbc'], 'number', [2, 'tbc']],
  ['TRUE', 'bool', true],
  ['no', 'bool', false],
  ['maybe', 'bool', 'maybe'],
  ['soon', 'date', 'soon'],
  ['Brief', 'link', 'Brief'],
];

test.each(CONVERSIONS)(
  'text %j changed to %s is %j',
  async (text, kind, expected) => {
    const { createClient, changeField, readValue } = await createTypeContext();
    const objectId = await createClient(text);

    await changeField({ action: 'changeKind', kind });

    expect(await readValue(objectId)).toEqual(expected);
  },
);

test.each(CONVERSIONS)(
  'text %j changed to %s and back is unchanged',
  async (text, kind) => {
    const { createClient, changeField, readValue } = await createTypeContext();
    const objectId = await createClient(text);
    await changeField({ action: 'changeKind', kind });

    await changeField({ action: 'changeKind', kind: 'text' });

    expect(await readValue(objectId)).toEqual(text);
  },
);

test('a value edited after a conversion does not revert to its earlier text', async () => {
  const { objectService, key, createClient, changeField, readValue } =
    await createTypeContext();
  const objectId = await createClient('1.10');
  await changeField({ action: 'changeKind', kind: 'number' });
  await objectService.updateObject(objectId, object => ({
    ...object,
    fields: { ...object.fields, [key]: 2 },
  }));

  await changeField({ action: 'changeKind', kind: 'text' });

  expect(await readValue(objectId)).toBe('2');
});

test('a conversion covers more objects than one page', async () => {
  const { dataStore, typeId, key, createObjects, changeField, selectRows } =
    await createTypeContext();
  const objects = await createObjects(typeId, 201);
  await dataStore.runWrite(transaction =>
    transaction.saveObjects(
      objects.map(object => ({ ...object, fields: { [key]: '12' } })),
    ),
  );

  await changeField({ action: 'changeKind', kind: 'number' });

  expect(
    await selectRows(
      'SELECT value_kind, count(*) AS count FROM field_values GROUP BY 1',
    ),
  ).toEqual([{ value_kind: 'number', count: 201 }]);
});

test('a conversion covers objects in Trash', async () => {
  const { trashService, createClient, changeField, readValue } =
    await createTypeContext();
  const objectId = await createClient('12');
  await trashService.deleteObjects([objectId]);

  await changeField({ action: 'changeKind', kind: 'number' });

  expect(await readValue(objectId)).toBe(12);
});

test('a conversion does not postpone the purge of an object in Trash', async () => {
  const { trashService, clock, createClient, changeField, selectRows } =
    await createTypeContext();
  clock.setTime(1000);
  await trashService.deleteObjects([await createClient('12')]);
  clock.setTime(2000);

  await changeField({ action: 'changeKind', kind: 'number' });

  expect(
    await selectRows(
      "SELECT deletion_stored_at FROM record_revisions WHERE kind = 'object'",
    ),
  ).toEqual([{ deletion_stored_at: 1000 }]);
});

test('a field that becomes a select gains its values as options', async () => {
  const { createClient, changeField, readType } = await createTypeContext();
  await Promise.all(['Low', 'High', 'Low'].map(createClient));

  await changeField({ action: 'changeKind', kind: 'select' });

  expect(await readType()).toMatchObject({
    fields: [{ options: ['High', 'Low'] }],
  });
});

test('renaming a field keeps its key', async () => {
  const { key, changeField, readType } = await createTypeContext();

  await changeField({ action: 'rename', label: ' Fee ' });

  expect(await readType()).toMatchObject({ fields: [{ key, label: 'Fee' }] });
});

test.each([
  [{ action: 'renameOption', option: 'Low', nextOption: 'Basic' }, 'Basic'],
  [{ action: 'removeOption', option: 'Low' }, 'Low'],
] as const)(
  'after %j an object with that option holds "%s"',
  async (change, expected) => {
    const { createClient, changeField, readValue } = await createTypeContext(
      'select',
    );
    await changeField({ action: 'addOption', option: 'Low' });
    const objectId = await createClient('Low');

    await changeField(change);

    expect(await readValue(objectId)).toBe(expected);
  },
);

test('deleting a field erases its values and their source text', async () => {
  const { objectService, createClient, changeField } =
    await createTypeContext();
  const objectId = await createClient('1.10');
  await changeField({ action: 'changeKind', kind: 'number' });

  await changeField({ action: 'delete' });

  expect((await objectService.findObject(objectId))?.fields).toEqual({});
});

test.each([
  ['  ', 'fields.errors.emptyName'],
  ['RATE', 'fields.errors.duplicateField'],
  ['__proto__', 'fields.errors.reservedName'],
  ['x'.repeat(101), 'fields.errors.nameTooLong'],
])('rejects the field name "%s"', async (label, messageKey) => {
  const { customTypeService, typeId } = await createTypeContext();

  const result = customTypeService.addField(typeId, label, 'text');

  await expect(result).rejects.toMatchObject({ messageKey });
});
