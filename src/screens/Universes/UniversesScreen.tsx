import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar, EmptyPlaceholder, Screen } from '../../components';

export function UniversesScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen header={<AppBar title={t('shell.tabs.universes')} />}>
      <EmptyPlaceholder
        icon="orbit"
        title={t('universes.empty.title')}
        message={t('universes.empty.message')}
      />
    </Screen>
  );
}
