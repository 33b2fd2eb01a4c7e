import { UserFacingError } from '../../../models/errors';
import { moveItem } from '../../../models/moveItem';
import { buildCsvTable } from '../../csv/buildCsvTable';
import type { CsvTable } from '../../csv/CsvTable';
import type { Delimiter } from '../../csv/detectDelimiter';
import { parseCsv, type CsvDocument } from '../../csv/parseCsv';
import { decodeExactText } from '../decodeText';
import type { ImportFile, TableSource } from '../ImportPlan';
import { splitDateRanges } from '../notion/dateRanges';
import { inferReferenceKind } from '../notion/notionCells';
import type { ProgressTracker } from '../ProgressTracker';
import { MAX_ARCHIVE_BYTES } from '../zip/listZipFiles';

/** Throws a `UserFacingError` unless the file has at least one record. */
export async function readCsvDocument(
  file: ImportFile,
  delimiter: Delimiter | undefined,
  tracker: ProgressTracker,
): Promise<CsvDocument> {
  if (file.size > MAX_ARCHIVE_BYTES) {
    throw new UserFacingError(
      `CSV file is too large: size=${file.size}`,
      'fileImport.reasons.tableTooLarge',
    );
  }
  const text = decodeExactText(
    await file.readBytes(),
    'fileImport.reasons.tableNotUtf8',
  );
  const document = await parseCsv(text, tracker, delimiter);
  if (document.records.length === 0) {
    throw new UserFacingError(
      `CSV file has no records: size=${file.size}`,
      'fileImport.reasons.emptyTable',
    );
  }
  return document;
}

/** For a Notion database, this puts the title column first and finds date ranges, lists, links and images. */
export function buildSourceTable(
  document: CsvDocument,
  { choices, languageTag, notionTitleIndex }: TableSource,
  tracker: ProgressTracker,
): Promise<CsvTable> {
  if (notionTitleIndex === null) {
    return buildCsvTable(document, { ...choices, languageTag }, tracker);
  }
  const records = splitDateRanges(
    document.records.map(record =>
      record.cells.length > notionTitleIndex
        ? { ...record, cells: moveItem(record.cells, notionTitleIndex, 0) }
        : record,
    ),
  );
  const [header, ...rows] = records;
  const kinds = header.cells.map(
    (_, index) =>
      choices.kinds?.[index] ??
      inferReferenceKind(rows.map(({ cells }) => cells[index] ?? '')),
  );
  return buildCsvTable(
    { ...document, records, isAppExport: false },
    {
      ...choices,
      headerLine: header.line,
      kinds,
      languageTag,
      mayHaveNonDataRows: false,
      mayHaveOptionLists: true,
    },
    tracker,
  );
}
