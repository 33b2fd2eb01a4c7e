import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { expandFrame } from '../../models/geometry';
import { useStyles } from '../useStyles';
import { CORNERS, SELECTION_MARGIN } from './frameEditing';
import { createStyles } from './styles/Selection.styles';
import { convertFrameToScreen } from './transform';
import type { FrameTool } from './useFrameTool';
import type { ViewportController } from './useViewport';

interface SelectionHandlesProps {
  viewport: ViewportController;
  frame: FrameTool['selectedFrame'];
}

/** Drawn in screen coordinates, so that the handles keep their size at every zoom. */
export function SelectionHandles({
  viewport: { transform },
  frame,
}: SelectionHandlesProps): ReactElement {
  const styles = useStyles(createStyles);
  const animatedStyle = useAnimatedStyle(() => {
    const canvasFrame = frame.get();
    if (canvasFrame === null) {
      return { opacity: 0 };
    }
    const { x, y, w, h } = expandFrame(
      convertFrameToScreen(canvasFrame, transform.get()),
      SELECTION_MARGIN,
    );
    return { opacity: 1, left: x, top: y, width: w, height: h };
  });

  return (
    <Animated.View testID="selection" style={[styles.outline, animatedStyle]}>
      {CORNERS.map(({ isLeft, isTop }, index) => (
        <View
          key={index}
          style={[
            styles.handle,
            isLeft ? styles.left : styles.right,
            isTop ? styles.top : styles.bottom,
          ]}
        />
      ))}
    </Animated.View>
  );
}
