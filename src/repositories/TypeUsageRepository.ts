import type { SqlValue } from '../platform/SqlDriver';
import { Repository } from './Repository';

/** Finds the objects that an edit of a custom type affects. */
export class TypeUsageRepository extends Repository {
  listLiveIds(typeId: string): Promise<string[]> {
    return this.selectIds('type_id = ? AND deleted_at IS NULL', [typeId]);
  }

  listIdsDeletedAt(typeId: string, deletedAt: number): Promise<string[]> {
    return this.selectIds('type_id = ? AND deleted_at = ?', [
      typeId,
      deletedAt,
    ]);
  }

  /** Includes objects in Trash, which `field_values` does not cover. */
  listIdsWithField(typeId: string, fieldKey: string): Promise<string[]> {
    return this.selectIds('type_id = ? AND instr(fields, ?) > 0', [
      typeId,
      `${JSON.stringify(fieldKey)}:`,
    ]);
  }

  private async selectIds(
    condition: string,
    parameters: readonly SqlValue[],
  ): Promise<string[]> {
    const rows = await this.sql.selectRows<{ id: string }>(
      `SELECT id FROM objects WHERE ${condition} ORDER BY row_id`,
      parameters,
    );
    return rows.map(row => row.id);
  }
}
