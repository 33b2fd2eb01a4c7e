import { Repository } from './Repository';

export class AssetUsageRepository extends Repository {
  /** Includes objects in Trash, versions in History, conflicts and unsupported records. */
  async listUsedAssetKeys(): Promise<Set<string>> {
    const rows = await this.sql.selectRows<{ asset_keys: string }>(
      `SELECT asset_keys FROM objects INDEXED BY objects_with_assets WHERE asset_keys IS NOT NULL
       UNION
       SELECT asset_keys FROM object_versions INDEXED BY object_versions_with_assets WHERE asset_keys IS NOT NULL
       UNION
       SELECT asset_keys FROM run_logs WHERE source_record_id IS NOT NULL AND asset_keys IS NOT NULL
       UNION
       SELECT asset_keys FROM unsupported_records WHERE asset_keys IS NOT NULL`,
    );
    return new Set(rows.flatMap((row): string[] => JSON.parse(row.asset_keys)));
  }
}
