import { ROW_TYPE_ID } from '../models/objectTypes/table';
import type { StoredHeader } from './ObjectRepository';
import {
  OBJECT_HEADER_COLUMNS,
  parseObjectHeaderRow,
  type ObjectHeaderRow,
} from './objectRows';
import { Repository } from './Repository';

export const ROW_PAGE_SIZE = 500;

const FROM_ROWS = `FROM objects INDEXED BY objects_by_container
  WHERE container_id = ? AND type_id = '${ROW_TYPE_ID}'`;

/** Reads the rows of one table in storage order, which is not the order that the table shows. */
export class TableRowRepository extends Repository {
  async listLiveIds(tableId: string): Promise<string[]> {
    const rows = await this.sql.selectRows<{ id: string }>(
      `SELECT id ${FROM_ROWS} AND deleted_at IS NULL`,
      [tableId],
    );
    return rows.map(row => row.id);
  }

  /** Includes rows that are in Trash. */
  async listIdsWithValue(tableId: string, columnId: string): Promise<string[]> {
    const rows = await this.sql.selectRows<{ id: string }>(
      `SELECT id ${FROM_ROWS} AND instr(fields, ?) > 0`,
      [tableId, `${JSON.stringify(columnId)}:`],
    );
    return rows.map(row => row.id);
  }

  async listLivePage(
    tableId: string,
    previousRow?: StoredHeader,
  ): Promise<StoredHeader[]> {
    const rows = await this.sql.selectRows<ObjectHeaderRow>(
      `SELECT ${OBJECT_HEADER_COLUMNS} ${FROM_ROWS} AND deleted_at IS NULL AND row_id > ?
       ORDER BY row_id LIMIT ${ROW_PAGE_SIZE}`,
      [tableId, previousRow?.rowId ?? 0],
    );
    return rows.map(row => ({
      rowId: row.row_id,
      header: parseObjectHeaderRow(row),
    }));
  }

  /** Holds one page of rows in memory at a time. */
  async visitLiveRows(
    tableId: string,
    visitPage: (rows: StoredHeader[]) => Promise<void> | void,
  ): Promise<void> {
    let page: StoredHeader[] = [];
    do {
      page = await this.listLivePage(tableId, page.at(-1));
      await visitPage(page);
    } while (page.length === ROW_PAGE_SIZE);
  }
}
