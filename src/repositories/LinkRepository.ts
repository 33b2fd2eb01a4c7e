import type { Link } from '../models/records';
import {
  buildBaseRow,
  parseBaseRow,
  RecordRepository,
  type BaseRow,
} from './RecordRepository';

type LinkRow = BaseRow & { from_id: string; to_id: string; kind: string };

export class LinkRepository extends RecordRepository<Link, LinkRow> {
  protected readonly tableName = 'links';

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
