import { openSession, typeTitle } from '../../support/editingSessions';
import { createLinkTestContext } from './linkTestContext';

/** Opens a session on a new checklist that task A is to link to. */
async function openNewTarget(title = '') {
  const context = await createLinkTestContext();
  const { taskA, universe } = context;
  const editor = await openSession(context, {
    newObject: {
      universeId: universe.id,
      typeId: 'checklist',
      title,
      linkSource: { fromId: taskA.id, kind: 'child' },
    },
  });
  return {
    ...context,
    ...editor,
    listLinks: () => context.listRelations(taskA.id, 'outgoing'),
  };
}

test('several saves of a new target store one link', async () => {
  const { session, closeSession, listLinks } = await openNewTarget();
  typeTitle(session, 'Pack');
  await session.flushDraft();

  typeTitle(session, 'Packing');
  await closeSession();

  expect(await listLinks()).toEqual([['Packing', 'link', 'child']]);
});

test('a new target that starts with a title is stored without an edit', async () => {
  const { closeSession, listLinks } = await openNewTarget('Packing');

  await closeSession();

  expect(await listLinks()).toEqual([['Packing', 'link', 'child']]);
});

test('an empty new target leaves no link', async () => {
  const { closeSession, listLinks } = await openNewTarget();

  await closeSession();

  expect(await listLinks()).toEqual([]);
});

test('a new target is stored after its source was deleted', async () => {
  const { session, taskA, deleteObject } = await openNewTarget();
  await deleteObject(taskA.id);

  typeTitle(session, 'Packing');

  expect(await session.flushDraft()).toBe(true);
});
