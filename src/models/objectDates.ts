import { getFieldRules } from './objectTypes';
import type { DataObject } from './records';
import {
  createReminderTrigger,
  findReminderOption,
  type ReminderTrigger,
} from './reminders';

type DatedObject = Pick<DataObject, 'typeId' | 'containerId' | 'fields'>;

/** Milliseconds since the epoch. A calendar day counts as its midnight in UTC. */
export interface IndexedRange {
  containerId: string;
  startTime: number;
  endTime: number;
}

export interface ObjectReminder {
  /** The due date or start that the reminder announces. */
  dateText: string;
  trigger: ReminderTrigger;
}

export function getIndexedRange({
  typeId,
  containerId,
  fields,
}: DatedObject): IndexedRange | null {
  const range = getFieldRules(typeId).getDateRange?.(fields);
  if (!range || containerId === null) {
    return null;
  }
  const startTime = Date.parse(range.start);
  const endTime = Math.max(startTime, Date.parse(range.end));
  return { containerId, startTime, endTime };
}

export function getObjectReminder({
  typeId,
  fields,
}: DatedObject): ObjectReminder | null {
  const option = findReminderOption(fields.reminder);
  const dateText = option && getFieldRules(typeId).getReminderDate?.(fields);
  return option && dateText
    ? { dateText, trigger: createReminderTrigger(dateText, option) }
    : null;
}
