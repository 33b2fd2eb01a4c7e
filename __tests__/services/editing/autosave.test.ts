import { FreeLimitError } from '../../../src/models/errors';
import {
  MAX_SAVE_DELAY_MS,
  SAVE_DEBOUNCE_MS,
} from '../../../src/services/editing/SaveScheduler';
import { createTestContext } from '../../support/createTestContext';
import {
  openSession,
  typeText,
  typeTitle,
  waitUntilIdle,
} from '../../support/editingSessions';

jest.useFakeTimers();

async function openTask() {
  const context = await createTestContext();
  const task = await context.createObject('task', 'Shopping');
  const { session, closeSession } = await openSession(context, {
    objectId: task.id,
  });

  async function readStoredTask() {
    await waitUntilIdle(session);
    return context.objectService.findObject(task.id);
  }

  return { context, session, closeSession, readStoredTask };
}

async function openNewText() {
  const context = await createTestContext();
  const newObject = { universeId: context.universe.id, typeId: 'text' };
  return {
    context,
    ...(await openSession(context, { newObject })),
    listStoredTitles: () => context.selectRows('SELECT title FROM objects'),
  };
}

test('saves the first change of a burst at once and delays the next', async () => {
  const { session, readStoredTask } = await openTask();
  typeText(session, 'b');
  await waitUntilIdle(session);

  typeText(session, 'bu');

  expect(await readStoredTask()).toMatchObject({ body: { text: 'b' } });
});

test('saves the rest of a burst after the debounce interval', async () => {
  const { session, readStoredTask } = await openTask();
  typeText(session, 'b');
  await waitUntilIdle(session);
  typeText(session, 'buy lentils');

  jest.advanceTimersByTime(SAVE_DEBOUNCE_MS);

  expect(await readStoredTask()).toMatchObject({
    body: { text: 'buy lentils' },
  });
});

test('saves after the maximum delay while typing never pauses', async () => {
  const { session, readStoredTask } = await openTask();

  for (const digit of '0123456789') {
    typeText(session, digit);
    await waitUntilIdle(session);
    jest.advanceTimersByTime(MAX_SAVE_DELAY_MS / 10);
  }

  expect(await readStoredTask()).toMatchObject({ body: { text: '9' } });
});

test('saves a change that is not typing at once', async () => {
  const { session, readStoredTask } = await openTask();
  typeText(session, 'b');
  await waitUntilIdle(session);

  session.setField('status', 'done');

  expect(await readStoredTask()).toMatchObject({ fields: { status: 'done' } });
});

test('closing a session saves its pending edits', async () => {
  const { session, closeSession, readStoredTask } = await openTask();
  typeText(session, 'b');
  await waitUntilIdle(session);
  typeText(session, 'buy lentils');

  await closeSession();

  expect(await readStoredTask()).toMatchObject({
    body: { text: 'buy lentils' },
  });
});

test('flushPendingWrites saves every open session', async () => {
  const { context, session } = await openTask();
  const note = await context.createObject('text', 'Note');
  const { session: noteSession } = await openSession(context, {
    objectId: note.id,
  });
  typeTitle(session, 'A');
  typeTitle(noteSession, 'B');
  await waitUntilIdle(session);
  typeTitle(session, 'Apples');
  typeTitle(noteSession, 'Beans');

  await context.editingService.flushPendingWrites();

  expect(
    await context.selectRows('SELECT title FROM objects ORDER BY title'),
  ).toEqual([{ title: 'Apples' }, { title: 'Beans' }]);
});

test('text typed during a commit stays in the draft as unsaved', async () => {
  const { session } = await openTask();
  typeText(session, 'b');

  await session.runTransaction(async () => typeText(session, 'buy'));

  expect(session.getState()).toMatchObject({
    isDirty: true,
    object: { body: { text: 'buy' } },
  });
});

test('a keystroke does not read the body', async () => {
  const { session } = await openTask();
  const readText = jest.fn(() => 'long text');
  session.updateBody(() =>
    Object.defineProperty({}, 'text', { enumerable: true, get: readText }),
  );
  typeTitle(session, 'A');
  await waitUntilIdle(session);
  readText.mockClear();

  typeTitle(session, 'Ap');
  await waitUntilIdle(session);

  expect(readText).not.toHaveBeenCalled();
});

test('a failed save keeps the draft and reports the error', async () => {
  const { context, session } = await openTask();
  const error = new Error('database or disk is full');
  jest.spyOn(context.dataStore, 'runWrite').mockRejectedValueOnce(error);

  typeText(session, 'buy lentils');

  expect(await waitUntilIdle(session)).toMatchObject({
    error,
    isDirty: true,
    object: { body: { text: 'buy lentils' } },
  });
});

test('a retry stores the draft of a failed save', async () => {
  const { context, session, readStoredTask } = await openTask();
  jest
    .spyOn(context.dataStore, 'runWrite')
    .mockRejectedValueOnce(new Error('database or disk is full'));
  typeText(session, 'buy lentils');
  await waitUntilIdle(session);

  await session.flushDraft();

  expect(await readStoredTask()).toMatchObject({
    body: { text: 'buy lentils' },
  });
  expect(session.getState().error).toBeNull();
});

test('discards an untouched new object', async () => {
  const { closeSession, listStoredTitles } = await openNewText();

  await closeSession();

  expect(await listStoredTitles()).toEqual([]);
});

test('stores a new object on its first change', async () => {
  const { session, listStoredTitles } = await openNewText();

  typeTitle(session, 'A');
  await waitUntilIdle(session);

  expect(await listStoredTitles()).toEqual([{ title: 'A' }]);
});

test('ensureStored stores an untouched new object', async () => {
  const { session, listStoredTitles } = await openNewText();

  await session.ensureStored();

  expect(await listStoredTitles()).toEqual([{ title: '' }]);
});

test('a new object in a full universe keeps its draft', async () => {
  const { context, session } = await openNewText();
  await context.createObjects('task', 50);

  typeTitle(session, 'One more');

  expect(await waitUntilIdle(session)).toMatchObject({
    error: expect.any(FreeLimitError),
    isStored: false,
    object: { title: 'One more' },
  });
});
