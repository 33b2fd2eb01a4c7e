import { useCallback } from 'react';
import {
  DEFERRED_WORK_DELAY_MS,
  useForegroundEffect,
} from '../hooks/useForegroundEffect';
import { useServices } from '../hooks/useServices';

/** Purges expired data after start-up, and whenever the app returns to the foreground. */
export function PurgeScheduler(): null {
  const { trashService } = useServices();

  const runPurge = useCallback(() => {
    trashService.purgeExpiredData().catch(error => {
      console.warn('Purge failed; it runs again on foreground', error);
    });
  }, [trashService]);

  useForegroundEffect(runPurge, DEFERRED_WORK_DELAY_MS);

  return null;
}
