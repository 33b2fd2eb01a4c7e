import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar, EmptyPlaceholder, Screen } from '../../components';

export function AutomationsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen header={<AppBar title={t('shell.tabs.automations')} />}>
      <EmptyPlaceholder
        icon="lightning-bolt-outline"
        title={t('automations.empty.title')}
        message={t('automations.empty.message')}
      />
    </Screen>
  );
}
