import type { SqlExecutor } from '../../../database/SqlExecutor';
import { indexById } from '../../../models/arrays';
import type { ObjectListItem } from '../../../models/objectList';
import type { EventMapping } from '../../../repositories/ImportedEventRepository';
import { ObjectListRepository } from '../../../repositories/ObjectListRepository';
import { ObjectRepository } from '../../../repositories/ObjectRepository';
import {
  createRemoval,
  type EventWrite,
  type PlanContext,
} from './planEventWrite';

/** Every event has one backlink, from its calendar. */
function isUnmodified(event: ObjectListItem): boolean {
  return event.updatedAt === event.createdAt && event.linkCount <= 1;
}

/**
 * Two devices that import an entry before they sync create two events. The one whose
 * event has the greater id removes it, if it is unmodified, and adopts the other event.
 */
export async function planDuplicateRemovals(
  sql: SqlExecutor,
  unchangedMappings: readonly EventMapping[],
  { unmappedEvents, currentTime }: PlanContext,
): Promise<EventWrite[]> {
  const duplicates = unchangedMappings
    .filter(mapping => !mapping.isAdopted)
    .flatMap(mapping => {
      const originalId = unmappedEvents.takeMatchingId(mapping.content);
      return originalId !== undefined && originalId < mapping.objectId
        ? { mapping, originalId }
        : [];
    });
  const items = await new ObjectListRepository(sql).listItemsByIds(
    duplicates.map(({ mapping }) => mapping.objectId),
  );
  const eventsById = indexById(
    await new ObjectRepository(sql).findByIds(
      items.filter(isUnmodified).map(({ id }) => id),
    ),
  );
  return duplicates.flatMap(({ mapping, originalId }) => {
    const event = eventsById.get(mapping.objectId);
    return event === undefined
      ? []
      : {
          mapping: { ...mapping, objectId: originalId, isAdopted: true },
          change: createRemoval(event, currentTime),
        };
  });
}
