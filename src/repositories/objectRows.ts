import type { DataObject, ObjectHeader } from '../models/records';
import type { BaseRow } from './RecordRepository';

type AttributeRow = BaseRow & {
  row_id: number;
  universe_id: string;
  type_id: string;
  container_id: string | null;
  is_pinned: number;
  title: string;
  fields: string;
};

export type ObjectHeaderRow = AttributeRow & {
  summary: string;
  member_count: number | null;
};
export type ObjectRow = AttributeRow & { body: string };

const ATTRIBUTE_COLUMNS = `objects.row_id, objects.id, objects.created_at, objects.updated_at,
  objects.deleted_at, objects.universe_id, objects.type_id, objects.container_id,
  objects.is_pinned, objects.title, objects.fields`;

// These bodies keep the ids of deleted members, so their stored summaries cannot hold a count.
// For an IN list, SQLite would build a temporary index on each run of the statement.
const HAS_MEMBERS = ['board', 'grid', 'hierarchy', 'list']
  .map(typeId => `objects.type_id = '${typeId}'`)
  .join(' OR ');

const MEMBER_COUNT = `CASE WHEN ${HAS_MEMBERS} THEN (
  SELECT count(*) FROM object_references AS membership
  CROSS JOIN objects AS live_member ON live_member.id = membership.target_id
  WHERE membership.object_row_id = objects.row_id AND membership.origin = 'container'
    AND live_member.deleted_at IS NULL) END`;

export const OBJECT_HEADER_COLUMNS = `${ATTRIBUTE_COLUMNS}, objects.summary, ${MEMBER_COUNT} AS member_count`;

export const SELECT_OBJECTS = `SELECT ${ATTRIBUTE_COLUMNS}, object_bodies.body
  FROM objects CROSS JOIN object_bodies ON object_bodies.object_row_id = objects.row_id`;

function parseAttributeRow(row: AttributeRow): Omit<DataObject, 'body'> {
  return {
    id: row.id,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
    deletedAt: row.deleted_at,
    universeId: row.universe_id,
    typeId: row.type_id,
    containerId: row.container_id,
    isPinned: row.is_pinned === 1,
    title: row.title,
    fields: JSON.parse(row.fields),
  };
}

export function parseObjectHeaderRow(row: ObjectHeaderRow): ObjectHeader {
  const summary: ObjectHeader['summary'] = JSON.parse(row.summary);
  if (row.member_count !== null) {
    summary.itemCount = row.member_count;
  }
  return Object.assign(parseAttributeRow(row), { summary });
}

export function parseObjectRow(row: ObjectRow): DataObject {
  return Object.assign(parseAttributeRow(row), { body: JSON.parse(row.body) });
}
