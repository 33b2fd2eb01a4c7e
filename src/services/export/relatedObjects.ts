import type { SqlExecutor } from '../../database/SqlExecutor';
import { i18n } from '../../i18n';
import { indexById } from '../../models/arrays';
import { convertToLocalDate } from '../../models/dates';
import { getDateText } from '../../models/eventRange';
import type { DataObject, ObjectHeader } from '../../models/records';
import { ContainerRepository } from '../../repositories/ContainerRepository';
import { ObjectRepository } from '../../repositories/ObjectRepository';

export type HeadersById = ReadonlyMap<string, ObjectHeader>;

export function getDisplayTitle({ title }: { title: string }): string {
  return title || i18n.t('objects.untitled');
}

export async function readLiveHeaders(
  sql: SqlExecutor,
  objectIds: readonly string[],
): Promise<HeadersById> {
  const headers = await new ObjectRepository(sql).findHeadersByIds([
    ...new Set(objectIds),
  ]);
  return indexById(headers.filter(header => header.deletedAt === null));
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
