import { rebuildDerivedTables } from '../../../dev/node/rebuildDerivedTables';
import { createTestContext, START_TIME } from '../../support/createTestContext';

function dumpDerivedTables(selectRows) {
  return Promise.all([
    selectRows('SELECT * FROM type_counts ORDER BY 1, 2'),
    selectRows('SELECT * FROM field_values ORDER BY 1, 2, 3'),
    selectRows('SELECT * FROM object_references ORDER BY 1, 2, 3, 4'),
    selectRows('SELECT docid, tokens FROM title_search ORDER BY docid'),
    selectRows('SELECT docid, tokens FROM body_search ORDER BY docid'),
    selectRows('SELECT * FROM field_counts ORDER BY 1, 2, 3, 4'),
  ]);
}

test('counts live objects by type', async () => {
  const { createObjects, selectRows } = await createTestContext();

  await createObjects('note', 2);
  await createObjects('task', 3);

  expect(
    await selectRows('SELECT type_id, object_count FROM type_counts'),
  ).toEqual([
    { type_id: 'note', object_count: 2 },
    { type_id: 'task', object_count: 3 },
  ]);
});

test('moves the count with an object that changes universe', async () => {
  const { createObject, createUniverse, objectService, selectRows } =
    await createTestContext();
  const destination = await createUniverse('Japan trip');
  const { id } = await createObject('note', 'Route');

  await objectService.updateObject(id, object => ({
    ...object,
    universeId: destination.id,
  }));

  expect(
    await selectRows('SELECT universe_id, object_count FROM type_counts'),
  ).toEqual([{ universe_id: destination.id, object_count: 1 }]);
});

test('removes every derived row of a deleted object', async () => {
  const { createObject, objectService, selectRows } = await createTestContext();
  const { id } = await createObject('task', 'Order proofs');

  await objectService.updateObject(id, object => ({
    ...object,
    deletedAt: START_TIME,
  }));

  expect(await dumpDerivedTables(selectRows)).toEqual([[], [], [], [], [], []]);
});

test('equals a rebuild after creations, edits and deletions', async () => {
  const { createObject, dataStore, objectService, selectRows } =
    await createTestContext();
  const client = await createObject('record', 'Client', {
    fields: { Rate: 85, Tags: ['a', 'b'] },
  });
  const task = await createObject('task', 'Call', {
    fields: { due: '2027-03-05', For: { objectId: client.id } },
  });
  const draft = await createObject('text', 'Draft');
  await objectService.updateObject(task.id, object => ({
    ...object,
    title: 'Write',
    body: { text: 'Hélène' },
  }));
  await objectService.updateObject(client.id, object => ({
    ...object,
    fields: { Rate: 90 },
  }));
  await objectService.updateObject(draft.id, object => ({
    ...object,
    deletedAt: START_TIME,
  }));
  const maintainedTables = await dumpDerivedTables(selectRows);

  await dataStore.runWrite(transaction =>
    rebuildDerivedTables(transaction.sql),
  );

  expect(await dumpDerivedTables(selectRows)).toEqual(maintainedTables);
});

test.each([
  ['body', { body: { text: 'Ask for a quote' } }],
  ['title', { title: 'Write' }],
  ['fields', { fields: { status: 'done' } }],
  ['type', { typeId: 'record' }],
])('equals a rebuild after an edit of only the %s', async (_name, changes) => {
  const { createObject, dataStore, objectService, selectRows } =
    await createTestContext();
  const task = await createObject('task', 'Call');
  await objectService.updateObject(task.id, object => ({
    ...object,
    ...changes,
  }));
  const maintainedTables = await dumpDerivedTables(selectRows);

  await dataStore.runWrite(({ sql }) => rebuildDerivedTables(sql));

  expect(await dumpDerivedTables(selectRows)).toEqual(maintainedTables);
});

test('replaces a reference with one to another object', async () => {
  const { createObject, createObjects, objectService, selectRows } =
    await createTestContext();
  const [first, second] = await createObjects('note', 2);
  const list = await createObject('list', 'Reading', {
    body: { itemIds: [first.id] },
  });

  await objectService.updateObject(list.id, object => ({
    ...object,
    body: { itemIds: [second.id] },
  }));

  expect(await selectRows('SELECT target_id FROM object_references')).toEqual([
    { target_id: second.id },
  ]);
});

test('leaves the search index unchanged by an edit that changes no word', async () => {
  const { createObject, objectService, selectRows } = await createTestContext();
  await createObject('text', 'Clay');
  const { id } = await createObject('text', 'Glaze', {
    body: { text: 'Fire twice' },
  });
  const segments = await selectRows(
    'SELECT level, idx FROM body_search_segdir',
  );

  await objectService.updateObject(id, object => ({
    ...object,
    body: { text: 'Fire twice!' },
  }));

  expect(await selectRows('SELECT level, idx FROM body_search_segdir')).toEqual(
    segments,
  );
});
