import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { AccountCard } from './components/AccountCard';
import { AppSection } from './components/AppSection';
import { DataSection } from './components/DataSection';
import { DeleteAccountSection } from './components/DeleteAccountSection';
import { SyncSection } from './components/SyncSection';

export function SettingsScreen({
  route,
}: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen
      key={route.params?.scrollResetKey}
      isScrollable
      header={<AppBar title={t('shell.tabs.settings')} />}
    >
      <AccountCard />
      <SyncSection />
      <DataSection />
      <AppSection />
      <DeleteAccountSection />
    </Screen>
  );
}
