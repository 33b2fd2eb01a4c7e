import type { SqlExecutor } from '../../database/SqlExecutor';
import type { CustomType } from '../../models/records';
import { CustomTypeRepository } from '../../repositories/CustomTypeRepository';
import {
  FieldCountRepository,
  type FieldCount,
} from '../../repositories/FieldCountRepository';
import {
  TableIndexRepository,
  type TableIndex,
} from '../../repositories/TableIndexRepository';
import {
  TypeCountRepository,
  type TypeCount,
} from '../../repositories/TypeCountRepository';
import { refreshCellIndexes } from '../tables/cellIndex';

/**
 * Reads the rows of the type and field catalogs once, however many queries need
 * them. Create one inside each read or transaction, and discard it after a write.
 */
export class CatalogReader {
  private readonly sql: SqlExecutor;
  private readonly fieldCountsByTypeId = new Map<string, FieldCount[]>();
  private typeCounts: TypeCount[] | null = null;
  private customTypes: CustomType[] | null = null;
  private tableIndexes: TableIndex[] | null = null;
  private refreshedDay: string | null = null;

  constructor(sql: SqlExecutor) {
    this.sql = sql;
  }

  async listTypeCounts(): Promise<TypeCount[]> {
    this.typeCounts ??= await new TypeCountRepository(this.sql).listCounts();
    return this.typeCounts;
  }

  async listCustomTypes(): Promise<CustomType[]> {
    this.customTypes ??= await new CustomTypeRepository(
      this.sql,
    ).listAllTypes();
    return this.customTypes;
  }

  async listFieldCounts(typeIds: readonly string[]): Promise<FieldCount[]> {
    const unreadIds = typeIds.filter(id => !this.fieldCountsByTypeId.has(id));
    const counts = await new FieldCountRepository(this.sql).listCounts(
      unreadIds,
    );
    for (const id of unreadIds) {
      this.fieldCountsByTypeId.set(
        id,
        counts.filter(count => count.typeId === id),
      );
    }
    return typeIds.flatMap(id => this.fieldCountsByTypeId.get(id) ?? []);
  }

  /** Saves the statement that each query for another type would run. */
  async preloadFieldCounts(): Promise<void> {
    const typeIds = (await this.listTypeCounts()).map(count => count.typeId);
    await this.listFieldCounts(Array.from(new Set(typeIds)));
  }

  /** Null lists those of every universe. */
  async listTableIndexes(universeId: string | null): Promise<TableIndex[]> {
    this.tableIndexes ??= await new TableIndexRepository(
      this.sql,
    ).listInUniverse(null);
    return this.tableIndexes.filter(
      index => universeId === null || index.universeId === universeId,
    );
  }

  async refreshTableIndexes(today: string): Promise<void> {
    if (this.refreshedDay !== today) {
      await refreshCellIndexes(this.sql, today);
      this.refreshedDay = today;
      this.tableIndexes = null;
    }
  }
}
