import { MemoryNotifications } from '../../../dev/shared/MemoryNotifications';
import { createServices } from '../../../src/services/createServices';
import { createAutomationContext } from '../../support/createAutomationContext';
import { createSyncContext } from '../../support/createSyncContext';
import { setTimeZone } from '../../support/setTimeZone';
import { waitUntil } from '../../support/waitUntil';

const DAILY_AT_EIGHT = {
  kind: 'schedule' as const,
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  hour: 8,
  minute: 0,
};

/** Creates the schedule on Friday 5 March 2027, at 12:00 UTC. */
async function createSchedule(overrides = {}) {
  const notifications = new MemoryNotifications();
  await notifications.requestPermission();
  const context = await createAutomationContext({
    platform: { notifications },
  });
  const { automationService, clock, scheduleService } = context;
  const installationId = await scheduleService.getInstallationId();
  const trigger = { ...DAILY_AT_EIGHT, installationId, ...overrides };
  const { id } = await context.createAutomation([['getCurrentDate']], trigger);
  await scheduleService.runDueSchedules();

  return {
    ...context,
    id,
    trigger,
    async checkAt(...instants: string[]) {
      for (const instant of instants) {
        clock.setTime(Date.parse(instant));
        await scheduleService.runDueSchedules();
      }
    },
    async listRunTimes() {
      const { items } = await automationService.listRunPage(id);
      return items.map(({ startedAt }) => formatTime(startedAt)).sort();
    },
    async listNotificationTimes() {
      const scheduled = await notifications.listScheduled('schedules');
      return scheduled.map(({ time }) => formatTime(time));
    },
  };
}

function formatTime(time: number) {
  return new Date(time).toISOString().replace(':00.000', '');
}

test('runs a daily schedule at its time', async () => {
  const { checkAt, listRunTimes } = await createSchedule();

  await checkAt('2027-03-06T07:59Z', '2027-03-06T08:00Z', '2027-03-07T08:00Z');

  expect(await listRunTimes()).toEqual([
    '2027-03-06T08:00Z',
    '2027-03-07T08:00Z',
  ]);
});

test('runs a weekly schedule only on its days', async () => {
  const { checkAt, listRunTimes } = await createSchedule({ weekdays: [1] });

  await checkAt('2027-03-07T08:00Z', '2027-03-08T08:00Z', '2027-03-09T08:00Z');

  expect(await listRunTimes()).toEqual(['2027-03-08T08:00Z']);
});

test('runs a schedule that was missed for days once, at the next launch', async () => {
  const { clock, platform, listRunTimes } = await createSchedule();
  clock.setTime(Date.parse('2027-03-10T15:00Z'));

  await (await createServices(platform)).scheduleService.runDueSchedules();
  await (await createServices(platform)).scheduleService.runDueSchedules();

  expect(await listRunTimes()).toEqual(['2027-03-10T15:00Z']);
});

test('does not also run the schedule in a copy of the universe', async () => {
  const { automationService, checkAt, id, universe, universeService } =
    await createSchedule();
  await universeService.duplicateUniverse(universe.id, 'Copy');

  await checkAt('2027-03-06T07:59Z', '2027-03-06T08:00Z');

  expect(await automationService.listLatestRuns()).toMatchObject([
    { automationId: id },
  ]);
});

test('runs once for concurrent checks', async () => {
  const { checkAt, listRunTimes } = await createSchedule();

  await Promise.all([
    checkAt('2027-03-06T08:00Z'),
    checkAt('2027-03-06T08:00Z'),
  ]);

  expect(await listRunTimes()).toEqual(['2027-03-06T08:00Z']);
});

test('runs by itself while automatic', async () => {
  const { automationService, scheduleService, clock, checkAt, listRunTimes } =
    await createSchedule();
  const onResult = jest.fn();
  automationService.subscribeToResults(onResult);
  scheduleService.setAutomatic(true);
  await checkAt('2027-03-06T07:59:59.990Z');

  clock.advanceTime(10);
  await waitUntil(() => onResult.mock.calls.length > 0);
  scheduleService.setAutomatic(false);

  expect(await listRunTimes()).toEqual(['2027-03-06T08:00Z']);
});

test('does not count an earlier time as missed after an edit', async () => {
  const { id, trigger, automationService, checkAt, listRunTimes } =
    await createSchedule();

  await automationService.updateAutomation(id, () => ({
    trigger: { ...trigger, hour: 11 },
  }));
  await checkAt('2027-03-05T12:01Z', '2027-03-06T08:00Z', '2027-03-06T11:00Z');

  expect(await listRunTimes()).toEqual(['2027-03-06T11:00Z']);
});

describe('clock and time zone changes', () => {
  test('repeats no run after the clock is set back', async () => {
    const { checkAt, listRunTimes } = await createSchedule();

    await checkAt(
      '2027-03-06T08:00Z',
      '2027-03-06T07:00Z',
      '2027-03-06T08:01Z',
    );

    expect(await listRunTimes()).toEqual(['2027-03-06T08:00Z']);
  });

  test('resumes after a clock that was years ahead is corrected', async () => {
    const { checkAt, listRunTimes } = await createSchedule();

    await checkAt(
      '2030-01-01T12:00Z',
      '2027-03-05T13:00Z',
      '2027-03-06T08:00Z',
    );

    expect(await listRunTimes()).toContain('2027-03-06T08:00Z');
  });

  test('runs at the local time after travelling east', async () => {
    const { checkAt, listRunTimes } = await createSchedule();

    setTimeZone('Asia/Tokyo');
    await checkAt('2027-03-05T23:00Z', '2027-03-06T08:00Z');

    expect(await listRunTimes()).toEqual(['2027-03-05T23:00Z']);
  });

  test('repeats no run after travelling west', async () => {
    const { checkAt, listRunTimes } = await createSchedule();
    await checkAt('2027-03-06T08:00Z');

    setTimeZone('America/Denver');
    await checkAt(
      '2027-03-06T14:00Z',
      '2027-03-06T15:00Z',
      '2027-03-07T15:00Z',
    );

    expect(await listRunTimes()).toEqual([
      '2027-03-06T08:00Z',
      '2027-03-07T15:00Z',
    ]);
  });

  test('runs a time that daylight saving skips an hour later', async () => {
    setTimeZone('America/Denver');

    const { listNotificationTimes } = await createSchedule({
      weekdays: [0],
      hour: 2,
      minute: 30,
    });

    expect((await listNotificationTimes()).slice(0, 3)).toEqual([
      '2027-03-07T09:30Z',
      '2027-03-14T09:30Z',
      '2027-03-21T08:30Z',
    ]);
  });
});

describe('notifications', () => {
  test('schedules the next 16 occurrences', async () => {
    const { checkAt, listNotificationTimes } = await createSchedule();

    await checkAt('2027-03-06T08:00Z');

    const times = await listNotificationTimes();
    expect(times).toHaveLength(16);
    expect(times[0]).toBe('2027-03-07T08:00Z');
  });

  test('cancels those of a deleted automation', async () => {
    const { id, automationService, checkAt, listNotificationTimes } =
      await createSchedule();

    await automationService.deleteAutomation(id);
    await checkAt('2027-03-05T12:01Z');

    expect(await listNotificationTimes()).toEqual([]);
  });
});

describe('two devices', () => {
  async function createSyncedSchedule() {
    const { phone, tablet, universe, syncDevices } = await createSyncContext();
    const installationId = await phone.scheduleService.getInstallationId();
    const { id } = await phone.automationService.createAutomation({
      universeId: universe.id,
      name: 'Routine',
      trigger: { ...DAILY_AT_EIGHT, installationId },
      steps: [],
    });
    await syncDevices();
    await phone.scheduleService.runDueSchedules();

    async function countRunsNextMorning(device: typeof phone) {
      device.clock.setTime(Date.parse('2027-03-06T08:00Z'));
      await device.scheduleService.runDueSchedules();
      return (await device.automationService.listRunPage(id)).items.length;
    }

    return { id, phone, tablet, countRunsNextMorning };
  }

  test('only the owner runs the schedule', async () => {
    const { phone, tablet, countRunsNextMorning } =
      await createSyncedSchedule();
    await tablet.scheduleService.runDueSchedules();

    expect(await countRunsNextMorning(phone)).toBe(1);
    expect(await countRunsNextMorning(tablet)).toBe(0);
  });

  test('the previous owner learns of a move before it would run', async () => {
    const { id, phone, tablet, countRunsNextMorning } =
      await createSyncedSchedule();
    const installationId = await tablet.scheduleService.getInstallationId();

    await tablet.automationService.updateAutomation(id, () => ({
      trigger: { ...DAILY_AT_EIGHT, installationId },
    }));
    await tablet.scheduleService.runDueSchedules();
    await tablet.syncNow();

    expect(await countRunsNextMorning(phone)).toBe(0);
    expect(await countRunsNextMorning(tablet)).toBe(1);
  });
});
