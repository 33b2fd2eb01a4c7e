import type { ExportDescription } from '../../models/exports';
import { getImageFormat } from '../assets/imageValidation';
import type { ExportContext } from '../export/ExportContext';
import { ZipWriter } from '../export/ZipWriter';
import type { UniverseSource } from '../universes/universeCopy';
import { getImageEntryPath, UNIVERSE_ENTRY_NAME } from './backupFile';
import { writeUniverseJson } from './writeUniverseJson';

/** Holds one page of objects, or one image, in memory at a time. */
export async function writeBackup(
  { assetService, output, tracker }: ExportContext,
  source: UniverseSource,
): Promise<ExportDescription> {
  const zip = new ZipWriter(output);
  const usedKeys = await zip.addTextStream(UNIVERSE_ENTRY_NAME, writeText =>
    writeUniverseJson(source, writeText, tracker),
  );
  const storedKeys = await assetService.listStoredKeys();
  const assetKeys = storedKeys.filter(key => usedKeys.has(key));
  tracker.setTotalCount(source.objectCount + assetKeys.length);
  for (const assetKey of assetKeys) {
    const bytes = await assetService.readAsset(assetKey);
    await zip.addFile(
      getImageEntryPath(assetKey, getImageFormat(bytes)),
      bytes,
    );
    await tracker.completeStep();
  }
  await zip.finishArchive();
  return {
    title: source.universe.name,
    extension: 'zip',
    missingImageCount: usedKeys.size - assetKeys.length,
  };
}
