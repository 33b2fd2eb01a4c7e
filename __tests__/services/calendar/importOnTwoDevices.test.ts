import type { MemoryDeviceCalendar } from '../../../dev/shared/MemoryDeviceCalendar';
import type { DeviceEntry } from '../../../src/platform/DeviceCalendar';
import { createLink } from '../../../src/services/links/linkWrites';
import { createEntry } from '../../support/createCalendarContext';
import { createSyncContext } from '../../support/createSyncContext';

const ENTRY = createEntry('Dentist');
const MOVED_ENTRY = { ...ENTRY, start: '2027-03-20', end: '2027-03-20' };

/** Two synced devices that import into one calendar. */
async function createImportContext() {
  const context = await createSyncContext();
  const { phone, universe, syncDevices } = context;
  const { id: calendarId } = await phone.objectService.createObject({
    universeId: universe.id,
    typeId: 'calendar',
    title: 'Bookings',
  });
  await syncDevices();

  async function runImport(device: typeof phone, entries: DeviceEntry[]) {
    const source = { id: 'work', title: 'Work' };
    const calendar = device.platform.deviceCalendar as MemoryDeviceCalendar;
    calendar.permission.setStatus('granted');
    calendar.calendars = [{ ...source, accountName: '', color: '', entries }];
    await device.calendarImportService.updateSettings(() => ({
      sourceCalendars: [source],
      targetCalendarId: calendarId,
    }));
    await device.calendarImportService.runImport();
  }

  async function importOnBoth(entries: DeviceEntry[]) {
    await runImport(phone, entries);
    await runImport(context.tablet, entries);
    await syncDevices();
  }

  async function listSyncedEvents() {
    await syncDevices();
    return phone.calendarService.listEvents({
      calendarId,
      firstDay: '2027-03-01',
      lastDay: '2027-03-31',
    });
  }

  return { ...context, runImport, importOnBoth, listSyncedEvents };
}

async function adoptOnTablet(tabletEntries = [ENTRY]) {
  const context = await createImportContext();
  await context.runImport(context.phone, [ENTRY]);
  await context.syncDevices();
  await context.runImport(context.tablet, tabletEntries);
  return context;
}

test('an entry that another device imported adds no event', async () => {
  const { listSyncedEvents } = await adoptOnTablet();

  expect(await listSyncedEvents()).toHaveLength(1);
});

test('two identical entries do not share one adopted event', async () => {
  const { listSyncedEvents } = await adoptOnTablet([
    ENTRY,
    { ...ENTRY, sourceId: 'second' },
  ]);

  expect(await listSyncedEvents()).toHaveLength(2);
});

test('an adopted event follows its entry', async () => {
  const { tablet, runImport, listSyncedEvents } = await adoptOnTablet();

  await runImport(tablet, [MOVED_ENTRY]);

  expect(await listSyncedEvents()).toMatchObject([
    { range: { start: '2027-03-20' } },
  ]);
});

test('a change that both devices import causes no conflict', async () => {
  const { phone, importOnBoth } = await adoptOnTablet();

  await importOnBoth([MOVED_ENTRY]);

  expect(await phone.conflictService.listConflicts()).toEqual([]);
});

test('a device does not remove an event that it adopted', async () => {
  const { tablet, runImport, listSyncedEvents } = await adoptOnTablet();
  await runImport(tablet, [MOVED_ENTRY]);

  await runImport(tablet, []);

  expect(await listSyncedEvents()).toHaveLength(1);
});

test('the next import removes the duplicate of two offline imports', async () => {
  const { importOnBoth, listSyncedEvents } = await createImportContext();
  await importOnBoth([ENTRY]);

  await importOnBoth([ENTRY]);

  expect(await listSyncedEvents()).toHaveLength(1);
});

test('an edited duplicate stays', async () => {
  const { phone, importOnBoth, listSyncedEvents, syncDevices } =
    await createImportContext();
  await importOnBoth([ENTRY]);
  for (const { id } of await listSyncedEvents()) {
    await phone.objectService.updateObject(id, event => ({
      ...event,
      body: { text: 'Bring the form' },
    }));
  }
  await syncDevices();

  await importOnBoth([ENTRY]);

  expect(await listSyncedEvents()).toHaveLength(2);
});

test('a linked duplicate stays', async () => {
  const { phone, note, importOnBoth, listSyncedEvents, syncDevices } =
    await createImportContext();
  await importOnBoth([ENTRY]);
  for (const { id } of await listSyncedEvents()) {
    await phone.dataStore.runWrite(transaction =>
      createLink(transaction, note.id, id, 'reference'),
    );
  }
  await syncDevices();

  await importOnBoth([ENTRY]);

  expect(await listSyncedEvents()).toHaveLength(2);
});
