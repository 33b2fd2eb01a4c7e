import { i18n } from '../i18n';
import { createFormatters } from '../i18n/createFormatters';
import type { Platform } from '../platform/Platform';
import type { Services } from '../services/createServices';

/** Needs no React tree, so Android's headless task can call it. Never rejects. */
export async function reconcileReminders(
  { reminderService }: Services,
  { deviceLocale, clock }: Platform,
): Promise<void> {
  const { formatDayAndTime } = createFormatters(deviceLocale, clock);
  try {
    await reminderService.reconcileReminders({
      categoryName: i18n.t('reminders.categoryName'),
      formatReminder: ({ object, dateText }) => ({
        title: object.title || i18n.t('objects.untitled'),
        body: i18n.t(
          object.typeId === 'task' ? 'reminders.due' : 'reminders.starts',
          { date: formatDayAndTime(dateText) },
        ),
      }),
    });
  } catch (error) {
    console.warn('Scheduling failed; it runs again on foreground', error);
  }
}
