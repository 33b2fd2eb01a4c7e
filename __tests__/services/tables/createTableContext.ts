import { listAllMatches } from '../../../dev/shared/listAllMatches';
import type { Entitlement } from '../../../src/models/limits';
import type { TableWriteContext } from '../../../src/services/tables/columnWrites';
import type { NewTableInput } from '../../../src/services/tables/createTable';
import { getLiveTable } from '../../../src/services/tables/tableRecords';
import { createTestContext } from '../../support/createTestContext';

export const NUMBER_SYMBOLS = { decimalMark: '.', groupMark: ',' };

const INVOICE_COLUMNS = [
  { label: 'Job' },
  { label: 'Hours', kind: 'number' },
  { label: 'Rate', kind: 'number' },
  { label: 'Amount', kind: 'formula', formula: 'Hours * Rate' },
] as const;

const INVOICE_ROWS = [
  ['Logo', 24, 80],
  ['Site', 32, 80],
  ['Tags', 9, 90],
];

/** A test context with one table, "Invoices". */
export async function createTableContext(
  {
    columns = INVOICE_COLUMNS,
    rows = INVOICE_ROWS,
  }: Partial<NewTableInput> = {},
  entitlement: Entitlement = 'free',
) {
  const context = await createTestContext({ entitlement });
  const { dataStore, tableService, queryService, universe } = context;
  const table = await tableService.createTable({
    universeId: universe.id,
    title: 'Invoices',
    columns,
    rows,
  });
  const tableId = table.id;

  async function readCells(id = tableId) {
    return (await tableService.readTable(id)).rows.map(row => row.cells);
  }

  return {
    ...context,
    table,
    tableId,
    rowIds: table.body.rowIds,
    columnIds: Object.fromEntries(
      table.body.columns.map(({ label, id }) => [label, id]),
    ),
    readCells,
    readColumn: async (index: number) =>
      (await readCells()).map(cells => cells[index]),
    readStoredTable: () => dataStore.runRead(sql => getLiveTable(sql, tableId)),
    changeTable: (
      operation: (writeContext: TableWriteContext) => Promise<unknown>,
    ) =>
      dataStore.runWrite(transaction =>
        operation({ transaction, tableId, numberSymbols: NUMBER_SYMBOLS }),
      ),
    queryTitles: async (text: string) =>
      (await listAllMatches(queryService, { text, universeId: null })).map(
        header => header.title,
      ),
  };
}
