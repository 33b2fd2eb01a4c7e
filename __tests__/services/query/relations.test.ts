import { createQueryTestContext } from './support/createQueryTestContext';

async function createLinkedContext() {
  const context = await createQueryTestContext();
  const { createLink, createObject } = context;
  const client = await createObject('record', 'Fernway');
  const note = await createObject('note', 'Brief');
  await createLink(note.id, client.id);
  await createObject('task', 'Call', {
    fields: { client: { objectId: client.id } },
  });
  await createObject('record', 'Row', { containerId: client.id });
  return { ...context, client };
}

test.each([
  ["client = 'fernway'", ['Call']],
  ["linksTo = 'Fernway'", ['Brief', 'Call']],
  ["linkedFrom = 'Brief'", ['Fernway']],
  ["linkedFrom CONTAINS 'cal'", ['Fernway']],
  ["linksTo = '' AND linkedFrom = ''", ['Row']],
  ["table = 'Fernway'", ['Row']],
])('compares related titles in %s', async (condition, expectedTitles) => {
  const { listTitles } = await createLinkedContext();

  expect(await listTitles(`SELECT * WHERE ${condition}`)).toEqual(
    expectedTitles,
  );
});

test('a link field follows the renamed title', async () => {
  const { client, listTitles, objectService } = await createLinkedContext();

  await objectService.updateObject(client.id, object => ({
    ...object,
    title: 'Kiln',
  }));

  expect(await listTitles("SELECT task WHERE client = 'Kiln'")).toEqual([
    'Call',
  ]);
});

test('linksTo ignores a deleted object', async () => {
  const { client, deleteObject, listTitles } = await createLinkedContext();

  await deleteObject(client.id);

  expect(await listTitles("SELECT * WHERE linksTo = 'Fernway'")).toEqual([]);
});

test('a link field to a deleted object is empty', async () => {
  const { client, deleteObject, listTitles } = await createLinkedContext();

  await deleteObject(client.id);

  expect(await listTitles("SELECT task WHERE client = ''")).toEqual(['Call']);
});
