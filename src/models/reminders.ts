import moment from 'moment';
import { isCalendarDay } from './dates';
import type { FieldDefinition, FieldValue } from './fields';

/** The values of the `reminder` field, with the time by which each precedes the date. */
export const REMINDER_OFFSETS = {
  'on time': { count: 0, unit: 'days' },
  '5 minutes before': { count: 5, unit: 'minutes' },
  '15 minutes before': { count: 15, unit: 'minutes' },
  '30 minutes before': { count: 30, unit: 'minutes' },
  '1 hour before': { count: 1, unit: 'hours' },
  '2 hours before': { count: 2, unit: 'hours' },
  '1 day before': { count: 1, unit: 'days' },
  '2 days before': { count: 2, unit: 'days' },
  '1 week before': { count: 1, unit: 'weeks' },
} as const;

export type ReminderOption = keyof typeof REMINDER_OFFSETS;

export const REMINDER_OPTIONS = Object.keys(
  REMINDER_OFFSETS,
) as ReminderOption[];

export const reminderField: FieldDefinition = {
  key: 'reminder',
  label: 'Reminder',
  kind: 'select',
  options: REMINDER_OPTIONS,
};

/** The local hour from which the reminder of a calendar day counts back. */
const ALL_DAY_REMINDER_HOUR = 9;

export const FLOATING_TIME_FORMAT = 'YYYY-MM-DDTHH:mm';

/** Does not depend on the device's time zone. */
export interface ReminderTrigger {
  /** True for a local time in `FLOATING_TIME_FORMAT`, and false for an instant. */
  isFloating: boolean;
  timeText: string;
}

export function findReminderOption(
  value: FieldValue | undefined,
): ReminderOption | null {
  return REMINDER_OPTIONS.find(option => option === value) ?? null;
}

export function isWholeDayOffset(option: ReminderOption): boolean {
  const { unit } = REMINDER_OFFSETS[option];
  return unit === 'days' || unit === 'weeks';
}

export function createReminderTrigger(
  dateText: string,
  option: ReminderOption,
): ReminderTrigger {
  const { count, unit } = REMINDER_OFFSETS[option];
  const date = moment.utc(dateText).subtract(count, unit);
  const isFloating = isCalendarDay(dateText);
  return {
    isFloating,
    timeText: isFloating
      ? date.add(ALL_DAY_REMINDER_HOUR, 'hours').format(FLOATING_TIME_FORMAT)
      : date.toISOString(),
  };
}

/** Returns milliseconds since the epoch. A floating time is read in the device's time zone. */
export function getTriggerTime({ timeText }: ReminderTrigger): number {
  return moment(timeText).valueOf();
}
