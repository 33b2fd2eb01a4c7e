import SystemClipboard from '@react-native-clipboard/clipboard';
import { AppState, Platform } from 'react-native';
import { nativeClipboard } from '../../src/platform/native/nativeClipboard';

jest.mock('react-native', () => ({
  AppState: { addEventListener: jest.fn(() => ({ remove: jest.fn() })) },
  Platform: {},
}));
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

test('on Android, reads an empty clipboard again once the window has focus', async () => {
  Object.assign(Platform, { OS: 'android' });
  const getString = jest
    .mocked(SystemClipboard.getString)
    .mockResolvedValue('');
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) => {
      setImmediate(() => {
        getString.mockResolvedValue('tea');
        listener('active');
      });
      return { remove: jest.fn() };
    });

  expect(await nativeClipboard.readText()).toBe('tea');
});
