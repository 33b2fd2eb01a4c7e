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
}

export function Pill({
  label,
  tone = 'neutral',
  icon,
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
    </View>
  );
}
