import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import {
  AsterismMark,
  Card,
  IconTile,
  useStyles,
  useTheme,
} from '../../../components';
import { createStyles } from '../styles/UniverseIllustration.styles';

const SIZE = 244;
const CENTER = SIZE / 2;
const MARK_SIZE = 72;
/** In a shorter window, the drawing would push the buttons below it out of view. */
const MIN_WINDOW_HEIGHT = 660;

/** In the order that the line joins them. */
const NODES = [
  { x: 56, y: 170, icon: 'check-circle-outline', color: 'emerald' },
  { x: 107, y: 64, icon: 'note-text-outline', color: 'amber' },
  { x: 194, y: 140, icon: 'map-marker-outline', color: 'cyan' },
] as const;

const ORBIT_DOTS = [
  { cx: 6, cy: 100, r: 3 },
  { cx: 213, cy: 47, r: 4 },
  { cx: 165, cy: 232, r: 3 },
];

export function UniverseIllustration(): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { height } = useWindowDimensions();

  if (height < MIN_WINDOW_HEIGHT) {
    return <AsterismMark size={MARK_SIZE} hasTile />;
  }
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={118}
          fill="none"
          stroke={colors.iconMuted}
          strokeDasharray="2 6"
        />
        <Circle cx={CENTER} cy={CENTER} r={88} fill={colors.primaryTint} />
        <Polyline
          points={NODES.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2}
        />
        {ORBIT_DOTS.map(dot => (
          <Circle key={dot.cx} {...dot} fill={colors.primary} />
        ))}
      </Svg>
      {NODES.map(({ x, y, icon, color }) => (
        <Card key={icon} style={[styles.node, { left: x, top: y }]}>
          <IconTile icon={icon} color={color} size="large" />
        </Card>
      ))}
    </View>
  );
}
