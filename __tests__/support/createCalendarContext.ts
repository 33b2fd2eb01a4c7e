import { listAllMatches } from '../../dev/shared/listAllMatches';
import {
  MemoryDeviceCalendar,
  type MemoryCalendar,
} from '../../dev/shared/MemoryDeviceCalendar';
import { MemoryNotifications } from '../../dev/shared/MemoryNotifications';
import { SimulatedPermission } from '../../dev/shared/SimulatedPermission';
import type { FieldValues } from '../../src/models/fields';
import type { DeviceEntry } from '../../src/platform/DeviceCalendar';
import { createTestContext } from './createTestContext';

export const TIME_ZONES = [
  'America/Los_Angeles',
  'Asia/Kolkata',
  'Pacific/Auckland',
];

export function createEntry(
  title: string,
  details: Partial<DeviceEntry> = {},
): DeviceEntry {
  return {
    sourceId: title,
    title,
    start: '2027-03-10T10:00:00.000Z',
    end: '2027-03-10T11:00:00.000Z',
    location: '',
    notes: '',
    ...details,
  };
}

/** A test context with the calendar "Bookings", and a device whose calendar "Work" holds `entries`. */
export async function createCalendarContext(entries: DeviceEntry[] = []) {
  const deviceCalendar = new MemoryDeviceCalendar(
    new SimulatedPermission('granted'),
  );
  const notifications = new MemoryNotifications(
    new SimulatedPermission('granted'),
  );
  const source: MemoryCalendar = {
    id: 'work',
    title: 'Work',
    accountName: 'mika@example.com',
    color: '#3b82f6',
    entries,
  };
  deviceCalendar.calendars = [source];
  const context = await createTestContext({
    platform: { deviceCalendar, notifications },
  });
  const calendar = await context.createObject('calendar', 'Bookings');

  return {
    ...context,
    calendar,
    deviceCalendar,
    notifications,
    source,
    createEvent: (title: string, fields: FieldValues) =>
      context.createObject('event', title, {
        containerId: calendar.id,
        fields,
      }),
    updateFields: (objectId: string, fields: FieldValues) =>
      context.objectService.updateObject(objectId, object => ({
        ...object,
        fields: { ...object.fields, ...fields },
      })),
    listAllEvents: () =>
      listAllMatches(context.queryService, {
        text: 'SELECT event ORDER BY title',
        universeId: null,
      }),
    configureImport: () =>
      context.calendarImportService.updateSettings(() => ({
        sourceCalendars: [{ id: 'work', title: 'Work' }],
        targetCalendarId: calendar.id,
      })),
  };
}

export type CalendarContext = Awaited<ReturnType<typeof createCalendarContext>>;
