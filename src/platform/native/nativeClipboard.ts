import SystemClipboard from '@react-native-clipboard/clipboard';
import { AppState, Platform } from 'react-native';
import type { Clipboard } from '../Clipboard';

/** On Android the library returns this string for a clip without text, such as an image. */
const ANDROID_NON_TEXT_CLIP = 'null';
const WINDOW_FOCUS_TIMEOUT_MS = 1000;

/** Also resolves at the timeout, because `AppState` does not report whether the window already has focus. */
function waitForWindowFocus(): Promise<void> {
  return new Promise(resolve => {
    const subscription = AppState.addEventListener('focus', stopWaiting);
    const timer = setTimeout(stopWaiting, WINDOW_FOCUS_TIMEOUT_MS);

    function stopWaiting(): void {
      subscription.remove();
      clearTimeout(timer);
      resolve();
    }
  });
}

/** Since Android 10 the clipboard reads as empty without window focus, which arrives later than a link. */
async function readAndroidText(): Promise<string> {
  let text = await SystemClipboard.getString();
  if (text === '') {
    await waitForWindowFocus();
    text = await SystemClipboard.getString();
  }
  return text === ANDROID_NON_TEXT_CLIP ? '' : text;
}

export const nativeClipboard: Clipboard = {
  readText: () =>
    Platform.OS === 'android' ? readAndroidText() : SystemClipboard.getString(),
  async writeText(text) {
    SystemClipboard.setString(text);
  },
};
