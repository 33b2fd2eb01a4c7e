import type { RecordKind } from './records';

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
}

export function createChangeSet(): ChangeSet {
  return {
    recordKinds: new Set(),
    objectIds: new Set(),
    typeIds: new Set(),
    universeIds: new Set(),
    relatedObjectIds: new Set(),
    preferenceKeys: new Set(),
  };
}
