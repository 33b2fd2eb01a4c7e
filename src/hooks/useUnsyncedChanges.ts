import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from './useServices';

export interface UnsyncedChanges {
  /** Also true when counting failed. */
  hasChanges: boolean;
  message: string;
}

/** Counts each time `isEnabled` turns true, and returns null until then, so a confirmation never shows a stale count. */
export function useUnsyncedChanges(isEnabled: boolean): UnsyncedChanges | null {
  const { t } = useTranslation();
  const { syncService } = useServices();
  const [changes, setChanges] = useState<UnsyncedChanges | null>(null);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    syncService.countUnsyncedChanges().then(
      count =>
        setChanges({
          hasChanges: count > 0,
          message: t('account.unsyncedCount', { count }),
        }),
      error => {
        console.warn('Failed to count the unsynced changes', error);
        setChanges({ hasChanges: true, message: t('account.unsyncedUnknown') });
      },
    );
    return () => setChanges(null);
  }, [isEnabled, syncService, t]);

  return isEnabled ? changes : null;
}
