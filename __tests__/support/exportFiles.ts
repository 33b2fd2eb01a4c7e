import { strFromU8, unzipSync } from 'fflate';
import { createMemoryDocument } from '../../dev/node/MemoryDocumentPicker';
import { PNG_BYTES } from './sampleImage';

export function exportBytes(
  { exportService, platform },
  subject,
  format,
  options = {},
) {
  return exportService.runExport({ subject, format }, options, ({ path }) =>
    platform.fileStorage.readFile(path),
  );
}

export function exportUniverse(
  context,
  format,
  universeId = context.universe.id,
) {
  return exportBytes(context, { kind: 'universe', universeId }, format);
}

export async function exportObjectText(context, objectId, format) {
  return strFromU8(
    await exportBytes(context, { kind: 'object', objectId }, format),
  ).replace(/^\uFEFF/, '');
}

/** Returns the text of each file in the universe's Markdown export, by path. */
export async function exportVault(context, universeId = context.universe.id) {
  const files = unzipSync(
    await exportUniverse(context, 'markdownArchive', universeId),
  );
  return Object.fromEntries(
    Object.entries(files).map(([path, bytes]) => [path, strFromU8(bytes)]),
  );
}

export function planRestore({ restoreService }, content) {
  return restoreService.planRestore(createMemoryDocument('Backup', content));
}

export async function restoreFile(context, content, options = {}) {
  const plan = await planRestore(context, content);
  return context.restoreService.runRestore(
    plan,
    plan.contents.universe.name,
    options,
  );
}

export function createImage({ assetService, createObject }, title = 'Kiln') {
  return assetService.runWithNewAssets(async storeImage =>
    createObject('image', title, {
      body: { assetKey: await storeImage(PNG_BYTES), width: 1, height: 1 },
    }),
  );
}
