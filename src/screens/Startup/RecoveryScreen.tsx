import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppBar,
  AppText,
  Button,
  ErrorPlaceholder,
  Notice,
  Screen,
  useIsTextLarge,
  useStyles,
} from '../../components';
import type { Platform } from '../../platform/Platform';
import type { ErrorDescription } from '../../store/describeError';
import { createStyles } from './styles/RecoveryScreen.styles';
import { useRecoveryViewModel } from './viewmodel/useRecoveryViewModel';

interface RecoveryScreenProps {
  platform: Platform;
  error: ErrorDescription;
  onRetry: () => void;
}

/** Shown when the database fails to open or migrate. The database file is left as it is. */
export function RecoveryScreen({
  platform,
  error,
  onRetry,
}: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  // With large text a footer would cover the error, so its content scrolls with the page.
  const isTextLarge = useIsTextLarge();
  const { isCopying, copyError, copySummary, saveCopy } =
    useRecoveryViewModel(platform);
  const copyStatus = copySummary ? (
    <Notice
      tone={copySummary.isComplete ? 'success' : 'warning'}
      title={copySummary.title}
      message={copySummary.message}
    />
  ) : (
    <AppText variant="secondary" color="textSecondary">
      {t('shell.startupError.copyHint')}
    </AppText>
  );
  const copySection = (
    <View style={styles.copySection}>
      {copyError === undefined ? (
        copyStatus
      ) : (
        <Notice
          tone="error"
          title={t('shell.startupError.copyFailed')}
          message={copyError}
        />
      )}
      <Button
        label={t('shell.startupError.saveCopy')}
        icon="tray-arrow-down"
        variant="outlined"
        isLoading={isCopying}
        onPress={saveCopy}
      />
    </View>
  );

  return (
    <Screen
      header={<AppBar title={t('shell.appName')} />}
      footer={!isTextLarge && copySection}
      isScrollable={isTextLarge}
    >
      <ErrorPlaceholder
        title={t('shell.startupError.title')}
        message={t(error.messageKey, error.messageValues)}
        onRetry={onRetry}
      />
      {isTextLarge && copySection}
    </Screen>
  );
}
