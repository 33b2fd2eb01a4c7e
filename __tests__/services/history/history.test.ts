import {
  restoreVersion,
  snapshotVersions,
} from '../../../src/services/history/versions';
import { createTestContext } from '../../support/createTestContext';
import {
  openSession,
  typeText,
  typeTitle,
} from '../../support/editingSessions';

jest.useFakeTimers();

async function openTask() {
  const context = await createTestContext();
  const task = await context.createObject('task', 'Shopping', {
    body: { text: 'rice\ntea' },
  });
  const objectId = task.id;
  return {
    context,
    task,
    ...(await openSession(context, { objectId })),
    firstVersion: { objectId, updatedAt: task.updatedAt },
    listChanges: async () =>
      (await context.historyService.getHistory(objectId, 10)).entries.map(
        entry => entry.change,
      ),
  };
}

test('a visit with several saves adds one version', async () => {
  const { session, closeSession, listChanges } = await openTask();
  typeTitle(session, 'Groceries');
  await session.flushDraft();
  session.setField('status', 'done');

  await closeSession();

  expect(await listChanges()).toEqual([
    {
      reason: 'edit',
      isTitleChanged: true,
      fieldKeys: ['status'],
      isBodyChanged: false,
    },
    null,
  ]);
});

test('each visit lists its own changes', async () => {
  const { context, task, session, closeSession, listChanges } =
    await openTask();
  typeText(session, 'salt');
  await closeSession();
  const secondVisit = await openSession(context, { objectId: task.id });

  typeTitle(secondVisit.session, 'Groceries');
  await secondVisit.closeSession();

  expect(await listChanges()).toMatchObject([
    { isTitleChanged: true, isBodyChanged: false },
    { isTitleChanged: false, isBodyChanged: true },
    null,
  ]);
});

test('pinning adds no version', async () => {
  const { session, closeSession, listChanges } = await openTask();

  session.updateObject(object => ({ ...object, isPinned: true }));
  await closeSession();

  expect(await listChanges()).toEqual([null]);
});

test('the visit that creates an object adds no version', async () => {
  const context = await createTestContext();
  const { session, closeSession } = await openSession(context, {
    newObject: { universeId: context.universe.id, typeId: 'text' },
  });
  typeTitle(session, 'A');
  await session.flushDraft();

  typeTitle(session, 'Apples');
  await closeSession();

  expect(await context.selectRows('SELECT title FROM object_versions')).toEqual(
    [],
  );
});

test('an external write that the draft overrides goes to History', async () => {
  const { context, task, session } = await openTask();
  typeTitle(session, 'Food');
  await session.flushDraft();
  const externalWrite = context.objectService.updateObject(task.id, object => ({
    ...object,
    title: 'Errands',
  }));

  typeTitle(session, 'Groceries');
  await Promise.all([externalWrite, session.flushDraft()]);

  expect(
    await context.selectRows(
      'SELECT title FROM object_versions ORDER BY updated_at',
    ),
  ).toEqual([{ title: 'Shopping' }, { title: 'Errands' }]);
});

test('a snapshot gives its reason to the version that follows', async () => {
  const { context, task, listChanges } = await openTask();

  await context.dataStore.runWrite(async transaction => {
    await snapshotVersions(transaction, [task], 'automation');
    await transaction.saveObjects([{ ...task, title: 'Groceries' }]);
  });

  expect(await listChanges()).toMatchObject([{ reason: 'automation' }, null]);
});

test('reports entries beyond the limit', async () => {
  const { context, task, session } = await openTask();
  typeTitle(session, 'Groceries');
  await session.flushDraft();

  expect(await context.historyService.getHistory(task.id, 1)).toMatchObject({
    entries: [{ isCurrent: true }],
    hasMoreEntries: true,
  });
});

test('a comparison holds only what differs', async () => {
  const { context, session, firstVersion } = await openTask();
  typeText(session, 'rice\nsalt');
  session.setField('status', 'done');
  await session.flushDraft();

  const comparison = await context.historyService.compareWithCurrent(
    firstVersion,
  );

  expect(comparison.onlyInVersion).toEqual({
    title: null,
    fields: { status: 'open' },
    lines: ['tea'],
  });
  expect(comparison.onlyInCurrent).toEqual({
    title: null,
    fields: { status: 'done' },
    lines: ['salt'],
  });
});

test('restoring keeps the replaced content as a version', async () => {
  const { context, session, firstVersion } = await openTask();
  typeTitle(session, 'Groceries');

  await session.runTransaction(transaction =>
    restoreVersion(transaction, firstVersion),
  );

  expect(session.getState().object?.title).toBe('Shopping');
  expect(
    await context.selectRows(
      'SELECT title, reason FROM object_versions ORDER BY updated_at',
    ),
  ).toEqual([
    { title: 'Shopping', reason: 'edit' },
    { title: 'Groceries', reason: 'restore' },
  ]);
});

test('a restore can be undone', async () => {
  const { session, firstVersion } = await openTask();
  typeTitle(session, 'Groceries');
  await session.runTransaction(transaction =>
    restoreVersion(transaction, firstVersion),
  );

  await session.applyUndoStep('undo');

  expect(session.getState().object?.title).toBe('Groceries');
});
