import { useJoinedPages, type PagedItems } from '../../../hooks/usePagedItems';
import type {
  MatchCounts,
  SearchPage,
  SearchRequest,
  SearchResult,
} from '../../../models/search';
import {
  useCountSearchMatchesQuery,
  useSearchObjectsInfiniteQuery,
} from '../../../store/searchApi';

type ResultItem = SearchResult & { id: string };

interface TextResults {
  results: PagedItems<ResultItem>;
  counts: MatchCounts | undefined;
  /** Null while counting, and when there are too many results to count. */
  resultCount: number | null;
}

function listResultItems(page: SearchPage): ResultItem[] {
  return page.results.map(result => ({ ...result, id: result.object.id }));
}

/** The previous results stay until the next ones have loaded, so typing causes no flicker. */
export function useTextResults({
  text,
  universeId,
  typeId,
}: SearchRequest): TextResults {
  const countRequest = { text: text.trim(), universeId };
  // Reads run in the order of these hooks, so counting does not delay the page.
  const pages = useSearchObjectsInfiniteQuery({ ...countRequest, typeId });
  const { data: counts } = useCountSearchMatchesQuery(countRequest);
  const results = useJoinedPages(pages, listResultItems);
  const matchCount =
    typeId === undefined
      ? counts?.totalCount
      : counts?.types.find(type => type.typeId === typeId)?.matchCount;
  const isComplete = pages.data?.pages.at(-1)?.nextCursor === null;

  return {
    results,
    counts,
    resultCount: (isComplete ? results.data?.length : matchCount) ?? null,
  };
}
