import { FreeLimitError } from '../../../src/models/errors';
import { OperationCancelledError } from '../../../src/models/operations';
import { entitlementPreference } from '../../../src/models/preferences';
import { createLink } from '../../../src/services/links/linkWrites';
import { createEntry } from '../../support/createCalendarContext';
import { importOnce } from './importOnce';

const NEW_DATES = { start: '2027-03-20', end: '2027-03-20' };

async function exceedFreeLimit() {
  const context = await importOnce();
  await context.createObjects('note', 47);
  context.source.entries = ['A', 'B', 'C'].map(title => createEntry(title));
  return context;
}

test('an entry becomes an event in the target calendar', async () => {
  const { objectService, event, calendar } = await importOnce([
    createEntry('Dentist', {
      ...NEW_DATES,
      location: 'High Street',
      notes: 'Bring the form',
    }),
  ]);

  expect(await objectService.findObject(event.id)).toMatchObject({
    containerId: calendar.id,
    title: 'Dentist',
    fields: { ...NEW_DATES, location: 'High Street' },
    body: { text: 'Bring the form' },
  });
});

test('a second import of unchanged entries writes no row', async () => {
  const { runImport, selectRows } = await importOnce();
  const initialChanges = await selectRows('SELECT total_changes()');

  await runImport();

  expect(await selectRows('SELECT total_changes()')).toEqual(initialChanges);
});

test('reports what was added, changed and removed', async () => {
  const { runImport, source } = await importOnce(
    ['A', 'B', 'C'].map(title => createEntry(title)),
  );
  source.entries = ['A', 'D', 'E', 'F'].map(title =>
    createEntry(title, NEW_DATES),
  );

  expect(await runImport()).toMatchObject({
    addedCount: 3,
    changedCount: 1,
    removedCount: 2,
  });
});

test('a link survives a change to its imported event', async () => {
  const context = await importOnce();
  const checklist = await context.createObject('checklist', 'Questions');
  await context.dataStore.runWrite(transaction =>
    createLink(transaction, context.event.id, checklist.id, 'reference'),
  );
  context.source.entries = [createEntry('Dentist', NEW_DATES)];

  await context.runImport();

  expect(
    await context.calendarService.listEvents({
      calendarId: context.calendar.id,
      firstDay: '2027-03-20',
      lastDay: '2027-03-20',
    }),
  ).toMatchObject([
    { sourceTitle: 'Work', linkedObject: { title: 'Questions' } },
  ]);
});

test('a moved entry keeps the fields that the user set', async () => {
  const { runImport, source, event, updateFields, listAllEvents } =
    await importOnce();
  const userFields = { reminder: '1 day before', Cost: 40, location: 'Room 2' };
  await updateFields(event.id, userFields);
  source.entries = [createEntry('Dentist', NEW_DATES)];

  await runImport();

  expect(await listAllEvents()).toMatchObject([
    { fields: { ...NEW_DATES, ...userFields } },
  ]);
});

test('the version that an import replaces goes to History', async () => {
  const { runImport, source, selectRows } = await importOnce();
  source.entries = [createEntry('Dentist', { title: 'Hygienist' })];

  await runImport();

  expect(await selectRows('SELECT title, reason FROM object_versions')).toEqual(
    [{ title: 'Dentist', reason: 'calendarImport' }],
  );
});

test('an entry keeps its event when the device assigns new ids', async () => {
  const context = await importOnce();
  context.source.id = 'resynced';
  context.source.entries = [createEntry('Dentist', { sourceId: 'new-id' })];
  await context.calendarImportService.updateSettings(() => ({
    sourceCalendars: [context.source],
  }));

  await context.runImport();

  expect(await context.listAllEvents()).toEqual([context.event]);
});

test('identical entries keep their events when the device assigns new ids', async () => {
  const createEntries = (sourceIds: string[]) =>
    sourceIds.map(sourceId => createEntry('Busy', { sourceId }));
  const { runImport, source } = await importOnce(createEntries(['a', 'b']));
  source.entries = createEntries(['c', 'd']);

  expect(await runImport()).toMatchObject({ addedCount: 0, removedCount: 0 });
});

test('an occurrence keeps its event when its series moves to another hour', async () => {
  const createOccurrence = (start: string) =>
    createEntry('Class', { sourceId: `series/${start}`, start });
  const { runImport, source, event, listAllEvents } = await importOnce([
    createOccurrence('2027-03-10T10:00:00.000Z'),
  ]);
  source.entries = [createOccurrence('2027-03-10T09:00:00.000Z')];

  await runImport();

  expect(await listAllEvents()).toMatchObject([
    { id: event.id, fields: { start: '2027-03-10T09:00:00.000Z' } },
  ]);
});

test('choosing another target moves the imported events', async () => {
  const context = await importOnce();
  const home = await context.createUniverse('Home');
  await context.calendarImportService.createTarget('Family', home);

  await context.runImport();

  expect(await context.listAllEvents()).toMatchObject([
    { id: context.event.id, universeId: home.id },
  ]);
});

test('an oversized title is truncated', async () => {
  const { event } = await importOnce([createEntry('x'.repeat(600))]);

  expect(event.title).toHaveLength(500);
});

test('two overlapping runs add an entry once', async () => {
  const { runImport, source, listAllEvents } = await importOnce([]);
  source.entries = [createEntry('Dentist')];

  await Promise.all([runImport(), runImport()]);

  expect(await listAllEvents()).toHaveLength(1);
});

test('a cancelled import changes nothing', async () => {
  const { calendarImportService, source, listAllEvents } = await importOnce([]);
  source.entries = [createEntry('Dentist')];

  await expect(
    calendarImportService.runImport({ signal: AbortSignal.abort() }),
  ).rejects.toThrow(OperationCancelledError);

  expect(await listAllEvents()).toEqual([]);
});

test('an import past the free limit changes nothing', async () => {
  const { runImport, listAllEvents, event } = await exceedFreeLimit();

  await expect(runImport()).rejects.toThrow(FreeLimitError);

  expect(await listAllEvents()).toEqual([event]);
});

test('an import that met the free limit runs again after an upgrade', async () => {
  const { calendarImportService, preferenceService, listAllEvents } =
    await exceedFreeLimit();
  await calendarImportService.runAutomaticImport();
  const nextOutcome = new Promise<void>(resolve =>
    calendarImportService.subscribeToOutcome(resolve),
  );

  await preferenceService.setPreference(entitlementPreference, 'full');
  await nextOutcome;

  expect(await listAllEvents()).toHaveLength(3);
});

test('rejects without calendar permission', async () => {
  const { runImport, deviceCalendar } = await importOnce();
  deviceCalendar.permission.setStatus('denied');

  await expect(runImport()).rejects.toMatchObject({
    messageKey: 'calendarImport.denied.title',
  });
});
