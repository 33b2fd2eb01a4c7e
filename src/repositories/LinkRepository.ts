import { DEPENDENCY_KIND } from '../models/links';
import type { Link } from '../models/records';
import {
  buildBaseRow,
  parseBaseRow,
  RecordRepository,
  type BaseRow,
} from './RecordRepository';

type LinkRow = BaseRow & { from_id: string; to_id: string; kind: string };

const IS_DEPENDENCY = `links.kind = '${DEPENDENCY_KIND}' AND links.deleted_at IS NULL`;

export class LinkRepository extends RecordRepository<Link, LinkRow> {
  protected readonly tableName = 'links';

  /** Omits deleted links and links to deleted objects. */
  async listOutgoingLinks(objectIds: readonly string[]): Promise<Link[]> {
    // The unary plus keeps the planner on the index of `from_id`.
    const rows = await this.sql.executeForKeys<LinkRow>(
      objectIds,
      keys =>
        `SELECT links.* FROM links CROSS JOIN objects ON objects.id = links.to_id
         WHERE links.from_id IN (${keys})
           AND links.deleted_at IS NULL AND objects.deleted_at IS NULL
         ORDER BY +links.id`,
    );
    return rows.map(row => this.parseRow(row));
  }

  /** Whether `fromId` depends on `toId`, directly or through other live objects. Links and bodies both count. */
  async hasDependencyPath(fromId: string, toId: string): Promise<boolean> {
    // UNION visits each object once, so the recursion also ends on a cycle that two devices made.
    const row = await this.sql.selectFirstRow(
      `WITH RECURSIVE reachable (id) AS (
         SELECT ?
         UNION
         SELECT objects.id FROM reachable
         CROSS JOIN objects ON objects.id IN (
           SELECT to_id FROM links WHERE from_id = reachable.id AND ${IS_DEPENDENCY}
           UNION ALL
           SELECT to_id FROM body_dependencies WHERE from_id = reachable.id)
         WHERE objects.deleted_at IS NULL
       )
       SELECT id FROM reachable WHERE id = ? LIMIT 1`,
      [fromId, toId],
    );
    return row !== null;
  }

  async hasDependencyFrom(objectIds: readonly string[]): Promise<boolean> {
    const rows = await this.sql.executeForKeys(
      objectIds,
      keys =>
        `SELECT id FROM links WHERE from_id IN (${keys}) AND ${IS_DEPENDENCY} LIMIT 1`,
    );
    return rows.length > 0;
  }

  /** The dependencies between live objects, newest first. */
  listLiveDependencies(): Promise<Link[]> {
    return this.selectRecords(
      `CROSS JOIN objects AS source ON source.id = links.from_id
       CROSS JOIN objects AS target ON target.id = links.to_id
       WHERE ${IS_DEPENDENCY} AND source.deleted_at IS NULL AND target.deleted_at IS NULL
       ORDER BY links.created_at DESC, links.id`,
    );
  }

  protected parseRow(row: LinkRow): Link {
    return {
      ...parseBaseRow(row),
      fromId: row.from_id,
      toId: row.to_id,
      kind: row.kind,
    };
  }

  protected buildRow(link: Link): LinkRow {
    return {
      ...buildBaseRow(link),
      from_id: link.fromId,
      to_id: link.toId,
      kind: link.kind,
    };
  }
}
