import { FreeLimitError } from '../../../src/models/errors';
import type { EditorOperation } from '../../../src/services/editing/EditActions';
import { COALESCE_INTERVAL_MS } from '../../../src/services/editing/UndoStack';
import { buildObject } from '../../../src/services/objects/recordFactory';
import { createTestContext } from '../../support/createTestContext';
import {
  openSession,
  typeText,
  typeTitle,
  waitUntilIdle,
} from '../../support/editingSessions';

jest.useFakeTimers();

async function openText() {
  const context = await createTestContext();
  const object = await context.createObject('text', 'Invoices');
  const { session } = await openSession(context, { objectId: object.id });
  const listLiveTitles = () =>
    context.selectRows(
      "SELECT title FROM objects WHERE deleted_at IS NULL AND type_id != 'task' ORDER BY title",
    );
  return { context, session, listLiveTitles };
}

const addRow: EditorOperation<unknown> = (transaction, object) =>
  transaction.saveObjects([
    { ...object, title: 'Invoices (1)' },
    buildObject(transaction.createBaseRecord(), {
      universeId: object.universeId,
      typeId: 'record',
      title: 'Row',
    }),
  ]);

test('undoes consecutive keystrokes as one step, across saves', async () => {
  const { session } = await openText();
  typeText(session, 'b');
  await waitUntilIdle(session);
  typeText(session, 'buy');

  await session.applyUndoStep('undo');

  expect(session.getState()).toMatchObject({
    canUndo: false,
    object: { body: { text: '' } },
  });
});

test('a pause in typing starts a new step', async () => {
  const { context, session } = await openText();
  typeText(session, 'buy');
  context.clock.advanceTime(COALESCE_INTERVAL_MS);
  typeText(session, 'buy lentils');

  await session.applyUndoStep('undo');

  expect(session.getState().object?.body).toEqual({ text: 'buy' });
});

test('typing in another input starts a new step', async () => {
  const { session } = await openText();
  typeTitle(session, 'Shopping');
  typeText(session, 'buy');

  await session.applyUndoStep('undo');

  expect(session.getState().object).toMatchObject({
    title: 'Shopping',
    body: { text: '' },
  });
});

test('redo applies the undone step again', async () => {
  const { session } = await openText();
  typeText(session, 'buy');
  await session.applyUndoStep('undo');

  await session.applyUndoStep('redo');

  expect(session.getState().object?.body).toEqual({ text: 'buy' });
});

test('an edit after undo clears redo', async () => {
  const { session } = await openText();
  typeText(session, 'buy');
  await session.applyUndoStep('undo');

  typeText(session, 'sell');

  expect(session.getState().canRedo).toBe(false);
});

test('undoing an edit that cannot be saved clears the error', async () => {
  const { session } = await openText();
  typeTitle(session, 'x'.repeat(501));
  await waitUntilIdle(session);

  await session.applyUndoStep('undo');

  expect(await waitUntilIdle(session)).toMatchObject({
    error: null,
    object: { title: 'Invoices' },
  });
});

test('the draft shows what a transaction saved', async () => {
  const { session } = await openText();

  await session.runTransaction(addRow);

  expect(session.getState().object?.title).toBe('Invoices (1)');
});

test('undoes all objects of a transaction as one step', async () => {
  const { session, listLiveTitles } = await openText();
  await session.runTransaction(addRow);

  await session.applyUndoStep('undo');

  expect(await listLiveTitles()).toEqual([{ title: 'Invoices' }]);
});

test('redo restores the object that a transaction created', async () => {
  const { session, listLiveTitles } = await openText();
  await session.runTransaction(addRow);
  await session.applyUndoStep('undo');

  await session.applyUndoStep('redo');

  expect(await listLiveTitles()).toEqual([
    { title: 'Invoices (1)' },
    { title: 'Row' },
  ]);
});

test('undoing an edit of another object keeps its later changes', async () => {
  const { context, session } = await openText();
  const row = await context.createObject('record', 'Row', {
    fields: { hours: 1 },
  });
  await session.runTransaction(transaction =>
    transaction.saveObjects([{ ...row, fields: { hours: 2 } }]),
  );
  await context.objectService.updateObject(row.id, object => ({
    ...object,
    title: 'Logo',
  }));

  await session.applyUndoStep('undo');

  expect(await context.objectService.findObject(row.id)).toMatchObject({
    title: 'Logo',
    fields: { hours: 1 },
  });
});

test('a transaction that passes the free limit changes nothing', async () => {
  const { context, session, listLiveTitles } = await openText();
  await context.createObjects('task', 49);

  await expect(session.runTransaction(addRow)).rejects.toThrow(FreeLimitError);

  expect(await listLiveTitles()).toEqual([{ title: 'Invoices' }]);
  expect(session.getState()).toMatchObject({
    canUndo: false,
    error: null,
    object: { title: 'Invoices' },
  });
});

test('a redo that passes the free limit stays available', async () => {
  const { context, session } = await openText();
  await session.runTransaction(addRow);
  await session.applyUndoStep('undo');
  await context.createObjects('task', 49);

  await expect(session.applyUndoStep('redo')).rejects.toThrow(FreeLimitError);

  expect(session.getState().canRedo).toBe(true);
});
