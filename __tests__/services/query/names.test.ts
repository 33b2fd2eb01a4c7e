import {
  createQueryTestContext,
  defineField,
} from './support/createQueryTestContext';

async function createClientContext() {
  const context = await createQueryTestContext();
  const type = await context.createCustomType('Key client', [
    defineField('f1', 'Day rate', 'number'),
    defineField('f2', 'Type'),
  ]);
  await context.createObject(type.id, 'Fernway', {
    fields: { f1: 400, f2: 'Shop', Order: 2, 'start-date': '2027-01-04' },
  });
  await context.createObject('task', 'Call');
  return { ...context, type };
}

test.each([
  ['SELECT *', ['Call', 'Fernway']],
  ['SELECT TASK', ['Call']],
  ['SELECT note', []],
  ['SELECT "key CLIENT"', ['Fernway']],
  ['SELECT * WHERE "day rate" = 400', ['Fernway']],
  ['SELECT * WHERE f1 = 400', ['Fernway']],
  ['SELECT * WHERE order = 2 ORDER BY order', ['Fernway']],
  ['SELECT * WHERE start-date < today', ['Fernway']],
  ["SELECT * WHERE type = 'Key client'", ['Fernway']],
  ['SELECT * WHERE "type" = \'shop\'', ['Fernway']],
  ["SELECT * WHERE TITLE CONTAINS 'all'", ['Call']],
  ['SELECT task WHERE createdAt = today AND updatedat < today+1', ['Call']],
  ['SELECT * ORDER BY type LIMIT 1', ['Fernway']],
])('resolves the names in %s', async (text, expectedTitles) => {
  const { listTitles } = await createClientContext();

  expect(await listTitles(text)).toEqual(expectedTitles);
});

test('finds a custom type by its id', async () => {
  const { listTitles, type } = await createClientContext();

  expect(await listTitles(`SELECT ${type.id}`)).toEqual(['Fernway']);
});

test('leaves out the objects of other universes', async () => {
  const { createObject, createUniverse, listTitles } =
    await createClientContext();
  const home = await createUniverse('Home');
  await createObject('task', 'Sweep', { universeId: home.id });

  expect(await listTitles('SELECT task')).toEqual(['Call']);
});

test('matches same-named types and fields across all universes', async () => {
  const { createCustomType, createObject, createUniverse, listTitles } =
    await createClientContext();
  const home = await createUniverse('Home');
  const type = await createCustomType(
    'Key client',
    [defineField('f9', 'Day rate')],
    home.id,
  );
  await createObject(type.id, 'Kiln', {
    universeId: home.id,
    fields: { f9: 300 },
  });

  const titles = await listTitles(
    'SELECT "Key client" ORDER BY "Day rate"',
    null,
  );

  expect(titles).toEqual(['Kiln', 'Fernway']);
});

test('returns the value of each mentioned field once', async () => {
  const { runQuery } = await createClientContext();

  const page = await runQuery(
    'SELECT * WHERE "day rate" > 1 AND "Day rate" < 500 ORDER BY updatedAt',
  );

  expect(page.rows[0].fields).toEqual([
    { key: 'f1', label: 'Day rate', value: 400 },
    { key: 'updatedAt', label: 'updatedAt', value: '2027-03-05T12:00:00.000Z' },
  ]);
});
