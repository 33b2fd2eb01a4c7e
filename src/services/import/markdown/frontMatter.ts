import {
  CST,
  isAlias,
  isMap,
  isNode,
  isScalar,
  isSeq,
  Lexer,
  parseDocument,
  type Document,
} from 'yaml';
import {
  isReservedFieldName,
  type FieldValue,
  type FieldValues,
  type ScalarValue,
} from '../../../models/fields';
import { parseSingleLink } from '../../../models/inlineLinks';
import type { LinkResolver } from '../ImportPlan';
import { parseBoolean, parseExactNumber, parseInstant } from './scalarValues';

const FRONT_MATTER_PATTERN =
  /^---[ \t]*\n(|[\s\S]*?\n)(?:---|\.\.\.)[ \t]*(?:\n|$)/;
const NULL_PATTERN = /^(|~|null|Null|NULL)$/;
/** YAML reads an unquoted `[[Name]]` as a list inside a list. */
const UNQUOTED_LINK_PATTERN = /^\[\[[^[\]]+\]\]$/;

export interface ParsedMarkdown {
  fields: FieldValues;
  text: string;
  /** Why `text` still includes the front matter. */
  warning: 'invalidFrontMatter' | 'frontMatterComments' | null;
}

interface ConversionContext {
  source: string;
  document: Document;
  resolveLink: LinkResolver;
}

/** Returns the node as it was written, without the indentation of its first line. */
function getNodeSource(node: unknown, { source }: ConversionContext): string {
  if (!isNode(node) || !node.range) {
    return '';
  }
  const [start, end] = node.range;
  const text = source.slice(start, end).trimEnd();
  if (!text.includes('\n')) {
    return text;
  }
  const column = start - source.lastIndexOf('\n', start) - 1;
  return text.replaceAll(`\n${' '.repeat(column)}`, '\n');
}

function resolveAlias(node: unknown, context: ConversionContext): unknown {
  return isAlias(node) ? node.resolve(context.document) ?? node : node;
}

function convertText(text: string, context: ConversionContext): ScalarValue {
  const link = parseSingleLink(text);
  return (link && context.resolveLink(link)) ?? parseInstant(text) ?? text;
}

function convertElement(
  node: unknown,
  context: ConversionContext,
): ScalarValue | null {
  if (!isScalar(node)) {
    return node === null
      ? null
      : convertText(getNodeSource(node, context), context);
  }
  const text = node.source ?? '';
  if (node.type !== 'PLAIN' || node.tag === 'tag:yaml.org,2002:str') {
    return convertText(text, context);
  }
  if (NULL_PATTERN.test(text)) {
    // YAML reads a value such as "!important" as a tag without content.
    return node.tag?.startsWith('!') ? node.tag : null;
  }
  return (
    parseBoolean(text) ?? parseExactNumber(text) ?? convertText(text, context)
  );
}

function convertValue(node: unknown, context: ConversionContext): FieldValue {
  if (
    !isSeq(node) ||
    UNQUOTED_LINK_PATTERN.test(getNodeSource(node, context))
  ) {
    return convertElement(node, context);
  }
  return node.items
    .map(item => convertElement(resolveAlias(item, context), context))
    .filter(element => element !== null);
}

/** Returns null unless `source` is a YAML map whose keys are distinct field keys. */
function parseFields(
  source: string,
  resolveLink: LinkResolver,
): FieldValues | null {
  // The failsafe schema leaves every scalar as text. The library's own key check is quadratic.
  const document = parseDocument(source, {
    schema: 'failsafe',
    uniqueKeys: false,
    prettyErrors: false,
  });
  if (document.errors.length > 0 || !isMap(document.contents)) {
    return source.trim() === '' ? {} : null;
  }
  const context = { source, document, resolveLink };
  const fields: FieldValues = {};
  for (const pair of document.contents.items) {
    const key = isScalar(pair.key) ? pair.key.source : '';
    if (key === '' || isReservedFieldName(key) || Object.hasOwn(fields, key)) {
      return null;
    }
    fields[key] = convertValue(resolveAlias(pair.value, context), context);
  }
  return fields;
}

function hasComments(source: string): boolean {
  return (
    source.includes('#') &&
    Array.from(new Lexer().lex(source)).some(
      token => CST.tokenType(token) === 'comment',
    )
  );
}

/** Moves the front matter into fields. It stays in the text when fields cannot hold all of it. */
export function parseFrontMatter(
  markdown: string,
  resolveLink: LinkResolver,
): ParsedMarkdown {
  const match = FRONT_MATTER_PATTERN.exec(markdown);
  if (match === null) {
    return { fields: {}, text: markdown, warning: null };
  }
  const [block, source] = match;
  const fields = parseFields(source, resolveLink);
  if (fields === null) {
    return { fields: {}, text: markdown, warning: 'invalidFrontMatter' };
  }
  if (hasComments(source)) {
    return { fields, text: markdown, warning: 'frontMatterComments' };
  }
  const text = markdown.slice(block.length);
  // Blank lines alone would hide the editor's placeholder.
  return { fields, text: text.trim() === '' ? '' : text, warning: null };
}
