import type { PickedDocument } from '../../platform/DocumentPicker';
import type { FileDiagnostic, ImportFile } from './ImportPlan';
import { expandNotionParts } from './notion/expandNotionParts';
import {
  findCommonDirectory,
  getFileName,
  isZipPath,
  removeExtension,
} from './paths';
import { listZipFiles } from './zip/listZipFiles';

/** Metadata that operating systems add. It is not the user's content, so it is not reported. */
const SYSTEM_FILE_PATTERN =
  /(^|\/)(__MACOSX\/|\._|(\.DS_Store|Thumbs\.db|desktop\.ini)$)/;
/** Matches a path up to the end of its first segment that starts with a dot. */
const HIDDEN_PATH_PATTERN = /^(?:.*?\/)??\.[^/]+\/?/;
const REPLACEMENT_CHARACTER = '\uFFFD';

export interface FileListing {
  /** The name of the directory or zip that the paths are relative to. It may be empty. */
  rootName: string;
  files: ImportFile[];
  skippedFiles: FileDiagnostic[];
}

/** A zip counts as a directory of the same name. */
async function listDocumentFiles(
  document: PickedDocument,
): Promise<ImportFile[]> {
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

export async function listImportFiles(
  documents: readonly PickedDocument[],
): Promise<FileListing> {
  const fileLists = await Promise.all(
    documents
      .filter(document => !SYSTEM_FILE_PATTERN.test(document.name))
      .map(listDocumentFiles),
  );
  const allFiles = fileLists
    .flat()
    .filter(file => !SYSTEM_FILE_PATTERN.test(file.path));
  const rootDirectory = findCommonDirectory(allFiles.map(file => file.path));

  const files: ImportFile[] = [];
  const skippedFiles: FileDiagnostic[] = [];
  const hiddenPaths = new Set<string>();
  for (const file of allFiles) {
    // macOS writes file names in decomposed form.
    const path = file.path.slice(rootDirectory.length).normalize('NFC');
    const hiddenPath = HIDDEN_PATH_PATTERN.exec(path)?.[0];
    if (hiddenPath !== undefined) {
      hiddenPaths.add(hiddenPath);
    } else if (path.includes(REPLACEMENT_CHARACTER)) {
      skippedFiles.push({ path, messageKey: 'fileImport.reasons.nameNotUtf8' });
    } else {
      files.push({ ...file, path });
    }
  }
  for (const path of hiddenPaths) {
    skippedFiles.push({ path, messageKey: 'fileImport.reasons.hidden' });
  }
  return {
    rootName: getFileName(rootDirectory.slice(0, -1)),
    files,
    skippedFiles,
  };
}
