import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { Icon, useStyles, useTheme, type IconName } from '../../../components';
import { createStyles } from '../styles/Constellation.styles';

/** Percentages of the parent's width and height. */
interface Point {
  x: `${number}%`;
  y: `${number}%`;
}

const NOTE: Point = { x: '14%', y: '22%' };
const TASK: Point = { x: '38.5%', y: '10%' };
const TABLE: Point = { x: '67%', y: '17%' };
const LOCATION: Point = { x: '87%', y: '40%' };
const CALENDAR: Point = { x: '15%', y: '51%' };
const STAR: Point = { x: '86.5%', y: '9%' };

const NODES: [Point, IconName][] = [
  [NOTE, 'note-text-outline'],
  [TASK, 'check-circle-outline'],
  [TABLE, 'table'],
  [LOCATION, 'map-marker-outline'],
  [CALENDAR, 'calendar-month-outline'],
];

const EDGES: [Point, Point][] = [
  [{ x: '0%', y: '36%' }, NOTE],
  [NOTE, TASK],
  [TASK, TABLE],
  [TABLE, STAR],
  [STAR, { x: '100%', y: '18%' }],
  [TABLE, LOCATION],
  [LOCATION, { x: '100%', y: '52%' }],
  [NOTE, CALENDAR],
  [CALENDAR, { x: '0%', y: '64%' }],
];

const STARS: Point[] = [
  STAR,
  { x: '6%', y: '8%' },
  { x: '55%', y: '5%' },
  { x: '29%', y: '32%' },
  { x: '77%', y: '57%' },
  { x: '94%', y: '77%' },
  { x: '7%', y: '83%' },
];

/** A decoration that fills its parent. */
export function Constellation(): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <View aria-hidden style={styles.layer}>
      <Svg width="100%" height="100%">
        {EDGES.map(([start, end], index) => (
          <Line
            key={index}
            x1={start.x}
            y1={start.y}
            x2={end.x}
            y2={end.y}
            stroke={colors.onBrand}
            strokeOpacity={0.25}
          />
        ))}
        {STARS.map((star, index) => (
          <Circle
            key={index}
            cx={star.x}
            cy={star.y}
            r={star === STAR ? 4 : 2}
            fill={colors.onBrand}
            fillOpacity={0.5}
          />
        ))}
      </Svg>
      {NODES.map(([{ x, y }, icon]) => (
        <View key={icon} style={[styles.node, { left: x, top: y }]}>
          <View style={styles.nodeTint} />
          <Icon name={icon} size={20} color="onBrand" />
        </View>
      ))}
    </View>
  );
}
