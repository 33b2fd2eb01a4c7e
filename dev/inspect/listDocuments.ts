import {
  closeSync,
  openSync,
  readdirSync,
  readSync,
  realpathSync,
  statSync,
} from 'node:fs';
import { join, sep } from 'node:path';
import type { PickedDocument } from '../../src/platform/DocumentPicker';

async function readFileRange(
  path: string,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  const descriptor = openSync(path, 'r');
  try {
    const bytes = new Uint8Array(length);
    const bytesRead = readSync(descriptor, bytes, 0, length, offset);
    return bytes.subarray(0, bytesRead);
  } finally {
    closeSync(descriptor);
  }
}

/** Lists the files at and below `paths`. A document's name is its whole path, so that relative links resolve. */
export function listDocuments(paths: readonly string[]): PickedDocument[] {
  const documents: PickedDocument[] = [];
  // Arguments may overlap, and symbolic links may form a cycle.
  const visitedPaths = new Set<string>();

  function visitPath(path: string): void {
    const realPath = realpathSync.native(path);
    if (visitedPaths.has(realPath)) {
      return;
    }
    visitedPaths.add(realPath);
    const stats = statSync(path);
    if (stats.isDirectory()) {
      for (const name of readdirSync(path).sort()) {
        visitPath(join(path, name));
      }
      return;
    }
    documents.push({
      name: path.replaceAll(sep, '/'),
      size: stats.size,
      readRange: (offset, length) => readFileRange(path, offset, length),
      // The original file is read, so there is no copy.
      deleteCopy: async () => {},
    });
  }

  for (const path of paths) {
    visitPath(path);
  }
  return documents;
}
