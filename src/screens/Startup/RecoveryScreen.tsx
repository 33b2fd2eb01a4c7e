import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar, ErrorPlaceholder, Screen } from '../../components';
import type { ErrorDescription } from '../../store/describeError';

interface RecoveryScreenProps {
  error: ErrorDescription;
  onRetry: () => void;
}

/** Shown when the database fails to open or migrate. The database file is left as it is. */
export function RecoveryScreen({
  error,
  onRetry,
}: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen header={<AppBar title={t('shell.appName')} />}>
      <ErrorPlaceholder
        title={t('shell.startupError.title')}
        message={t(error.messageKey, error.messageValues)}
        onRetry={onRetry}
      />
    </Screen>
  );
}
