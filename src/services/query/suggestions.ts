import type { SqlExecutor } from '../../database/SqlExecutor';
import { MAX_EXPRESSION_LENGTH } from '../../models/limits';
import { countCharacters, foldText } from '../../models/text';
import { CatalogReader } from './CatalogReader';
import { getExpectation } from './expectations';
import { loadFieldCatalog } from './FieldCatalog';
import type { QueryRequest } from './resolver';
import type { TextEdit } from './textEdits';
import {
  formatName,
  tokenizeQuery,
  type Span,
  type Token,
  type TokenKind,
} from './tokenizer';
import { loadTypeCatalog } from './TypeCatalog';
import { listValueSuggestions } from './valueSuggestions';

export interface SuggestionRequest extends QueryRequest {
  /** In UTF-16 code units, as a text input reports its selection. */
  cursorOffset: number;
}

/** The replacement is `label` with the spaces that it needs. */
export interface QuerySuggestion extends TextEdit {
  label: string;
  kind: TokenKind;
}

const MAX_SUGGESTION_COUNT = 40;

/** Returns what can follow `tokens`, as a query spells it. */
async function listLabels(
  sql: SqlExecutor,
  universeId: string | null,
  tokens: readonly Token[],
  prefix: string,
): Promise<readonly string[]> {
  const expectation = getExpectation(tokens);
  if (expectation.kind === 'symbol') {
    return expectation.symbols;
  }
  const reader = new CatalogReader(sql);
  const typeCatalog = await loadTypeCatalog(reader, universeId);
  if (expectation.kind === 'type') {
    return ['*', ...typeCatalog.listNames().map(formatName)];
  }
  const typeToken = tokens.find(token => token.kind === 'type');
  const types = typeToken ? typeCatalog.findTypes(typeToken.value) : null;
  const scope = typeCatalog.createScope(types);
  const fieldCatalog = await loadFieldCatalog(
    reader,
    types ?? typeCatalog.types,
    scope,
    universeId,
  );
  if (expectation.kind !== 'value') {
    return fieldCatalog.listNames();
  }
  const field = fieldCatalog.findField(expectation.field);
  return field
    ? listValueSuggestions(sql, typeCatalog, scope, field, prefix)
    : [];
}

/** Returns `label` without its quotes, case and accents. */
function getComparableText(label: string): string {
  const values = tokenizeQuery(label).map(token => token.value);
  return foldText(values.join(' '));
}

/** A keyword is partial only as the start of something longer, as OR is of ORDER BY. */
function isPartialWord(token: Token, completions: readonly string[]): boolean {
  const isName = token.kind === 'type' || token.kind === 'field';
  const isExtendedKeyword = token.kind === 'keyword' && completions.length > 0;
  const hasExactMatch = completions.some(
    label => foldText(tokenizeQuery(label)[0].value) === foldText(token.value),
  );
  return (isName || isExtendedKeyword) && !hasExactMatch;
}

function createSuggestions(
  text: string,
  { start, end }: Span,
  labels: readonly string[],
): QuerySuggestion[] {
  const leadingSpace = /[^\s(]/.test(text.charAt(start - 1)) ? ' ' : '';
  return Array.from(new Set(labels))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(label => ({
      label,
      kind: /^\s*select\s*$/i.test(text.slice(0, start))
        ? 'type'
        : tokenizeQuery(label)[0].kind,
      start,
      end: text[end] === ' ' ? end + 1 : end,
      replacement: `${leadingSpace}${label} `,
    }));
}

/** Completes the token at the cursor, or, when that is complete, offers what can follow it. */
export async function listSuggestions(
  sql: SqlExecutor,
  { text, universeId, cursorOffset }: SuggestionRequest,
): Promise<QuerySuggestion[]> {
  if (countCharacters(text) > MAX_EXPRESSION_LENGTH) {
    return [];
  }
  const tokens = tokenizeQuery(text).filter(
    ({ start }) => start < cursorOffset,
  );
  const token = tokens.at(-1);

  if (token !== undefined && cursorOffset <= token.end) {
    const prefix = getComparableText(text.slice(token.start, cursorOffset));
    const labels = await listLabels(
      sql,
      universeId,
      tokens.slice(0, -1),
      prefix,
    );
    const completions = labels.filter(label =>
      getComparableText(label).startsWith(prefix),
    );
    if (token.isUnclosed) {
      // An unclosed quote runs to the end of the text, which the edit must keep.
      const span = { start: token.start, end: cursorOffset };
      return createSuggestions(text, span, completions);
    }
    if (cursorOffset < token.end || isPartialWord(token, completions)) {
      return createSuggestions(text, token, completions);
    }
  }
  const cursorSpan = { start: cursorOffset, end: cursorOffset };
  return createSuggestions(
    text,
    cursorSpan,
    await listLabels(sql, universeId, tokens, ''),
  );
}
