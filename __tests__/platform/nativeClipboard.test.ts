import SystemClipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import { nativeClipboard } from '../../src/platform/native/nativeClipboard';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('@react-native-clipboard/clipboard', () => ({
  getString: jest.fn(),
}));

test.each([
  ['android', 'tea', 'tea'],
  ['android', 'null', ''],
  ['ios', 'null', 'null'],
  // A read that the user or the system denies is empty.
  ['ios', '', ''],
  ['android', '', ''],
])('on %s, reads the clip %j as %j', async (OS, clip, expectedText) => {
  Object.assign(Platform, { OS });
  jest.mocked(SystemClipboard.getString).mockResolvedValue(clip);

  expect(await nativeClipboard.readText()).toBe(expectedText);
});
