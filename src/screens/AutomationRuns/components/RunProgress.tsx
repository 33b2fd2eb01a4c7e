import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatAutomationName } from '../../../cards/automations/labels';
import { AppText, useStyles, useTheme } from '../../../components';
import { useGetAutomationQuery } from '../../../store/automationsApi';
import { MAX_BAR_FONT_SCALE } from '../../../theme';
import { createStyles } from '../styles/RunProgress.styles';

// Most runs end sooner, and the indicator would only flash.
const DISPLAY_DELAY_MS = 400;

/** Floats over the header and takes no touches, so the app stays usable during a run. */
export function RunProgress({
  automationId,
}: {
  automationId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { top } = useSafeAreaInsets();
  const { data: automation } = useGetAutomationQuery(automationId);
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), DISPLAY_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible || !automation) {
    return null;
  }
  return (
    <View role="status" aria-live="polite" style={[styles.pill, { top }]}>
      <ActivityIndicator aria-hidden size={16} color={colors.inversePrimary} />
      <AppText
        variant="secondaryMedium"
        color="onInverseSurface"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {t('automations.running', {
          name: formatAutomationName(automation.name),
        })}
      </AppText>
    </View>
  );
}
