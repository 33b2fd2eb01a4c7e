import type { SqlExecutor } from '../../database/SqlExecutor';
import { i18n } from '../../i18n';
import type { fileExport } from '../../i18n/en/fileExport';
import { MILLISECONDS_PER_HOUR } from '../../models/durations';
import type { FieldValue } from '../../models/fields';
import {
  getBodyDefinition,
  isBuiltInTypeId,
  type BuiltInTypeId,
} from '../../models/objectTypes';
import { listColumns, type BoardBody } from '../../models/objectTypes/board';
import {
  listOrderedItems,
  type ChecklistBody,
} from '../../models/objectTypes/checklist';
import type { KeyValueBody } from '../../models/objectTypes/keyValue';
import type { ListBody } from '../../models/objectTypes/list';
import type { MapBody } from '../../models/objectTypes/map';
import {
  isEntryVisible,
  listOrderedEntries,
  type TimelineBody,
} from '../../models/objectTypes/timeline';
import {
  sortNewestFirst,
  type TimelogBody,
} from '../../models/objectTypes/timelog';
import { buildLiveOutline, type HierarchyBody } from '../../models/outline';
import type { DataObject } from '../../models/records';
import { ObjectRepository } from '../../repositories/ObjectRepository';
import { resolvePins } from '../places/pins';
import type { LabeledValue, ObjectAttributes } from './FieldReader';
import { listCalendarEvents, type HeadersById } from './relatedObjects';

const HOUR_DECIMAL_COUNT = 4;

type ColumnName = keyof typeof fileExport.columns;

export interface CsvRow {
  /** The row starts with this object's title and fields. */
  object?: ObjectAttributes;
  cells: Partial<Record<ColumnName, FieldValue>>;
}

interface RowSource {
  listRows(
    object: DataObject,
    members: HeadersById,
    sql: SqlExecutor,
  ): CsvRow[] | Promise<CsvRow[]>;
}

export function labelCells(cells: CsvRow['cells']): LabeledValue[] {
  return Object.entries(cells).map(([name, value]) => [
    i18n.t(`fileExport.columns.${name as ColumnName}`),
    value,
  ]);
}

function listMemberRows(
  memberIds: readonly string[],
  members: HeadersById,
  cells: CsvRow['cells'] = {},
): CsvRow[] {
  return memberIds
    .flatMap(id => members.get(id) ?? [])
    .map(object => ({ object, cells }));
}

function createObjectRow(object: DataObject, members: HeadersById): CsvRow {
  const titlesById = new Map(
    [...members].map(([id, { title }]) => [id, title]),
  );
  const text = getBodyDefinition(object.typeId).convertToMarkdown(
    object.body,
    titlesById,
  );
  return { object, cells: { text } };
}

/** The types that consist of rows. An object of any other type is one row. */
const ROW_SOURCES: Partial<Record<BuiltInTypeId, RowSource>> = {
  checklist: {
    listRows: ({ body }: DataObject<ChecklistBody>) =>
      listOrderedItems(body)
        .filter(({ text }) => text !== '')
        .map(({ text, done }) => ({ cells: { item: text, done } })),
  },
  list: {
    listRows: ({ body }: DataObject<ListBody>, members) =>
      listMemberRows(body.itemIds, members),
  },
  board: {
    listRows: ({ body }: DataObject<BoardBody>, members) =>
      listColumns(body).flatMap(({ name, cardIds }) =>
        listMemberRows(cardIds, members, { column: name }),
      ),
  },
  keyvalue: {
    listRows: ({ body }: DataObject<KeyValueBody>) =>
      body.pairs.map(({ key, value }) => ({ cells: { key, value } })),
  },
  hierarchy: {
    listRows: ({ body }: DataObject<HierarchyBody>, members) =>
      buildLiveOutline(body, members).flatMap(({ id, depth, kind }) =>
        listMemberRows([id], members, {
          level: depth + 1,
          relation: depth === 0 ? null : kind,
        }),
      ),
  },
  calendar: {
    listRows: async ({ id }, members, sql) =>
      (await listCalendarEvents(sql, id)).map(event =>
        createObjectRow(event, members),
      ),
  },
  timeline: {
    listRows: ({ body }: DataObject<TimelineBody>, members) =>
      listOrderedEntries(body)
        .filter(entry => isEntryVisible(entry, members))
        .map(({ title, date, text, objectId }) => ({
          cells: {
            title,
            date,
            text,
            object: objectId === null ? null : { objectId },
          },
        })),
  },
  timelog: {
    listRows: ({ body }: DataObject<TimelogBody>) =>
      sortNewestFirst(body.sessions).map(({ start, end, text = '' }) => ({
        cells: {
          start: new Date(start).toISOString(),
          end: end === undefined ? null : new Date(end).toISOString(),
          hours:
            end === undefined
              ? null
              : Number(
                  ((end - start) / MILLISECONDS_PER_HOUR).toFixed(
                    HOUR_DECIMAL_COUNT,
                  ),
                ),
          text,
        },
      })),
  },
  map: {
    listRows: ({ body }: DataObject<MapBody>, members) =>
      resolvePins(body, members).map(({ label, lat, lon }) => ({
        cells: { title: label, lat, lon },
      })),
  },
};

export async function listCsvRows(
  sql: SqlExecutor,
  object: DataObject,
): Promise<CsvRow[]> {
  const { typeId, body } = object;
  const members = await new ObjectRepository(sql).readLiveHeadersById(
    getBodyDefinition(typeId).getReferencedIds?.(body) ?? [],
  );
  const source = isBuiltInTypeId(typeId) ? ROW_SOURCES[typeId] : undefined;
  return (
    source?.listRows(object, members, sql) ?? [createObjectRow(object, members)]
  );
}
