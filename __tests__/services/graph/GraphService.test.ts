import type { GraphDepth } from '../../../src/models/graph';
import { buildObject } from '../../../src/services/objects/recordFactory';
import { explainQueryPlans } from '../../support/explainQueryPlans';
import { createLinkTestContext } from '../links/linkTestContext';

/** A links to B, and C links to B. */
async function createGraphContext() {
  const context = await createLinkTestContext();
  const { taskA, taskB, taskC, linkService, graphService } = context;
  await linkService.createLink(taskA.id, taskB.id, 'child');
  await linkService.createLink(taskC.id, taskB.id, 'peer');

  async function listEdges(depth: GraphDepth) {
    const { nodes, edges } = (await graphService.readGraph(taskA.id, depth))!;
    const titles = new Map(nodes.map(({ id, object }) => [id, object.title]));
    return edges.map(
      ({ fromId, toId, origin, name }) =>
        `${titles.get(fromId)} ${name || origin} ${titles.get(toId)}`,
    );
  }

  async function addLinksFrom(fromId: string, length: number) {
    const objects = await context.dataStore.runWrite(transaction =>
      transaction.saveObjects(
        Array.from({ length }, () =>
          buildObject(transaction.createBaseRecord(), {
            universeId: taskA.universeId,
            typeId: 'text',
          }),
        ),
      ),
    );
    await context.storeLinks(
      objects.map(({ id }) => [fromId, id]),
      'reference',
    );
  }

  return { ...context, listEdges, addLinksFrom };
}

test.each([
  [1, ['A child B']],
  [2, ['A child B', 'C peer B']],
] as const)('depth %i has the edges %j', async (depth, expected) => {
  const { listEdges } = await createGraphContext();

  expect(await listEdges(depth)).toEqual(expected);
});

test('a mention is an edge', async () => {
  const { createObject, listEdges, taskA } = await createGraphContext();
  await createObject('note', 'Plan', {
    body: {
      text: '[[A]]',
      links: [{ target: 'A', objectId: taskA.id }],
      images: [],
    },
  });

  expect(await listEdges(1)).toEqual(['A child B', 'Plan body A']);
});

test('a deleted neighbour hides the objects behind it', async () => {
  const { deleteObject, listEdges, taskB } = await createGraphContext();
  await deleteObject(taskB.id);

  expect(await listEdges(2)).toEqual([]);
});

test('a deleted object has no graph', async () => {
  const { deleteObject, graphService, taskA } = await createGraphContext();
  await deleteObject(taskA.id);

  expect(await graphService.readGraph(taskA.id, 1)).toBeNull();
});

test('an object with 5,000 links shows 16 and counts the rest', async () => {
  const { addLinksFrom, graphService, taskA } = await createGraphContext();
  await addLinksFrom(taskA.id, 4999);

  const { nodes, edges } = (await graphService.readGraph(taskA.id, 1))!;

  expect([edges.length, nodes[0].hiddenCount]).toEqual([16, 4984]);
});

test('many links do not displace a backlink', async () => {
  const { addLinksFrom, linkService, listEdges, taskA, taskC } =
    await createGraphContext();
  await addLinksFrom(taskA.id, 30);
  await linkService.createLink(taskC.id, taskA.id, 'peer');

  expect(await listEdges(1)).toContain('C peer A');
});

test.each([1, 200])(
  'two steps with %i more links take four statements',
  async linkCount => {
    const context = await createGraphContext();
    await context.addLinksFrom(context.taskA.id, linkCount);

    const plans = await explainQueryPlans(context, () =>
      context.graphService.readGraph(context.taskA.id, 2),
    );

    expect(plans).toHaveLength(4);
  },
);
