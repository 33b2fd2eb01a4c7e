import type {
  DocumentPicker,
  PickedDocument,
} from '../../src/platform/DocumentPicker';
import { browserShareSheet } from './browserShareSheet';
import { chooseFiles } from './chooseFiles';

export const browserDocumentPicker: DocumentPicker = {
  async pickDocuments({ allowMultiple }) {
    const files = await chooseFiles({ multiple: allowMultiple });
    return files.map(createPickedDocument);
  },

  /** Downloads the file, as sharing does. */
  async saveDocument(file) {
    await browserShareSheet.shareFile(file);
    return file.fileName;
  },
};

function createPickedDocument(file: File): PickedDocument {
  return {
    name: file.name,
    size: file.size,
    readRange: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    // The browser reads the original file, so there is no copy.
    deleteCopy: async () => {},
  };
}
