import type { SqlExecutor } from '../../database/SqlExecutor';
import { i18n } from '../../i18n';
import { indexById } from '../../models/arrays';
import {
  getFieldValue,
  listVisibleFields,
  type FieldValue,
} from '../../models/fields';
import { BUILT_IN_TYPES, isBuiltInTypeId } from '../../models/objectTypes';
import {
  getTableId,
  TABLE_TYPE_ID,
  TITLE_COLUMN_ID,
  type Table,
} from '../../models/objectTypes/table';
import type { CustomType, DataObject } from '../../models/records';
import { CustomTypeRepository } from '../../repositories/CustomTypeRepository';
import { ObjectRepository } from '../../repositories/ObjectRepository';
import { createUniqueName } from '../fields/validateName';
import { CellReader } from '../tables/CellReader';
import { omitError } from '../tables/cellValues';

export type ObjectAttributes = Omit<DataObject, 'body'>;
export type LabeledValue = [label: string, value: FieldValue];

type RowReader = (row: ObjectAttributes) => LabeledValue[];

/** A repeated label gets a number, so that no value is lost. */
export function indexByLabel(
  values: readonly LabeledValue[],
): Map<string, FieldValue> {
  const valuesByLabel = new Map<string, FieldValue>();
  for (const [label, value] of values) {
    valuesByLabel.set(
      valuesByLabel.has(label)
        ? createUniqueName(label, [...valuesByLabel.keys()])
        : label,
      value,
    );
  }
  return valuesByLabel;
}

/** Reads the fields that objects show, under their labels. It loads each table once. */
export class FieldReader {
  private readonly sql: SqlExecutor;
  private readonly today: string;
  private readonly customTypes: Map<string, CustomType>;
  private readonly rowReaders = new Map<string, RowReader>();

  private constructor(
    sql: SqlExecutor,
    today: string,
    customTypes: readonly CustomType[],
  ) {
    this.sql = sql;
    this.today = today;
    this.customTypes = indexById(customTypes);
  }

  static async createReader(
    sql: SqlExecutor,
    today: string,
  ): Promise<FieldReader> {
    return new FieldReader(
      sql,
      today,
      await new CustomTypeRepository(sql).listAllTypes(),
    );
  }

  getTypeName(typeId: string, form: 'name' | 'pluralName'): string {
    return isBuiltInTypeId(typeId)
      ? i18n.t(`objectTypes.${typeId}.${form}`)
      : this.customTypes.get(typeId)?.name ?? i18n.t('objects.unknownType');
  }

  /** A table's row starts with its cells, including the results of formulas. */
  async readFields(object: ObjectAttributes): Promise<LabeledValue[]> {
    const { typeId, fields } = object;
    const type = isBuiltInTypeId(typeId)
      ? BUILT_IN_TYPES[typeId]
      : this.customTypes.get(typeId);
    const tableId = getTableId(object);
    const cells =
      tableId === null ? [] : (await this.getRowReader(tableId))(object);
    return [
      ...cells,
      ...listVisibleFields(type?.fields ?? [], fields).map(
        ({ key, label }): LabeledValue => [label, getFieldValue(fields, key)],
      ),
    ];
  }

  private async getRowReader(tableId: string): Promise<RowReader> {
    const rowReader =
      this.rowReaders.get(tableId) ?? (await this.loadRowReader(tableId));
    this.rowReaders.set(tableId, rowReader);
    return rowReader;
  }

  /** A row can sync before its table does. */
  private async loadRowReader(tableId: string): Promise<RowReader> {
    const table = await new ObjectRepository(this.sql).findById(tableId);
    const columns =
      table?.typeId === TABLE_TYPE_ID ? (table as Table).body.columns : [];
    const reader = new CellReader(columns, this.today);
    return row =>
      columns
        .filter(({ id }) => id !== TITLE_COLUMN_ID)
        .map(({ id, label }) => [label, omitError(reader.readCell(row, id))]);
  }
}
