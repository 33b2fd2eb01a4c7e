import type {
  DocumentPicker,
  PickedDocument,
} from '../../src/platform/DocumentPicker';

/** Returns queued selections in order. With none queued, it acts as a cancelled picker. */
export class MemoryDocumentPicker implements DocumentPicker {
  private readonly selections: PickedDocument[][] = [];

  enqueueSelection(documents: PickedDocument[]): void {
    this.selections.push(documents);
  }

  async pickDocuments(): Promise<PickedDocument[]> {
    return this.selections.shift() ?? [];
  }
}

/** Encodes string `content` as UTF-8. */
export function createMemoryDocument(
  name: string,
  content: string | Uint8Array,
): PickedDocument {
  const bytes =
    typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name,
    size: bytes.length,
    readRange: async (offset, length) =>
      new Uint8Array(bytes.subarray(offset, offset + length)),
    deleteCopy: async () => {},
  };
}
