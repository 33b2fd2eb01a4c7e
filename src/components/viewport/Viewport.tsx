import type { ReactElement, ReactNode } from 'react';
import { Keyboard, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Point } from '../../models/geometry';
import { useStyles } from '../useStyles';
import { DotGrid } from './DotGrid';
import { createStyles } from './styles/Viewport.styles';
import type { ViewportTool } from './touchTracking';
import type { ViewportController } from './useViewport';
import { useViewportGesture } from './useViewportGesture';

interface ViewportProps {
  viewport: ViewportController;
  /** Must be memoised. Without it, one finger pans. */
  tool?: ViewportTool;
  /** Receives canvas coordinates. */
  onTap?: (point: Point) => void;
  hasGrid?: boolean;
  /** Controls above the canvas. Their touches do not reach it. */
  overlay?: ReactNode;
  /** A `ViewportCanvas` or a `ViewportLayer`. */
  children: ReactNode;
}

/** Fills its parent. Two fingers pan and pinch. */
export function Viewport({
  viewport,
  tool,
  onTap,
  hasGrid = false,
  overlay,
  children,
}: ViewportProps): ReactElement {
  const styles = useStyles(createStyles);
  const { size, transform } = viewport;
  const gesture = useViewportGesture(viewport, tool, point => {
    Keyboard.dismiss();
    onTap?.(point);
  });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is covered by another can report an empty layout.
    if (layout.width > 0 && layout.height > 0) {
      viewport.updateSize({ w: layout.width, h: layout.height });
    }
  }

  return (
    <View testID="viewport" style={styles.viewport} onLayout={handleLayout}>
      {hasGrid && size && <DotGrid transform={transform} size={size} />}
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={[styles.fill, size === null && styles.hidden]}
        >
          {children}
        </View>
      </GestureDetector>
      {overlay}
    </View>
  );
}
