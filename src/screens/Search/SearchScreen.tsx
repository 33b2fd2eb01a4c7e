import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar, EmptyPlaceholder, Screen } from '../../components';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen header={<AppBar title={t('shell.tabs.search')} />}>
      <EmptyPlaceholder
        icon="magnify"
        title={t('search.empty.title')}
        message={t('search.empty.message')}
      />
    </Screen>
  );
}
