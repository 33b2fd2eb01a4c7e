import { useCallback, useEffect, useState } from 'react';
import { setNumberFormat } from '../../../i18n';
import { createFormatters } from '../../../i18n/createFormatters';
import { appearancePreference } from '../../../models/preferences';
import type { Platform } from '../../../platform/Platform';
import type { Services } from '../../../services/createServices';
import { createStore, type AppStore } from '../../../store/createStore';
import {
  describeError,
  type ErrorDescription,
} from '../../../store/describeError';
import { preferencesApi } from '../../../store/preferencesApi';

export type StartupState =
  | { status: 'loading' }
  | { status: 'failed'; error: ErrorDescription }
  | { status: 'ready'; services: Services; store: AppStore };

interface StartupViewModel {
  startup: StartupState;
  retryStartup: () => void;
}

async function startApp(
  { deviceLocale, clock }: Platform,
  loadServices: () => Promise<Services>,
): Promise<StartupState> {
  try {
    setNumberFormat(createFormatters(deviceLocale, clock).formatNumber);
    const services = await loadServices();
    const store = createStore(services);
    // Cached before the first screen renders, so that it has the right theme.
    await store.dispatch(
      preferencesApi.endpoints.getPreference.initiate(appearancePreference),
    );
    return { status: 'ready', services, store };
  } catch (error) {
    return {
      status: 'failed',
      error: describeError(error, 'shell.startupError.message'),
    };
  }
}

export function useStartupViewModel(
  platform: Platform,
  loadServices: () => Promise<Services>,
): StartupViewModel {
  const [startup, setStartup] = useState<StartupState>({ status: 'loading' });
  const isLoading = startup.status === 'loading';

  useEffect(() => {
    if (isLoading) {
      startApp(platform, loadServices).then(setStartup);
    }
  }, [isLoading, platform, loadServices]);

  const retryStartup = useCallback(() => setStartup({ status: 'loading' }), []);

  return { startup, retryStartup };
}
