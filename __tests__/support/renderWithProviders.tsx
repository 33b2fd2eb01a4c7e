import { act, render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppProviders } from '../../src/navigation/AppProviders';
import { api } from '../../src/store/api';
import { createStore, type AppStore } from '../../src/store/createStore';
import type { TestContext } from './createTestContext';

const stores: AppStore[] = [];

// Cancels the cache's eviction timers, which would keep Jest from exiting.
afterEach(() => {
  stores.splice(0).forEach(store => store.dispatch(api.util.resetApiState()));
});

/** Renders `element` inside every provider of the app except the navigator. */
export async function renderWithProviders(
  { platform, services }: TestContext,
  element: ReactElement,
) {
  const store = createStore(services);
  stores.push(store);

  function Providers({ children }: PropsWithChildren) {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <AppProviders platform={platform} services={services} store={store}>
            {children}
          </AppProviders>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }

  render(element, { wrapper: Providers });
  // Completes the reads that mounting started.
  await act(async () => {});
}
