import Share from 'react-native-share';
import { nativeShareSheet } from '../../src/platform/native/nativeShareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const file = {
  uri: 'file:///cache/shared/Project%20flow.png',
  fileName: 'Project flow.png',
  mimeType: 'image/png',
};

test('passes the file URI and its type, and accepts a cancellation', async () => {
  await nativeShareSheet.shareFile(file);

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/shared/Project%20flow.png',
    type: 'image/png',
    failOnCancel: false,
  });
});

test('rejects when the share sheet fails', async () => {
  jest.mocked(Share.open).mockRejectedValueOnce(new Error('No activity'));

  await expect(nativeShareSheet.shareFile(file)).rejects.toThrow('No activity');
});
