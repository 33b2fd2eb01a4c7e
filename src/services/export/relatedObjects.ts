import type { SqlExecutor } from '../../database/SqlExecutor';
import { i18n } from '../../i18n';
import { convertToLocalDate } from '../../models/dates';
import { getDateText } from '../../models/eventRange';
import type { DataObject, ObjectHeader } from '../../models/records';
import { ContainerRepository } from '../../repositories/ContainerRepository';

export type HeadersById = ReadonlyMap<string, ObjectHeader>;

export function getDisplayTitle({ title }: { title: string }): string {
  return title || i18n.t('objects.untitled');
}

function getStartTime({ fields }: DataObject): number {
  const start = getDateText(fields.start);
  return start === null
    ? Number.MAX_SAFE_INTEGER
    : convertToLocalDate(start).getTime();
}

/** The earliest first. Events without a start come last. */
export async function listCalendarEvents(
  sql: SqlExecutor,
  calendarId: string,
): Promise<DataObject[]> {
  const events = await new ContainerRepository(sql).listContainedObjects(
    calendarId,
  );
  return events
    .map(event => ({ event, startTime: getStartTime(event) }))
    .sort((left, right) => left.startTime - right.startTime)
    .map(({ event }) => event);
}
