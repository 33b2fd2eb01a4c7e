import type { ShareSheet } from '../../src/platform/ShareSheet';

/** Downloads the file. */
export const browserShareSheet: ShareSheet = {
  async shareFile({ uri, fileName }) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = fileName;
    link.click();
  },
};
