import moment from 'moment';
import type { SqlExecutor } from '../../database/SqlExecutor';
import { getObjectReminder } from '../../models/objectDates';
import type { ObjectHeader } from '../../models/records';
import { FLOATING_TIME_FORMAT, getTriggerTime } from '../../models/reminders';
import { ObjectRepository } from '../../repositories/ObjectRepository';
import { ReminderRepository } from '../../repositories/ReminderRepository';

export interface Reminder {
  object: ObjectHeader;
  /** The due date or start that the reminder announces. */
  dateText: string;
  /** Milliseconds since the epoch. */
  time: number;
}

function convertToReminders(headers: readonly ObjectHeader[]): Reminder[] {
  return headers.flatMap(object => {
    const reminder = getObjectReminder(object);
    if (reminder === null || object.deletedAt !== null) {
      return [];
    }
    const { dateText, trigger } = reminder;
    return { object, dateText, time: getTriggerTime(trigger) };
  });
}

/** Returns the `limit` nearest reminders after `currentTime`. */
export async function listUpcomingReminders(
  sql: SqlExecutor,
  currentTime: number,
  limit: number,
): Promise<Reminder[]> {
  const repository = new ReminderRepository(sql);
  const now = moment(currentTime);
  const timedHeaders = await repository.listHeadersAfter(
    { isFloating: false, timeText: now.toISOString() },
    limit,
  );
  const allDayHeaders = await repository.listHeadersAfter(
    { isFloating: true, timeText: now.format(FLOATING_TIME_FORMAT) },
    limit,
  );
  return convertToReminders([...timedHeaders, ...allDayHeaders])
    .sort((left, right) => left.time - right.time)
    .slice(0, limit);
}

export async function listRemindersOfObjects(
  sql: SqlExecutor,
  objectIds: readonly string[],
): Promise<Reminder[]> {
  return convertToReminders(
    await new ObjectRepository(sql).findHeadersByIds(objectIds),
  );
}
