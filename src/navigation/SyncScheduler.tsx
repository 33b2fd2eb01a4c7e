import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../hooks/useServices';

/** Starts sync with the app, and restarts it whenever the app returns to the foreground. */
export function SyncScheduler(): null {
  const { syncService } = useServices();

  useEffect(() => {
    syncService.retryUnsupportedRecords().catch(error => {
      console.warn('Applying unsupported records failed', error);
    });
    syncService.startAutomaticSync();
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        syncService.startAutomaticSync();
      } else if (state === 'background') {
        // Timers stop in the background, so the last edits are pushed without the debounce.
        syncService.stopAutomaticSync();
        syncService.syncNow();
      }
    });
    return () => {
      subscription.remove();
      syncService.stopAutomaticSync();
    };
  }, [syncService]);

  return null;
}
