import type { PickedDocument } from '../../platform/DocumentPicker';
import { SYSTEM_FILE_PATTERN } from './createFileListing';
import type { ImportFile } from './ImportPlan';
import { expandNotionParts } from './notion/expandNotionParts';
import { isZipPath, removeExtension } from './paths';
import { listZipFiles } from './zip/listZipFiles';

/** A zip counts as a directory of the same name. */
async function expandDocument(document: PickedDocument): Promise<ImportFile[]> {
  const { name, size } = document;
  if (!isZipPath(name)) {
    return [{ path: name, size, readBytes: () => document.readRange(0, size) }];
  }
  const files = await expandNotionParts(document, await listZipFiles(document));
  return files.map(file => ({
    ...file,
    path: `${removeExtension(name)}/${file.path}`,
  }));
}

export async function listDocumentFiles(
  documents: readonly PickedDocument[],
): Promise<ImportFile[]> {
  const fileLists = await Promise.all(
    documents
      .filter(document => !SYSTEM_FILE_PATTERN.test(document.name))
      .map(expandDocument),
  );
  return fileLists.flat();
}
