import Share from 'react-native-share';
import type { ShareSheet } from '../ShareSheet';

export const nativeShareSheet: ShareSheet = {
  async shareFile({ uri, mimeType }) {
    // By default the library reports a cancellation as an error without a code.
    await Share.open({ url: uri, type: mimeType, failOnCancel: false });
  },
};
