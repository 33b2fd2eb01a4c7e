import { parser } from '@lezer/markdown';
import { LINK_PATTERN } from '../../../models/inlineLinks';
import { parseUrlLink, parseWikiLink } from '../../../models/linkSyntax';
import {
  getDirectory,
  getFileName,
  isImagePath,
  isMarkdownPath,
  removeExtension,
} from '../../import/paths';

const CODE_NODE_NAMES = ['CodeBlock', 'FencedCode', 'InlineCode'];
/** The part of a destination before its heading or its quoted title, after an optional "<". */
const DESTINATION_PATH_PATTERN = /^(\s*<?).*?(?=[#>]|\s["']|$)/;

/** Returns the name that a wiki link uses for the file. */
export function getWikiName(path: string): string {
  const fileName = getFileName(path);
  const baseName = removeExtension(fileName);
  const isAmbiguous = isMarkdownPath(baseName) || isImagePath(baseName);
  return isMarkdownPath(fileName) && !isAmbiguous ? baseName : fileName;
}

export function getRelativeUrl(sourcePath: string, targetPath: string): string {
  const directory = getDirectory(sourcePath);
  const path = targetPath.startsWith(directory)
    ? targetPath.slice(directory.length)
    : `../${targetPath}`;
  return path
    .split('/')
    .map(encodeURIComponent)
    .join('/')
    .replaceAll('(', '%28')
    .replaceAll(')', '%29')
    .replaceAll("'", '%27');
}

function replaceLast(
  text: string,
  search: string,
  replacement: string,
): string {
  const index = text.lastIndexOf(search);
  return text.slice(0, index) + replacement + text.slice(index + search.length);
}

function createCodeTest(markdown: string): (offset: number) => boolean {
  let codeMask: Uint8Array | undefined;

  function buildCodeMask(): Uint8Array {
    const mask = new Uint8Array(markdown.length);
    parser.parse(markdown).iterate({
      enter({ name, from, to }): void {
        if (CODE_NODE_NAMES.includes(name)) {
          mask.fill(1, from, to);
        }
      },
    });
    return mask;
  }

  return offset => {
    // Most notes have no link to change, and are never parsed.
    codeMask ??= buildCodeMask();
    return codeMask[offset] === 1;
  };
}

/** Points each link whose target is in `pathsByTarget` at that file. All other text stays as it is. */
export function retargetLinks(
  markdown: string,
  sourcePath: string,
  pathsByTarget: ReadonlyMap<string, string | undefined>,
): string {
  const isInCode = createCodeTest(markdown);

  function retargetWikiLink(source: string, content: string): string {
    const { target } = parseWikiLink(content, false);
    const path = pathsByTarget.get(target);
    return path === undefined
      ? source
      : replaceLast(
          source,
          content,
          content.replace(target, () => getWikiName(path)),
        );
  }

  function retargetUrl(source: string, destination: string): string {
    const path = pathsByTarget.get(parseUrlLink(destination, '').target);
    if (path === undefined) {
      return source;
    }
    const url = destination.replace(
      DESTINATION_PATH_PATTERN,
      `$1${getRelativeUrl(sourcePath, path)}`,
    );
    return source.startsWith('<img')
      ? source.replace(/\bsrc=["'][^"']*["']/, () => `src="${url}"`)
      : replaceLast(source, destination, url);
  }

  function retargetRange(text: string, rangeOffset: number): string {
    return text.replace(
      LINK_PATTERN,
      (
        match,
        wikiContent?: string,
        label?: string,
        linkUrl?: string,
        definitionUrl?: string,
        imageUrl?: string,
        matchOffset: number = 0,
      ) => {
        const offset = rangeOffset + matchOffset;
        // A label may hold an image.
        const source = label
          ? match.replace(label, () => retargetRange(label, offset))
          : match;
        const replacement =
          wikiContent === undefined
            ? retargetUrl(source, linkUrl ?? definitionUrl ?? imageUrl ?? '')
            : retargetWikiLink(source, wikiContent);
        return replacement === match || isInCode(offset) ? match : replacement;
      },
    );
  }

  return retargetRange(markdown, 0);
}
