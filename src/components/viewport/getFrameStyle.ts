import type { ViewStyle } from 'react-native';
import type { Frame } from '../../models/geometry';

type FrameStyle = Pick<
  ViewStyle,
  'position' | 'left' | 'top' | 'width' | 'height'
>;

/** Positions a child of a `ViewportLayer`. */
export function getFrameStyle({ x, y, w, h }: Frame): FrameStyle {
  'worklet';
  return { position: 'absolute', left: x, top: y, width: w, height: h };
}
