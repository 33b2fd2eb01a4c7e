import moment from 'moment';
import type { SourceCalendar } from '../../../models/calendarImport';
import { addDays, getLocalDay } from '../../../models/dates';
import type { DayRange } from '../../../models/eventRange';
import { MAX_TITLE_LENGTH } from '../../../models/limits';
import { removeNulCharacters, truncateText } from '../../../models/text';
import type {
  DeviceCalendar,
  DeviceEntry,
} from '../../../platform/DeviceCalendar';
import type {
  EntryContent,
  EventMapping,
} from '../../../repositories/ImportedEventRepository';

export type SourceEntry = Pick<
  EventMapping,
  'sourceCalendarId' | 'sourceId' | 'sourceTitle' | 'content'
>;

/** What the device reported in one run. */
export interface DeviceSnapshot {
  window: DayRange;
  /** May include entries just outside `window`. */
  entries: SourceEntry[];
  listedCalendarIds: Set<string>;
  /** The calendars whose entries in `window` are all in `entries`. */
  readCalendarIds: Set<string>;
}

const YEARS_BACK = 1;
const YEARS_AHEAD = 2;

/** Covers any UTC offset, so that an entry at the window's edge never appears deleted. */
const FETCH_MARGIN_DAYS = 2;

/** Keeps an event under the object size limit, even if JSON escapes every character. */
const MAX_TEXT_LENGTH = 75_000;

/** One oversized entry must not fail the whole import. */
function getStorableContent(entry: DeviceEntry): EntryContent {
  return {
    title: truncateText(removeNulCharacters(entry.title), MAX_TITLE_LENGTH),
    start: entry.start,
    end: entry.end,
    location: truncateText(entry.location, MAX_TEXT_LENGTH),
    notes: truncateText(entry.notes, MAX_TEXT_LENGTH),
  };
}

function getImportWindow(currentTime: number): DayRange {
  const getDay = (yearOffset: number): string =>
    getLocalDay(moment(currentTime).add(yearOffset, 'years').valueOf());
  return { firstDay: getDay(-YEARS_BACK), lastDay: getDay(YEARS_AHEAD) };
}

export async function readDeviceSnapshot(
  deviceCalendar: DeviceCalendar,
  sourceCalendars: readonly SourceCalendar[],
  currentTime: number,
): Promise<DeviceSnapshot> {
  const window = getImportWindow(currentTime);
  const listedCalendars = await deviceCalendar.listCalendars();
  const selectedCalendars = listedCalendars.filter(({ id }) =>
    sourceCalendars.some(source => source.id === id),
  );
  const entries: SourceEntry[] = [];
  const readCalendarIds = new Set<string>();

  for (const calendar of selectedCalendars) {
    const deviceEntries = await deviceCalendar.listEntries(
      calendar.id,
      Date.parse(addDays(window.firstDay, -FETCH_MARGIN_DAYS)),
      Date.parse(addDays(window.lastDay, FETCH_MARGIN_DAYS)),
    );
    if (deviceEntries === null) {
      continue;
    }
    readCalendarIds.add(calendar.id);
    for (const entry of deviceEntries) {
      entries.push({
        sourceCalendarId: calendar.id,
        sourceId: entry.sourceId,
        sourceTitle: calendar.title,
        content: getStorableContent(entry),
      });
    }
  }
  const listedCalendarIds = new Set(listedCalendars.map(({ id }) => id));
  return { window, entries, listedCalendarIds, readCalendarIds };
}
