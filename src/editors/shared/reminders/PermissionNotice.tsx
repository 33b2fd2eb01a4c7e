import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, useStyles } from '../../../components';
import type { PermissionState } from '../../../hooks/usePermission';
import { createStyles } from './styles/PermissionNotice.styles';

interface PermissionNoticeProps extends PermissionState {
  /** What does not work without notifications. */
  message: string;
}

export function PermissionNotice({
  message,
  status,
  requestPermission,
  openSettings,
}: PermissionNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  if (status === null || status === 'granted') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={t('reminders.denied.title')}
      message={message}
      action={
        status === 'denied'
          ? { label: t('reminders.denied.openSettings'), onPress: openSettings }
          : { label: t('reminders.denied.allow'), onPress: requestPermission }
      }
      style={styles.notice}
    />
  );
}
