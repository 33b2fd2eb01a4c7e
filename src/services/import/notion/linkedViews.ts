import type { PlannedTable } from '../ImportPlan';
import type { ProgressTracker } from '../ProgressTracker';
import { readCsvDocument } from '../tables/readTableFile';
import { parseCellReferences } from './notionCells';
import { ALL_ROWS_SUFFIX } from './notionNames';

/** Notion exports neither a file of all rows nor row pages for a linked view. */
function isDatabase({ file, rowPages }: PlannedTable): boolean {
  return (
    file.path.endsWith(ALL_ROWS_SUFFIX) || rowPages.some(page => page !== null)
  );
}

function hasAllColumns(database: PlannedTable, view: PlannedTable): boolean {
  const labels = database.preview.columns.map(column => column.label);
  return view.preview.columns.every(({ label }) => labels.includes(label));
}

/** Paths are relative to each file, so only the names in them are comparable. */
function removePaths(cell: string): string {
  const names = [
    ...parseCellReferences(cell, 'link'),
    ...parseCellReferences(cell, 'image'),
  ].map(({ link }) => link.label);
  return names.join() || cell;
}

/** Identifies each cell by its row's title, its column's label and its text. */
async function listCellKeys(
  { file, notionTitleIndex }: PlannedTable,
  tracker: ProgressTracker,
): Promise<string[]> {
  const [header, ...rows] = (await readCsvDocument(file, ',', tracker)).records;
  return rows.flatMap(({ cells }) =>
    cells.map((cell, index) =>
      [
        cells[notionTitleIndex ?? 0],
        header.cells[index],
        removePaths(cell),
      ].join('\n'),
    ),
  );
}

/**
 * Notion exports a linked view as a copy of some of a database's rows. This omits each
 * table whose cells are all in a database, and adds its path to that database's `viewPaths`.
 */
export async function mergeLinkedViews(
  tables: readonly PlannedTable[],
  tracker: ProgressTracker,
): Promise<PlannedTable[]> {
  const notionTables = tables.filter(
    table => table.notionTitleIndex !== null && table.preview.rowCount > 0,
  );
  const candidates = notionTables.filter(table => !isDatabase(table));
  const databasesByView = new Map<PlannedTable, PlannedTable>();
  for (const database of notionTables.filter(isDatabase)) {
    const views = candidates.filter(view => hasAllColumns(database, view));
    const databaseKeys = new Set(
      views.length > 0 ? await listCellKeys(database, tracker) : [],
    );
    for (const view of views) {
      const viewKeys = await listCellKeys(view, tracker);
      if (viewKeys.every(key => databaseKeys.has(key))) {
        databasesByView.set(view, database);
      }
    }
  }
  return tables
    .filter(table => !databasesByView.has(table))
    .map(table => ({
      ...table,
      viewPaths: candidates
        .filter(view => databasesByView.get(view) === table)
        .map(view => view.file.path),
    }));
}
