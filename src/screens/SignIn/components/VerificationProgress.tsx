import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { AppText, useStyles } from '../../../components';
import { createStyles } from '../styles/Verification.styles';

export function VerificationProgress(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View accessible role="status" aria-live="polite" style={styles.statusLine}>
      <ActivityIndicator aria-hidden size={16} />
      <AppText variant="secondary" color="textSecondary">
        {t('signIn.verifying')}
      </AppText>
    </View>
  );
}
