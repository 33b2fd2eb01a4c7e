import { useCallback } from 'react';
import {
  DEFERRED_WORK_DELAY_MS,
  useForegroundEffect,
} from '../hooks/useForegroundEffect';
import { useServices } from '../hooks/useServices';

/** Imports the device's calendars after start-up, and whenever the app returns to the foreground. */
export function CalendarImportScheduler(): null {
  const { calendarImportService } = useServices();
  const runImport = useCallback(
    () => calendarImportService.runAutomaticImport(),
    [calendarImportService],
  );

  useForegroundEffect(runImport, DEFERRED_WORK_DELAY_MS);

  return null;
}
