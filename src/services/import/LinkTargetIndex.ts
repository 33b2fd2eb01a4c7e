import { addToGroup } from '../../models/arrays';
import type { InlineLink } from '../../models/inlineLinks';
import { findNotionId } from './notion/notionNames';
import {
  getDirectory,
  getFileName,
  isMarkdownPath,
  normalizePath,
  removeExtension,
} from './paths';

const URL_SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;

interface IndexEntry<Value> {
  path: string;
  pathKey: string;
  value: Value;
}

/** Links ignore case and Unicode normalization, and may omit the Markdown extension. */
function createKey(path: string): string {
  const key = path.normalize('NFC').toLowerCase();
  return isMarkdownPath(key) ? removeExtension(key) : key;
}

/** Finds the file that a link names: by its full path, then by the end of its path, then by an alias or a Notion id. */
export class LinkTargetIndex<Value> {
  private readonly entriesByPath = new Map<string, IndexEntry<Value>[]>();
  private readonly entriesByName = new Map<string, IndexEntry<Value>[]>();
  private readonly valuesByAlias = new Map<string, Value>();
  private readonly valuesByNotionId = new Map<string, Value>();

  addPath(path: string, value: Value): void {
    const entry = { path, pathKey: createKey(path), value };
    addToGroup(this.entriesByPath, entry.pathKey, entry);
    addToGroup(this.entriesByName, getFileName(entry.pathKey), entry);
    const notionId = findNotionId(path);
    if (notionId !== null) {
      this.valuesByNotionId.set(notionId, value);
    }
  }

  /** The first value added for an alias is retained. */
  addAlias(alias: string, value: Value): void {
    const key = createKey(alias);
    if (!this.valuesByAlias.has(key)) {
      this.valuesByAlias.set(key, value);
    }
  }

  findTarget(link: InlineLink, sourcePath: string): Value | null {
    if (URL_SCHEME_PATTERN.test(link.target)) {
      return this.findByNotionId(link);
    }
    const directory = getDirectory(sourcePath);
    const entry =
      this.findByPath(link, directory) ?? this.findBySuffix(link, directory);
    return (
      entry?.value ??
      this.valuesByAlias.get(createKey(link.target)) ??
      this.findByNotionId(link)
    );
  }

  private findByNotionId({ target }: InlineLink): Value | null {
    return this.valuesByNotionId.get(findNotionId(target) ?? '') ?? null;
  }

  private findByPath(
    { syntax, target }: InlineLink,
    directory: string,
  ): IndexEntry<Value> | undefined {
    const fromRoot = this.entriesByPath.get(createKey(normalizePath(target)));
    const fromDirectory = this.entriesByPath.get(
      createKey(normalizePath(directory + target)),
    );
    const isRootPreferred =
      target.startsWith('/') || (syntax === 'wiki' && !target.startsWith('.'));
    const entries = isRootPreferred
      ? fromRoot ?? fromDirectory
      : fromDirectory ?? fromRoot;
    // Paths that differ only in case share a key.
    const name = getFileName(target).normalize('NFC');
    return (
      entries?.find(entry => getFileName(entry.path).startsWith(name)) ??
      entries?.[0]
    );
  }

  /** Prefers a file below `directory`, then the shortest path. */
  private findBySuffix(
    { target }: InlineLink,
    directory: string,
  ): IndexEntry<Value> | undefined {
    const suffix = `/${createKey(target)}`;
    const directoryKey = createKey(directory);
    const entries = (this.entriesByName.get(getFileName(suffix)) ?? [])
      .filter(entry => entry.pathKey.endsWith(suffix))
      .sort((first, second) => first.path.length - second.path.length);
    return (
      entries.find(entry => entry.pathKey.startsWith(directoryKey)) ??
      entries[0]
    );
  }
}
