import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getInkStyle } from '../../../cards/inkStyle';
import { useStyles, useTheme } from '../../../components';
import { filterByTool } from '../../../services/drawings/strokes';
import { createStyles } from '../styles/DrawingEditor.styles';
import type { DrawingViewModel } from '../viewmodel/useDrawingViewModel';
import { CachedLayer } from './CachedLayer';
import { LiveStroke } from './LiveStroke';
import { StrokeLayer } from './StrokeLayer';

/** Recent strokes move to the middle layer in batches of this size. */
const BATCH_SIZE = 20;

/**
 * The middle layer holds nearly all strokes, and is not redrawn for a new one.
 * Recent highlighter strokes are on the layer below it, and pen strokes above.
 */
export function DrawingCanvas({
  drawing: { viewport, strokes, brush, livePathData },
}: {
  drawing: DrawingViewModel;
}): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const transform = viewport.contentTransform;
  const cachedCount = strokes.length - (strokes.length % BATCH_SIZE);
  const recentStrokes = strokes.slice(cachedCount);
  const liveStroke = useMemo(
    () => (
      <LiveStroke
        pathData={livePathData}
        width={brush.width}
        {...getInkStyle(brush, theme)}
      />
    ),
    [brush, livePathData, theme],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('drawing.canvas', { count: strokes.length })}
      style={styles.canvas}
    >
      <StrokeLayer
        transform={transform}
        strokes={filterByTool(recentStrokes, 'highlighter')}
      >
        {brush.tool === 'highlighter' && liveStroke}
      </StrokeLayer>
      <CachedLayer
        viewport={viewport}
        strokes={strokes.slice(0, cachedCount)}
      />
      <StrokeLayer
        transform={transform}
        strokes={filterByTool(recentStrokes, 'pen')}
      >
        {brush.tool === 'pen' && liveStroke}
      </StrokeLayer>
    </View>
  );
}
