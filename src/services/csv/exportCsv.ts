import type { SqlExecutor } from '../../database/SqlExecutor';
import { isLinkValue, listScalarValues } from '../../models/fields';
import { getTitlesById } from '../../models/records';
import { ObjectRepository } from '../../repositories/ObjectRepository';
import { omitError } from '../tables/cellValues';
import { readTable } from '../tables/readTable';
import { formatCsv, type CsvContent } from './formatCsv';

/** Formats `content` with the current titles of the objects that it links to. */
export async function exportCsv(
  sql: SqlExecutor,
  content: CsvContent,
): Promise<string> {
  const targetIds = content.rows
    .flatMap(values => values.flatMap(listScalarValues).filter(isLinkValue))
    .map(link => link.objectId);
  const targetsById = await new ObjectRepository(sql).readLiveHeadersById(
    targetIds,
  );
  return formatCsv(content, getTitlesById(targetsById));
}

/** Writes every row, whatever the table's filters. A formula cell holds its result on `today`. */
export async function exportTableCsv(
  sql: SqlExecutor,
  tableId: string,
  today: string,
): Promise<string> {
  const { columns, rows } = await readTable(sql, tableId, today);
  return exportCsv(sql, {
    labels: columns.map(column => column.label),
    kinds: columns.map(column => column.kind),
    rows: rows.map(row => row.cells.map(omitError)),
  });
}
