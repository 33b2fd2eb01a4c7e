import { createMemoryFileStorage } from '../../dev/node/createMemoryFileStorage';
import { FileNotFoundError } from '../../src/platform/FileStorage';
import { nativeFileStorage } from '../../src/platform/native/nativeFileStorage';
import { deleteAllFiles } from './support/mockNativeFs';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/mockNativeFs'),
);

afterEach(deleteAllFiles);

describe.each([
  ['the phone adapter', () => nativeFileStorage],
  ['the stand-in', createMemoryFileStorage],
])('%s', (_name, createFileStorage) => {
  let fileStorage;

  beforeEach(() => {
    fileStorage = createFileStorage();
  });

  test('reads the bytes that were written to a new directory', async () => {
    await fileStorage.writeFile(
      'documents/a/b/file',
      Uint8Array.of(0, 128, 255),
    );

    expect(await fileStorage.readFile('documents/a/b/file')).toEqual(
      Uint8Array.of(0, 128, 255),
    );
  });

  test('reads back a file of several megabytes', async () => {
    const bytes = new Uint8Array(2_500_000).map((_, index) => index % 251);
    await fileStorage.writeFile('cache/file', bytes);

    const storedBytes = await fileStorage.readFile('cache/file');

    expect(Buffer.compare(storedBytes, bytes)).toBe(0);
  });

  test('moves a file to a new directory', async () => {
    await fileStorage.writeFile('cache/file', Uint8Array.of(1));

    await fileStorage.moveFile('cache/file', 'documents/a/file');

    expect(await fileStorage.readFile('documents/a/file')).toEqual(
      Uint8Array.of(1),
    );
    expect(await fileStorage.hasFile('cache/file')).toBe(false);
  });

  test('reads an empty file', async () => {
    await fileStorage.writeFile('cache/file', new Uint8Array());

    expect(await fileStorage.readFile('cache/file')).toHaveLength(0);
  });

  test('truncates a file when it is overwritten', async () => {
    await fileStorage.writeFile('cache/file', Uint8Array.of(1, 2, 3));

    await fileStorage.writeFile('cache/file', Uint8Array.of(9));

    expect(await fileStorage.getFileSize('cache/file')).toBe(1);
  });

  test('builds a file from appended pieces', async () => {
    await fileStorage.appendFile('cache/a/file', Uint8Array.of(1));
    await fileStorage.appendFile('cache/a/file', Uint8Array.of(2, 3));

    expect(await fileStorage.readFile('cache/a/file')).toEqual(
      Uint8Array.of(1, 2, 3),
    );
  });

  test.each([
    { offset: 1, length: 2, expected: [11, 12] },
    { offset: 3, length: 9, expected: [13] },
    { offset: 4, length: 1, expected: [] },
    { offset: 9, length: 1, expected: [] },
    { offset: 1, length: 0, expected: [] },
  ])(
    'reads a range of $length at offset $offset',
    async ({ offset, length, expected }) => {
      await fileStorage.writeFile('cache/file', Uint8Array.of(10, 11, 12, 13));

      const bytes = await fileStorage.readRange('cache/file', offset, length);

      expect([...bytes]).toEqual(expected);
    },
  );

  test('separates the cache from the documents', async () => {
    await fileStorage.writeFile('cache/file', Uint8Array.of(1));

    expect(await fileStorage.hasFile('documents/file')).toBe(false);
  });

  test('deletes a file', async () => {
    await fileStorage.writeFile('cache/file', Uint8Array.of(1));

    await fileStorage.deleteFile('cache/file');

    expect(await fileStorage.hasFile('cache/file')).toBe(false);
  });

  test('ignores the deletion of a missing file', async () => {
    await expect(fileStorage.deleteFile('cache/file')).resolves.toBeUndefined();
  });

  test('lists only the files directly inside a directory', async () => {
    await fileStorage.writeFile('cache/assets/b', Uint8Array.of(1));
    await fileStorage.writeFile('cache/assets/a', Uint8Array.of(1));
    await fileStorage.writeFile('cache/assets/nested/c', Uint8Array.of(1));

    expect(await fileStorage.listFileNames('cache/assets')).toEqual(['a', 'b']);
  });

  test('lists nothing for a missing directory', async () => {
    expect(await fileStorage.listFileNames('cache/assets')).toEqual([]);
  });

  test.each(['readFile', 'getFileSize', 'getFileUri'])(
    '%s rejects a missing file',
    async method => {
      await expect(fileStorage[method]('cache/file')).rejects.toThrow(
        FileNotFoundError,
      );
    },
  );

  test.each(['documents/../file', 'documents//file', 'documents/'])(
    'rejects the path %s',
    async path => {
      await expect(
        fileStorage.writeFile(path, Uint8Array.of(1)),
      ).rejects.toThrow('empty or relative segment');
    },
  );
});

test('the phone adapter percent-encodes a file URI', async () => {
  await nativeFileStorage.writeFile('documents/a #1.png', Uint8Array.of(1));

  const uri = await nativeFileStorage.getFileUri('documents/a #1.png');

  expect(uri).toMatch(/^file:\/\/\/.+\/Documents\/a%20%231\.png$/);
});
