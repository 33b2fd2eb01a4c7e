import { z } from 'zod';
import type { Preference } from './preferences';
import { foldText } from './text';

const MAX_RECENT_SEARCH_COUNT = 8;

const recentSearchSchema = z.object({
  mode: z.enum(['text', 'query']),
  text: z.string(),
});

export type RecentSearch = z.infer<typeof recentSearchSchema>;
export type SearchMode = RecentSearch['mode'];

/** Newest first. */
export const recentSearchesPreference: Preference<RecentSearch[]> = {
  key: 'recentSearches',
  schema: z.array(recentSearchSchema),
  defaultValue: [],
};

/** Replaces an earlier entry that differs only in case or accents. Ignores blank text. */
export function addRecentSearch(
  searches: RecentSearch[],
  search: RecentSearch,
): RecentSearch[] {
  const text = search.text.trim();
  if (text === '') {
    return searches;
  }
  const otherSearches = searches.filter(
    other =>
      other.mode !== search.mode || foldText(other.text) !== foldText(text),
  );
  return [{ ...search, text }, ...otherSearches].slice(
    0,
    MAX_RECENT_SEARCH_COUNT,
  );
}
