import { Linking, Platform } from 'react-native';
import CalendarEvents, {
  type AuthorizationStatus,
  type Calendar,
} from 'react-native-calendar-events';
import { MILLISECONDS_PER_DAY } from '../../models/dates';
import type { DeviceCalendar } from '../DeviceCalendar';
import type { PermissionStatus } from '../PermissionControl';
import { convertEvents, type NativeEvent } from './calendarEntries';

/** The library's patch adds `isVisible` on Android. */
type NativeCalendar = Calendar & { isVisible?: boolean };

const IS_READ_ONLY = true;

// iOS truncates a longer interval than four years, and each result crosses the bridge in one piece.
const FETCH_INTERVAL_MS = 366 * MILLISECONDS_PER_DAY;

const PERMISSION_STATUSES: Record<AuthorizationStatus, PermissionStatus> = {
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
  undetermined: 'undetermined',
};

async function fetchEvents(
  calendarId: string,
  startTime: number,
  endTime: number,
): Promise<NativeEvent[]> {
  const pages: NativeEvent[][] = [];
  for (let time = startTime; time < endTime; time += FETCH_INTERVAL_MS) {
    pages.push(
      await CalendarEvents.fetchAllEvents(
        new Date(time).toISOString(),
        new Date(Math.min(time + FETCH_INTERVAL_MS, endTime)).toISOString(),
        [calendarId],
      ),
    );
  }
  // For an unknown calendar id, iOS returns the events of all calendars.
  return pages.flat().filter(event => event.calendar?.id === calendarId);
}

/** Android returns no events for a hidden calendar, exactly as for an empty one. */
async function isCalendarReadable(calendarId: string): Promise<boolean> {
  const calendars: NativeCalendar[] = await CalendarEvents.findCalendars();
  return calendars.some(
    ({ id, isVisible }) =>
      id === calendarId && (Platform.OS !== 'android' || isVisible === true),
  );
}

export const nativeDeviceCalendar: DeviceCalendar = {
  getPermission: async () =>
    PERMISSION_STATUSES[await CalendarEvents.checkPermissions(IS_READ_ONLY)],

  requestPermission: async () =>
    PERMISSION_STATUSES[await CalendarEvents.requestPermissions(IS_READ_ONLY)],

  openSettings: () => Linking.openSettings(),

  async listCalendars() {
    const calendars = await CalendarEvents.findCalendars();
    // Android returns null for a missing title or account.
    return calendars.map(({ id, title, source, color }) => ({
      id,
      title: title || source || '',
      accountName: source ?? '',
      color,
    }));
  },

  async listEntries(calendarId, startTime, endTime) {
    const events = await fetchEvents(calendarId, startTime, endTime);
    return events.length > 0 || (await isCalendarReadable(calendarId))
      ? convertEvents(events)
      : null;
  },
};
