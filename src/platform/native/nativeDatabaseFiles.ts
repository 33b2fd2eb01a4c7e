import {
  DocumentDirectoryPath,
  exists,
  LibraryDirectoryPath,
  stat,
} from '@dr.pogodin/react-native-fs';
import type { DatabaseFile, DatabaseFiles } from '../DatabaseFiles';
import { readBytes } from './binaryFiles';
import { DATABASE_NAME } from './nativeSqlDriver';

/** The write-ahead log holds the latest commits. */
const FILE_NAMES = [DATABASE_NAME, `${DATABASE_NAME}-wal`];

export const nativeDatabaseFiles: DatabaseFiles = {
  async listFiles() {
    // Only iOS has a `Library`. Android's `databases` is a sibling of `files`.
    const directoryPath =
      LibraryDirectoryPath ||
      DocumentDirectoryPath.replace(/[^/]+$/, 'databases');
    const files: DatabaseFile[] = [];
    for (const name of FILE_NAMES) {
      const path = `${directoryPath}/${name}`;
      if (await exists(path)) {
        files.push({
          name,
          size: (await stat(path)).size,
          readRange: (offset, length) => readBytes(path, offset, length),
        });
      }
    }
    return files;
  },
};
