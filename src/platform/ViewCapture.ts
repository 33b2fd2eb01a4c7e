import type { View } from 'react-native';

export interface ViewCapture {
  /**
   * Returns a PNG of a mounted view at the screen's pixel density, including
   * parts that are covered or off screen. The view needs `collapsable={false}`.
   */
  capturePng(view: View): Promise<Uint8Array>;
}
