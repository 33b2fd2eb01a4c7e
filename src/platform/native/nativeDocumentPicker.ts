import { stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type { DocumentPicker, PickedDocument } from '../DocumentPicker';
import { deleteFileIfExists, readBytes } from './binaryFiles';

/** The library gives each copy its own directory, so one name serves all of them. */
const COPY_FILE_NAME = 'document';

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocuments({ allowMultiple }) {
    const documents: PickedDocument[] = [];
    try {
      for (const response of await pick({
        allowMultiSelection: allowMultiple,
      })) {
        documents.push(await copyDocument(response));
      }
      return documents;
    } catch (error) {
      await Promise.all(documents.map(document => document.deleteCopy()));
      rethrowUnlessCancelled(error);
      return [];
    }
  },

  async saveDocument({ uri, fileName, mimeType }) {
    try {
      // Without `copy`, iOS moves the file.
      const [saved] = await saveDocuments({
        sourceUris: [uri],
        fileName,
        mimeType,
        copy: true,
      });
      if (saved.error) {
        throw new Error(`Document save failed: error=${saved.error}`);
      }
      return saved.name ?? fileName;
    } catch (error) {
      rethrowUnlessCancelled(error);
      return null;
    }
  },
};

function rethrowUnlessCancelled(error: unknown): void {
  if (!isErrorWithCode(error)) {
    throw error;
  }
  if (error.code !== errorCodes.OPERATION_CANCELED) {
    // On iOS the rejection may be a plain object.
    throw new Error(`Document picker failed: code=${error.code}`);
  }
}

/** An Android `content://` URI supports neither `stat` nor ranged reads, so the file is copied. */
async function copyDocument({
  uri,
  name,
}: DocumentPickerResponse): Promise<PickedDocument> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Document copy failed: copyError=${copy.copyError}`);
  }
  // The file system library strips `file://` but does not percent-decode.
  const path = decodeURIComponent(copy.localUri);
  const { size } = await stat(path);
  return {
    name: name ?? COPY_FILE_NAME,
    size,
    readRange: (offset, length) => readBytes(path, offset, length),
    deleteCopy: () => deleteFileIfExists(path),
  };
}
