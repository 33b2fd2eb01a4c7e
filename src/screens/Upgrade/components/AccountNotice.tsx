import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, useStyles } from '../../../components';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSubmissionStatus } from '../../../hooks/useSubmissionStatus';
import { createStyles } from '../styles/UpgradeScreen.styles';

const TONES_BY_STATUS = {
  signedOut: 'info',
  unsent: 'info',
  recorded: 'success',
  usedByOtherAccount: 'warning',
  invalid: 'warning',
} as const;

/** Tells a buyer whether the purchase also unlocks their other devices. */
export function AccountNotice(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { openScreen } = useAppNavigation();
  const status = useSubmissionStatus();

  if (status === 'loading' || status === 'notPaid') {
    return null;
  }
  return (
    <Notice
      tone={TONES_BY_STATUS[status]}
      title={t(`upgrade.account.${status}.title`)}
      message={t(`upgrade.account.${status}.message`)}
      action={
        status === 'signedOut'
          ? { label: t('account.signIn'), onPress: () => openScreen('SignIn') }
          : undefined
      }
      style={styles.accountNotice}
    />
  );
}
