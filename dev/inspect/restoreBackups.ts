import { resolve } from 'node:path';
import type { PickedDocument } from '../../src/platform/DocumentPicker';
import { UNIVERSE_ENTRY_NAME } from '../../src/services/backup/backupFile';
import type { Services } from '../../src/services/createServices';
import { getFileName, isZipPath } from '../../src/services/import/paths';
import { readCentralDirectory } from '../../src/services/import/zip/centralDirectory';
import { listDocuments } from './listDocuments';

async function isBackup(document: PickedDocument): Promise<boolean> {
  if (!isZipPath(document.name)) {
    return /\.json$/i.test(document.name);
  }
  // The import reports a zip that cannot be listed.
  const entries = await readCentralDirectory(document, Infinity).catch(
    () => [],
  );
  return entries.some(({ path }) => getFileName(path) === UNIVERSE_ENTRY_NAME);
}

/** Restores the backups and JSON exports that `paths` name directly. Returns the other documents. */
export async function restoreBackups(
  { restoreService }: Services,
  paths: readonly string[],
): Promise<PickedDocument[]> {
  const otherDocuments: PickedDocument[] = [];
  for (const document of listDocuments(paths)) {
    if (paths.includes(resolve(document.name)) && (await isBackup(document))) {
      const plan = await restoreService.planRestore(document);
      await restoreService.runRestore(plan, plan.contents.universe.name);
    } else {
      otherDocuments.push(document);
    }
  }
  return otherDocuments;
}
