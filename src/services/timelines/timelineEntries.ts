import { upsertById } from '../../models/arrays';
import { getLocalDay } from '../../models/dates';
import { UserFacingError } from '../../models/errors';
import {
  hasEntryText,
  listEntryObjectIds,
  listOrderedEntries,
  type TimelineBody,
  type TimelineEntry,
} from '../../models/objectTypes/timeline';

export function createEntry(id: string, date: string): TimelineEntry {
  return { id, date, title: '', text: '', objectId: null };
}

/** Adds or updates an entry. Throws `UserFacingError` when it has neither text nor an object. */
export function saveEntry(
  body: TimelineBody,
  input: TimelineEntry,
): TimelineBody {
  const entry = {
    ...input,
    title: input.title.trim(),
    text: input.text.trim(),
  };
  if (!hasEntryText(entry) && entry.objectId === null) {
    throw new UserFacingError(
      `Timeline entry is empty: entryId=${entry.id}`,
      'timeline.emptyEntryError',
    );
  }
  return { ...body, entries: upsertById(body.entries, entry) };
}

export function removeEntry(body: TimelineBody, entryId: string): TimelineBody {
  return { ...body, entries: body.entries.filter(({ id }) => id !== entryId) };
}

export function reverseOrder(body: TimelineBody): TimelineBody {
  return { ...body, order: body.order === 'newest' ? 'oldest' : 'newest' };
}

/** Adds one entry for each object that has none at `date`, a calendar day or an instant. */
export function addTimelineObjects(
  body: TimelineBody,
  objectIds: readonly string[],
  date: string,
  createId: () => string,
): TimelineBody {
  const presentIds = new Set(
    listEntryObjectIds(body.entries.filter(entry => entry.date === date)),
  );
  const entries = [...new Set(objectIds)]
    .filter(objectId => !presentIds.has(objectId))
    .map(objectId => ({ ...createEntry(createId(), date), objectId }));
  return { ...body, entries: [...body.entries, ...entries] };
}

/** Each id once, in the timeline's order. Includes the ids of deleted objects. */
export function listTimelineObjectIds(body: TimelineBody): string[] {
  return listEntryObjectIds(listOrderedEntries(body));
}

/** An entry that also has text keeps it. */
export function removeTimelineObjects(
  body: TimelineBody,
  objectIds: readonly string[],
): TimelineBody {
  const removedIds = new Set<string | null>(objectIds);
  const entries = body.entries.flatMap(entry => {
    if (!removedIds.has(entry.objectId)) {
      return entry;
    }
    return hasEntryText(entry) ? { ...entry, objectId: null } : [];
  });
  return { ...body, entries };
}

interface MonthGroup {
  firstDay: string;
  entries: TimelineEntry[];
}

/** `entries` must be sorted by date. An instant belongs to its month in the device's time zone. */
export function groupByMonth(entries: readonly TimelineEntry[]): MonthGroup[] {
  const groups: MonthGroup[] = [];
  for (const entry of entries) {
    const firstDay = getLocalDay(entry.date).replace(/\d{2}$/, '01');
    const lastGroup = groups.at(-1);
    if (lastGroup?.firstDay === firstDay) {
      lastGroup.entries.push(entry);
    } else {
      groups.push({ firstDay, entries: [entry] });
    }
  }
  return groups;
}
