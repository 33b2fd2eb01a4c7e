import {
  createChangeSet,
  WILDCARD_ID,
  type ChangeSet,
  type LogName,
} from '../models/ChangeSet';
import type { RecordKind } from '../models/records';
import type { SyncList } from '../models/sync';

export type TagType = keyof ChangeSet;

/** A tag without `id` invalidates every tag of its type. */
export interface Tag {
  type: TagType;
  id?: string;
}

export const TAG_TYPES = Object.keys(createChangeSet()) as TagType[];

// Bounds the invalidation work of an import, which can write 100,000 objects.
const MAX_IDS_PER_TAG_TYPE = 500;

/** What a cached read can depend on. `ChangeSet` defines when each one changes. */
export const tags = {
  recordKind: (id: RecordKind): Tag => ({ type: 'recordKinds', id }),
  object: (id: string): Tag => ({ type: 'objectIds', id }),
  objectsOfType: (id: string): Tag => ({ type: 'typeIds', id }),
  universe: (id: string): Tag => ({ type: 'universeIds', id }),
  relationsOf: (id: string): Tag => ({ type: 'relatedObjectIds', id }),
  preference: (id: string): Tag => ({ type: 'preferenceKeys', id }),
  asset: (id: string): Tag => ({ type: 'assetKeys', id }),
  log: (id: LogName): Tag => ({ type: 'logs', id }),
  syncList: (id: SyncList): Tag => ({ type: 'syncLists', id }),
};

export function listChangedTags(changes: ChangeSet): Tag[] {
  return TAG_TYPES.flatMap((type): Tag[] => {
    const ids: Set<string> = changes[type];
    return ids.size > MAX_IDS_PER_TAG_TYPE || ids.has(WILDCARD_ID)
      ? [{ type }]
      : [...ids].map(id => ({ type, id }));
  });
}
