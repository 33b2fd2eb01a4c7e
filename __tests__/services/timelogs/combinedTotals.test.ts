import { MILLISECONDS_PER_HOUR } from '../../../src/models/durations';
import { createMonthPeriod } from '../../../src/services/timelogs/periods';
import {
  computeCombinedTotals,
  listTimelogTotals,
} from '../../../src/services/timelogs/periodTotals';
import {
  createTestContext,
  START_TIME,
  type TestContext,
} from '../../support/createTestContext';
import { createTimelogContext } from './createTimelogContext';

const MARCH = createMonthPeriod('2027-03-05');

async function sumMarchHours({ timelogService, universe }: TestContext) {
  const timelogs = await timelogService.listTimelogs(universe.id);
  return (
    computeCombinedTotals(timelogs, MARCH, START_TIME).durationMs /
    MILLISECONDS_PER_HOUR
  );
}

test('counts overlapping sessions of two timelogs in full', async () => {
  const context = await createTimelogContext();

  expect(await sumMarchHours(context)).toBe(4);
});

test('counts a running timelog until now', async () => {
  const context = await createTimelogContext();

  await context.createTimelog('Running', -0.5);

  expect(await sumMarchHours(context)).toBe(4.5);
});

test('omits a timelog in Trash', async () => {
  const context = await createTimelogContext();

  await context.trashService.deleteObjects([context.menuTimelog.id]);

  expect(await sumMarchHours(context)).toBe(1);
});

test('omits a timelog in another universe', async () => {
  const context = await createTimelogContext();
  const { id: universeId } = await context.createUniverse('Home');

  await context.objectTransferService.moveObject(
    context.menuTimelog.id,
    universeId,
  );

  expect(await sumMarchHours(context)).toBe(1);
});

test('lists the timelogs with time in the period, longest first', async () => {
  const { timelogService, universe } = await createTimelogContext();
  const timelogs = await timelogService.listTimelogs(universe.id);

  expect(listTimelogTotals(timelogs, MARCH, START_TIME)).toMatchObject([
    { title: 'Menu', durationMs: 3 * MILLISECONDS_PER_HOUR },
    { title: 'Logo', durationMs: MILLISECONDS_PER_HOUR },
  ]);
});

test('omits the sessions that end before the start time', async () => {
  const { timelogService, objectService, universe } = await createTestContext();
  await objectService.createObject({
    universeId: universe.id,
    typeId: 'timelog',
    body: {
      sessions: [
        { id: 'before', start: 1000, end: 2000 },
        { id: 'across', start: 3000, end: 5000 },
      ],
    },
  });

  const [timelog] = await timelogService.listTimelogs(universe.id, 4000);

  expect(timelog.body.sessions).toMatchObject([{ id: 'across' }]);
});

test('reads only the running timelogs among those updated before the start time', async () => {
  const { timelogService, universe, createTimelog } =
    await createTimelogContext();
  await createTimelog('Running', -0.5);

  const timelogs = await timelogService.listTimelogs(
    universe.id,
    START_TIME + MILLISECONDS_PER_HOUR,
  );

  expect(timelogs).toMatchObject([{ title: 'Running' }]);
});

test('keeps the title order across several reads', async () => {
  const { timelogService, universe, createObject } = await createTestContext();
  for (const title of 'LKJIHGFEDCBA') {
    await createObject('timelog', title);
  }

  const timelogs = await timelogService.listTimelogs(universe.id);

  expect(timelogs.map(({ title }) => title).join('')).toBe('ABCDEFGHIJKL');
});
