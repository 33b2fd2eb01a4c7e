import { useCallback, useEffect } from 'react';
import {
  DEFERRED_WORK_DELAY_MS,
  useForegroundEffect,
} from '../hooks/useForegroundEffect';
import { useServices } from '../hooks/useServices';

// SQLite would otherwise merge a large part of the index at once, during a save.
const OBJECT_WRITES_PER_MERGE = 100;

function logFailure(error: unknown): void {
  console.warn('Maintenance failed; it runs again on foreground', error);
}

/**
 * Purges expired data after start-up, and whenever the app returns to the foreground.
 * Merges the search index after each purge, and in the next pause after many writes.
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
    let writeCount = 0;

    function startMerge(): void {
      writeCount = 0;
      searchService.mergeIndexSegments().catch(logFailure);
    }

    const unsubscribe = dataStore.subscribeToChanges(({ objectIds }) => {
      writeCount += objectIds.size;
      if (writeCount >= OBJECT_WRITES_PER_MERGE) {
        clearTimeout(timer);
        timer = setTimeout(startMerge, DEFERRED_WORK_DELAY_MS);
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [dataStore, searchService]);

  return null;
}
