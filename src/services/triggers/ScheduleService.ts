import { z } from 'zod';
import { i18n } from '../../i18n';
import type { Automation } from '../../models/automations/automation';
import type { Schedule } from '../../models/automations/triggers';
import { MILLISECONDS_PER_MINUTE } from '../../models/durations';
import { isJsonEqual } from '../../models/json';
import type { Preference } from '../../models/preferences';
import type { LocalNotification } from '../../platform/Notifications';
import type { Platform } from '../../platform/Platform';
import type { AutomationService } from '../automations/AutomationService';
import type { DataStore } from '../objects/DataStore';
import type { PreferenceService } from '../preferences/PreferenceService';
import { replaceNotifications } from '../reminders/replaceNotifications';
import { BackgroundTask } from '../sync/BackgroundTask';
import type { SyncService } from '../sync/SyncService';
import { InstallationToken } from './InstallationToken';
import {
  getDueOccurrence,
  getNextOccurrence,
  getOccurrenceTime,
  listOccurrenceTimes,
} from './occurrences';

export const SCHEDULE_CATEGORY = 'schedules';

/** Reminders use the other 48 of the 64 notifications that iOS retains. */
const MAX_NOTIFICATION_COUNT = 16;
/** A timer does not follow a change of the clock or the time zone. */
const MAX_CHECK_DELAY_MS = MILLISECONDS_PER_MINUTE;

const dueOccurrencesPreference: Preference<Record<string, string>> = {
  key: 'dueOccurrences',
  schema: z.record(z.string(), z.string()),
  defaultValue: {},
};

interface ScheduleEntry {
  /** Includes the days and the time, so an edited schedule has no missed run. */
  key: string;
  automation: Automation;
  schedule: Schedule;
  dueOccurrence: string;
}

interface ScheduleServiceDependencies {
  automationService: AutomationService;
  dataStore: DataStore;
  platform: Platform;
  preferenceService: PreferenceService;
  syncService: SyncService;
}

function listNotifications({
  automation,
  schedule,
  dueOccurrence,
}: ScheduleEntry): LocalNotification[] {
  const times = listOccurrenceTimes(
    schedule,
    dueOccurrence,
    MAX_NOTIFICATION_COUNT,
  );
  return times.map(time => ({
    id: `${SCHEDULE_CATEGORY}:${automation.id}:${time}`,
    category: SCHEDULE_CATEGORY,
    targetId: automation.id,
    title: automation.name || i18n.t('triggers.notification.defaultTitle'),
    body: i18n.t('triggers.notification.body'),
    time,
  }));
}

/** Runs the schedules that belong to this installation. Its checks are serial, so none runs twice. */
export class ScheduleService {
  private readonly installationId: InstallationToken;
  private readonly task = new BackgroundTask(
    () => this.checkSchedules(),
    MAX_CHECK_DELAY_MS,
  );

  constructor(private readonly dependencies: ScheduleServiceDependencies) {
    this.installationId = new InstallationToken(
      dependencies.platform,
      'installationId',
    );
    dependencies.dataStore.subscribeToChanges(({ recordKinds }) => {
      if (recordKinds.has('automation') || recordKinds.has('universe')) {
        this.task.requestRun();
      }
    });
  }

  /** Unlike the device id of sync, it is never renewed. */
  getInstallationId(): Promise<string> {
    return this.installationId.getValue();
  }

  /** While automatic, it also checks at each due time and after each change to an automation. */
  setAutomatic(isAutomatic: boolean): void {
    this.task.setAutomatic(isAutomatic);
  }

  /** Runs each due schedule once, however many times it was missed. It never rejects. */
  runDueSchedules(): Promise<void> {
    return this.task.runNow();
  }

  private async checkSchedules(): Promise<boolean> {
    const { syncService } = this.dependencies;
    try {
      let entries = await this.loadEntries();
      if (entries.some(entry => this.isDue(entry))) {
        // Another device may have changed the schedule's owner, or the data that the steps read.
        await syncService.syncNow();
        for (const { key } of entries) {
          await this.runIfDue(key);
        }
        // Automatic sync is off in Android's headless task.
        await syncService.syncNow();
        entries = await this.loadEntries();
      }
      await this.storeEntries(entries);
      await this.updateNotifications(entries);
      this.scheduleNextCheck(entries);
      return true;
    } catch (error) {
      console.warn('Checking the schedules failed; it is retried', error);
      return false;
    }
  }

  private getDelay({ dueOccurrence }: ScheduleEntry): number {
    const { clock } = this.dependencies.platform;
    return getOccurrenceTime(dueOccurrence) - clock.getTime();
  }

  private isDue(entry: ScheduleEntry): boolean {
    return this.getDelay(entry) <= 0;
  }

  /** Stores the next occurrence first, so that an interrupted run is not repeated. */
  private async runIfDue(key: string): Promise<void> {
    const { automationService, platform } = this.dependencies;
    const entries = await this.loadEntries();
    const entry = entries.find(candidate => candidate.key === key);
    if (entry !== undefined && this.isDue(entry)) {
      entry.dueOccurrence = getNextOccurrence(
        entry.schedule,
        platform.clock.getTime(),
      );
      await this.storeEntries(entries);
      await automationService.runAutomation(entry.automation.id);
    }
  }

  private async loadEntries(): Promise<ScheduleEntry[]> {
    const { automationService, platform, preferenceService } =
      this.dependencies;
    const installationId = await this.getInstallationId();
    const automations = await automationService.listAutomations();
    const stored = await preferenceService.getPreference(
      dueOccurrencesPreference,
    );
    const currentTime = platform.clock.getTime();
    return automations.flatMap(automation => {
      const { id, trigger } = automation;
      if (
        trigger.kind !== 'schedule' ||
        trigger.installationId !== installationId
      ) {
        return [];
      }
      const key = [id, trigger.weekdays, trigger.hour, trigger.minute].join(
        ':',
      );
      const dueOccurrence = getDueOccurrence(trigger, stored[key], currentTime);
      return { key, automation, schedule: trigger, dueOccurrence };
    });
  }

  private async storeEntries(entries: readonly ScheduleEntry[]): Promise<void> {
    const { preferenceService } = this.dependencies;
    const stored = await preferenceService.getPreference(
      dueOccurrencesPreference,
    );
    const expected = Object.fromEntries(
      entries.map(({ key, dueOccurrence }) => [key, dueOccurrence]),
    );
    if (!isJsonEqual(stored, expected)) {
      await preferenceService.setPreference(dueOccurrencesPreference, expected);
    }
  }

  private async updateNotifications(
    entries: readonly ScheduleEntry[],
  ): Promise<void> {
    const { clock, notifications } = this.dependencies.platform;
    const scheduled = await notifications.listScheduled(SCHEDULE_CATEGORY);
    const expected = entries
      .flatMap(listNotifications)
      .filter(({ time }) => time > clock.getTime())
      .sort((left, right) => left.time - right.time)
      .slice(0, MAX_NOTIFICATION_COUNT);
    await replaceNotifications(
      notifications,
      scheduled,
      expected,
      i18n.t('triggers.notification.categoryName'),
    );
  }

  private scheduleNextCheck(entries: readonly ScheduleEntry[]): void {
    const delays = entries.map(entry => Math.max(this.getDelay(entry), 0));
    if (delays.length > 0) {
      this.task.scheduleRun(Math.min(MAX_CHECK_DELAY_MS, ...delays));
    }
  }
}
