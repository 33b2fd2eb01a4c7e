import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar, Screen } from '../../components';
import { AccountCard } from './components/AccountCard';
import { AppSection } from './components/AppSection';
import { DataSection } from './components/DataSection';
import { DeleteAccountSection } from './components/DeleteAccountSection';
import { SyncSection } from './components/SyncSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen isScrollable header={<AppBar title={t('shell.tabs.settings')} />}>
      <AccountCard />
      <SyncSection />
      <DataSection />
      <AppSection />
      <DeleteAccountSection />
    </Screen>
  );
}
