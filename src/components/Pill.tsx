import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TONE_COLORS, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { createStyles } from './styles/Pill.styles';
import { useStyles } from './useStyles';
import { useTheme } from './useTheme';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Marks a pill whose enclosing control opens a choice. */
  hasChevron?: boolean;
}

export function Pill({
  label,
  tone = 'neutral',
  icon,
  hasChevron,
}: PillProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText
        variant="captionMedium"
        color={foreground}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {hasChevron && <Icon name="chevron-down" size={14} color={foreground} />}
    </View>
  );
}
