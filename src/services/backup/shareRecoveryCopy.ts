import { strToU8 } from 'fflate';
import { i18n } from '../../i18n';
import type { DatabaseFile } from '../../platform/DatabaseFiles';
import type { Platform } from '../../platform/Platform';
import { ASSET_DIRECTORY } from '../assets/AssetService';
import { FileNameRegistry } from '../export/FileNameRegistry';
import { FileWriter } from '../export/FileWriter';
import { ZipWriter } from '../export/ZipWriter';
import { RECOVERY_ENTRY_NAME } from './backupFile';
import {
  backUpReadableUniverses,
  type RecoveryResult,
} from './backUpReadableUniverses';

const FILE_NAME = 'Asterism-recovery.zip';
const OUTPUT_PATH = `cache/shared/${FILE_NAME}` as const;
const CHUNK_LENGTH = 256 * 1024;

export interface RecoverySummary {
  /** Whether the copy has a backup of every universe. */
  isComplete: boolean;
  title: string;
  message: string;
}

function summarizeResult({
  backupCount,
  unreadableNames,
}: RecoveryResult): RecoverySummary {
  if (backupCount === 0) {
    return {
      isComplete: false,
      title: i18n.t('shell.recoveryCopy.noBackups'),
      message: i18n.t('shell.recoveryCopy.keepApp'),
    };
  }
  const isComplete = unreadableNames.length === 0;
  return {
    isComplete,
    title: i18n.t('shell.recoveryCopy.backups', { count: backupCount }),
    message: isComplete
      ? i18n.t('shell.recoveryCopy.complete')
      : i18n.t('shell.recoveryCopy.incomplete', {
          names: unreadableNames.join(i18n.t('fields.listSeparator')),
        }),
  };
}

function addLargeFile(zip: ZipWriter, file: DatabaseFile): Promise<void> {
  return zip.addByteStream(file.name, async writeBytes => {
    for (let offset = 0; offset < file.size; offset += CHUNK_LENGTH) {
      await writeBytes(await file.readRange(offset, CHUNK_LENGTH));
    }
  });
}

async function writeArchive(platform: Platform): Promise<RecoverySummary> {
  const { databaseFiles, fileStorage } = platform;
  const output = new FileWriter(fileStorage, OUTPUT_PATH);
  const zip = new ZipWriter(output);
  // These come first, because opening a connection can change the files.
  for (const file of await databaseFiles.listFiles()) {
    await addLargeFile(zip, file);
  }
  for (const name of await fileStorage.listFileNames(ASSET_DIRECTORY)) {
    await zip.addFile(
      `assets/${name}`,
      await fileStorage.readFile(`${ASSET_DIRECTORY}/${name}`),
    );
  }
  const fileNames = new FileNameRegistry();
  const result = await backUpReadableUniverses(platform, async (name, path) =>
    addLargeFile(zip, {
      name: `Backups/${fileNames.reserveName(name, 'zip')}`,
      size: await fileStorage.getFileSize(path),
      readRange: (offset, length) =>
        fileStorage.readRange(path, offset, length),
    }),
  );
  const summary = summarizeResult(result);
  const { title, message } = summary;
  await zip.addFile(
    RECOVERY_ENTRY_NAME,
    strToU8(i18n.t('shell.recoveryCopy.instructions', { title, message })),
  );
  await zip.finishArchive();
  await output.flushBuffer();
  return summary;
}

/** Shares a zip of the raw database files, the images, a backup of each readable universe and instructions. */
export async function shareRecoveryCopy(
  platform: Platform,
): Promise<RecoverySummary> {
  const { fileStorage, shareSheet } = platform;
  await fileStorage.deleteFile(OUTPUT_PATH);
  const summary = await writeArchive(platform).catch(async error => {
    await fileStorage.deleteFile(OUTPUT_PATH);
    throw error;
  });
  await shareSheet.shareFile({
    uri: await fileStorage.getFileUri(OUTPUT_PATH),
    fileName: FILE_NAME,
    mimeType: 'application/zip',
  });
  return summary;
}
