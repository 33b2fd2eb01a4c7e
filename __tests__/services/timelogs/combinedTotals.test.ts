import { MILLISECONDS_PER_HOUR } from '../../../src/models/durations';
import { createMonthPeriod } from '../../../src/services/timelogs/periods';
import {
  computeCombinedTotals,
  listTimelogTotals,
} from '../../../src/services/timelogs/periodTotals';
import { START_TIME, type TestContext } from '../../support/createTestContext';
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
