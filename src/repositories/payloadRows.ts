/** A payload that is stored as it was received. */
export interface StoredPayload {
  id: string;
  payload: string | null;
  assetKeys?: string[];
  sourceRecordId?: string;
}

export interface PayloadRow {
  id: string;
  payload: string | null;
  asset_keys: string | null;
  source_record_id?: string;
}

export function parsePayloadRow(row: PayloadRow): StoredPayload {
  return {
    id: row.id,
    payload: row.payload,
    assetKeys: JSON.parse(row.asset_keys ?? '[]'),
    sourceRecordId: row.source_record_id,
  };
}

export function serializePayloadAssetKeys({
  assetKeys = [],
}: StoredPayload): string | null {
  return assetKeys.length === 0 ? null : JSON.stringify(assetKeys);
}
