import {
  calendarImportPreference,
  type CalendarImportReport,
  type CalendarImportSettings,
} from '../../models/calendarImport';
import { FreeLimitError, UserFacingError } from '../../models/errors';
import {
  OperationCancelledError,
  type OperationOptions,
} from '../../models/operations';
import { entitlementPreference } from '../../models/preferences';
import type { Clock } from '../../platform/Clock';
import type { DeviceCalendar } from '../../platform/DeviceCalendar';
import { PreferenceRepository } from '../../repositories/PreferenceRepository';
import type { DataStore } from '../objects/DataStore';
import { buildObject } from '../objects/recordFactory';
import type { WriteTransaction } from '../objects/WriteTransaction';
import { createUniverse } from '../universes/universeRecords';
import { readDeviceSnapshot } from './import/deviceSnapshot';
import { importSnapshot } from './import/importSnapshot';

/** The result of the latest run since the app started or the settings changed. */
export type ImportOutcome =
  | { status: 'none' }
  | { status: 'succeeded'; report: CalendarImportReport }
  | { status: 'failed'; error: unknown };

type SettingsUpdate = (
  settings: CalendarImportSettings,
) => Partial<CalendarImportSettings>;

async function saveSettings(
  transaction: WriteTransaction,
  getUpdate: SettingsUpdate,
): Promise<void> {
  const settings = await new PreferenceRepository(transaction.sql).getValue(
    calendarImportPreference,
  );
  await transaction.savePreference(calendarImportPreference, {
    ...settings,
    ...getUpdate(settings),
  });
}

export class CalendarImportService {
  private readonly dataStore: DataStore;
  private readonly deviceCalendar: DeviceCalendar;
  private readonly clock: Clock;
  private readonly listeners = new Set<() => void>();
  private outcome: ImportOutcome = { status: 'none' };
  private queueTail: Promise<unknown> = Promise.resolve();

  constructor(
    dataStore: DataStore,
    deviceCalendar: DeviceCalendar,
    clock: Clock,
  ) {
    this.dataStore = dataStore;
    this.deviceCalendar = deviceCalendar;
    this.clock = clock;
    dataStore.subscribeToChanges(({ preferenceKeys }) => {
      if (
        preferenceKeys.has(entitlementPreference.key) &&
        this.isAtFreeLimit()
      ) {
        this.runAutomaticImport();
      }
    });
  }

  readonly getOutcome = (): ImportOutcome => this.outcome;

  readonly subscribeToOutcome = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  async updateSettings(getUpdate: SettingsUpdate): Promise<void> {
    await this.dataStore.runWrite(transaction =>
      saveSettings(transaction, getUpdate),
    );
    this.setOutcome({ status: 'none' });
  }

  /** Creates a calendar and makes it the target. A `universe` without an id is created too. */
  async createTarget(
    title: string,
    universe: { id: string } | { name: string },
  ): Promise<void> {
    await this.dataStore.runWrite(async transaction => {
      const { id: universeId } =
        'id' in universe
          ? universe
          : await createUniverse(transaction, universe.name);
      const input = { universeId, typeId: 'calendar', title };
      const [{ id }] = await transaction.saveObjects([
        buildObject(transaction.createBaseRecord(), input),
      ]);
      await saveSettings(transaction, () => ({ targetCalendarId: id }));
    });
    this.setOutcome({ status: 'none' });
  }

  /**
   * Imports all changes or none, and never asks for permission. Resolves to null
   * while no source or no target is chosen.
   */
  runImport(
    options: OperationOptions = {},
  ): Promise<CalendarImportReport | null> {
    // Runs are serial, so that an older snapshot cannot be written after a newer one.
    const result = this.queueTail.then(() => this.importEntries(options));
    this.queueTail = result.then(
      report =>
        this.setOutcome(
          report ? { status: 'succeeded', report } : { status: 'none' },
        ),
      error =>
        this.setOutcome(
          error instanceof OperationCancelledError
            ? { status: 'none' }
            : { status: 'failed', error },
        ),
    );
    return result;
  }

  /** Reports a failure only through the outcome, so that it does not interrupt the user. */
  async runAutomaticImport(): Promise<void> {
    try {
      await this.runImport();
    } catch (error) {
      if (!(error instanceof UserFacingError)) {
        console.warn('Automatic calendar import failed', error);
      }
    }
  }

  private async importEntries(
    options: OperationOptions,
  ): Promise<CalendarImportReport | null> {
    const { sourceCalendars, targetCalendarId } = await this.dataStore.runRead(
      sql => new PreferenceRepository(sql).getValue(calendarImportPreference),
    );
    if (sourceCalendars.length === 0 || targetCalendarId === null) {
      return null;
    }
    const permission = await this.deviceCalendar.getPermission();
    if (permission !== 'granted') {
      throw new UserFacingError(
        `Calendar permission is not granted: status=${permission}`,
        'calendarImport.denied.title',
      );
    }
    const snapshot = await readDeviceSnapshot(
      this.deviceCalendar,
      sourceCalendars,
      this.clock.getTime(),
    );
    return this.dataStore.runWrite(transaction =>
      importSnapshot(transaction, snapshot, targetCalendarId, options),
    );
  }

  private isAtFreeLimit(): boolean {
    const { outcome } = this;
    return (
      outcome.status === 'failed' && outcome.error instanceof FreeLimitError
    );
  }

  private setOutcome(outcome: ImportOutcome): void {
    this.outcome = outcome;
    this.listeners.forEach(listener => listener());
  }
}
