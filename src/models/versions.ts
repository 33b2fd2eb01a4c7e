import { isJsonEqual } from './json';
import type { DataObject } from './records';

/** The part of an object that History stores and restores. */
export type ObjectContent = Pick<DataObject, 'title' | 'fields' | 'body'>;

/** What replaced a version. */
export type VersionReason =
  | 'edit'
  | 'restore'
  | 'sync'
  | 'automation'
  | 'calendarImport';

/** A version that lost a conflict was replaced by sync, and History lists it as that conflict. */
export type SnapshotReason = VersionReason | 'conflict';

export interface VersionKey {
  objectId: string;
  /** The object's `updatedAt` while this version was current. */
  updatedAt: number;
  /** Set for a conflict snapshot, which can share its `updatedAt` with another version. */
  conflictId?: string;
}

function getContent({ title, fields, body }: ObjectContent): ObjectContent {
  return { title, fields, body };
}

export function hasSameContent(
  left: ObjectContent,
  right: ObjectContent,
): boolean {
  return isJsonEqual(getContent(left), getContent(right));
}
