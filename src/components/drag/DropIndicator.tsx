import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStyles } from '../useStyles';
import { useDragController } from './contexts';
import { getGapFraction } from './dragFrame';
import { createStyles } from './styles/DropIndicator.styles';
import type { DropPosition } from './types';

interface DropIndicatorProps extends DropPosition {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A dashed outline that fills its parent while its position is the target. */
export function DropIndicator({
  zoneId,
  index,
  style,
  children,
}: DropIndicatorProps): ReactElement {
  const styles = useStyles(createStyles);
  const { gaps } = useDragController();
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: getGapFraction(gaps.get(), { zoneId, index }),
  }));

  return (
    <Animated.View aria-hidden style={[styles.indicator, style, opacityStyle]}>
      {children}
    </Animated.View>
  );
}
