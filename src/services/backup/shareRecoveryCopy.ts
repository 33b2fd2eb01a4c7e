import type { Platform } from '../../platform/Platform';
import { ASSET_DIRECTORY } from '../assets/AssetService';
import { FileWriter } from '../export/FileWriter';
import { ZipWriter } from '../export/ZipWriter';

const FILE_NAME = 'Asterism-recovery.zip';
const OUTPUT_PATH = `cache/shared/${FILE_NAME}` as const;
const CHUNK_LENGTH = 256 * 1024;

async function writeArchive({
  databaseFiles,
  fileStorage,
}: Platform): Promise<void> {
  const output = new FileWriter(fileStorage, OUTPUT_PATH);
  const zip = new ZipWriter(output);
  for (const file of await databaseFiles.listFiles()) {
    await zip.addByteStream(file.name, async writeBytes => {
      for (let offset = 0; offset < file.size; offset += CHUNK_LENGTH) {
        await writeBytes(await file.readRange(offset, CHUNK_LENGTH));
      }
    });
  }
  for (const name of await fileStorage.listFileNames(ASSET_DIRECTORY)) {
    await zip.addFile(
      `assets/${name}`,
      await fileStorage.readFile(`${ASSET_DIRECTORY}/${name}`),
    );
  }
  await zip.finishArchive();
  await output.flushBuffer();
}

/** Shares a zip of the raw database files and the images. It needs no open database. */
export async function shareRecoveryCopy(platform: Platform): Promise<void> {
  const { fileStorage, shareSheet } = platform;
  await fileStorage.deleteFile(OUTPUT_PATH);
  try {
    await writeArchive(platform);
  } catch (error) {
    await fileStorage.deleteFile(OUTPUT_PATH);
    throw error;
  }
  await shareSheet.shareFile({
    uri: await fileStorage.getFileUri(OUTPUT_PATH),
    fileName: FILE_NAME,
    mimeType: 'application/zip',
  });
}
