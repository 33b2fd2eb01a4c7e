import { i18n } from '../../../i18n';
import type { FieldValue, FieldValues } from '../../../models/fields';
import { clampNumber } from '../../../models/geometry';
import { MAX_TITLE_LENGTH } from '../../../models/limits';
import type { MarkdownBody } from '../../../models/objectTypes/markdownBody';
import {
  ROW_TYPE_ID,
  TABLE_TYPE_ID,
  type ColumnInput,
} from '../../../models/objectTypes/table';
import { truncateText } from '../../../models/text';
import type { CsvColumn, CsvRow, CsvTable } from '../../csv/CsvTable';
import { createUniqueName } from '../../fields/validateName';
import { buildRowContent } from '../../tables/cellValues';
import { appendColumns } from '../../tables/columnWrites';
import type { LinkResolver, PlannedTable } from '../ImportPlan';
import type { ImportWriter } from '../ImportWriter';
import { parseCellReferences } from '../notion/notionCells';
import {
  removePropertyLines,
  replaceResolvedLinks,
} from '../notion/notionPages';
import type { ProgressTracker } from '../ProgressTracker';
import { buildSourceTable, readCsvDocument } from './readTableFile';

const EMPTY_PAGE: MarkdownBody = { text: '', links: [], images: [] };

const WIDTH_SAMPLE_ROW_COUNT = 50;
// In points.
const CHARACTER_WIDTH = 8;
const CELL_PADDING = 40;
const MIN_INITIAL_WIDTH = 88;
const MAX_INITIAL_WIDTH = 176;

function listColumnInputs({ columns, rows }: CsvTable): ColumnInput[] {
  const sample = rows.slice(0, WIDTH_SAMPLE_ROW_COUNT);
  return columns.map(({ label, kind, options, format, total }, index) => {
    const length = Math.max(
      label.length,
      ...sample.map(({ values }) => String(values[index] ?? '').length),
    );
    const textWidth = length * CHARACTER_WIDTH + CELL_PADDING;
    const width = clampNumber(textWidth, MIN_INITIAL_WIDTH, MAX_INITIAL_WIDTH);
    return { label, kind, options, format, total, width };
  });
}

function resolveValues(
  columns: readonly CsvColumn[],
  { cells, values }: CsvRow,
  resolveLink: LinkResolver,
): FieldValue[] {
  return columns.map(({ kind }, index) => {
    const targets = parseCellReferences(cells[index], kind).map(
      ({ link, text }) => resolveLink(link) ?? text,
    );
    return targets.length > 1 ? targets : targets[0] ?? values[index];
  });
}

/** A row's notes are plain text, so the images of its page become extra fields. */
function convertRowPage(
  page: MarkdownBody,
  labels: readonly string[],
  { cells }: CsvRow,
): { notes: string; imageFields: FieldValues } {
  const imageLabels = page.images.map((_, index) =>
    createUniqueName(
      i18n.t('fileImport.table.imageLabel', { position: index + 1 }),
      labels,
    ),
  );
  const text = removePropertyLines(page.text, labels, cells);
  return {
    notes: replaceResolvedLinks({ ...page, text }, imageLabels),
    imageFields: Object.fromEntries(
      page.images.map(({ assetKey }, index) => [
        imageLabels[index],
        { assetKey },
      ]),
    ),
  };
}

/** Completes one step of `tracker` for the table, and one for each row. */
export async function saveTable(
  writer: ImportWriter,
  table: PlannedTable,
  createResolver: (sourcePath: string) => LinkResolver,
  tracker: ProgressTracker,
): Promise<void> {
  const document = await readCsvDocument(
    table.file,
    table.choices.delimiter,
    tracker,
  );
  const content = await buildSourceTable(document, table, tracker);
  const columns = appendColumns(
    writer.transaction,
    [],
    listColumnInputs(content),
  );
  const labels = columns.map(column => column.label);
  const tableId = writer.getObjectId(table);
  const rowIds = content.rows.map((_, index) => {
    const page = table.rowPages[index];
    return page ? writer.getObjectId(page) : writer.transaction.createId();
  });
  await writer.addObject(tableId, {
    typeId: TABLE_TYPE_ID,
    title: table.title,
    body: { columns, rowIds },
  });
  await tracker.completeStep();

  const resolveLink = createResolver(table.file.path);
  for (const [index, row] of content.rows.entries()) {
    const page = table.rowPages[index];
    const pageBody = page
      ? (await page.readContent(createResolver(page.path))).body
      : EMPTY_PAGE;
    const { title, fields } = buildRowContent(
      columns,
      resolveValues(content.columns, row, resolveLink),
    );
    const shortTitle = truncateText(title, MAX_TITLE_LENGTH);
    const { notes, imageFields } = convertRowPage(pageBody, labels, row);
    const paragraphs = [shortTitle === title ? '' : title, notes];
    await writer.addObject(rowIds[index], {
      typeId: ROW_TYPE_ID,
      containerId: tableId,
      title: shortTitle,
      fields: { ...fields, ...imageFields },
      body: { text: paragraphs.filter(text => text !== '').join('\n\n') },
    });
    pageBody.links.forEach(link =>
      writer.addReference(rowIds[index], link.objectId),
    );
    await tracker.completeStep();
  }
}
