import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../hooks/useServices';

// Database operations run one at a time, so the visible screen's reads must be queued first.
const PURGE_DELAY_MS = 2000;

/** Purges expired data after start-up, and whenever the app returns to the foreground. */
export function PurgeScheduler(): null {
  const { trashService } = useServices();

  useEffect(() => {
    function runPurge(): void {
      trashService.purgeExpiredData().catch(error => {
        console.warn('Purge failed; it runs again on foreground', error);
      });
    }

    let timer = setTimeout(runPurge, PURGE_DELAY_MS);
    const subscription = AppState.addEventListener('change', state => {
      clearTimeout(timer);
      if (state === 'active') {
        timer = setTimeout(runPurge, PURGE_DELAY_MS);
      }
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [trashService]);

  return null;
}
