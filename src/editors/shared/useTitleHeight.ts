import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../components';
import { MAX_FONT_SCALES } from '../../theme';

/** Returns the height of a `TitleInput` with `lineCount` lines, at the system's text size. */
export function useTitleHeight(lineCount: number): number {
  const { spacing, typography } = useTheme();
  const { fontScale } = useWindowDimensions();
  const scale = Math.min(fontScale, MAX_FONT_SCALES.title ?? fontScale);
  return lineCount * typography.title.lineHeight * scale + 2 * spacing.sm;
}
