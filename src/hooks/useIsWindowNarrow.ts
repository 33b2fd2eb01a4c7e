import { useWindowDimensions } from 'react-native';

/** In points, at the default text size. */
const MIN_REGULAR_WIDTH = 350;

/** True on the smallest phones, and on any phone with large text. Labels then need the width of decorations. */
export function useIsWindowNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_REGULAR_WIDTH * fontScale;
}
