import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AppText, IconTile, useStyles } from '../../../components';
import { convertFrameToScreen, ZoomChip } from '../../../components/viewport';
import { createStyles } from '../styles/DrawingEditor.styles';
import type { DrawingViewModel } from '../viewmodel/useDrawingViewModel';

interface DrawingOverlayProps {
  drawing: DrawingViewModel;
}

/** Lets touches through, and disappears when the first stroke starts. */
function EmptyHint({
  drawing: { livePathData },
}: DrawingOverlayProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: livePathData.get() === '' ? 1 : 0,
  }));

  return (
    <Animated.View style={[styles.hint, animatedStyle]}>
      <IconTile icon="draw" color="pink" size="hero" />
      <AppText role="heading" variant="heading" style={styles.hintTitle}>
        {t('drawing.emptyTitle')}
      </AppText>
      <AppText color="textSecondary" style={styles.hintMessage}>
        {t('drawing.emptyMessage')}
      </AppText>
    </Animated.View>
  );
}

function EraserCursor({
  drawing: {
    eraserPosition,
    viewport: { transform },
  },
}: DrawingOverlayProps): ReactElement {
  const styles = useStyles(createStyles);
  const animatedStyle = useAnimatedStyle(() => {
    const position = eraserPosition.get();
    if (position === null) {
      return { opacity: 0 };
    }
    const { x, y } = convertFrameToScreen(
      { ...position, w: 0, h: 0 },
      transform.get(),
    );
    return { opacity: 1, transform: [{ translateX: x }, { translateY: y }] };
  });

  return <Animated.View style={[styles.eraserCursor, animatedStyle]} />;
}

export function DrawingOverlay({ drawing }: DrawingOverlayProps): ReactElement {
  return (
    <>
      {drawing.strokes.length === 0 ? (
        <EmptyHint drawing={drawing} />
      ) : (
        <ZoomChip viewport={drawing.viewport} />
      )}
      <EraserCursor drawing={drawing} />
    </>
  );
}
