import type { FieldValue } from '../../../models/fields';
import type { InlineLink } from '../../../models/inlineLinks';
import { MAX_TITLE_LENGTH } from '../../../models/limits';
import { createExcerpt, truncateText } from '../../../models/text';
import type { CsvChoices, CsvTable } from '../../csv/CsvTable';
import { LEADING_RECORD_COUNT, type CsvDocument } from '../../csv/parseCsv';
import { assertColumnCount } from '../../tables/columnWrites';
import type { ImportFile, PlannedTable, TablePreview } from '../ImportPlan';
import { parseCellReferences } from '../notion/notionCells';
import { findNotionId, getFileTitle } from '../notion/notionNames';
import type { RowPageIndex } from '../notion/RowPageIndex';
import type { ProgressTracker } from '../ProgressTracker';
import { buildSourceTable, readCsvDocument } from './readTableFile';

const PREVIEW_ROW_COUNT = 5;

/** A link or an image has no id yet, so it shows as its name. */
function listFirstRows({ columns, rows }: CsvTable): FieldValue[][] {
  return rows.slice(0, PREVIEW_ROW_COUNT).map(({ cells, values }) =>
    columns.map(({ kind }, index) => {
      const names = parseCellReferences(cells[index], kind).map(
        ({ link }) => link.label,
      );
      const value = names.length > 0 ? names.join(', ') : values[index];
      return typeof value === 'string' ? createExcerpt(value) : value;
    }),
  );
}

function createPreview(
  { delimiter, records }: CsvDocument,
  table: CsvTable,
): TablePreview {
  const { headerLine, columns, rows, warnings } = table;
  return {
    delimiter,
    headerLine,
    leadingLines: records
      .slice(0, LEADING_RECORD_COUNT)
      .map(({ line, cells }) => ({
        line,
        value: createExcerpt(cells.filter(cell => cell !== '').join(', ')),
      }))
      .filter(({ value }) => value !== ''),
    columns,
    firstRows: listFirstRows(table),
    rowCount: rows.length,
    warnings,
  };
}

function listImageLinks({ columns, rows }: CsvTable): InlineLink[] {
  return columns
    .flatMap(({ kind }, index) =>
      kind === 'image'
        ? rows.flatMap(({ cells }) => parseCellReferences(cells[index], kind))
        : [],
    )
    .map(reference => reference.link);
}

/** Throws a `UserFacingError` when the file cannot become a table. */
export async function planTableFile(
  file: ImportFile,
  rowPageIndex: RowPageIndex,
  languageTag: string,
  tracker: ProgressTracker,
): Promise<{ table: PlannedTable; imageLinks: InlineLink[] }> {
  const isFromNotion = findNotionId(file.path) !== null;
  const choices: CsvChoices = isFromNotion ? { delimiter: ',' } : {};
  const document = await readCsvDocument(file, choices.delimiter, tracker);
  let notionTitleIndex: number | null = null;
  if (isFromNotion) {
    assertColumnCount(document.records[0].cells.length);
    notionTitleIndex = rowPageIndex.findTitleIndex(file.path, document.records);
  }
  const source = { file, choices, languageTag, notionTitleIndex };
  const content = await buildSourceTable(document, source, tracker);
  return {
    table: {
      ...source,
      title: truncateText(getFileTitle(file.path), MAX_TITLE_LENGTH),
      rowPages:
        notionTitleIndex === null
          ? []
          : await rowPageIndex.joinRows(
              file.path,
              document.records,
              notionTitleIndex,
              tracker,
            ),
      viewPaths: [],
      preview: createPreview(document, content),
    },
    imageLinks: listImageLinks(content),
  };
}

export async function readTablePreview(
  table: PlannedTable,
  tracker: ProgressTracker,
): Promise<TablePreview> {
  const document = await readCsvDocument(
    table.file,
    table.choices.delimiter,
    tracker,
  );
  return createPreview(
    document,
    await buildSourceTable(document, table, tracker),
  );
}
