import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import {
  OperationDialogProvider,
  SnackbarProvider,
  ThemeProvider,
} from '../components';
import { FormattersProvider } from '../hooks/useFormatters';
import { PlatformContext, usePlatform } from '../hooks/usePlatform';
import { usePreference } from '../hooks/usePreference';
import { ServicesContext } from '../hooks/useServices';
import { useSystemColorScheme } from '../hooks/useSystemColorScheme';
import { appearancePreference } from '../models/preferences';
import type { Platform } from '../platform/Platform';
import type { Services } from '../services/createServices';
import type { AppStore } from '../store/createStore';

interface AppProvidersProps extends PropsWithChildren {
  platform: Platform;
  services: Services;
  store: AppStore;
}

function PreferredThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { value: appearance } = usePreference(appearancePreference);
  const systemColorScheme = useSystemColorScheme();
  const { nativeAppearance } = usePlatform();

  useEffect(() => {
    nativeAppearance.setAppearance(appearance);
  }, [nativeAppearance, appearance]);

  return (
    <ThemeProvider
      colorScheme={appearance === 'system' ? systemColorScheme : appearance}
    >
      {children}
    </ThemeProvider>
  );
}

/** The data providers enclose the theme, so that Paper's portals can read them. */
export function AppProviders({
  platform,
  services,
  store,
  children,
}: AppProvidersProps): ReactElement {
  return (
    <PlatformContext value={platform}>
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <FormattersProvider>
            <PreferredThemeProvider>
              <SnackbarProvider>
                <OperationDialogProvider>{children}</OperationDialogProvider>
              </SnackbarProvider>
            </PreferredThemeProvider>
          </FormattersProvider>
        </StoreProvider>
      </ServicesContext>
    </PlatformContext>
  );
}
