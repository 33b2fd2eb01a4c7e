import { validate as isUuid } from 'uuid';
import { z } from 'zod';
import type { SyncRecord } from '../../api/types';
import type { BaseRecord, RecordKind } from '../../models/records';
import type { StoredPayload } from '../../repositories/payloadRows';
import { RECORD_DEFINITIONS, RECORD_KINDS } from './recordDefinitions';

const payloadSchema = z.object({
  kind: z.enum(RECORD_KINDS),
  id: z.string(),
  formatVersion: z.int().positive(),
  attributes: z.record(z.string(), z.unknown()),
});

export interface ParsedRecord {
  kind: RecordKind;
  model: BaseRecord;
}

type RecordTimes = Pick<BaseRecord, 'updatedAt' | 'deletedAt'>;

/** The payload omits the revision's times, so that the same content written twice is no conflict. */
export function serializePayload(
  kind: RecordKind,
  model: BaseRecord,
): StoredPayload {
  const definition = RECORD_DEFINITIONS[kind];
  const { id, ...attributes } = model;
  return {
    id,
    payload: JSON.stringify({
      kind,
      id,
      formatVersion: definition.formatVersion,
      attributes: { ...attributes, updatedAt: undefined, deletedAt: undefined },
    }),
    assetKeys: definition.listAssetKeys?.(model).filter(isUuid) ?? [],
  };
}

/** Returns null when `payload` is missing, invalid or of a newer format. */
export function parsePayload(
  payload: string | null,
  { updatedAt, deletedAt }: RecordTimes,
): ParsedRecord | null {
  if (payload === null) {
    return null;
  }
  try {
    const { kind, id, formatVersion, attributes } = payloadSchema.parse(
      JSON.parse(payload),
    );
    const definition = RECORD_DEFINITIONS[kind];
    if (formatVersion > definition.formatVersion) {
      return null;
    }
    const input = { ...attributes, id, updatedAt, deletedAt } as BaseRecord;
    return { kind, model: definition.validateRecord(input) };
  } catch {
    return null;
  }
}

/** Also returns null when the payload describes a different record. */
export function parseRecord(record: SyncRecord): BaseRecord | null {
  const parsed = parsePayload(record.payload, record);
  return parsed?.kind === record.kind && parsed.model.id === record.id
    ? parsed.model
    : null;
}
