import type { Brush } from '../models/objectTypes/drawing';
import type { Theme } from '../theme';

const HIGHLIGHTER_OPACITY = 0.35;

export interface InkStyle {
  color: string;
  opacity: number;
}

/** A pen's colour has at least 3:1 contrast on the theme's `surface`. */
export function getInkStyle(
  { tool, color }: Pick<Brush, 'tool' | 'color'>,
  { colors, typeColors }: Theme,
): InkStyle {
  const palette =
    color === 'ink'
      ? { base: colors.text, icon: colors.text }
      : typeColors[color];
  return tool === 'pen'
    ? { color: palette.icon, opacity: 1 }
    : { color: palette.base, opacity: HIGHLIGHTER_OPACITY };
}
