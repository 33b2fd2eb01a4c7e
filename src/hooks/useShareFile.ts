import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { createSafeFileName } from '../models/fileNames';
import type { FilePath } from '../platform/FileStorage';
import { usePlatform } from './usePlatform';

export interface FileContent {
  /** Any text. The file name is derived from it. */
  title: string;
  extension: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** The file stays in the cache, because the receiving app may read it after the sheet closes. */
export function useShareFile(): (content: FileContent) => Promise<void> {
  const { t } = useTranslation();
  const { fileStorage, shareSheet } = usePlatform();

  return useCallback(
    async ({ title, extension, mimeType, bytes }) => {
      const fileName = createSafeFileName(
        title || t('objects.untitled'),
        extension,
      );
      const path: FilePath = `cache/shared/${fileName}`;
      await fileStorage.writeFile(path, bytes);
      const uri = await fileStorage.getFileUri(path);
      await shareSheet.shareFile({ uri, fileName, mimeType });
    },
    [fileStorage, shareSheet, t],
  );
}
