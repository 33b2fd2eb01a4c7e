import type { SharedFile, ShareSheet } from '../../src/platform/ShareSheet';

export class MemoryShareSheet implements ShareSheet {
  readonly sharedFiles: SharedFile[] = [];

  async shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file);
  }
}
