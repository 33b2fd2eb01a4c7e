import type {
  DocumentPicker,
  PickedDocument,
} from '../../src/platform/DocumentPicker';
import { chooseFiles } from './chooseFiles';

export const browserDocumentPicker: DocumentPicker = {
  async pickDocuments({ allowMultiple }) {
    const files = await chooseFiles({ multiple: allowMultiple });
    return files.map(createPickedDocument);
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
