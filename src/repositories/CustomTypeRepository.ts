import type { CustomType, TypeColor } from '../models/records';
import {
  buildBaseRow,
  parseBaseRow,
  RecordRepository,
  type BaseRow,
} from './RecordRepository';

type CustomTypeRow = BaseRow & {
  universe_id: string;
  name: string;
  icon: string;
  color: TypeColor;
  fields: string;
};

export class CustomTypeRepository extends RecordRepository<
  CustomType,
  CustomTypeRow
> {
  protected readonly tableName = 'object_types';

  /** Includes deleted types, which objects in Trash still need for their name and icon. */
  listAllTypes(): Promise<CustomType[]> {
    return this.selectRecords('ORDER BY created_at, id');
  }

  protected parseRow(row: CustomTypeRow): CustomType {
    return {
      ...parseBaseRow(row),
      universeId: row.universe_id,
      name: row.name,
      icon: row.icon,
      color: row.color,
      fields: JSON.parse(row.fields),
    };
  }

  protected buildRow(customType: CustomType): CustomTypeRow {
    return {
      ...buildBaseRow(customType),
      universe_id: customType.universeId,
      name: customType.name,
      icon: customType.icon,
      color: customType.color,
      fields: JSON.stringify(customType.fields),
    };
  }
}
