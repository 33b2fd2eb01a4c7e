import type { ObjectHeader } from './records';

/** Offsets in UTF-16 code units. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface SearchFilter {
  universeId?: string;
  typeId?: string;
}

export interface SearchRequest extends SearchFilter {
  text: string;
}

/** In ranking order. Within one kind, newer objects come first. */
export const MATCH_KINDS = ['exactTitle', 'title', 'content'] as const;

export type MatchKind = (typeof MATCH_KINDS)[number];

/** `fieldKey` is null for body text. The screen formats `day` for the device's locale. */
export type Snippet =
  | { kind: 'text'; fieldKey: string | null; text: string; ranges: TextRange[] }
  | { kind: 'day'; fieldKey: string; day: string };

export interface SearchResult {
  object: ObjectHeader;
  matchKind: MatchKind;
  titleRanges: TextRange[];
  snippet: Snippet | null;
}

/** Identifies the last result of the previous page. */
export interface SearchCursor {
  matchKind: MatchKind;
  rowId: number;
}

export interface SearchPage {
  results: SearchResult[];
  nextCursor: SearchCursor | null;
}

/** Counts are null when there are too many matches to count. */
export interface MatchCounts {
  totalCount: number | null;
  types: { typeId: string; matchCount: number | null }[];
}
