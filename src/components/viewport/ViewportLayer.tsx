import type { ReactElement, ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStyles } from '../useStyles';
import { createStyles } from './styles/Viewport.styles';
import type { ViewportController } from './useViewport';

interface ViewportLayerProps {
  viewport: ViewportController;
  /** Views with absolute positions in canvas coordinates. */
  children: ReactNode;
}

export function ViewportLayer({
  viewport: { contentTransform },
  children,
}: ViewportLayerProps): ReactElement {
  const styles = useStyles(createStyles);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: contentTransform.get(),
  }));
  return (
    <Animated.View style={[styles.layer, animatedStyle]}>
      {children}
    </Animated.View>
  );
}
