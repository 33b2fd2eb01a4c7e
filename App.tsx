import './src/i18n';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ThemeProvider } from './src/components';
import { useSystemColorScheme } from './src/hooks/useSystemColorScheme';
import { AppProviders } from './src/navigation/AppProviders';
import { CalendarImportScheduler } from './src/navigation/CalendarImportScheduler';
import { PurchaseMonitor } from './src/navigation/PurchaseMonitor';
import { CatalogueScheduler } from './src/navigation/CatalogueScheduler';
import { MaintenanceScheduler } from './src/navigation/MaintenanceScheduler';
import { ReminderScheduler } from './src/navigation/ReminderScheduler';
import { RootNavigator } from './src/navigation/RootNavigator';
import { SyncScheduler } from './src/navigation/SyncScheduler';
import type { Platform } from './src/platform/Platform';
import { RecoveryScreen } from './src/screens/Startup/RecoveryScreen';
import { StartupScreen } from './src/screens/Startup/StartupScreen';
import { useStartupViewModel } from './src/screens/Startup/viewmodel/useStartupViewModel';
import type { Services } from './src/services/createServices';

export interface AppProps {
  platform: Platform;
  /** Opens and migrates the database. Retry calls it again after a failure. */
  loadServices: () => Promise<Services>;
}

function AppContent({ platform, loadServices }: AppProps): ReactElement {
  const { startup, retryStartup } = useStartupViewModel(platform, loadServices);
  const systemColorScheme = useSystemColorScheme();

  if (startup.status === 'ready') {
    return (
      <AppProviders
        platform={platform}
        services={startup.services}
        store={startup.store}
      >
        <RootNavigator />
        <PurchaseMonitor />
        <MaintenanceScheduler />
        <ReminderScheduler />
        <CalendarImportScheduler />
        <CatalogueScheduler />
        <SyncScheduler />
      </AppProviders>
    );
  }
  return (
    <ThemeProvider colorScheme={systemColorScheme}>
      {startup.status === 'failed' ? (
        <RecoveryScreen
          platform={platform}
          error={startup.error}
          onRetry={retryStartup}
        />
      ) : (
        <StartupScreen />
      )}
    </ThemeProvider>
  );
}

export function App(props: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppContent {...props} />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
