import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { nativeViewCapture } from '../../src/platform/native/nativeViewCapture';

jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => 'iVBORw=='),
}));

const view = {} as View;

test('returns the bytes of the captured file', async () => {
  const bytes = await nativeViewCapture.capturePng(view);

  expect([...bytes]).toEqual([0x89, 0x50, 0x4e, 0x47]);
});

test('uses the iOS strategy that supports views larger than the screen', async () => {
  await nativeViewCapture.capturePng(view);

  expect(captureRef).toHaveBeenLastCalledWith(view, {
    format: 'png',
    result: 'base64',
    useRenderInContext: true,
  });
});

test('rejects when the capture fails', async () => {
  jest.mocked(captureRef).mockRejectedValueOnce(new Error('Snapshot failed'));

  await expect(nativeViewCapture.capturePng(view)).rejects.toThrow(
    'Snapshot failed',
  );
});
