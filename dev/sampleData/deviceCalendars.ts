import { addDays, getLocalDay } from '../../src/models/dates';
import type { DeviceEntry } from '../../src/platform/DeviceCalendar';
import type { MemoryCalendar } from '../shared/MemoryDeviceCalendar';

function getDay(dayOffset: number): string {
  return addDays(getLocalDay(Date.now()), dayOffset);
}

/** `localTimes` has the form `12:30-13:15`. */
function createTimedEntry(
  title: string,
  dayOffset: number,
  localTimes: string,
  details: Partial<DeviceEntry> = {},
): DeviceEntry {
  const [start, end] = localTimes
    .split('-')
    .map(time => new Date(`${getDay(dayOffset)}T${time}`).toISOString());
  return {
    sourceId: title,
    title,
    start,
    end,
    location: '',
    notes: '',
    ...details,
  };
}

/** `isEdited` moves one entry of Work, deletes one and adds one. */
export function createDeviceCalendars({
  isEdited,
}: {
  isEdited: boolean;
}): MemoryCalendar[] {
  const workEntries = [
    createTimedEntry(
      'Lunch with Fernway',
      1,
      isEdited ? '13:00-14:00' : '12:30-13:30',
    ),
    isEdited
      ? createTimedEntry('Paper samples', 2, '16:00-16:30')
      : createTimedEntry('Accountant call', 3, '09:30-10:00'),
    {
      sourceId: 'design-fair',
      title: 'Design fair',
      start: getDay(8),
      end: getDay(10),
      location: 'Harbour Hall',
      notes: 'Stand 14. Bring business cards.',
    },
  ];
  const classEntries = [2, 9, 17, 23].map((dayOffset, index) =>
    createTimedEntry('Pottery class', dayOffset, '18:00-19:30', {
      sourceId: `pottery-class/${index}`,
      location: 'Clay Works',
    }),
  );
  return [
    {
      id: 'work',
      title: 'Work',
      accountName: 'mika@example.com',
      color: '#3b82f6',
      entries: workEntries,
    },
    {
      id: 'personal',
      title: 'Personal',
      accountName: 'On this phone',
      color: '#10b981',
      entries: classEntries,
    },
    {
      id: 'birthdays',
      title: 'Birthdays',
      accountName: 'Contacts',
      color: '#ec4899',
      entries: [],
    },
  ];
}
