import { useEffect } from 'react';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { usePlatform } from '../hooks/usePlatform';
import { REMINDER_CATEGORY } from '../services/reminders/ReminderService';

/** Opens the object of each pressed reminder, including the one that started the app. */
export function useReminderPresses(): void {
  const { notifications } = usePlatform();
  const { openScreen } = useAppNavigation();

  useEffect(
    () =>
      notifications.subscribeToPresses(REMINDER_CATEGORY, ({ targetId }) =>
        openScreen('ObjectEditor', { objectId: targetId }),
      ),
    [notifications, openScreen],
  );
}
