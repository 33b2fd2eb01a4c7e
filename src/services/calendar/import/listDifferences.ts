import { groupByKey } from '../../../models/arrays';
import { getLocalDay } from '../../../models/dates';
import { overlapsDays } from '../../../models/eventRange';
import { isJsonEqual } from '../../../models/json';
import type {
  EntryContent,
  EventMapping,
} from '../../../repositories/ImportedEventRepository';
import type { DeviceSnapshot, SourceEntry } from './deviceSnapshot';

export type Difference =
  | { kind: 'new'; entry: SourceEntry }
  | { kind: 'changed'; entry: SourceEntry; mapping: EventMapping }
  | { kind: 'missing'; mapping: EventMapping };

function getSourceKey({ sourceCalendarId, sourceId }: SourceEntry): string {
  return JSON.stringify([sourceCalendarId, sourceId]);
}

export function getContentKey({
  title,
  start,
  end,
}: Pick<EntryContent, 'title' | 'start' | 'end'>): string {
  return JSON.stringify([title, start, end]);
}

function getOccurrenceKey({
  sourceCalendarId,
  sourceId,
  content,
}: SourceEntry): string {
  const [seriesId] = sourceId.split('/');
  return JSON.stringify([
    sourceCalendarId,
    seriesId,
    getLocalDay(content.start),
  ]);
}

function isCurrent(
  mapping: EventMapping,
  entry: SourceEntry,
  targetCalendarId: string,
): boolean {
  return (
    mapping.removedAt === null &&
    mapping.targetCalendarId === targetCalendarId &&
    mapping.sourceTitle === entry.sourceTitle &&
    isJsonEqual(mapping.content, entry.content)
  );
}

/**
 * A device assigns new ids when an account syncs afresh or an entry changes
 * calendar. Such an entry is recognised by its title and dates, and keeps its event.
 * So does an occurrence whose whole series moved to another time of day.
 */
function compareUnmatched(
  entries: readonly SourceEntry[],
  mappings: readonly EventMapping[],
  { window, listedCalendarIds, readCalendarIds }: DeviceSnapshot,
): Difference[] {
  const orphans = new Set(
    mappings.filter(
      ({ sourceCalendarId: id }) =>
        readCalendarIds.has(id) || !listedCalendarIds.has(id),
    ),
  );
  const orphansByContent = groupByKey(orphans, mapping =>
    getContentKey(mapping.content),
  );
  const orphansByOccurrence = groupByKey(orphans, getOccurrenceKey);
  const differences: Difference[] = [];

  for (const entry of entries) {
    const candidates = [
      ...(orphansByContent.get(getContentKey(entry.content)) ?? []),
      ...(orphansByOccurrence.get(getOccurrenceKey(entry)) ?? []),
    ];
    const mapping = candidates.find(candidate => orphans.has(candidate));
    if (mapping !== undefined) {
      orphans.delete(mapping);
      differences.push({ kind: 'changed', entry, mapping });
    } else if (overlapsDays(entry.content, window)) {
      differences.push({ kind: 'new', entry });
    }
  }
  for (const mapping of orphans) {
    if (
      mapping.removedAt === null &&
      readCalendarIds.has(mapping.sourceCalendarId) &&
      overlapsDays(mapping.content, window)
    ) {
      differences.push({ kind: 'missing', mapping });
    }
  }
  return differences;
}

/** Compares the device's entries with those of the previous imports. */
export function listDifferences(
  snapshot: DeviceSnapshot,
  mappings: readonly EventMapping[],
  targetCalendarId: string,
): Difference[] {
  const unmatchedMappings = new Map(
    mappings.map(mapping => [getSourceKey(mapping), mapping]),
  );
  const unmatchedEntries: SourceEntry[] = [];
  const differences: Difference[] = [];

  for (const entry of snapshot.entries) {
    const sourceKey = getSourceKey(entry);
    const mapping = unmatchedMappings.get(sourceKey);
    unmatchedMappings.delete(sourceKey);
    if (mapping === undefined) {
      unmatchedEntries.push(entry);
    } else if (!isCurrent(mapping, entry, targetCalendarId)) {
      differences.push({ kind: 'changed', entry, mapping });
    }
  }
  return differences.concat(
    compareUnmatched(
      unmatchedEntries,
      [...unmatchedMappings.values()],
      snapshot,
    ),
  );
}
