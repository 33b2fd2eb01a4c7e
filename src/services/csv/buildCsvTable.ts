import { i18n } from '../../i18n';
import type { FieldKind, FieldValue } from '../../models/fields';
import { isJsonEqual } from '../../models/json';
import { removeNulCharacters, truncateText } from '../../models/text';
import { MAX_DERIVED_OPTION_COUNT } from '../fields/changeFields';
import { createUniqueName, MAX_NAME_LENGTH } from '../fields/validateName';
import type { ProgressTracker } from '../import/ProgressTracker';
import { assertColumnCount } from '../tables/columnWrites';
import { assertRowCount } from '../tables/rowWrites';
import { analyzeColumn, inferValueColumn } from './analyzeColumn';
import type { Convention } from './CellReadings';
import {
  convertCells,
  findQuestion,
  getNumberFormat,
  listColumnWarnings,
  listEvidentConventions,
  listOptions,
  type SourceColumn,
} from './convertColumn';
import { createWarnings, type CsvSettings, type CsvTable } from './CsvTable';
import { findHeaderLine } from './findHeaderLine';
import type { CsvDocument, CsvRecord } from './parseCsv';
import {
  getRecordLocation,
  listRecordWarnings,
  listTitleWarnings,
} from './recordWarnings';
import {
  hasOptionLists,
  hasRepeatedOptions,
  splitOptionList,
} from './selectOptions';
import { findTotalRows, NO_TOTAL_ROWS } from './totalRows';

/** The length of the longest suffix that makes a label unique, " 200". */
const LABEL_SUFFIX_LENGTH = 4;

/** Returns the indexes of the columns that have a label or a value. */
function listUsedIndexes(records: readonly CsvRecord[]): number[] {
  const indexes = new Set<number>();
  for (const { cells } of records) {
    cells.forEach((cell, index) => {
      if (cell !== '') {
        indexes.add(index);
      }
    });
  }
  return [...indexes].sort((first, second) => first - second);
}

function createLabels(headerTexts: readonly string[]): string[] {
  const labels: string[] = [];
  for (const text of headerTexts) {
    const label =
      text ||
      i18n.t('fileImport.table.columnLabel', { position: labels.length + 1 });
    const uniqueLabel = createUniqueName(label, labels);
    const shortLabel = truncateText(
      label,
      MAX_NAME_LENGTH - LABEL_SUFFIX_LENGTH,
    ).trim();
    labels.push(
      truncateText(uniqueLabel, MAX_NAME_LENGTH) === uniqueLabel
        ? uniqueLabel
        : createUniqueName(shortLabel, labels),
    );
  }
  return labels;
}

interface ColumnSettings {
  sourceIndex: number;
  label: string;
  chosenKind: FieldKind | undefined;
  mayHaveOptionLists: boolean;
}

async function readColumn(
  { records, isAppExport }: CsvDocument,
  { sourceIndex, label, chosenKind, mayHaveOptionLists }: ColumnSettings,
  tracker: ProgressTracker,
): Promise<SourceColumn> {
  const isQuotedCellText = isAppExport && chosenKind === undefined;
  const cells = records.map(record => {
    const value = record.cells[sourceIndex] ?? '';
    const isText = isQuotedCellText && record.quotedFlags[sourceIndex];
    return {
      line: record.line,
      value,
      convertibleText: isText ? '' : value.trim(),
    };
  });
  const texts = cells
    .map(cell => cell.convertibleText)
    .filter(text => text !== '');
  const analysis =
    chosenKind === undefined
      ? await inferValueColumn(label, texts, tracker)
      : await analyzeColumn(texts, chosenKind, tracker);
  const hasLists =
    mayHaveOptionLists && texts.some(text => splitOptionList(text).length > 1);
  if (analysis !== null) {
    const isMultiSelect = hasLists && analysis.kind === 'select';
    return { ...analysis, sourceIndex, cells, isMultiSelect };
  }
  const hasOptions = hasLists ? hasOptionLists : hasRepeatedOptions;
  const isSelect = isAppExport
    ? texts.length > 0 && new Set(texts).size <= MAX_DERIVED_OPTION_COUNT
    : hasOptions(texts);
  return {
    kind: isSelect ? 'select' : 'text',
    readingsByText: new Map(),
    sourceIndex,
    cells,
    isMultiSelect: hasLists && isSelect,
  };
}

/** A file has one decimal mark, so the other number columns count when `column` has no evidence. */
function inferConvention(
  column: SourceColumn,
  decimalConventions: readonly Convention[],
): Convention | undefined {
  const lacksEvidence =
    column.kind === 'number' && listEvidentConventions(column).length === 0;
  return lacksEvidence && new Set(decimalConventions).size === 1
    ? decimalConventions[0]
    : undefined;
}

/** Files that were joined have a header each. A single cell may equal its label by chance. */
function repeatsHeader(
  { cells }: CsvRecord,
  header: CsvRecord | undefined,
): boolean {
  return cells.length > 1 && isJsonEqual(cells, header?.cells);
}

/** Finds the header and converts each column to its kind. `document` must have a record. */
export async function buildCsvTable(
  document: CsvDocument,
  {
    languageTag,
    mayHaveNonDataRows = !document.isAppExport,
    mayHaveOptionLists = false,
    ...choices
  }: CsvSettings,
  tracker: ProgressTracker,
): Promise<CsvTable> {
  const { records, isAppExport } = document;
  const headerLine =
    choices.headerLine ??
    (isAppExport ? records[0].line : findHeaderLine(records));
  const header = records.find(({ line }) => line === headerLine);
  const recordsBelow = records.filter(({ line }) => line > headerLine);
  const repeatedHeaders = new Set(
    mayHaveNonDataRows
      ? recordsBelow.filter(record => repeatsHeader(record, header))
      : [],
  );
  const bodyRecords = recordsBelow.filter(
    record => !repeatedHeaders.has(record),
  );
  const sourceIndexes = listUsedIndexes(
    records.filter(({ line }) => line >= headerLine),
  );
  assertColumnCount(sourceIndexes.length);
  const totalRows = mayHaveNonDataRows
    ? await findTotalRows(bodyRecords, sourceIndexes[0], tracker)
    : NO_TOTAL_ROWS;
  const totalRecords = new Set(totalRows.records);
  const body = {
    ...document,
    records: bodyRecords.filter(record => !totalRecords.has(record)),
  };
  assertRowCount(body.records.length);

  const sourceColumns: SourceColumn[] = [];
  for (const [index, sourceIndex] of sourceIndexes.entries()) {
    const settings: ColumnSettings = {
      sourceIndex,
      label: header?.cells[sourceIndex] ?? '',
      chosenKind: index === 0 ? 'text' : choices.kinds?.[sourceIndex],
      mayHaveOptionLists,
    };
    sourceColumns.push(await readColumn(body, settings, tracker));
    await tracker.yieldToEventLoop();
  }
  const decimalConventions: Convention[] = isAppExport
    ? ['decimalPoint']
    : sourceColumns
        .filter(({ kind }) => kind === 'number')
        .flatMap(listEvidentConventions);

  const headerTexts = sourceIndexes.map(index =>
    removeNulCharacters(header?.cells[index] ?? '')
      .replace(/[\r\n]+/g, ' ')
      .trim(),
  );
  const labels = createLabels(headerTexts);
  const renamedLabels = headerTexts
    .filter((text, index) => text !== '' && text !== labels[index])
    .map(value => ({ line: headerLine, value }));
  const table: CsvTable = {
    headerLine,
    columns: [],
    rows: [],
    warnings: [
      ...listRecordWarnings(records, header),
      ...createWarnings('renamedColumn', renamedLabels),
      ...createWarnings(
        'repeatedHeader',
        [...repeatedHeaders].map(getRecordLocation),
      ),
      ...createWarnings('totalRow', totalRows.records.map(getRecordLocation)),
      ...listTitleWarnings(sourceColumns[0]),
    ],
  };

  const valuesByColumn: FieldValue[][] = [];
  for (const [index, column] of sourceColumns.entries()) {
    const { sourceIndex, kind } = column;
    const convention = inferConvention(column, decimalConventions);
    const format = getNumberFormat(column, languageTag);
    const isSummed =
      kind === 'number' && totalRows.summedIndexes.includes(sourceIndex);
    valuesByColumn.push(
      convertCells(column, convention ?? choices.conventions?.[sourceIndex]),
    );
    table.columns.push({
      sourceIndex,
      label: labels[index],
      kind,
      options: listOptions(column),
      format,
      total: isSummed ? 'sum' : 'none',
      question: convention === undefined ? findQuestion(column) : null,
    });
    table.warnings.push(...listColumnWarnings(column, format));
    await tracker.yieldToEventLoop();
  }
  table.rows = body.records.map(({ line }, rowIndex) => ({
    line,
    cells: sourceColumns.map(({ cells }) => cells[rowIndex].value),
    values: valuesByColumn.map(values => values[rowIndex]),
  }));
  return table;
}
