import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { useTheme } from '../../../components';
import { getFrameStyle } from '../../../components/viewport';
import {
  centerFrame,
  getDistance,
  interpolatePoints,
} from '../../../models/geometry';
import type { GraphLine } from '../../../services/graph/layOutGraph';

const HEAD_SIZE = 9;
const AXIS_Y = HEAD_SIZE / 2;
/** A line between two branches crosses others, so it recedes until one of its ends is selected. */
const CROSS_LINE_OPACITY = 0.4;

export interface EdgeProps {
  line: GraphLine;
  isSelected: boolean;
}

/** A thin, rotated SVG. Android rasterises an SVG's whole area, so one large SVG would exhaust memory. */
export const EdgeArrow = memo(function EdgeArrowView({
  line: { from, to, start, end, isMutual },
  isSelected,
}: EdgeProps): ReactElement {
  const { colors } = useTheme();
  const color = isSelected ? colors.primary : colors.controlOutline;
  const isBranch = from.parentId === to.id || to.parentId === from.id;
  const opacity = isBranch || isSelected ? 1 : CROSS_LINE_OPACITY;
  const length = getDistance(start, end);
  const frame = centerFrame(
    { w: length, h: HEAD_SIZE },
    interpolatePoints(start, end, 0.5),
  );
  const rotate = `${Math.atan2(end.y - start.y, end.x - start.x).toFixed(
    4,
  )}rad`;
  const crossesUniverses = from.object.universeId !== to.object.universeId;

  return (
    <View
      aria-hidden
      style={[getFrameStyle(frame), { opacity, transform: [{ rotate }] }]}
    >
      <Svg width={length} height={HEAD_SIZE}>
        <Line
          x1={isMutual ? HEAD_SIZE : 0}
          x2={length - HEAD_SIZE}
          y1={AXIS_Y}
          y2={AXIS_Y}
          stroke={color}
          strokeWidth={isSelected ? 1.75 : 1.25}
          strokeDasharray={crossesUniverses ? '5 4' : undefined}
        />
        <Path
          d={`M${length} ${AXIS_Y}L${length - HEAD_SIZE} 0V${HEAD_SIZE}Z`}
          fill={color}
        />
        {isMutual && (
          <Path d={`M0 ${AXIS_Y}L${HEAD_SIZE} 0V${HEAD_SIZE}Z`} fill={color} />
        )}
      </Svg>
    </View>
  );
});
