import { z } from 'zod';
import type { Preference } from './preferences';
import type { ObjectHeader } from './records';

export const SORT_KEYS = ['title', 'updatedAt'] as const;

/** Counting stops here, so that an object with thousands of links does not slow its page. */
export const MAX_LINK_COUNT = 100;

const objectSortSchema = z.object({
  key: z.enum(SORT_KEYS),
  direction: z.enum(['ascending', 'descending']),
});

export type ObjectSort = z.infer<typeof objectSortSchema>;
export type SortKey = ObjectSort['key'];

export interface ObjectListFilter {
  universeId: string;
  typeId: string;
  sort: ObjectSort;
}

/** The position of a page's last row. `rowId` orders rows with equal sort values. */
export interface ObjectListCursor {
  sortValue: string | number;
  rowId: number;
}

export interface ObjectListItem extends ObjectHeader {
  /** Links and backlinks whose other end is live, at most `MAX_LINK_COUNT`. */
  linkCount: number;
}

export interface ObjectListPage {
  items: ObjectListItem[];
  nextCursor: ObjectListCursor | null;
}

/** Each type has its own sort, shared by all universes. */
export function createSortPreference(typeId: string): Preference<ObjectSort> {
  return {
    key: `objectSort.${typeId}`,
    schema: objectSortSchema,
    defaultValue: { key: 'updatedAt', direction: 'descending' },
  };
}

/** Selecting the current key reverses it. Another key starts from A or from the newest. */
export function getNextSort(current: ObjectSort, key: SortKey): ObjectSort {
  const isAscending =
    key === current.key ? current.direction === 'descending' : key === 'title';
  return { key, direction: isAscending ? 'ascending' : 'descending' };
}
