import type { ObjectSort } from '../../../src/models/objectList';
import { buildObject } from '../../../src/services/objects/recordFactory';
import {
  createTestContext,
  type TestContext,
} from '../../support/createTestContext';
import { explainQueryPlans } from '../../support/explainQueryPlans';

const BY_TITLE: ObjectSort = { key: 'title', direction: 'ascending' };

const ALL_SORTS: ObjectSort[] = [
  BY_TITLE,
  { key: 'title', direction: 'descending' },
  { key: 'updatedAt', direction: 'ascending' },
  { key: 'updatedAt', direction: 'descending' },
];

function createFilter(context: TestContext, sort: ObjectSort) {
  return { universeId: context.universe.id, typeId: 'task', sort };
}

async function listAllTasks(context: TestContext, sort = BY_TITLE) {
  const filter = createFilter(context, sort);
  let page = await context.objectListService.listPage(filter, null);
  const items = [...page.items];
  while (page.nextCursor !== null) {
    page = await context.objectListService.listPage(filter, page.nextCursor);
    items.push(...page.items);
  }
  return items;
}

test.each([
  ['title', 'ascending', ['apple', 'Éclair', 'Fig']],
  ['title', 'descending', ['Fig', 'Éclair', 'apple']],
  ['updatedAt', 'ascending', ['Fig', 'apple', 'Éclair']],
  ['updatedAt', 'descending', ['Éclair', 'apple', 'Fig']],
] as const)('sorts by %s, %s', async (key, direction, expected) => {
  const context = await createTestContext();
  for (const title of ['Fig', 'apple', 'Éclair']) {
    context.clock.advanceTime(1000);
    await context.createObject('task', title);
  }

  const items = await listAllTasks(context, { key, direction });

  expect(items.map(item => item.title)).toEqual(expected);
});

test('omits other types, other universes and deleted objects', async () => {
  const context = await createTestContext();
  const otherUniverse = await context.createUniverse('Home');
  await context.createObject('task', 'Listed');
  await context.createObject('note', 'Other type');
  await context.createObject('task', 'Other universe', {
    universeId: otherUniverse.id,
  });
  const deletedTask = await context.createObject('task', 'Deleted');
  await context.trashService.deleteObjects([deletedTask.id]);

  expect(await listAllTasks(context)).toMatchObject([{ title: 'Listed' }]);
});

test.each(ALL_SORTS)(
  'lists each object once when equal values span pages: $key, $direction',
  async sort => {
    const context = await createTestContext({ entitlement: 'full' });
    for (const title of ['007', '', 'Same']) {
      context.clock.advanceTime(1000);
      await context.dataStore.runWrite(transaction =>
        transaction.saveObjects(
          Array.from({ length: 70 }, () =>
            buildObject(transaction.createBaseRecord(), {
              universeId: context.universe.id,
              typeId: 'task',
              title,
            }),
          ),
        ),
      );
    }

    const items = await listAllTasks(context, sort);

    expect(items).toHaveLength(210);
    expect(new Set(items.map(item => item.id)).size).toBe(210);
  },
);

test.each(ALL_SORTS)(
  'reads a page with one statement that scans no table: $key, $direction',
  async sort => {
    const context = await createTestContext();
    const cursor = { sortValue: 1, rowId: 1 };

    const plans = await explainQueryPlans(context, () =>
      context.objectListService.listPage(createFilter(context, sort), cursor),
    );

    expect(plans).toEqual([expect.stringMatching(/AND rowid[<>]/)]);
    expect(plans[0]).not.toContain('SCAN TABLE');
  },
);

test('counts links, backlinks and link fields', async () => {
  const context = await createTestContext();
  const task = await context.createObject('task', 'Task');
  const note = await context.createObject('note', 'Note');
  await context.linkService.createLink(task.id, note.id, 'reference');
  await context.linkService.createLink(note.id, task.id, 'child');
  await context.createObject('record', 'Record', {
    fields: { Task: { objectId: task.id } },
  });

  expect(await listAllTasks(context)).toMatchObject([{ linkCount: 3 }]);
});

test('counts the links of each row separately', async () => {
  const context = await createTestContext();
  const [first, second, third] = await context.createObjects('task', 4);
  await context.linkService.createLink(first.id, second.id, 'reference');
  await context.linkService.createLink(second.id, third.id, 'reference');

  const items = await listAllTasks(context);

  expect(items.map(item => item.linkCount)).toEqual([1, 2, 1, 0]);
});

test('does not count a link whose other end is in Trash', async () => {
  const context = await createTestContext();
  const task = await context.createObject('task', 'Task');
  const note = await context.createObject('note', 'Note');
  await context.linkService.createLink(task.id, note.id, 'reference');

  await context.trashService.deleteObjects([note.id]);

  expect(await listAllTasks(context)).toMatchObject([{ linkCount: 0 }]);
});

test('stops counting at 100 links', async () => {
  const context = await createTestContext({ entitlement: 'full' });
  const task = await context.createObject('task', 'Task');
  for (const note of await context.createObjects('note', 105)) {
    await context.linkService.createLink(note.id, task.id, 'reference');
  }

  expect(await listAllTasks(context)).toMatchObject([{ linkCount: 100 }]);
});
