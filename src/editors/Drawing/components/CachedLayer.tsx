import type { ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useStyles } from '../../../components';
import type { ViewportController } from '../../../components/viewport';
import { useViewportIdle } from '../../../components/viewport/useViewportIdle';
import type { Stroke } from '../../../models/objectTypes/drawing';
import { createStyles } from '../styles/DrawingEditor.styles';
import { StrokeLayer } from './StrokeLayer';

/** Up to this many strokes are redrawn on each frame of a pan or pinch. */
const MAX_REDRAWN_COUNT = 300;

interface CachedLayerProps {
  viewport: ViewportController;
  strokes: readonly Stroke[];
}

/** Moves and scales its pixels during a gesture, and redraws when the viewport stops. */
function DeferredLayer({ viewport, strokes }: CachedLayerProps): ReactElement {
  const styles = useStyles(createStyles);
  const { transform, contentTransform } = viewport;
  const drawnTransform = useSharedValue(() => contentTransform.get());
  useViewportIdle(viewport, () => drawnTransform.set(contentTransform.get()));

  const animatedStyle = useAnimatedStyle(() => {
    const [{ translateX }, { translateY }, drawn] = drawnTransform.get();
    const { x, y, scale } = transform.get();
    const ratio = scale / drawn.scale;
    return {
      transform: [
        { translateX: x - translateX * ratio },
        { translateY: y - translateY * ratio },
        { scale: ratio },
      ],
    };
  });

  return (
    <Animated.View style={[styles.layer, styles.deferredLayer, animatedStyle]}>
      <StrokeLayer transform={drawnTransform} strokes={strokes} />
    </Animated.View>
  );
}

export function CachedLayer({
  viewport,
  strokes,
}: CachedLayerProps): ReactElement {
  return strokes.length > MAX_REDRAWN_COUNT ? (
    <DeferredLayer viewport={viewport} strokes={strokes} />
  ) : (
    <StrokeLayer transform={viewport.contentTransform} strokes={strokes} />
  );
}
