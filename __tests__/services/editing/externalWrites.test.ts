import type { DataObject } from '../../../src/models/records';
import { createTestContext } from '../../support/createTestContext';
import {
  openSession,
  typeText,
  typeTitle,
  waitUntilIdle,
} from '../../support/editingSessions';

jest.useFakeTimers();

/** The session has stored "buy" and holds "buy lentils" unsaved. */
async function openDirtyTask() {
  const context = await createTestContext();
  const { id: objectId } = await context.createObject('task', 'Shopping');
  const { session } = await openSession(context, { objectId });
  typeText(session, 'buy');
  await waitUntilIdle(session);
  typeText(session, 'buy lentils');

  function writeExternally(update: Partial<DataObject>) {
    return context.objectService.updateObject(objectId, object => ({
      ...object,
      ...update,
    }));
  }

  return { context, objectId, session, writeExternally };
}

test('shows an external write beside unsaved typing', async () => {
  const { session, writeExternally } = await openDirtyTask();

  await writeExternally({ fields: { status: 'done' } });

  expect((await waitUntilIdle(session)).object).toMatchObject({
    fields: { status: 'done' },
    body: { text: 'buy lentils' },
  });
});

test('a save keeps an external write that the session has not loaded yet', async () => {
  const { context, objectId, session, writeExternally } = await openDirtyTask();

  await Promise.all([
    writeExternally({ fields: { status: 'done' } }),
    session.flushDraft(),
  ]);

  expect(await context.objectService.findObject(objectId)).toMatchObject({
    fields: { status: 'done' },
    body: { text: 'buy lentils' },
  });
});

test('merges appended text with unsaved typing', async () => {
  const { session, writeExternally } = await openDirtyTask();

  await writeExternally({ body: { text: 'buy\ncall Ana' } });

  expect((await waitUntilIdle(session)).object?.body).toEqual({
    text: 'buy lentils\ncall Ana',
  });
});

test('undo keeps an unrelated external write', async () => {
  const { context, objectId, session, writeExternally } = await openDirtyTask();
  await writeExternally({ fields: { status: 'done' } });

  await session.applyUndoStep('undo');
  await waitUntilIdle(session);

  expect(await context.objectService.findObject(objectId)).toMatchObject({
    fields: { status: 'done' },
    body: { text: '' },
  });
});

test('undo keeps an external write that arrived between two keystrokes', async () => {
  const { session, writeExternally } = await openDirtyTask();
  await writeExternally({ fields: { status: 'done' } });
  await waitUntilIdle(session);
  typeText(session, 'buy lentils today');

  await session.applyUndoStep('undo');

  expect(session.getState().object?.fields).toEqual({ status: 'done' });
});

test('two sessions of one object converge', async () => {
  const { context, objectId, session } = await openDirtyTask();
  const { session: secondSession } = await openSession(context, { objectId });

  typeTitle(secondSession, 'Groceries');
  await context.editingService.flushPendingWrites();

  const expected = { title: 'Groceries', body: { text: 'buy lentils' } };
  expect((await waitUntilIdle(session)).object).toMatchObject(expected);
  expect(secondSession.getState().object).toMatchObject(expected);
});

test('saving after a deletion keeps the text in Trash', async () => {
  const { context, objectId, session } = await openDirtyTask();
  await context.trashService.deleteObjects([objectId]);

  await session.flushDraft();

  expect(await context.objectService.findObject(objectId)).toMatchObject({
    deletedAt: expect.any(Number),
    body: { text: 'buy lentils' },
  });
});
