import { useCallback, useEffect } from 'react';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useForegroundEffect } from '../hooks/useForegroundEffect';
import { usePlatform } from '../hooks/usePlatform';
import { useServices } from '../hooks/useServices';
import { SCHEDULE_CATEGORY } from '../services/triggers/ScheduleService';

/** Runs due schedules at start-up, on foreground and on time. A pressed notification opens its runs. */
export function useSchedules(): void {
  const { scheduleService } = useServices();
  const { notifications } = usePlatform();
  const { openScreen } = useAppNavigation();

  useEffect(() => {
    scheduleService.setAutomatic(true);
    return () => scheduleService.setAutomatic(false);
  }, [scheduleService]);

  useForegroundEffect(
    useCallback(() => scheduleService.runDueSchedules(), [scheduleService]),
  );

  useEffect(
    () =>
      notifications.subscribeToPresses(SCHEDULE_CATEGORY, ({ targetId }) => {
        openScreen('AutomationRuns', { automationId: targetId });
        scheduleService.runDueSchedules();
      }),
    [notifications, openScreen, scheduleService],
  );
}
