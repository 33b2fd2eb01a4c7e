import { createLimitClause, createPlaceholders } from '../database/SqlExecutor';
import type { RelationCounts } from '../models/graph';
import type { Relation, RelationDirection } from '../models/links';
import { Repository } from './Repository';

interface RelationRow {
  id: string;
  title: string;
  type_id: string;
  universe_id: string;
  container_id: string | null;
  origin: Relation['origin'];
  name: string;
  universe_name: string | null;
}

interface SubjectRelationRow extends RelationRow {
  subject_id: string;
  direction: RelationDirection;
}

/** A relation as the object with `subjectId` lists it. */
export interface SubjectRelation extends Relation {
  subjectId: string;
}

const DIRECTIONS: RelationDirection[] = ['outgoing', 'incoming'];

// In both statements, parameter 1 is the id of the object whose relations are read.
const SELECT_RELATIONS: Record<RelationDirection, string> = {
  outgoing: `
    SELECT target.row_id AS other_row_id, 'link' AS origin, links.kind AS name
    FROM links CROSS JOIN objects AS target ON target.id = links.to_id
    WHERE links.from_id = ?1 AND links.deleted_at IS NULL
    UNION ALL
    SELECT target.row_id, origin, field_key
    FROM objects AS source
    CROSS JOIN object_references ON object_row_id = source.row_id
    CROSS JOIN objects AS target ON target.id = target_id
    WHERE source.id = ?1 AND origin != 'container'`,
  incoming: `
    SELECT source.row_id AS other_row_id, 'link' AS origin, links.kind AS name
    FROM links CROSS JOIN objects AS source ON source.id = links.from_id
    WHERE links.to_id = ?1 AND links.deleted_at IS NULL
    UNION ALL
    SELECT object_row_id, origin, field_key FROM object_references WHERE target_id = ?1
    UNION ALL
    SELECT container.row_id, 'container', ''
    FROM objects AS member CROSS JOIN objects AS container ON container.id = member.container_id
    WHERE member.id = ?1 AND NOT EXISTS (
      SELECT 1 FROM object_references
      WHERE object_row_id = container.row_id AND target_id = ?1 AND origin != 'field')`,
};

/** A correlated subquery passes a column of its outer query as `objectIdSql`. */
export function buildLiveRelationsSource(
  direction: RelationDirection,
  objectIdSql: string = '?1',
): string {
  const select = SELECT_RELATIONS[direction].replaceAll('?1', objectIdSql);
  return `(${select}) AS relations
    CROSS JOIN objects ON objects.row_id = relations.other_row_id AND objects.deleted_at IS NULL`;
}

const RELATION_COLUMNS = `objects.id, objects.title, objects.type_id, objects.universe_id,
  objects.container_id, relations.origin AS origin, relations.name AS name,
  universes.name AS universe_name`;

/** Orders links before mentions, and each by the other object's title. */
function buildOrderedSource(
  direction: RelationDirection,
  objectIdSql: string,
): string {
  return `${buildLiveRelationsSource(direction, objectIdSql)}
    LEFT JOIN universes ON universes.id = objects.universe_id
    ORDER BY relations.origin != 'link', objects.title_sort_key, objects.row_id, relations.name`;
}

const PAGE_SQL_BY_DIRECTION = Object.fromEntries(
  DIRECTIONS.map(direction => [
    direction,
    `SELECT ${RELATION_COLUMNS} FROM ${buildOrderedSource(direction, '?1')}
     ${createLimitClause('?2')} OFFSET ?3`,
  ]),
);

function parseRelationRow(
  row: RelationRow,
  direction: RelationDirection,
): Relation {
  return {
    id: `${row.id}/${row.origin}/${row.name}`,
    direction,
    origin: row.origin,
    name: row.name,
    object: {
      id: row.id,
      title: row.title,
      typeId: row.type_id,
      universeId: row.universe_id,
      containerId: row.container_id,
    },
    universeName: row.universe_name,
  };
}

/** Reads links and mentions together. A relation to a deleted or missing object is omitted. */
export class RelationRepository extends Repository {
  async listRelations(
    objectId: string,
    direction: RelationDirection,
    limit: number,
    offset: number,
  ): Promise<Relation[]> {
    const rows = await this.sql.selectRows<RelationRow>(
      PAGE_SQL_BY_DIRECTION[direction],
      [objectId, limit, offset],
    );
    return rows.map(row => parseRelationRow(row, direction));
  }

  /**
   * Reads up to `limit` relations per object and direction in one statement.
   * SQLite's limit of 500 compound terms allows at most 250 `objectIds`.
   */
  async listFirstRelations(
    objectIds: readonly string[],
    limit: number,
  ): Promise<SubjectRelation[]> {
    if (objectIds.length === 0) {
      return [];
    }
    const selects = objectIds.flatMap((_, index) =>
      DIRECTIONS.map(direction => {
        const objectIdSql = `?${index + 2}`;
        return `SELECT * FROM (
          SELECT ${RELATION_COLUMNS}, objects.title_sort_key, objects.row_id,
            ${objectIdSql} AS subject_id, '${direction}' AS direction
          FROM ${buildOrderedSource(direction, objectIdSql)}
          ${createLimitClause('?1')})`;
      }),
    );
    const rows = await this.sql.selectRows<SubjectRelationRow>(
      `SELECT * FROM (${selects.join(' UNION ALL ')})
       ORDER BY origin != 'link', title_sort_key, row_id, name, direction DESC, subject_id`,
      [limit, ...objectIds],
    );
    return rows.map(row => ({
      ...parseRelationRow(row, row.direction),
      subjectId: row.subject_id,
    }));
  }

  async countRelationsByObject(
    objectIds: readonly string[],
  ): Promise<Map<string, RelationCounts>> {
    const columns = DIRECTIONS.map(direction => {
      const source = buildLiveRelationsSource(direction, 'subject.id');
      return `(SELECT count(*) FROM ${source}) AS ${direction}`;
    });
    const rows = await this.sql.selectRows<RelationCounts & { id: string }>(
      `SELECT subject.id AS id, ${columns.join(', ')} FROM objects AS subject
       WHERE subject.id IN (${createPlaceholders(objectIds.length)})`,
      objectIds,
    );
    return new Map(rows.map(({ id, ...counts }) => [id, counts]));
  }

  async countRelations(
    objectId: string,
    direction: RelationDirection,
  ): Promise<number> {
    const [row] = await this.sql.selectRows<{ total: number }>(
      `SELECT count(*) AS total FROM ${buildLiveRelationsSource(direction)}`,
      [objectId],
    );
    return row.total;
  }
}
