import { i18n } from '../../i18n';
import type { ExportDescription } from '../../models/exports';
import type { FieldValue } from '../../models/fields';
import { TABLE_TYPE_ID } from '../../models/objectTypes/table';
import type { DataObject, ObjectHeader } from '../../models/records';
import { exportCsv, exportTableCsv } from '../csv/exportCsv';
import { labelCells, listCsvRows, type CsvRow } from './csvRows';
import type { ExportContext } from './ExportContext';
import { FieldReader, indexByLabel } from './FieldReader';
import { getDisplayTitle } from './relatedObjects';

/** The columns are the labels of all rows, in the order of their first use. */
async function writeRows(
  { sql, output, tracker }: ExportContext,
  fieldReader: FieldReader,
  rows: readonly CsvRow[],
): Promise<void> {
  const records: Map<string, FieldValue>[] = [];
  tracker.setTotalCount(rows.length);
  for (const { object, cells } of rows) {
    const objectValues =
      object === undefined
        ? []
        : [
            ...labelCells({ title: object.title }),
            ...(await fieldReader.readFields(object)),
          ];
    records.push(indexByLabel([...objectValues, ...labelCells(cells)]));
    await tracker.completeStep();
  }
  const labels =
    records.length === 0
      ? [i18n.t('fileExport.columns.title')]
      : [...new Set(records.flatMap(record => [...record.keys()]))];
  await output.writeText(
    await exportCsv(sql, {
      labels,
      rows: records.map(record =>
        labels.map(label => record.get(label) ?? null),
      ),
    }),
  );
}

export async function writeObjectCsv(
  context: ExportContext,
  object: DataObject,
): Promise<ExportDescription> {
  const { sql, today, output } = context;
  if (object.typeId === TABLE_TYPE_ID) {
    await output.writeText(await exportTableCsv(sql, object.id, today));
  } else {
    await writeRows(
      context,
      await FieldReader.createReader(sql, today),
      await listCsvRows(sql, object),
    );
  }
  return {
    title: getDisplayTitle(object),
    extension: 'csv',
    missingImageCount: 0,
  };
}

export async function writeResultsCsv(
  context: ExportContext,
  matches: readonly ObjectHeader[],
): Promise<ExportDescription> {
  const fieldReader = await FieldReader.createReader(
    context.sql,
    context.today,
  );
  await writeRows(
    context,
    fieldReader,
    matches.map(object => ({
      object,
      cells: { type: fieldReader.getTypeName(object.typeId, 'name') },
    })),
  );
  return {
    title: i18n.t('fileExport.queryResults'),
    extension: 'csv',
    missingImageCount: 0,
  };
}
