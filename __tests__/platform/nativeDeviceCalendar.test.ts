import { Platform } from 'react-native';
import CalendarEvents from 'react-native-calendar-events';
import { nativeDeviceCalendar } from '../../src/platform/native/nativeDeviceCalendar';
import { CalendarImportService } from '../../src/services/calendar/CalendarImportService';
import {
  createCalendarContext,
  TIME_ZONES,
} from '../support/createCalendarContext';
import { setTimeZone } from '../support/setTimeZone';

jest.mock('react-native', () => ({ Platform: {} }));
// The package has only .android.js and .ios.js entry points, which Node cannot resolve.
jest.mock('react-native-calendar-events', () => ({}), { virtual: true });

function createTimes(day: string) {
  return {
    startDate: `2027-03-${day}T18:00:00.000Z`,
    endDate: `2027-03-${day}T19:00:00.000Z`,
  };
}

const BASE_EVENT = {
  id: '41',
  calendar: { id: '7' },
  title: 'Pottery',
  allDay: false,
  ...createTimes('01'),
};

const android = {
  OS: 'android',
  calendar: {
    id: '7',
    title: 'Work',
    source: 'mika@example.com',
    isVisible: true,
  },
  createEvent: (details = {}) => ({
    ...BASE_EVENT,
    description: null,
    location: null,
    ...details,
  }),
  createOccurrence: (day: string) => ({
    ...createTimes(day),
    recurrence: 'weekly',
  }),
  movedOccurrence: {
    ...createTimes('16'),
    id: '58',
    originalId: '41',
    occurrenceDate: '2027-03-15T18:00:00.000Z',
  },
  createAllDayTimes: () => ({
    startDate: '2027-05-12T00:00:00.000Z',
    endDate: '2027-05-13T00:00:00.000Z',
  }),
  notes: { description: 'Bring an apron' },
};

const ios = {
  OS: 'ios',
  calendar: { id: '7', title: 'Work', source: 'iCloud' },
  createEvent: (details = {}) => {
    const event = {
      ...BASE_EVENT,
      notes: '',
      location: '',
      recurrence: '',
      isDetached: false,
      ...details,
    };
    return { occurrenceDate: event.startDate, ...event };
  },
  createOccurrence: android.createOccurrence,
  movedOccurrence: {
    ...createTimes('16'),
    isDetached: true,
    occurrenceDate: '2027-03-15T18:00:00.000Z',
  },
  createAllDayTimes: () => ({
    startDate: new Date('2027-05-12T00:00:00').toISOString(),
    endDate: new Date('2027-05-12T23:59:59').toISOString(),
  }),
  notes: { notes: 'Bring an apron' },
};

function mockDevice(OS: string, calendars: object[], events: object[]) {
  Object.assign(Platform, { OS });
  Object.assign(CalendarEvents, {
    checkPermissions: jest.fn().mockResolvedValue('authorized'),
    requestPermissions: jest.fn().mockResolvedValue('authorized'),
    findCalendars: jest.fn().mockResolvedValue(calendars),
    fetchAllEvents: jest.fn().mockResolvedValue(events),
  });
}

function listEntries() {
  return nativeDeviceCalendar.listEntries(
    '7',
    Date.parse('2027-01-01'),
    Date.parse('2028-06-01'),
  );
}

describe.each([android, ios])('on $OS', device => {
  const series = ['01', '08', '15', '22'].map(device.createOccurrence);

  function mockEvents(...events: object[]) {
    mockDevice(
      device.OS,
      [device.calendar],
      events.map(event => device.createEvent(event)),
    );
  }

  test('converts a single entry', async () => {
    mockEvents(device.notes);

    expect(await listEntries()).toEqual([
      {
        sourceId: '41',
        title: 'Pottery',
        start: '2027-03-01T18:00:00.000Z',
        end: '2027-03-01T19:00:00.000Z',
        location: '',
        notes: 'Bring an apron',
      },
    ]);
  });

  test('a null title becomes empty', async () => {
    mockEvents({ title: null });

    expect(await listEntries()).toMatchObject([{ title: '' }]);
  });

  test('each occurrence of a series is an entry', async () => {
    mockEvents(...series);

    expect(await listEntries()).toHaveLength(4);
  });

  test('moving the third of four classes changes its event and adds none', async () => {
    const { dataStore, clock, calendar } = await createCalendarContext();
    const service = new CalendarImportService(
      dataStore,
      nativeDeviceCalendar,
      clock,
    );
    await service.updateSettings(() => ({
      sourceCalendars: [device.calendar],
      targetCalendarId: calendar.id,
    }));
    mockEvents(...series);
    await service.runImport();
    mockEvents(series[0], series[1], device.movedOccurrence, series[3]);

    expect(await service.runImport()).toMatchObject({
      addedCount: 0,
      changedCount: 1,
      removedCount: 0,
    });
  });

  test.each(TIME_ZONES)(
    'an all-day occurrence has the same day and id in %s',
    async timeZone => {
      setTimeZone(timeZone);
      mockEvents({
        allDay: true,
        recurrence: 'yearly',
        ...device.createAllDayTimes(),
      });

      expect(await listEntries()).toMatchObject([
        { sourceId: '41/2027-05-12', start: '2027-05-12', end: '2027-05-12' },
      ]);
    },
  );

  test('an empty calendar has no entries', async () => {
    mockEvents();

    expect(await listEntries()).toEqual([]);
  });

  test('the entries of an unlisted calendar are unknown', async () => {
    mockDevice(device.OS, [], [device.createEvent({ calendar: { id: '8' } })]);

    expect(await listEntries()).toBeNull();
  });
});

test.each([false, undefined])(
  'on Android, the entries of a calendar with isVisible=%s are unknown',
  async isVisible => {
    mockDevice('android', [{ ...android.calendar, isVisible }], []);

    expect(await listEntries()).toBeNull();
  },
);

test('on Android, occurrences without a recurrence rule stay distinct', async () => {
  mockDevice(
    'android',
    [android.calendar],
    ['01', '09'].map(day => android.createEvent(createTimes(day))),
  );

  expect(await listEntries()).toHaveLength(2);
});

test('fetches one year at a time', async () => {
  mockDevice('ios', [ios.calendar], []);

  await listEntries();

  expect(jest.mocked(CalendarEvents.fetchAllEvents).mock.calls).toEqual([
    ['2027-01-01T00:00:00.000Z', '2028-01-02T00:00:00.000Z', ['7']],
    ['2028-01-02T00:00:00.000Z', '2028-06-01T00:00:00.000Z', ['7']],
  ]);
});

test('requests read-only access', async () => {
  mockDevice('android', [], []);

  await nativeDeviceCalendar.requestPermission();

  expect(CalendarEvents.requestPermissions).toHaveBeenCalledWith(true);
});

test('restricted access counts as denied', async () => {
  mockDevice('android', [], []);
  jest.mocked(CalendarEvents.checkPermissions).mockResolvedValue('restricted');

  expect(await nativeDeviceCalendar.getPermission()).toBe('denied');
});

test.each([
  ['authorized', 'granted'],
  ['denied', 'denied'],
] as const)('the answer %s to the request is %s', async (answer, expected) => {
  mockDevice('android', [], []);
  jest.mocked(CalendarEvents.requestPermissions).mockResolvedValue(answer);

  expect(await nativeDeviceCalendar.requestPermission()).toBe(expected);
});

test('rejects when the permission dialog is interrupted', async () => {
  mockDevice('android', [], []);
  jest
    .mocked(CalendarEvents.requestPermissions)
    .mockRejectedValue(new Error('Request was cancelled'));

  await expect(nativeDeviceCalendar.requestPermission()).rejects.toThrow(
    'Request was cancelled',
  );
});

test('does not mistake a read without permission for an empty calendar', async () => {
  mockDevice('android', [], []);
  jest
    .mocked(CalendarEvents.fetchAllEvents)
    .mockRejectedValue({ code: 'find event error' });

  await expect(listEntries()).rejects.toEqual({ code: 'find event error' });
});
