import { createLinkTestContext } from './linkTestContext';

function createMentionBody(objectId: string) {
  return { text: 'See [[A]]', links: [{ target: 'A', objectId }], images: [] };
}

async function createBacklinkContext(backlinkCount: number) {
  const context = await createLinkTestContext();
  const sources = await context.createObjects('text', backlinkCount);
  await context.storeLinks(
    sources.map(({ id }) => [id, context.taskA.id]),
    'reference',
  );
  return context;
}

test('lists a link as a backlink of its target', async () => {
  const { linkService, listRelations, taskA, taskB } =
    await createLinkTestContext();

  await linkService.createLink(taskA.id, taskB.id, 'child');

  expect(await listRelations(taskB.id, 'incoming')).toEqual([
    ['A', 'link', 'child'],
  ]);
});

test('lists a link field at both ends', async () => {
  const { createObject, listRelations, taskA } = await createLinkTestContext();

  const record = await createObject('record', 'Kiln', {
    fields: { brief: { objectId: taskA.id } },
  });

  expect(await listRelations(record.id, 'outgoing')).toEqual([
    ['A', 'field', 'brief'],
  ]);
  expect(await listRelations(taskA.id, 'incoming')).toEqual([
    ['Kiln', 'field', 'brief'],
  ]);
});

test('lists an inline link at both ends', async () => {
  const { createObject, listRelations, taskA } = await createLinkTestContext();

  const note = await createObject('note', 'Plan', {
    body: createMentionBody(taskA.id),
  });

  expect(await listRelations(note.id, 'outgoing')).toEqual([['A', 'body', '']]);
  expect(await listRelations(taskA.id, 'incoming')).toEqual([
    ['Plan', 'body', ''],
  ]);
});

test('lists the container of an object as a backlink', async () => {
  const { createObject, listRelations, taskA } = await createLinkTestContext();

  const row = await createObject('record', 'Row', { containerId: taskA.id });

  expect(await listRelations(row.id, 'incoming')).toEqual([
    ['A', 'container', ''],
  ]);
});

test('lists a container once when its body also mentions the object', async () => {
  const { createObject, objectService, listRelations, taskA } =
    await createLinkTestContext();
  const note = await createObject('note', 'Plan', {
    body: createMentionBody(taskA.id),
  });

  await objectService.updateObject(taskA.id, task => ({
    ...task,
    containerId: note.id,
  }));

  expect(await listRelations(taskA.id, 'incoming')).toEqual([
    ['Plan', 'body', ''],
  ]);
});

test('omits a link whose other end is deleted', async () => {
  const { linkService, listRelations, deleteObject, taskA, taskB } =
    await createLinkTestContext();
  await linkService.createLink(taskA.id, taskB.id, 'peer');

  await deleteObject(taskB.id);

  expect(await listRelations(taskA.id, 'outgoing')).toEqual([]);
});

test('summarizes many backlinks as the first rows and a count', async () => {
  const { linkService, taskA } = await createBacklinkContext(30);

  const { incoming } = await linkService.getRelationSummary(taskA.id);

  expect(incoming.relations).toHaveLength(8);
  expect(incoming.totalCount).toBe(30);
});

test('pages through every backlink once', async () => {
  const { linkService, taskA } = await createBacklinkContext(130);

  const pages = [
    await linkService.listRelationPage(taskA.id, 'incoming', 0),
    await linkService.listRelationPage(taskA.id, 'incoming', 100),
  ];

  const ids = pages.flatMap(page => page.items.map(({ object }) => object.id));
  expect(pages.map(page => page.nextCursor)).toEqual([100, null]);
  expect(new Set(ids).size).toBe(130);
});
