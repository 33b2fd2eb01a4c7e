import { createMemoryDocument } from '../../dev/node/MemoryDocumentPicker';
import { buildCsvTable } from '../../src/services/csv/buildCsvTable';
import type { CsvChoices } from '../../src/services/csv/CsvTable';
import { parseCsv } from '../../src/services/csv/parseCsv';
import { createImportPlan } from '../../src/services/import/createImportPlan';
import { ProgressTracker } from '../../src/services/import/ProgressTracker';

function createTracker() {
  return new ProgressTracker({ getTime: () => 0 }, {});
}

export function planFile(name: string, content: string | Uint8Array) {
  return createImportPlan(
    [createMemoryDocument(name, content)],
    createTracker(),
  );
}

export async function readCsv(text: string, choices: CsvChoices = {}) {
  const tracker = createTracker();
  const table = await buildCsvTable(
    await parseCsv(text, tracker, choices.delimiter),
    choices,
    tracker,
  );
  return {
    ...table,
    labels: table.columns.map(column => column.label),
    values: table.rows.map(row => row.values),
  };
}

/** Reads `cells` as the second column of a file. */
export async function readCsvColumn(cells: string[], choices?: CsvChoices) {
  const lines = ['Name\tValue', ...cells.map(cell => `Row\t${cell}`)];
  const { columns, rows, warnings } = await readCsv(lines.join('\n'), choices);
  return { ...columns[1], values: rows.map(row => row.values[1]), warnings };
}
