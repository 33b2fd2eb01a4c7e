import { toByteArray } from 'base64-js';
import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../ViewCapture';

export const nativeViewCapture: ViewCapture = {
  async capturePng(view) {
    const base64 = await captureRef(view, {
      format: 'png',
      result: 'base64',
      // On iOS, the default strategy returns a blank image for a large view.
      useRenderInContext: true,
    });
    return toByteArray(base64);
  },
};
