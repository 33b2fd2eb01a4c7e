import { fromByteArray } from 'base64-js';
import { domToBlob } from 'modern-screenshot';
import type { ViewCapture } from '../../src/platform/ViewCapture';
import { FONT_SOURCES, type FontSource } from './fontSources';

/** The capture is rendered as an SVG image, which cannot use the page's fonts. */
async function createFontRule({
  family,
  url,
  weight,
  style,
}: FontSource): Promise<string> {
  const response = await fetch(url);
  const base64 = fromByteArray(new Uint8Array(await response.arrayBuffer()));
  return `@font-face {
    font-family: "${family}";
    font-weight: ${weight};
    font-style: ${style};
    src: url(data:application/octet-stream;base64,${base64});
  }`;
}

export const browserViewCapture: ViewCapture = {
  async capturePng(view) {
    const fontRules = await Promise.all(FONT_SOURCES.map(createFontRule));
    // In React Native Web, a view's ref is its DOM element.
    const blob = await domToBlob(view as unknown as HTMLElement, {
      scale: window.devicePixelRatio,
      font: { cssText: fontRules.join('\n') },
    });
    return new Uint8Array(await blob.arrayBuffer());
  },
};
