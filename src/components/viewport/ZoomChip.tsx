import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Chip } from '../Chip';
import { useStyles } from '../useStyles';
import { createStyles } from './styles/Viewport.styles';
import type { ViewportController } from './useViewport';

interface ZoomChipProps {
  viewport: ViewportController;
  corner?: 'bottomLeft' | 'bottomRight';
}

export function ZoomChip({
  viewport: { transform, toggleZoom },
  corner = 'bottomRight',
}: ZoomChipProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [percentage, setPercentage] = useState(100);

  useAnimatedReaction(
    () => Math.max(1, Math.round(transform.get().scale * 100)),
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setPercentage, current);
      }
    },
  );

  return (
    <Chip
      icon="fit-to-screen-outline"
      label={t('canvas.zoom', { percentage })}
      aria-label={t('canvas.fitToScreen', { percentage })}
      onPress={toggleZoom}
      style={styles[corner]}
    />
  );
}
