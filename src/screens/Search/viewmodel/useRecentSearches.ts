import { useActionRunner } from '../../../hooks/useActionRunner';
import { usePreference } from '../../../hooks/usePreference';
import {
  addRecentSearch,
  recentSearchesPreference,
  type RecentSearch,
} from '../../../models/recentSearches';

interface RecentSearches {
  searches: RecentSearch[];
  isLoading: boolean;
  recordSearch: (search: RecentSearch) => void;
  clearSearches: () => void;
}

export function useRecentSearches(): RecentSearches {
  const { value, isLoading, setValue } = usePreference(
    recentSearchesPreference,
  );
  const runAction = useActionRunner();

  return {
    searches: value,
    isLoading,
    recordSearch: search =>
      runAction(() => setValue(addRecentSearch(value, search))),
    clearSearches: () => runAction(() => setValue([])),
  };
}
