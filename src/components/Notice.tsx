import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { TONE_COLORS } from '../theme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon } from './Icon';
import { createStyles } from './styles/Notice.styles';
import { useAnnouncement } from './useAnnouncement';
import { useIsTextLarge } from './useIsTextLarge';
import { useStyles } from './useStyles';
import { useTheme } from './useTheme';

const NOTICE_APPEARANCES = {
  error: { icon: 'alert-circle-outline', ...TONE_COLORS.error },
  warning: { icon: 'alert-outline', ...TONE_COLORS.warning },
  success: { icon: 'check-circle-outline', ...TONE_COLORS.success },
  info: { icon: 'information-outline', ...TONE_COLORS.primary },
} as const;

interface NoticeProps {
  tone: keyof typeof NOTICE_APPEARANCES;
  title: string;
  message?: string;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  tone,
  title,
  message,
  action,
  style,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { icon, foreground, background } = NOTICE_APPEARANCES[tone];
  const isAlert = tone === 'error';
  const isInline = !useIsTextLarge() && Boolean(action) && !message;
  useAnnouncement(isAlert ? title : undefined);

  return (
    <View
      style={[
        styles.notice,
        isInline && styles.inlineNotice,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon name={icon} size={20} color={foreground} />
      <View style={isInline ? styles.inlineBody : styles.body}>
        <View
          accessible
          role={isAlert ? 'alert' : 'status'}
          aria-live="polite"
          style={isInline && styles.inlineLabels}
        >
          <AppText variant="secondaryStrong" color={foreground}>
            {title}
          </AppText>
          {message ? <AppText variant="secondary">{message}</AppText> : null}
        </View>
        {action && (
          <Button
            {...action}
            variant="outlined"
            isCompact
            style={!isInline && styles.action}
          />
        )}
      </View>
    </View>
  );
}
