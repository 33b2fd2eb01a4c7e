import { useCallback, useEffect } from 'react';
import { useForegroundEffect } from '../hooks/useForegroundEffect';
import { usePlatform } from '../hooks/usePlatform';
import { useServices } from '../hooks/useServices';
import { reconcileReminders } from './reconcileReminders';

/** Reconciles the reminders at start-up, on foreground and after each change that affects them. */
export function ReminderScheduler(): null {
  const services = useServices();
  const platform = usePlatform();
  const runReconciliation = useCallback(
    () => reconcileReminders(services, platform),
    [services, platform],
  );

  useForegroundEffect(runReconciliation);
  useEffect(
    () => services.reminderService.subscribeToInvalidation(runReconciliation),
    [services, runReconciliation],
  );

  return null;
}
