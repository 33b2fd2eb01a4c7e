import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { nativeDocumentPicker } from '../../src/platform/native/nativeDocumentPicker';
import { nativeFileStorage } from '../../src/platform/native/nativeFileStorage';
import { deleteAllFiles } from './support/mockNativeFs';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/mockNativeFs'),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

afterEach(deleteAllFiles);

function mockSelection(names) {
  pick.mockResolvedValueOnce(
    names.map(name => ({ name, uri: `content://files/${name}` })),
  );
}

async function mockLocalCopy(path, bytes) {
  await nativeFileStorage.writeFile(path, Uint8Array.from(bytes));
  const localUri = await nativeFileStorage.getFileUri(path);
  keepLocalCopy.mockResolvedValueOnce([{ status: 'success', localUri }]);
}

function pickDocuments() {
  return nativeDocumentPicker.pickDocuments({ allowMultiple: true });
}

test('returns the name and size of each picked file', async () => {
  mockSelection(['a.md', 'b.zip']);
  await mockLocalCopy('cache/1/document', [1]);
  await mockLocalCopy('cache/2/document', [1, 2]);

  expect(await pickDocuments()).toMatchObject([
    { name: 'a.md', size: 1 },
    { name: 'b.zip', size: 2 },
  ]);
});

test('reads from a copy whose URI is percent-encoded', async () => {
  mockSelection(['a.md']);
  await mockLocalCopy('cache/with space/document', [1, 2, 3]);

  const [document] = await pickDocuments();

  expect(await document.readRange(1, 2)).toEqual(Uint8Array.of(2, 3));
});

test('deletes the copy on request', async () => {
  mockSelection(['a.md']);
  await mockLocalCopy('cache/1/document', [1]);
  const [document] = await pickDocuments();

  await document.deleteCopy();

  expect(await nativeFileStorage.hasFile('cache/1/document')).toBe(false);
});

test('returns no documents when the user cancels', async () => {
  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await pickDocuments()).toEqual([]);
});

test.each([
  'ASYNC_OP_IN_PROGRESS',
  'UNABLE_TO_OPEN_FILE_TYPE',
  'NULL_PRESENTER',
])('converts the plain-object failure %s to an Error', async code => {
  pick.mockRejectedValueOnce({ code });

  await expect(pickDocuments()).rejects.toThrow(
    `Document picker failed: code=${code}`,
  );
});

test('leaves no copies when one file cannot be copied', async () => {
  mockSelection(['a.md', 'b.md']);
  await mockLocalCopy('cache/1/document', [1]);
  keepLocalCopy.mockResolvedValueOnce([
    { status: 'error', copyError: 'No space left' },
  ]);

  await expect(pickDocuments()).rejects.toThrow('No space left');

  expect(await nativeFileStorage.hasFile('cache/1/document')).toBe(false);
});

describe('saveDocument', () => {
  const file = {
    uri: 'file:///cache/Studio.json',
    fileName: 'Studio.json',
    mimeType: 'application/json',
  };

  test('asks the system for a copy with the name and type', async () => {
    saveDocuments.mockResolvedValueOnce([{ name: null, error: null }]);

    await nativeDocumentPicker.saveDocument(file);

    expect(saveDocuments).toHaveBeenLastCalledWith({
      sourceUris: ['file:///cache/Studio.json'],
      fileName: 'Studio.json',
      mimeType: 'application/json',
      copy: true,
    });
  });

  test('returns the name that the user chose', async () => {
    saveDocuments.mockResolvedValueOnce([{ name: 'Mine.json', error: null }]);

    expect(await nativeDocumentPicker.saveDocument(file)).toBe('Mine.json');
  });

  test('returns null when the user cancels', async () => {
    saveDocuments.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

    expect(await nativeDocumentPicker.saveDocument(file)).toBeNull();
  });

  test('rejects when the response reports a failed write', async () => {
    saveDocuments.mockResolvedValueOnce([{ name: null, error: 'No space' }]);

    await expect(nativeDocumentPicker.saveDocument(file)).rejects.toThrow(
      'No space',
    );
  });
});
