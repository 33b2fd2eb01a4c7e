import type { ReactElement } from 'react';
import Svg, { Circle, Polyline, Rect } from 'react-native-svg';
import { useTheme } from './useTheme';

const STARS = [
  { cx: 19, cy: 43, r: 4.5 },
  { cx: 28.5, cy: 21, r: 5.5 },
  { cx: 45.5, cy: 36, r: 4.5 },
];

interface AsterismMarkProps {
  size?: number;
  /** False omits the indigo tile, for use on an indigo background. */
  hasTile?: boolean;
}

export function AsterismMark({
  size = 64,
  hasTile = true,
}: AsterismMarkProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      {hasTile && <Rect width={64} height={64} rx={18} fill={colors.brand} />}
      <Polyline
        points={STARS.map(({ cx, cy }) => `${cx},${cy}`).join(' ')}
        fill="none"
        stroke={colors.onBrand}
        strokeWidth={2.25}
      />
      {STARS.map(star => (
        <Circle key={star.cx} {...star} fill={colors.onBrand} />
      ))}
    </Svg>
  );
}
