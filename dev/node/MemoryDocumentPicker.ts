import type {
  DocumentPicker,
  PickedDocument,
} from '../../src/platform/DocumentPicker';
import type { SharedFile } from '../../src/platform/ShareSheet';

/** Returns queued selections in order. With none queued, it acts as a cancelled picker. */
export class MemoryDocumentPicker implements DocumentPicker {
  readonly savedFiles: SharedFile[] = [];
  private readonly selections: PickedDocument[][] = [];

  enqueueSelection(documents: PickedDocument[]): void {
    this.selections.push(documents);
  }

  async pickDocuments(): Promise<PickedDocument[]> {
    return this.selections.shift() ?? [];
  }

  async saveDocument(file: SharedFile): Promise<string | null> {
    this.savedFiles.push(file);
    return file.fileName;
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
