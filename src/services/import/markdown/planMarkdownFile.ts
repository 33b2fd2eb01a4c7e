import { NIL as PLACEHOLDER_ID } from 'uuid';
import { UserFacingError } from '../../../models/errors';
import {
  isImageValue,
  isLinkValue,
  listScalarValues,
  type FieldValues,
} from '../../../models/fields';
import { listInlineLinks, type InlineLink } from '../../../models/inlineLinks';
import { MAX_OBJECT_BYTES, MAX_TITLE_LENGTH } from '../../../models/limits';
import type { MarkdownBody } from '../../../models/objectTypes/markdownBody';
import { countCharacters } from '../../../models/text';
import { buildObject, createBaseRecord } from '../../objects/recordFactory';
import { validateObject } from '../../objects/validation';
import { decodeText } from '../decodeText';
import type {
  FileDiagnostic,
  ImportFile,
  LinkResolver,
  ImportedNote,
  PlannedObject,
} from '../ImportPlan';
import { findNotionId, getFileTitle } from '../notion/notionNames';
import {
  listPropertyLines,
  splitHeading,
  type PageSummary,
} from '../notion/notionPages';
import { parseFrontMatter, type ParsedMarkdown } from './frontMatter';

const ALIAS_KEY_PATTERN = /^alias(es)?$/i;

export interface PlannedMarkdownFile {
  object: PlannedObject;
  /** The links of the text and of the front matter. */
  links: InlineLink[];
  warnings: FileDiagnostic[];
  notionPage: PageSummary | null;
}

interface MarkdownFileContent {
  content: ImportedNote;
  warning: ParsedMarkdown['warning'];
  notionPage: PageSummary | null;
}

function buildBody(text: string, resolveLink: LinkResolver): MarkdownBody {
  const body: MarkdownBody = { text, links: [], images: [] };
  const linksByTarget = new Map(
    listInlineLinks(text).map(link => [link.target, link]),
  );
  for (const [target, link] of linksByTarget) {
    const value = resolveLink(link);
    if (isLinkValue(value)) {
      body.links.push({ target, objectId: value.objectId });
    } else if (isImageValue(value)) {
      body.images.push({ target, assetKey: value.assetKey });
    }
  }
  return body;
}

async function readMarkdownFile(
  file: ImportFile,
  resolveLink: LinkResolver,
): Promise<MarkdownFileContent> {
  if (file.size > MAX_OBJECT_BYTES) {
    throw new UserFacingError(
      `Markdown file is too large: size=${file.size}, limit=${MAX_OBJECT_BYTES}`,
      'fileImport.reasons.noteTooLarge',
    );
  }
  const markdown = decodeText(await file.readBytes());
  const { fields, text, warning } = parseFrontMatter(markdown, resolveLink);
  const heading = findNotionId(file.path) === null ? null : splitHeading(text);
  // A heading that is too long for a title stays in the text.
  const page =
    heading !== null && countCharacters(heading.title) <= MAX_TITLE_LENGTH
      ? heading
      : { title: getFileTitle(file.path), text };
  const body = buildBody(page.text, resolveLink);
  return {
    content: { typeId: 'markdown', title: page.title, fields, body },
    warning,
    notionPage: heading && {
      title: heading.title,
      propertyLines: listPropertyLines(heading.text),
    },
  };
}

function listAliases(fields: FieldValues): string[] {
  return Object.entries(fields)
    .filter(([key]) => ALIAS_KEY_PATTERN.test(key))
    .flatMap(([, value]) => listScalarValues(value))
    .filter(value => typeof value !== 'object')
    .map(String);
}

/** The file is read again when the object is saved, so that the plan does not retain its text. */
function createPlannedObject(
  file: ImportFile,
  aliases: string[],
): PlannedObject {
  return {
    path: file.path,
    aliases,
    readContent: async resolveLink =>
      (await readMarkdownFile(file, resolveLink)).content,
  };
}

/** Throws a `UserFacingError` when the file cannot become an object. */
export async function planMarkdownFile(
  file: ImportFile,
): Promise<PlannedMarkdownFile> {
  const { path } = file;
  const links: InlineLink[] = [];
  // Ids are not assigned yet. Placeholders of their length give the object its largest size.
  const { content, warning, notionPage } = await readMarkdownFile(
    file,
    link => {
      links.push(link);
      return { objectId: PLACEHOLDER_ID };
    },
  );
  const baseRecord = createBaseRecord(PLACEHOLDER_ID, Number.MAX_SAFE_INTEGER);
  const { fields } = validateObject(
    buildObject(baseRecord, { ...content, universeId: PLACEHOLDER_ID }),
  );

  return {
    object: createPlannedObject(file, listAliases(fields)),
    links,
    notionPage,
    warnings:
      warning === null
        ? []
        : [{ path, messageKey: `fileImport.warnings.${warning}` }],
  };
}
