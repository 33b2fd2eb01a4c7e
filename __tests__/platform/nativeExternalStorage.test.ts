import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { pickDirectory } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import {
  DirectoryAccessError,
  DirectoryIoError,
} from '../../src/models/directories';
import { nativeExternalStorage } from '../../src/platform/native/nativeExternalStorage';
import nativeModule from '../../src/platform/native/specs/NativeExternalDirectory';
import {
  CachesDirectoryPath,
  deleteAllFiles,
  readDir,
} from './support/mockNativeFs';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/mockNativeFs'),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  pickDirectory: jest.fn(),
}));
jest.mock('../../src/platform/native/specs/NativeExternalDirectory', () => ({
  getDisplayName: async () => 'Notes',
  listEntries: jest.fn(),
  readFile: jest.fn(),
  writeFile: jest.fn(),
}));

const directory = nativeExternalStorage.openDirectory({
  name: 'Notes',
  handle: 'content://tree/1',
});

beforeEach(() => mkdirSync(CachesDirectoryPath, { recursive: true }));
afterEach(deleteAllFiles);

test.each([
  ['android', 'content://tree/1'],
  ['ios', 'Ym9va21hcms='],
])('on %s the handle is %s', async (operatingSystem, handle) => {
  Platform.OS = operatingSystem;
  pickDirectory.mockResolvedValueOnce({
    uri: 'content://tree/1',
    bookmarkStatus: 'success',
    bookmark: 'Ym9va21hcms=',
  });

  const reference = await nativeExternalStorage.pickDirectory();

  expect(reference).toEqual({ name: 'Notes', handle });
});

test('returns null when the user cancels', async () => {
  pickDirectory.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await nativeExternalStorage.pickDirectory()).toBeNull();
});

test('rejects when long-term access is denied', async () => {
  pickDirectory.mockResolvedValueOnce({
    uri: 'content://tree/1',
    bookmarkStatus: 'error',
    bookmarkError: 'No persistable permission',
  });

  await expect(nativeExternalStorage.pickDirectory()).rejects.toThrow(
    DirectoryAccessError,
  );
});

test('converts a plain-object failure of the picker to an Error', async () => {
  pickDirectory.mockRejectedValueOnce({ code: 'NULL_PRESENTER' });

  await expect(nativeExternalStorage.pickDirectory()).rejects.toThrow(
    DirectoryIoError,
  );
});

test.each([
  ['ACCESS_LOST', DirectoryAccessError],
  ['IO_ERROR', DirectoryIoError],
])('converts the code %s to its error', async (code, expectedError) => {
  nativeModule.listEntries.mockRejectedValueOnce({ code });

  await expect(directory.listNames()).rejects.toThrow(expectedError);
});

test('lists each name once, in order', async () => {
  nativeModule.listEntries.mockResolvedValueOnce([
    { name: 'b' },
    { name: 'a' },
    { name: 'b' },
  ]);

  expect(await directory.listNames()).toEqual(['a', 'b']);
});

test('reads the bytes that the module copied', async () => {
  nativeModule.readFile.mockImplementationOnce(
    async (_handle, _path, localPath) => {
      writeFileSync(localPath, Uint8Array.of(1, 2));
      return true;
    },
  );

  expect(await directory.readFile('a/b')).toEqual(Uint8Array.of(1, 2));
});

test('reads a missing file as null', async () => {
  nativeModule.readFile.mockResolvedValueOnce(false);

  expect(await directory.readFile('a/b')).toBeNull();
});

test('passes written bytes to the module as a file', async () => {
  const writtenFiles = {};
  nativeModule.writeFile.mockImplementationOnce(
    async (_handle, path, localPath) => {
      writtenFiles[path] = [...readFileSync(localPath)];
    },
  );

  await directory.writeFile('a/b', Uint8Array.of(1, 2));

  expect(writtenFiles).toEqual({ 'a/b': [1, 2] });
});

test('a failed write leaves no temporary file', async () => {
  nativeModule.writeFile.mockRejectedValueOnce({ code: 'IO_ERROR' });

  await expect(directory.writeFile('a', Uint8Array.of(1))).rejects.toThrow();

  expect(await readDir(CachesDirectoryPath)).toEqual([]);
});

test('copies a file of the app by its path', async () => {
  nativeModule.writeFile.mockResolvedValueOnce(undefined);

  await directory.copyFile('cache/backup.zip', 'Studio.zip');

  expect(nativeModule.writeFile).toHaveBeenLastCalledWith(
    'content://tree/1',
    'Studio.zip',
    `${CachesDirectoryPath}/backup.zip`,
  );
});

test('rejects a path that leaves the directory', async () => {
  await expect(directory.readFile('../a')).rejects.toThrow('relative segment');
});
