import type { NetworkStatus } from '../../src/platform/NetworkStatus';

export const browserNetworkStatus: NetworkStatus = {
  isOnline: () => navigator.onLine,
  subscribeToChanges(listener) {
    window.addEventListener('online', listener);
    window.addEventListener('offline', listener);
    return () => {
      window.removeEventListener('online', listener);
      window.removeEventListener('offline', listener);
    };
  },
};
