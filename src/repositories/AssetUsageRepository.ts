import { Repository } from './Repository';

export class AssetUsageRepository extends Repository {
  /** Includes objects in Trash and versions in History. Reads only the rows that have assets. */
  async listUsedAssetKeys(): Promise<Set<string>> {
    const rows = await this.sql.selectRows<{ asset_keys: string }>(
      `SELECT asset_keys FROM objects INDEXED BY objects_with_assets WHERE asset_keys IS NOT NULL
       UNION
       SELECT asset_keys FROM object_versions INDEXED BY object_versions_with_assets WHERE asset_keys IS NOT NULL`,
    );
    return new Set(rows.flatMap((row): string[] => JSON.parse(row.asset_keys)));
  }
}
