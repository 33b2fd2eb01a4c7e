import { addDays } from '../../../src/models/dates';
import { reconcileReminders } from '../../../src/navigation/reconcileReminders';
import { createCalendarContext } from '../../support/createCalendarContext';
import { createSyncContext } from '../../support/createSyncContext';
import { setTimeZone } from '../../support/setTimeZone';

const REMINDER_TIME = '2027-03-06T13:00:00.000Z';

async function createReminderContext() {
  const context = await createCalendarContext();
  const task = await context.createObject('task', 'Send concepts', {
    fields: { due: '2027-03-06T14:00:00.000Z', reminder: '1 hour before' },
  });
  const runReconciliation = () =>
    reconcileReminders(context.services, context.platform);
  let lastRun = runReconciliation();
  await lastRun;
  context.reminderService.subscribeToInvalidation(() => {
    lastRun = runReconciliation();
  });

  async function listScheduled() {
    await lastRun;
    return context.notifications.listScheduled('reminders');
  }

  async function listTimes() {
    return (await listScheduled()).map(({ time }) =>
      new Date(time).toISOString(),
    );
  }

  return { ...context, task, runReconciliation, listScheduled, listTimes };
}

test('schedules the reminders of tasks and events', async () => {
  const { createEvent, task, listScheduled } = await createReminderContext();

  await createEvent('Fair', { start: '2027-03-10', reminder: 'on time' });

  expect(await listScheduled()).toMatchObject([
    {
      targetId: task.id,
      title: 'Send concepts',
      body: 'Due 6 Mar, 14:00',
      time: Date.parse(REMINDER_TIME),
    },
    {
      title: 'Fair',
      body: 'Starts 10 Mar',
      time: Date.parse('2027-03-10T09:00Z'),
    },
  ]);
});

test('editing the due date moves the reminder', async () => {
  const { updateFields, task, listTimes } = await createReminderContext();

  await updateFields(task.id, { due: '2027-03-08T10:00:00.000Z' });

  expect(await listTimes()).toEqual(['2027-03-08T09:00:00.000Z']);
});

test.each([
  ['completing the task', { status: 'done' }],
  ['clearing the due date', { due: null }],
  ['clearing the reminder', { reminder: null }],
  ['a due date in the past', { due: '2027-03-01' }],
])('%s cancels the notification', async (_change, fields) => {
  const { updateFields, task, listTimes } = await createReminderContext();

  await updateFields(task.id, fields);

  expect(await listTimes()).toEqual([]);
});

test('deleting the task cancels the notification', async () => {
  const { trashService, task, listTimes } = await createReminderContext();

  await trashService.deleteObjects([task.id]);

  expect(await listTimes()).toEqual([]);
});

test('restoring the task schedules the notification again', async () => {
  const { trashService, task, listTimes } = await createReminderContext();
  await trashService.deleteObjects([task.id]);
  await listTimes();

  await trashService.restoreObjects([task.id]);

  expect(await listTimes()).toEqual([REMINDER_TIME]);
});

test('a reminder that arrives by sync is scheduled', async () => {
  const { phone, tablet, universe, syncDevices } = await createSyncContext();
  await tablet.reminderService.requestPermission();
  const runs: Promise<void>[] = [];
  tablet.reminderService.subscribeToInvalidation(() =>
    runs.push(reconcileReminders(tablet.services, tablet.platform)),
  );
  await phone.objectService.createObject({
    universeId: universe.id,
    typeId: 'task',
    title: 'Pay rent',
    fields: { due: '2027-04-01', reminder: 'on time' },
  });

  await syncDevices();
  await Promise.all(runs);

  expect(
    await tablet.platform.notifications.listScheduled('reminders'),
  ).toMatchObject([{ title: 'Pay rent' }]);
});

test('an unchanged reminder is not scheduled again', async () => {
  const { notifications, runReconciliation } = await createReminderContext();
  const scheduleNotification = jest.spyOn(
    notifications,
    'scheduleNotification',
  );

  await runReconciliation();

  expect(scheduleNotification).not.toHaveBeenCalled();
});

test('schedules only the nearest 48 reminders', async () => {
  const { createEvent, listTimes } = await createReminderContext();

  await Promise.all(
    Array.from({ length: 48 }, (_, index) =>
      createEvent('Class', {
        start: addDays('2027-05-18', -index),
        reminder: 'on time',
      }),
    ),
  );

  expect((await listTimes()).slice(47)).toEqual(['2027-05-17T09:00:00.000Z']);
});

test('keeps a reminder whose delivery the system has delayed', async () => {
  const { clock, runReconciliation, listTimes } = await createReminderContext();
  clock.setTime(Date.parse('2027-03-06T13:05Z'));

  await runReconciliation();

  expect(await listTimes()).toEqual([REMINDER_TIME]);
});

test('completing the task cancels a delayed reminder', async () => {
  const { clock, updateFields, task, listTimes } =
    await createReminderContext();
  clock.setTime(Date.parse('2027-03-06T13:05Z'));

  await updateFields(task.id, { status: 'done' });

  expect(await listTimes()).toEqual([]);
});

test('the reminder of a day follows the device to another time zone', async () => {
  const { updateFields, task, runReconciliation, listTimes } =
    await createReminderContext();
  await updateFields(task.id, { due: '2027-03-05', reminder: 'on time' });
  await listTimes();
  setTimeZone('America/Los_Angeles');

  await runReconciliation();

  expect(await listTimes()).toEqual(['2027-03-05T17:00:00.000Z']);
});

test('granting permission schedules the reminders that were set without it', async () => {
  const { notifications, createEvent, reminderService, listTimes } =
    await createReminderContext();
  notifications.permission.setStatus('undetermined');
  await createEvent('Fair', { start: '2027-03-10', reminder: 'on time' });
  const timesBefore = await listTimes();

  await reminderService.requestPermission();

  expect([timesBefore.length, (await listTimes()).length]).toEqual([1, 2]);
});
