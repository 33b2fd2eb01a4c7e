import { getFieldRules } from '../../models/objectTypes';
import type { Clock } from '../../platform/Clock';
import type {
  LocalNotification,
  Notifications,
} from '../../platform/Notifications';
import type {
  PermissionControl,
  PermissionStatus,
} from '../../platform/PermissionControl';
import type { DataStore } from '../objects/DataStore';
import {
  listRemindersOfObjects,
  listUpcomingReminders,
  type Reminder,
} from './listReminders';
import { replaceNotifications } from './replaceNotifications';

export const REMINDER_CATEGORY = 'reminders';

/** Leaves 16 of the 64 notifications that iOS retains to other categories. */
const MAX_SCHEDULED_REMINDERS = 48;

/** The texts that users see. */
export interface ReminderFormatter {
  categoryName: string;
  formatReminder(reminder: Reminder): Pick<LocalNotification, 'title' | 'body'>;
}

/** Derives the scheduled notifications from the stored objects, whatever wrote them. */
export class ReminderService implements PermissionControl {
  private readonly dataStore: DataStore;
  private readonly notifications: Notifications;
  private readonly clock: Clock;
  private readonly listeners = new Set<() => void>();
  private queueTail: Promise<unknown> = Promise.resolve();
  private queuedRun: Promise<void> | null = null;

  constructor(
    dataStore: DataStore,
    notifications: Notifications,
    clock: Clock,
  ) {
    this.dataStore = dataStore;
    this.notifications = notifications;
    this.clock = clock;
    dataStore.subscribeToChanges(({ typeIds }) => {
      if ([...typeIds].some(id => getFieldRules(id).getReminderDate)) {
        this.notifyListeners();
      }
    });
  }

  getPermission(): Promise<PermissionStatus> {
    return this.notifications.getPermission();
  }

  async requestPermission(): Promise<PermissionStatus> {
    const status = await this.notifications.requestPermission();
    this.notifyListeners();
    return status;
  }

  openSettings(): Promise<void> {
    return this.notifications.openSettings();
  }

  /** Calls `listener` whenever the scheduled notifications may be out of date. */
  subscribeToInvalidation(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  /** Runs are serial, and the calls made during one run share the next. */
  reconcileReminders(formatter: ReminderFormatter): Promise<void> {
    this.queuedRun ??= this.queueTail.then(() => {
      this.queuedRun = null;
      return this.updateNotifications(formatter);
    });
    this.queueTail = this.queuedRun.catch(() => undefined);
    return this.queuedRun;
  }

  private async updateNotifications(
    formatter: ReminderFormatter,
  ): Promise<void> {
    const scheduled = await this.notifications.listScheduled(REMINDER_CATEGORY);
    const currentTime = this.clock.getTime();
    const delayed = await this.listDelayed(scheduled, currentTime);
    const reminders = await this.dataStore.runRead(sql =>
      listUpcomingReminders(sql, currentTime, MAX_SCHEDULED_REMINDERS),
    );
    const upcoming = reminders.map(reminder => ({
      ...formatter.formatReminder(reminder),
      id: `${REMINDER_CATEGORY}:${reminder.object.id}`,
      category: REMINDER_CATEGORY,
      targetId: reminder.object.id,
      time: reminder.time,
    }));

    await replaceNotifications(
      this.notifications,
      scheduled,
      [...delayed, ...upcoming],
      formatter.categoryName,
    );
  }

  /** Android can deliver an alarm late. Returns those that are past their time and still valid. */
  private async listDelayed(
    scheduled: readonly LocalNotification[],
    currentTime: number,
  ): Promise<LocalNotification[]> {
    const overdue = scheduled.filter(({ time }) => time <= currentTime);
    const objectIds = overdue.map(({ targetId }) => targetId);
    const reminders = await this.dataStore.runRead(sql =>
      listRemindersOfObjects(sql, objectIds),
    );
    return overdue.filter(({ targetId, time }) =>
      reminders.some(
        reminder => reminder.object.id === targetId && reminder.time === time,
      ),
    );
  }

  private notifyListeners(): void {
    this.listeners.forEach(listener => listener());
  }
}
