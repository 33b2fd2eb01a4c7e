import type { Shape } from '../models/objectTypes/diagram';
import type { Theme } from '../theme';

export interface ShapeColors {
  /** Drawn under `tint`, which is translucent. */
  background: string;
  tint: string;
  border: string;
}

export function getShapeColors(
  { kind, style }: Pick<Shape, 'kind' | 'style'>,
  { colors, typeColors }: Theme,
): ShapeColors {
  'worklet';
  const palette = style.fill === 'none' ? null : typeColors[style.fill];
  return {
    background:
      kind === 'text' && palette === null ? 'transparent' : colors.surface,
    tint: palette?.tile ?? 'transparent',
    border:
      style.border === 'none'
        ? 'transparent'
        : palette?.icon ?? colors.controlOutline,
  };
}
