import type {
  DocumentPicker,
  PickedDocument,
} from '../../src/platform/DocumentPicker';

export const browserDocumentPicker: DocumentPicker = {
  async pickDocuments({ allowMultiple }) {
    const input = document.createElement('input');
    input.type = 'file';
    input.multiple = allowMultiple;
    await new Promise(resolve => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    return Array.from(input.files ?? [], createPickedDocument);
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
