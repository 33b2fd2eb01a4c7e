import type { SqlExecutor } from '../../database/SqlExecutor';
import {
  type MatchCounts,
  type SearchCursor,
  type SearchPage,
  type SearchRequest,
  type SearchResult,
} from '../../models/search';
import { foldText } from '../../models/text';
import { SEARCH_TABLES } from '../../repositories/ObjectIndexRepository';
import {
  SearchRepository,
  type SearchMatch,
  type SearchTerms,
} from '../../repositories/SearchRepository';
import { SearchSegmentRepository } from '../../repositories/SearchSegmentRepository';
import { TypeCountRepository } from '../../repositories/TypeCountRepository';
import type { DataStore } from '../objects/DataStore';
import { findMatchRanges } from './matchRanges';
import { createContentSnippet, createSummarySnippet } from './snippets';
import { createFilterTokens, tokenizeSearchText } from './tokenizer';

export const SEARCH_PAGE_SIZE = 30;
const MAX_MATCH_COUNT = 1000;

function createSearchTerms(request: SearchRequest): SearchTerms {
  return {
    titleKey: foldText(request.text.trim()),
    searchTokens: tokenizeSearchText(request.text),
    filterTokens: createFilterTokens(request),
    universeId: request.universeId,
    typeId: request.typeId,
  };
}

function createSearchResult(
  { matchKind, header, body }: SearchMatch,
  searchTokens: readonly string[],
): SearchResult {
  return {
    object: header,
    matchKind,
    titleRanges: findMatchRanges(header.title, searchTokens),
    snippet:
      matchKind === 'content'
        ? createContentSnippet(header, body, searchTokens)
        : createSummarySnippet(header, searchTokens),
  };
}

async function listUsedTypeIds(
  sql: SqlExecutor,
  universeId: string | undefined,
): Promise<string[]> {
  const counts = await new TypeCountRepository(sql).listCounts();
  const typeIds = counts
    .filter(
      count => universeId === undefined || count.universeId === universeId,
    )
    .sort((left, right) => right.objectCount - left.objectCount)
    .map(count => count.typeId);
  return Array.from(new Set(typeIds));
}

export class SearchService {
  private readonly dataStore: DataStore;

  constructor(dataStore: DataStore) {
    this.dataStore = dataStore;
  }

  /** Every word of `request.text` must match as a prefix. Blank text has no results. */
  async searchObjects(
    request: SearchRequest,
    cursor: SearchCursor | null = null,
    pageSize = SEARCH_PAGE_SIZE,
  ): Promise<SearchPage> {
    const terms = createSearchTerms(request);
    if (terms.titleKey === '') {
      return { results: [], nextCursor: null };
    }
    // One match beyond the page shows whether another page follows.
    const matches = await this.dataStore.runRead(sql =>
      new SearchRepository(sql).listMatches(terms, cursor, pageSize + 1),
    );
    const results = matches
      .slice(0, pageSize)
      .map(match => createSearchResult(match, terms.searchTokens));
    if (matches.length <= pageSize) {
      return { results, nextCursor: null };
    }
    const { matchKind, rowId } = matches[pageSize - 1];
    return { results, nextCursor: { matchKind, rowId } };
  }

  /** Above `MAX_MATCH_COUNT`, lists every type in use, because any of them may have matches. */
  countMatches(request: Omit<SearchRequest, 'typeId'>): Promise<MatchCounts> {
    return this.dataStore.runRead(async sql => {
      const types = await new SearchRepository(sql).countMatchesByType(
        createSearchTerms(request),
        MAX_MATCH_COUNT + 1,
      );
      const totalCount = types.reduce((sum, type) => sum + type.matchCount, 0);
      if (totalCount <= MAX_MATCH_COUNT) {
        return { totalCount, types };
      }
      const typeIds = await listUsedTypeIds(sql, request.universeId);
      return {
        totalCount: null,
        types: typeIds.map(typeId => ({ typeId, matchCount: null })),
      };
    });
  }

  /** Makes searches faster. Each step is a short transaction, so other operations run in between. */
  async mergeIndexSegments(): Promise<void> {
    for (const table of SEARCH_TABLES) {
      let hasMerged = true;
      while (hasMerged) {
        hasMerged = await this.dataStore.runWrite(({ sql }) =>
          new SearchSegmentRepository(sql).runMergeStep(table),
        );
      }
    }
  }
}
