import type { SearchRequest } from '../../../src/models/search';
import type { TestContext } from '../../support/createTestContext';

/** Returns the titles on all pages of the search. */
export async function searchTitles(
  { searchService }: TestContext,
  request: SearchRequest,
  pageSize?: number,
) {
  const titles = [];
  let cursor = null;
  do {
    const page = await searchService.searchObjects(request, cursor, pageSize);
    titles.push(...page.results.map(result => result.object.title));
    cursor = page.nextCursor;
  } while (cursor !== null);
  return titles;
}
