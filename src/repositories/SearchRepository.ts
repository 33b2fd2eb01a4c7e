import { createLimitClause } from '../database/SqlExecutor';
import type { ObjectHeader } from '../models/records';
import {
  MATCH_KINDS,
  type MatchKind,
  type SearchCursor,
} from '../models/search';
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

type MatchRow = ObjectHeaderRow & {
  match_kind: MatchKind;
  body: string | null;
};

// The largest 32-bit integer, which every platform's driver binds exactly.
const MAX_ROW_ID = 2 ** 31 - 1;

// The numbered parameters of a search statement.
const TITLE_KEY = '?1';
const UNIVERSE_ID = '?2';
const TYPE_ID = '?3';
const EXPRESSION = '?4';
const CURSOR_ROW_ID = '?5';
const LIMIT_CLAUSE = createLimitClause('?6');

const SELECT_ROW_IDS: Record<MatchKind, string> = {
  // `objects_by_title` leads with universe and type, so `type_counts` supplies each pair.
  exactTitle: `SELECT row_id FROM type_counts CROSS JOIN objects INDEXED BY objects_by_title
    WHERE objects.universe_id = type_counts.universe_id AND deleted_at IS NULL
      AND objects.type_id = type_counts.type_id AND title_sort_key = ${TITLE_KEY}
      AND ${UNIVERSE_ID} IN ('', type_counts.universe_id) AND ${TYPE_ID} IN ('', type_counts.type_id)`,
  title: `SELECT docid AS row_id FROM title_search CROSS JOIN objects ON objects.row_id = docid
    WHERE title_search MATCH ${EXPRESSION} AND title_sort_key != ${TITLE_KEY}`,
  content: `SELECT docid AS row_id FROM body_search WHERE body_search MATCH ${EXPRESSION}
    AND docid NOT IN (SELECT docid FROM title_search WHERE title_search MATCH ${EXPRESSION})`,
};

/** SQLite runs the operands of UNION ALL in order, and skips the rest once it reaches the limit. */
function buildSearchSql(firstKind: MatchKind): string {
  const selects = MATCH_KINDS.slice(MATCH_KINDS.indexOf(firstKind)).map(
    kind => `SELECT * FROM (
      SELECT row_id, '${kind}' AS match_kind FROM (${SELECT_ROW_IDS[kind]})
      ${
        kind === firstKind
          ? `WHERE row_id < CAST(${CURSOR_ROW_ID} AS INTEGER)`
          : ''
      }
      ORDER BY row_id DESC ${LIMIT_CLAUSE})`,
  );
  return `SELECT ${OBJECT_HEADER_COLUMNS}, match_kind, CASE match_kind WHEN 'content' THEN (
      SELECT body FROM object_bodies WHERE object_row_id = objects.row_id) END AS body
    FROM (${selects.join(' UNION ALL ')} ${LIMIT_CLAUSE}) AS matches
    CROSS JOIN objects ON objects.row_id = matches.row_id`;
}

const SEARCH_SQL_BY_FIRST_KIND = Object.fromEntries(
  MATCH_KINDS.map(kind => [kind, buildSearchSql(kind)]),
);

const START_CURSOR: SearchCursor = {
  matchKind: 'exactTitle',
  rowId: MAX_ROW_ID,
};

/** Without search tokens the expression is empty, which matches nothing. */
function buildMatchExpression(terms: SearchTerms): string {
  const prefixes = terms.searchTokens.map(token => `${token}*`);
  return prefixes.length === 0
    ? ''
    : [...prefixes, ...terms.filterTokens].join(' ');
}

export class SearchRepository extends Repository {
  /** Lists the matches after `cursor` in ranking order. An object appears under one `matchKind` only. */
  async listMatches(
    terms: SearchTerms,
    cursor: SearchCursor | null,
    limit: number,
  ): Promise<SearchMatch[]> {
    const { titleKey, universeId = '', typeId = '' } = terms;
    const { matchKind, rowId } = cursor ?? START_CURSOR;
    const rows = await this.sql.selectRows<MatchRow>(
      SEARCH_SQL_BY_FIRST_KIND[matchKind],
      [titleKey, universeId, typeId, buildMatchExpression(terms), rowId, limit],
    );
    return rows.map(row => ({
      rowId: row.row_id,
      matchKind: row.match_kind,
      header: parseObjectHeaderRow(row),
      body: row.body === null ? null : JSON.parse(row.body),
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
