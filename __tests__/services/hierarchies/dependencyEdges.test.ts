import type { HierarchyBody } from '../../../src/models/outline';
import {
  addChildren,
  outdentNode,
  setEdgeKind,
} from '../../../src/services/hierarchies/hierarchyNodes';
import { DependencyCycleError } from '../../../src/services/links/linkErrors';
import { openSession } from '../../support/editingSessions';
import { createLinkTestContext } from '../links/linkTestContext';

/** A hierarchy in which B is the child of A, and C is the child of B. */
async function createHierarchyContext() {
  const context = await createLinkTestContext();
  const { taskA, taskB, taskC, objectService, linkService } = context;
  const hierarchy = await context.createObject('hierarchy', 'Plan');

  function updateBody(applyUpdate: (body: HierarchyBody) => HierarchyBody) {
    return objectService.updateObject<HierarchyBody>(hierarchy.id, object => ({
      ...object,
      body: applyUpdate(object.body),
    }));
  }

  async function listEdgeKinds() {
    const object = await objectService.findObject(hierarchy.id);
    return (object?.body as HierarchyBody).edges.map(edge => edge.kind);
  }

  await updateBody(body => addChildren(body, null, [taskA.id]));
  await updateBody(body => addChildren(body, taskA.id, [taskB.id]));
  await updateBody(body => addChildren(body, taskB.id, [taskC.id]));
  return {
    ...context,
    hierarchy,
    updateBody,
    listEdgeKinds,
    setKind: (nodeId: string, kind: string) =>
      updateBody(body => setEdgeKind(body, nodeId, kind)),
    addDependencyLink: (fromId: string, toId: string) =>
      linkService.createLink(fromId, toId, 'depends-on'),
  };
}

test('rejects an edge that closes a cycle of links', async () => {
  const { taskA, taskB, taskC, addDependencyLink, setKind } =
    await createHierarchyContext();
  await addDependencyLink(taskB.id, taskC.id);
  await addDependencyLink(taskC.id, taskA.id);

  await expect(setKind(taskB.id, 'depends-on')).rejects.toThrow(
    DependencyCycleError,
  );
});

test('rejects a link that closes a cycle of edges', async () => {
  const { taskA, taskB, taskC, addDependencyLink, setKind } =
    await createHierarchyContext();
  await setKind(taskB.id, 'depends-on');
  await setKind(taskC.id, 'depends-on');

  await expect(addDependencyLink(taskC.id, taskA.id)).rejects.toThrow(
    DependencyCycleError,
  );
});

test('rejects an edge that closes a cycle with another hierarchy', async () => {
  const { taskA, taskB, createObject, setKind } =
    await createHierarchyContext();
  await createObject('hierarchy', 'Other plan', {
    body: {
      nodes: [taskB, taskA].map(({ id }) => ({ id, isCollapsed: false })),
      edges: [{ fromId: taskB.id, toId: taskA.id, kind: 'depends-on' }],
    },
  });

  await expect(setKind(taskB.id, 'depends-on')).rejects.toThrow(
    DependencyCycleError,
  );
});

test('rejects a move whose new edge closes a cycle', async () => {
  const { taskA, taskC, addDependencyLink, setKind, updateBody } =
    await createHierarchyContext();
  await setKind(taskC.id, 'depends-on');
  await addDependencyLink(taskC.id, taskA.id);

  await expect(updateBody(body => outdentNode(body, taskC.id))).rejects.toThrow(
    DependencyCycleError,
  );
});

test('an undo that closes a cycle is not stored', async () => {
  const context = await createHierarchyContext();
  const { taskA, taskB, hierarchy } = context;
  await context.setKind(taskB.id, 'depends-on');
  const { session } = await openSession(context, { objectId: hierarchy.id });
  session.updateBody(body =>
    setEdgeKind(body as HierarchyBody, taskB.id, 'peer'),
  );
  await session.flushDraft();
  await context.addDependencyLink(taskB.id, taskA.id);

  await session.applyUndoStep('undo');
  await session.flushDraft();

  expect(session.getState().error).toBeInstanceOf(DependencyCycleError);
  expect(await context.listEdgeKinds()).toEqual(['peer', 'child']);
});

test('an edge that is no longer a dependency blocks no link', async () => {
  const { taskA, taskB, addDependencyLink, setKind } =
    await createHierarchyContext();
  await setKind(taskB.id, 'depends-on');
  await setKind(taskB.id, 'peer');

  await expect(addDependencyLink(taskB.id, taskA.id)).resolves.toMatchObject({
    kind: 'depends-on',
  });
});

test('a cycle that sync delivered does not block other edits', async () => {
  const { taskA, taskB, taskC, storeLinks, setKind, listEdgeKinds } =
    await createHierarchyContext();
  await setKind(taskB.id, 'depends-on');
  await storeLinks([[taskB.id, taskA.id]], 'depends-on');

  await setKind(taskC.id, 'peer');

  expect(await listEdgeKinds()).toEqual(['depends-on', 'peer']);
});

test('restoring a hierarchy turns an edge that closes a cycle into a child edge', async () => {
  const context = await createHierarchyContext();
  const { taskA, taskB, hierarchy, trashService } = context;
  await context.setKind(taskB.id, 'depends-on');
  await trashService.deleteObjects([hierarchy.id]);
  await context.addDependencyLink(taskB.id, taskA.id);

  const result = await trashService.restoreObjects([hierarchy.id]);

  expect(result.droppedDependencyCount).toBe(1);
  expect(await context.listEdgeKinds()).toEqual(['child', 'child']);
});

test('restoring a member drops one edge of the cycle that it closes', async () => {
  const { taskA, taskB, taskC, trashService, setKind, addDependencyLink } =
    await createHierarchyContext();
  await setKind(taskB.id, 'depends-on');
  await setKind(taskC.id, 'depends-on');
  await trashService.deleteObjects([taskB.id]);
  await addDependencyLink(taskC.id, taskA.id);

  const result = await trashService.restoreObjects([taskB.id]);

  expect(result.droppedDependencyCount).toBe(1);
});

test('deleting and restoring a member keeps its edges', async () => {
  const { taskB, trashService, setKind, listEdgeKinds } =
    await createHierarchyContext();
  await setKind(taskB.id, 'depends-on');

  await trashService.deleteObjects([taskB.id]);
  await trashService.restoreObjects([taskB.id]);

  expect(await listEdgeKinds()).toEqual(['depends-on', 'child']);
});

test('a member has a backlink to its hierarchy', async () => {
  const { taskC, listRelations } = await createHierarchyContext();

  expect(await listRelations(taskC.id, 'incoming')).toEqual([
    ['Plan', 'container', ''],
  ]);
});
