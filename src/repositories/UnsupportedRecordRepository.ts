import {
  parsePayloadRow,
  serializePayloadAssetKeys,
  type PayloadRow,
  type StoredPayload,
} from './payloadRows';
import { Repository } from './Repository';

export class UnsupportedRecordRepository extends Repository {
  async listIds(): Promise<string[]> {
    const rows = await this.sql.selectRows<{ id: string }>(
      'SELECT id FROM unsupported_records',
    );
    return rows.map(row => row.id);
  }

  async findPayloads(ids: readonly string[]): Promise<StoredPayload[]> {
    const rows = await this.sql.executeForKeys<PayloadRow>(
      ids,
      keys => `SELECT * FROM unsupported_records WHERE id IN (${keys})`,
    );
    return rows.map(parsePayloadRow);
  }

  storePayloads(payloads: readonly StoredPayload[]): Promise<void> {
    return this.sql.insertRows(
      'INSERT OR REPLACE INTO unsupported_records (id, asset_keys, payload)',
      payloads.map(stored => [
        stored.id,
        serializePayloadAssetKeys(stored),
        stored.payload,
      ]),
    );
  }

  async deleteByIds(ids: readonly string[]): Promise<void> {
    await this.sql.executeForKeys(
      ids,
      keys => `DELETE FROM unsupported_records WHERE id IN (${keys})`,
    );
  }
}
