import { MILLISECONDS_PER_DAY } from '../../../src/models/dates';
import { purgeRecords } from '../../../src/services/trash/purge';
import { createEntry, TIME_ZONES } from '../../support/createCalendarContext';
import { setTimeZone } from '../../support/setTimeZone';
import { importOnce } from './importOnce';

test.each(TIME_ZONES)(
  'covers one year back and two years ahead in %s',
  async timeZone => {
    setTimeZone(timeZone);
    const { runImport, source, clock, listAllEvents } = await importOnce([]);
    clock.setTime(new Date('2027-03-05T23:30').getTime());
    source.entries = [
      '2026-03-04',
      '2026-03-05',
      '2029-03-05',
      '2029-03-06',
    ].map(day => createEntry(day, { start: day, end: day }));

    await runImport();

    expect(await listAllEvents()).toMatchObject([
      { title: '2026-03-05' },
      { title: '2029-03-05' },
    ]);
  },
);

test('deleting an entry on the device removes only its event', async () => {
  const { runImport, source, createEvent, listAllEvents } = await importOnce();
  await createEvent('Own event', { start: '2027-03-10' });
  source.entries = [];

  await runImport();

  expect(await listAllEvents()).toMatchObject([{ title: 'Own event' }]);
});

test('an entry that reappears restores its event', async () => {
  const { runImport, source, event, listAllEvents } = await importOnce();
  source.entries = [];
  await runImport();
  source.entries = [createEntry('Dentist')];

  await runImport();

  expect(await listAllEvents()).toMatchObject([{ id: event.id }]);
});

test('a removed event that the user restored is not removed again', async () => {
  const { runImport, source, event, trashService, listAllEvents } =
    await importOnce();
  source.entries = [];
  await runImport();
  await trashService.restoreObjects([event.id]);

  await runImport();

  expect(await listAllEvents()).toHaveLength(1);
});

test('keeps the events of a hidden calendar', async () => {
  const { runImport, source, event, listAllEvents } = await importOnce();
  source.isHidden = true;

  await runImport();

  expect(await listAllEvents()).toEqual([event]);
});

test('keeps the events of a calendar that the device no longer lists', async () => {
  const { runImport, deviceCalendar, event, listAllEvents } =
    await importOnce();
  deviceCalendar.calendars = [];

  await runImport();

  expect(await listAllEvents()).toEqual([event]);
});

test('keeps an event that has left the window', async () => {
  const { runImport, clock, event, listAllEvents } = await importOnce();
  clock.advanceTime(400 * MILLISECONDS_PER_DAY);

  await runImport();

  expect(await listAllEvents()).toEqual([event]);
});

test('an event that the user deleted stays deleted when its entry changes', async () => {
  const { runImport, source, event, trashService, listAllEvents } =
    await importOnce();
  await trashService.deleteObjects([event.id]);
  source.entries = [createEntry('Dentist', { location: 'High Street' })];

  await runImport();

  expect(await listAllEvents()).toEqual([]);
});

test('an event that the user deleted stays deleted after its purge', async () => {
  const { runImport, source, event, trashService, dataStore, listAllEvents } =
    await importOnce();
  await trashService.deleteObjects([event.id]);
  await dataStore.runWrite(transaction =>
    purgeRecords(transaction, 'object', [event.id]),
  );
  source.entries = [createEntry('Dentist', { location: 'High Street' })];

  await runImport();

  expect(await listAllEvents()).toEqual([]);
});

test('rejects when the target calendar was deleted', async () => {
  const { runImport, calendar, trashService } = await importOnce();
  await trashService.deleteObjects([calendar.id]);

  await expect(runImport()).rejects.toMatchObject({
    messageKey: 'calendarImport.errors.targetDeleted',
  });
});

test('a target that replaces a deleted one receives all entries', async () => {
  const context = await importOnce();
  const home = await context.createUniverse('Home');
  await context.trashService.deleteObjects([context.calendar.id]);
  await context.calendarImportService.createTarget('Family', home);

  await context.runImport();

  expect(await context.listAllEvents()).toMatchObject([
    { title: 'Dentist', universeId: home.id },
  ]);
});
