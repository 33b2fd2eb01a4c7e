import { MILLISECONDS_PER_DAY } from './dates';
import { RETENTION_DAYS } from './limits';

interface BaseTrashEntry {
  id: string;
  title: string;
  /** When this device stored the deletion. The retention period counts from here. */
  deletionStoredAt: number;
}

export interface UniverseTrashEntry extends BaseTrashEntry {
  kind: 'universe';
  /** The objects that were deleted with the universe. They have no entries of their own. */
  objectCount: number;
}

export interface ObjectTrashEntry extends BaseTrashEntry {
  kind: 'object';
  typeId: string;
  universeName: string;
  isUniverseDeleted: boolean;
}

export type TrashEntry = UniverseTrashEntry | ObjectTrashEntry;

export interface TrashCursor {
  deletedAt: number;
  rowId: number;
}

export interface TrashPage {
  items: TrashEntry[];
  nextCursor: TrashCursor | null;
}

/** Counts a started day as a whole one. The result is from 1 to `RETENTION_DAYS`. */
export function countDaysLeft(deletionStoredAt: number, now: number): number {
  const elapsedTime = Math.max(0, now - deletionStoredAt);
  const elapsedDayCount = Math.floor(elapsedTime / MILLISECONDS_PER_DAY);
  return Math.max(1, RETENTION_DAYS - elapsedDayCount);
}
