import { BUILT_IN_TYPE_IDS } from './objectTypes';
import type { RecordKind } from './records';
import type { SyncList } from './sync';

export type LogName = 'runs';

/** What one committed transaction changed. Caches invalidate by it. */
export interface ChangeSet {
  /** The kinds of the records that were written. */
  recordKinds: Set<RecordKind>;
  /** The objects that were written. */
  objectIds: Set<string>;
  /** The type ids of the objects that were written. */
  typeIds: Set<string>;
  /** The universes that were written, or that hold or held a written record. */
  universeIds: Set<string>;
  /** The ends of written links, and the objects that a written object mentions or mentioned. */
  relatedObjectIds: Set<string>;
  /** The preferences that were written. */
  preferenceKeys: Set<string>;
  /** The images that were downloaded. */
  assetKeys: Set<string>;
  syncLists: Set<SyncList>;
  /** The logs of this device that gained an entry. */
  logs: Set<LogName>;
}

export function createChangeSet(): ChangeSet {
  return {
    recordKinds: new Set(),
    objectIds: new Set(),
    typeIds: new Set(),
    universeIds: new Set(),
    relatedObjectIds: new Set(),
    preferenceKeys: new Set(),
    assetKeys: new Set(),
    syncLists: new Set(),
    logs: new Set(),
  };
}

/** As a member of a set, it stands for every id. */
export const WILDCARD_ID = '*';

export function markAllChanged(changes: ChangeSet): void {
  Object.values(changes).forEach(ids => ids.add(WILDCARD_ID));
  // Services that follow one type look for its id.
  BUILT_IN_TYPE_IDS.forEach(typeId => changes.typeIds.add(typeId));
}
