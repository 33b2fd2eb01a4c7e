import moment from 'moment';
import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Icon, useStyles } from '../../../components';
import { useNow } from '../../../hooks/useNow';
import { RESEND_DELAY_SECONDS } from '../../../models/signInCode';
import { createStyles } from '../styles/Verification.styles';

interface ResendButtonProps {
  sentAt: number;
  isLoading: boolean;
  onPress: () => void;
}

/** Shows a countdown until another code may be requested. */
export function ResendButton({
  sentAt,
  isLoading,
  onPress,
}: ResendButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const now = useNow(1000);
  const elapsedSeconds = Math.max(0, Math.round((now - sentAt) / 1000));
  const remainingSeconds = RESEND_DELAY_SECONDS - elapsedSeconds;

  if (remainingSeconds <= 0) {
    return (
      <Button
        variant="text"
        isCompact
        icon="refresh"
        label={t('signIn.code.resend')}
        isLoading={isLoading}
        onPress={onPress}
      />
    );
  }
  return (
    <View style={styles.statusLine}>
      <Icon name="clock-outline" size={16} color="textSecondary" />
      <AppText variant="secondary" color="textSecondary">
        <Trans
          i18nKey="signIn.code.resendCountdown"
          values={{ time: moment.utc(remainingSeconds * 1000).format('m:ss') }}
          components={{
            time: (
              <AppText variant="secondaryStrong" style={styles.countdown} />
            ),
          }}
        />
      </AppText>
    </View>
  );
}
