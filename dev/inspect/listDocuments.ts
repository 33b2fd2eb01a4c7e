import { open, readdir, realpath, stat } from 'node:fs/promises';
import { join, sep } from 'node:path';
import type { PickedDocument } from '../../src/platform/DocumentPicker';

async function readFileRange(
  path: string,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  const file = await open(path);
  try {
    const bytes = new Uint8Array(length);
    const { bytesRead } = await file.read(bytes, 0, length, offset);
    return bytes.subarray(0, bytesRead);
  } finally {
    await file.close();
  }
}

/** Lists the files at and below `paths`. A document's name is its whole path, so that relative links resolve. */
export async function listDocuments(
  paths: readonly string[],
): Promise<PickedDocument[]> {
  const documents: PickedDocument[] = [];
  // Arguments may overlap, and symbolic links may form a cycle.
  const visitedPaths = new Set<string>();

  async function visitPath(path: string): Promise<void> {
    const realPath = await realpath(path);
    if (visitedPaths.has(realPath)) {
      return;
    }
    visitedPaths.add(realPath);
    const stats = await stat(path);
    if (stats.isDirectory()) {
      for (const name of (await readdir(path)).sort()) {
        await visitPath(join(path, name));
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
    await visitPath(path);
  }
  return documents;
}
