import { createMemoryFileStorage } from '../../../dev/node/createMemoryFileStorage';
import { MemoryExternalStorage } from '../../../dev/node/MemoryExternalStorage';
import {
  pickWritableDirectory,
  UnusableDirectoryError,
} from '../../../src/services/directories/pickWritableDirectory';

function createPlatform() {
  return {
    externalStorage: new MemoryExternalStorage(createMemoryFileStorage()),
    idGenerator: { createId: () => 'test-id' },
  };
}

test('returns the picked directory', async () => {
  const platform = createPlatform();
  platform.externalStorage.enqueueSelection('Notes');

  expect(await pickWritableDirectory(platform)).toMatchObject({
    name: 'Notes',
  });
});

test('returns null when the user cancels', async () => {
  expect(await pickWritableDirectory(createPlatform())).toBeNull();
});

test('leaves no test file', async () => {
  const platform = createPlatform();
  platform.externalStorage.enqueueSelection('Notes');

  await pickWritableDirectory(platform);

  expect(platform.externalStorage.files.size).toBe(0);
});

test.each(['reject', 'interrupt', 'truncate'])(
  'rejects a directory with the write fault "%s"',
  async writeFault => {
    const platform = createPlatform();
    platform.externalStorage.enqueueSelection('Notes');
    platform.externalStorage.writeFault = writeFault;

    await expect(pickWritableDirectory(platform)).rejects.toThrow(
      UnusableDirectoryError,
    );
  },
);
