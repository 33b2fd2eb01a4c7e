import {
  Canvas,
  createPicture,
  Group,
  Picture,
} from '@shopify/react-native-skia';
import { memo, type ReactElement, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { useStyles, useTheme } from '../../../components';
import type { ViewportController } from '../../../components/viewport';
import type { Stroke } from '../../../models/objectTypes/drawing';
import { drawStrokes } from '../drawStrokes';
import { createStyles } from '../styles/DrawingEditor.styles';

interface StrokeLayerProps {
  transform: ViewportController['contentTransform'];
  strokes: readonly Stroke[];
  /** Skia elements that are drawn above `strokes`. */
  children?: ReactNode;
}

function StrokeLayerView({
  transform,
  strokes,
  children,
}: StrokeLayerProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const picture = createPicture(canvas => drawStrokes(canvas, strokes, theme));

  return (
    <Canvas style={styles.layer}>
      <Group transform={transform}>
        <Picture picture={picture} />
        {children}
      </Group>
    </Canvas>
  );
}

/** A surface of its own, which keeps its pixels until its strokes, its children or the viewport change. */
export const StrokeLayer = memo(
  StrokeLayerView,
  ({ strokes: previousStrokes, ...previousProps }, { strokes, ...props }) =>
    shallowEqual(previousProps, props) &&
    shallowEqual(previousStrokes, strokes),
);
