import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { rethrowAsStorageError } from '../../models/storageErrors';
import {
  FileNotFoundError,
  validateFilePath,
  type FilePath,
  type FileStorage,
} from '../FileStorage';
import { appendBytes, readBytes } from './binaryFiles';

export const nativeFileStorage: FileStorage = {
  async readFile(path) {
    return readBytes(await resolveExistingPath(path), 0, Infinity);
  },

  async readRange(path, offset, length) {
    return readBytes(await resolveExistingPath(path), offset, length);
  },

  async writeFile(path, bytes) {
    const absolutePath = resolvePath(path);
    await createEmptyFile(absolutePath);
    await appendBytes(absolutePath, bytes).catch(rethrowAsStorageError);
  },

  async appendFile(path, bytes) {
    const absolutePath = resolvePath(path);
    if (!(await exists(absolutePath))) {
      await createEmptyFile(absolutePath);
    }
    await appendBytes(absolutePath, bytes).catch(rethrowAsStorageError);
  },

  async moveFile(sourcePath, targetPath) {
    const absoluteSourcePath = await resolveExistingPath(sourcePath);
    const absoluteTargetPath = resolvePath(targetPath);
    // iOS does not replace an existing file.
    await nativeFileStorage.deleteFile(targetPath);
    await createParentDirectory(absoluteTargetPath);
    await moveFile(absoluteSourcePath, absoluteTargetPath);
  },

  async hasFile(path) {
    const absolutePath = resolvePath(path);
    return (await exists(absolutePath)) && (await stat(absolutePath)).isFile();
  },

  async getFileSize(path) {
    const { size } = await stat(await resolveExistingPath(path));
    return size;
  },

  async getFileUri(path) {
    const segments = (await resolveExistingPath(path)).split('/');
    return `file://${segments.map(encodeURIComponent).join('/')}`;
  },

  async deleteFile(path) {
    // `unlink` would also delete a directory, recursively.
    if (await nativeFileStorage.hasFile(path)) {
      await unlink(resolvePath(path));
    }
  },

  async listFileNames(directoryPath) {
    const absolutePath = resolvePath(directoryPath);
    const entries = (await exists(absolutePath))
      ? await readDir(absolutePath)
      : [];
    return entries
      .filter(entry => entry.isFile())
      .map(entry => entry.name)
      .sort();
  },
};

export function resolvePath(path: FilePath): string {
  validateFilePath(path);
  const [rootName, ...segments] = path.split('/');
  const rootPath =
    rootName === 'cache' ? CachesDirectoryPath : DocumentDirectoryPath;
  return [rootPath, ...segments].join('/');
}

/** The library's error for a missing file differs between Android and iOS. */
async function resolveExistingPath(path: FilePath): Promise<string> {
  const absolutePath = resolvePath(path);
  if (!(await exists(absolutePath))) {
    throw new FileNotFoundError(path);
  }
  return absolutePath;
}

function createParentDirectory(absolutePath: string): Promise<void> {
  return mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/'))).catch(
    rethrowAsStorageError,
  );
}

async function createEmptyFile(absolutePath: string): Promise<void> {
  await createParentDirectory(absolutePath);
  await writeFile(absolutePath, '', 'base64').catch(rethrowAsStorageError);
}
