import { joinWithAnd } from './fieldSql';
import type { RelationField } from './resolvedQuery';

/** A table, with the alias `edge`, whose rows join `objects` to `related`. */
interface Relation {
  table: string;
  joinTerms: string[];
}

export const RELATIONS: Record<RelationField['label'], Relation[]> = {
  linksTo: [
    {
      table: 'links',
      joinTerms: [
        'edge.from_id = objects.id',
        'edge.to_id = related.id',
        'edge.deleted_at IS NULL',
      ],
    },
    {
      table: 'object_references',
      joinTerms: [
        'edge.object_row_id = objects.row_id',
        'edge.target_id = related.id',
      ],
    },
  ],
  linkedFrom: [
    {
      table: 'links',
      joinTerms: [
        'edge.to_id = objects.id',
        'edge.from_id = related.id',
        'edge.deleted_at IS NULL',
      ],
    },
    {
      table: 'object_references',
      joinTerms: [
        'edge.target_id = objects.id',
        'edge.object_row_id = related.row_id',
      ],
    },
  ],
  table: [
    {
      table: 'objects',
      joinTerms: [
        'edge.row_id = objects.row_id',
        'edge.container_id = related.id',
      ],
    },
  ],
};

export const RELATED_TITLE = 'related.title_sort_key';

/** Each SELECT returns titles of the current object's live relations, and ends in its WHERE clause. */
export function compileRelatedTitles(field: RelationField): string[] {
  return RELATIONS[field.label].map(
    ({ table, joinTerms }) =>
      `SELECT ${RELATED_TITLE} FROM ${table} AS edge CROSS JOIN objects AS related
       WHERE ${joinWithAnd(joinTerms)} AND related.deleted_at IS NULL`,
  );
}
