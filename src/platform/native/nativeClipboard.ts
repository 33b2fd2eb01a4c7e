import SystemClipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import type { Clipboard } from '../Clipboard';

/** On Android the library returns this string for a clip without text, such as an image. */
const ANDROID_NON_TEXT_CLIP = 'null';

export const nativeClipboard: Clipboard = {
  async readText() {
    const text = await SystemClipboard.getString();
    return Platform.OS === 'android' && text === ANDROID_NON_TEXT_CLIP
      ? ''
      : text;
  },
  async writeText(text) {
    SystemClipboard.setString(text);
  },
};
