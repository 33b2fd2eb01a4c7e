import { useCallback, useEffect } from 'react';
import {
  DEFERRED_WORK_DELAY_MS,
  useForegroundEffect,
} from '../hooks/useForegroundEffect';
import { useServices } from '../hooks/useServices';

// SQLite would otherwise merge the large index segments of such a commit during a later save.
const LARGE_COMMIT_OBJECT_COUNT = 100;

function logFailure(error: unknown): void {
  console.warn('Maintenance failed; it runs again on foreground', error);
}

/**
 * Purges expired data after start-up, and whenever the app returns to the foreground.
 * Merges the search index after each purge, and after a series of large commits.
 */
export function MaintenanceScheduler(): null {
  const { dataStore, searchService, trashService } = useServices();

  const runMaintenance = useCallback(() => {
    trashService
      .purgeExpiredData()
      .then(() => searchService.mergeIndexSegments())
      .catch(logFailure);
  }, [searchService, trashService]);

  useForegroundEffect(runMaintenance, DEFERRED_WORK_DELAY_MS);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = dataStore.subscribeToChanges(({ objectIds }) => {
      if (objectIds.size >= LARGE_COMMIT_OBJECT_COUNT) {
        clearTimeout(timer);
        timer = setTimeout(
          () => searchService.mergeIndexSegments().catch(logFailure),
          DEFERRED_WORK_DELAY_MS,
        );
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [dataStore, searchService]);

  return null;
}
