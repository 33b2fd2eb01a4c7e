import type { TimelogBody } from '../../../src/models/objectTypes/timelog';
import {
  startSession,
  stopSession,
} from '../../../src/services/timelogs/timelogSessions';
import { createTestContext, START_TIME } from '../../support/createTestContext';
import { openSession, waitUntilIdle } from '../../support/editingSessions';

async function createRunningTimelog() {
  const context = await createTestContext();
  const { id } = await context.createObject('timelog', 'Hours');
  await context.timelogService.startTimelog(id);

  async function readSessionOffsets() {
    const timelog = await context.objectService.findObject(id);
    return (timelog?.body as TimelogBody).sessions.map(({ start, end }) => [
      start - START_TIME,
      end && end - START_TIME,
    ]);
  }

  return { ...context, id, readSessionOffsets };
}

test('start and stop store one closed session', async () => {
  const { timelogService, clock, id, readSessionOffsets } =
    await createRunningTimelog();
  clock.advanceTime(5000);

  await timelogService.stopTimelog(id);

  expect(await readSessionOffsets()).toEqual([[0, 5000]]);
});

test('starting a running timelog writes nothing', async () => {
  const { timelogService, objectService, id } = await createRunningTimelog();
  const expected = await objectService.findObject(id);

  await timelogService.startTimelog(id);

  expect(await objectService.findObject(id)).toEqual(expected);
});

test('lists only the running timelogs', async () => {
  const { timelogService, createObject, universe } =
    await createRunningTimelog();
  await createObject('timelog', 'Stopped');

  const timelogs = await timelogService.listRunningTimelogs(universe.id);

  expect(timelogs).toMatchObject([
    { title: 'Hours', summary: { runningSince: START_TIME } },
  ]);
});

test('does not list a running timelog that is in Trash', async () => {
  const { timelogService, trashService, id, universe } =
    await createRunningTimelog();

  await trashService.deleteObjects([id]);

  expect(await timelogService.listRunningTimelogs(universe.id)).toEqual([]);
});

test('undoing a stop after an external start leaves one open session', async () => {
  const context = await createRunningTimelog();
  const { session } = await openSession(context, { objectId: context.id });
  session.updateBody(body =>
    stopSession(body as TimelogBody, START_TIME + 1000),
  );
  await session.flushDraft();
  context.clock.advanceTime(5000);
  await context.timelogService.startTimelog(context.id);
  await waitUntilIdle(session);

  await session.applyUndoStep('undo');
  await session.flushDraft();

  expect(await context.readSessionOffsets()).toEqual([
    [0, 5000],
    [5000, undefined],
  ]);
});

test('merging two concurrent starts leaves one open session', async () => {
  const context = await createTestContext();
  const { id } = await context.createObject('timelog', 'Hours');
  const { session } = await openSession(context, { objectId: id });

  const externalStart = context.timelogService.startTimelog(id);
  session.updateBody(body =>
    startSession(body as TimelogBody, START_TIME + 10, 'draft'),
  );
  await Promise.all([externalStart, session.flushDraft()]);

  expect(session.getState().object?.body).toEqual({
    sessions: [
      { id: expect.any(String), start: START_TIME, end: START_TIME + 10 },
      { id: 'draft', start: START_TIME + 10 },
    ],
  });
});
