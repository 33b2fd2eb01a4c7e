import type { SharedFile } from './ShareSheet';

export interface PickedDocument {
  /** The file name with its extension. */
  name: string;
  /** The size in bytes. */
  size: number;
  /** Returns fewer than `length` bytes when the range passes the end of the file. */
  readRange(offset: number, length: number): Promise<Uint8Array>;
  /** Deletes the app's temporary copy. The user's own file is not affected. */
  deleteCopy(): Promise<void>;
}

export interface DocumentPickerOptions {
  allowMultiple: boolean;
}

export interface DocumentPicker {
  /**
   * Opens the system's file picker. Resolves an empty array when the user cancels.
   * It has no type filter, because providers disagree on the type of `.md` and `.csv` files.
   */
  pickDocuments(options: DocumentPickerOptions): Promise<PickedDocument[]>;
  /** Lets the user save a copy of `file`. Resolves to its name there, or to null when the user cancels. */
  saveDocument(file: SharedFile): Promise<string | null>;
}
