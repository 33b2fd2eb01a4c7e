import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar, Screen } from '../../components';
import { AppSection } from './components/AppSection';
import { DataSection } from './components/DataSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen isScrollable header={<AppBar title={t('shell.tabs.settings')} />}>
      <DataSection />
      <AppSection />
    </Screen>
  );
}
