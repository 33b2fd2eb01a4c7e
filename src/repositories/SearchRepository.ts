import { createLimitClause } from '../database/SqlExecutor';
import type { ObjectHeader } from '../models/records';
import type { MatchKind } from '../models/search';
import {
  OBJECT_HEADER_COLUMNS,
  parseObjectHeaderRow,
  type ObjectHeaderRow,
} from './objectRows';
import { Repository } from './Repository';

export interface SearchTerms {
  /** The `title_sort_key` of an exact match. */
  titleKey: string;
  /** Each must be the prefix of an indexed token. */
  searchTokens: string[];
  /** Each must equal an indexed token. */
  filterTokens: string[];
  universeId?: string;
  typeId?: string;
}

export interface SearchMatch {
  rowId: number;
  matchKind: MatchKind;
  header: ObjectHeader;
  /** Read for content matches only. */
  body: unknown;
}

interface TypeMatchCount {
  typeId: string;
  matchCount: number;
}

interface MatchStatement {
  /** Ends with two more parameters: the exclusive maximum row id and the limit. */
  sql: string;
  parameters: string[];
}

// The largest 32-bit integer, which every platform's driver binds exactly.
const MAX_ROW_ID = 2 ** 31 - 1;

// `objects_by_title` leads with universe and type, so `type_counts` supplies each pair.
const EXACT_TITLE_SQL = `SELECT ${OBJECT_HEADER_COLUMNS}
  FROM type_counts CROSS JOIN objects INDEXED BY objects_by_title
  WHERE objects.universe_id = type_counts.universe_id AND objects.deleted_at IS NULL
    AND objects.type_id = type_counts.type_id AND objects.title_sort_key = ?
    AND ? IN ('', type_counts.universe_id) AND ? IN ('', type_counts.type_id)
    AND objects.row_id < ?
  ORDER BY objects.row_id DESC ${createLimitClause()}`;

const TITLE_SQL = `SELECT ${OBJECT_HEADER_COLUMNS}
  FROM title_search CROSS JOIN objects ON objects.row_id = title_search.docid
  WHERE title_search MATCH ? AND objects.title_sort_key != ?
    AND title_search.docid < CAST(? AS INTEGER)
  ORDER BY title_search.docid DESC ${createLimitClause()}`;

const CONTENT_SQL = `SELECT ${OBJECT_HEADER_COLUMNS}, object_bodies.body
  FROM body_search CROSS JOIN objects ON objects.row_id = body_search.docid
    CROSS JOIN object_bodies ON object_bodies.object_row_id = objects.row_id
  WHERE body_search MATCH ?
    AND body_search.docid NOT IN (SELECT docid FROM title_search WHERE title_search MATCH ?)
    AND body_search.docid < CAST(? AS INTEGER)
  ORDER BY body_search.docid DESC ${createLimitClause()}`;

/** Without search tokens the expression is empty, which matches nothing. */
function buildMatchExpression(terms: SearchTerms): string {
  const prefixes = terms.searchTokens.map(token => `${token}*`);
  return prefixes.length === 0
    ? ''
    : [...prefixes, ...terms.filterTokens].join(' ');
}

function buildMatchStatement(
  matchKind: MatchKind,
  terms: SearchTerms,
): MatchStatement {
  const { titleKey, universeId = '', typeId = '' } = terms;
  const expression = buildMatchExpression(terms);
  switch (matchKind) {
    case 'exactTitle':
      return {
        sql: EXACT_TITLE_SQL,
        parameters: [titleKey, universeId, typeId],
      };
    case 'title':
      return { sql: TITLE_SQL, parameters: [expression, titleKey] };
    case 'content':
      return { sql: CONTENT_SQL, parameters: [expression, expression] };
  }
}

export class SearchRepository extends Repository {
  /** Lists newest first. An object appears under one `matchKind` only. */
  async listMatches(
    matchKind: MatchKind,
    terms: SearchTerms,
    beforeRowId: number | null,
    limit: number,
  ): Promise<SearchMatch[]> {
    const { sql, parameters } = buildMatchStatement(matchKind, terms);
    const rows = await this.sql.selectRows<ObjectHeaderRow & { body?: string }>(
      sql,
      [...parameters, beforeRowId ?? MAX_ROW_ID, limit],
    );
    return rows.map(row => ({
      rowId: row.row_id,
      matchKind,
      header: parseObjectHeaderRow(row),
      body: row.body === undefined ? null : JSON.parse(row.body),
    }));
  }

  /** Counts at most `limit` matches. The type with the most comes first. */
  countMatchesByType(
    terms: SearchTerms,
    limit: number,
  ): Promise<TypeMatchCount[]> {
    return this.sql.selectRows<TypeMatchCount>(
      `SELECT objects.type_id AS typeId, count(*) AS matchCount
       FROM (SELECT docid FROM body_search WHERE body_search MATCH ? ${createLimitClause()}) AS matches
         CROSS JOIN objects ON objects.row_id = matches.docid
       GROUP BY objects.type_id ORDER BY matchCount DESC, typeId`,
      [buildMatchExpression(terms), limit],
    );
  }
}
