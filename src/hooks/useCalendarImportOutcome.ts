import { useSyncExternalStore } from 'react';
import type { ImportOutcome } from '../services/calendar/CalendarImportService';
import { useServices } from './useServices';

export function useCalendarImportOutcome(): ImportOutcome {
  const { subscribeToOutcome, getOutcome } =
    useServices().calendarImportService;
  return useSyncExternalStore(subscribeToOutcome, getOutcome);
}
