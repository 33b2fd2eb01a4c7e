export interface SharedFile {
  /** The URI of a file in the `cache` directory. Android shares from no other. */
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface ShareSheet {
  /** Also resolves when the user closes the sheet without sharing. */
  shareFile(file: SharedFile): Promise<void>;
}
