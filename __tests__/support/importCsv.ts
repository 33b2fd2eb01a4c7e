import { createMemoryDocument } from '../../dev/node/MemoryDocumentPicker';
import { buildCsvTable } from '../../src/services/csv/buildCsvTable';
import type { CsvSettings } from '../../src/services/csv/CsvTable';
import { parseCsv } from '../../src/services/csv/parseCsv';
import { createImportPlan } from '../../src/services/import/createImportPlan';
import { listDocumentFiles } from '../../src/services/import/listDocumentFiles';
import { ProgressTracker } from '../../src/services/import/ProgressTracker';

function createTracker() {
  return new ProgressTracker({ getTime: () => 0 }, {});
}

export async function planFile(name: string, content: string | Uint8Array) {
  return createImportPlan(
    await listDocumentFiles([createMemoryDocument(name, content)]),
    'en-GB',
    createTracker(),
  );
}

export async function readCsv(
  text: string,
  settings: Partial<CsvSettings> = {},
) {
  const tracker = createTracker();
  const table = await buildCsvTable(
    await parseCsv(text, tracker, settings.delimiter),
    { languageTag: 'en-GB', ...settings },
    tracker,
  );
  return {
    ...table,
    labels: table.columns.map(column => column.label),
    values: table.rows.map(row => row.values),
  };
}

/** Reads `cells` as the second column of a file. */
export async function readCsvColumn(
  cells: string[],
  settings?: Partial<CsvSettings>,
) {
  const lines = ['Name\tValue', ...cells.map(cell => `Row\t${cell}`)];
  const { columns, rows, warnings } = await readCsv(lines.join('\n'), settings);
  return { ...columns[1], values: rows.map(row => row.values[1]), warnings };
}
