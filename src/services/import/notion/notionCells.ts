import type { FieldKind } from '../../../models/fields';
import { parseUrlLink, type InlineLink } from '../../../models/linkSyntax';
import { getFileName, isImagePath } from '../paths';
import { findNotionId } from './notionNames';

/** The end of one relation in `Kiln (Kiln%20<id>.md), Wheel (https://www.notion.so/<id>)`. */
const RELATION_TARGET_PATTERN = / \((\S+)\)(?:, |$)/;

/** A page or an image that a cell names. */
export interface CellReference {
  link: InlineLink;
  /** The value to store when the export lacks the target. */
  text: string;
}

function parseRelations(cell: string): CellReference[] {
  // Titles and targets alternate, and the remainder comes last.
  const parts = cell.split(RELATION_TARGET_PATTERN);
  const remainder = parts.pop();
  const references: CellReference[] = [];
  for (let index = 0; index < parts.length; index += 2) {
    const [title, target] = parts.slice(index, index + 2);
    references.push({
      link: parseUrlLink(target, title),
      // An address still opens the page in Notion, but a path leads nowhere.
      text: target.startsWith('https://') ? `${title} (${target})` : title,
    });
  }
  const isRelationList =
    remainder === '' &&
    references.every(({ link }) => findNotionId(link.target) !== null);
  return isRelationList ? references : [];
}

function parseImagePaths(cell: string): CellReference[] {
  const paths = cell.split(', ');
  if (!paths.every(path => isImagePath(path) && !/\s|:\/\//.test(path))) {
    return [];
  }
  return paths.map(text => {
    const link = parseUrlLink(text, '');
    return { link: { ...link, label: getFileName(link.target) }, text };
  });
}

/** Returns no references unless `kind` is link or image, and the whole cell is a list of them. */
export function parseCellReferences(
  cell: string,
  kind: FieldKind,
): CellReference[] {
  if (kind === 'link') {
    return parseRelations(cell);
  }
  return kind === 'image' ? parseImagePaths(cell) : [];
}

export function inferReferenceKind(
  cells: readonly string[],
): 'link' | 'image' | undefined {
  const texts = cells.filter(cell => cell !== '');
  return (['link', 'image'] as const).find(
    kind =>
      texts.length > 0 &&
      texts.every(text => parseCellReferences(text, kind).length > 0),
  );
}
