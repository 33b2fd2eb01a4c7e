import type { FileDiagnostic, ImportFile } from './ImportPlan';
import { findCommonDirectory, getFileName } from './paths';

/** Metadata that operating systems add. It is not the user's content, so it is not reported. */
export const SYSTEM_FILE_PATTERN =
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

/** Makes the paths relative to their common directory, and omits system files and hidden files. */
export function createFileListing(
  pickedFiles: readonly ImportFile[],
): FileListing {
  const allFiles = pickedFiles.filter(
    file => !SYSTEM_FILE_PATTERN.test(file.path),
  );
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
