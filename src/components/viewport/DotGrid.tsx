import { memo, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';
import type { Size } from '../../models/geometry';
import { useStyles } from '../useStyles';
import { useTheme } from '../useTheme';
import { createStyles } from './styles/Viewport.styles';
import type { ViewportTransform } from './transform';

const DOT_SPACING = 16;
/** The pattern's scale stays between this value and twice this value at every zoom. */
const MIN_PATTERN_SCALE = 0.75;

interface DotGridProps {
  transform: SharedValue<ViewportTransform>;
  size: Size;
}

/** An endless grid: one screenful of dots that is shifted by less than two cells. */
function DotGridView({ transform, size }: DotGridProps): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const patternId = useId();
  const width = size.w / MIN_PATTERN_SCALE + 3 * DOT_SPACING;
  const height = size.h / MIN_PATTERN_SCALE + 3 * DOT_SPACING;
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    const patternScale =
      scale / 2 ** Math.floor(Math.log2(scale / MIN_PATTERN_SCALE));
    const cellSize = DOT_SPACING * patternScale;
    return {
      transform: [
        { translateX: (x % cellSize) - 1.5 * cellSize },
        { translateY: (y % cellSize) - 1.5 * cellSize },
        { scale: patternScale },
      ],
    };
  });

  return (
    <View aria-hidden style={styles.grid}>
      <Animated.View style={[styles.layer, { width, height }, animatedStyle]}>
        <Svg width={width} height={height}>
          <Defs>
            <Pattern
              id={patternId}
              width={DOT_SPACING}
              height={DOT_SPACING}
              patternUnits="userSpaceOnUse"
            >
              <Circle
                cx={DOT_SPACING / 2}
                cy={DOT_SPACING / 2}
                r={0.9}
                fill={colors.iconMuted}
                opacity={0.45}
              />
            </Pattern>
          </Defs>
          <Rect width={width} height={height} fill={`url(#${patternId})`} />
        </Svg>
      </Animated.View>
    </View>
  );
}

export const DotGrid = memo(DotGridView);
