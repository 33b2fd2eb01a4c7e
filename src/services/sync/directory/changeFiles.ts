import { utf8toString } from '@exodus/bytes/utf8.js';
import { strToU8 } from 'fflate';
import { z } from 'zod';
import type { SyncRecord } from '../../../api/types';

const FORMAT_VERSION = 1;

/** Identifies one immutable file of records. */
export interface ChangeFile {
  deviceId: string;
  fileNumber: number;
}

const contentSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  records: z.array(z.unknown()),
});

const timeSchema = z.int().nonnegative();

const recordSchema: z.ZodType<SyncRecord> = z.object({
  // The engine stores a kind from a newer version of the app as unsupported.
  kind: z.custom<SyncRecord['kind']>(kind => typeof kind === 'string'),
  id: z.guid(),
  revisionId: z.guid(),
  deviceId: z.guid(),
  updatedAt: timeSchema,
  deletedAt: timeSchema.nullable(),
  versionVector: z.record(z.guid(), timeSchema),
  payload: z.string().nullable(),
  assetKeys: z.array(z.guid()).optional(),
  sourceRecordId: z.guid().optional(),
});

function getFileKey({ deviceId, fileNumber }: ChangeFile): string {
  return `${deviceId}/${fileNumber}`;
}

export function subtractFiles(
  files: readonly ChangeFile[],
  excludedFiles: readonly ChangeFile[],
): ChangeFile[] {
  const excludedKeys = new Set(excludedFiles.map(getFileKey));
  return files.filter(file => !excludedKeys.has(getFileKey(file)));
}

export function encodeChangeFile(records: readonly SyncRecord[]): Uint8Array {
  return strToU8(JSON.stringify({ formatVersion: FORMAT_VERSION, records }));
}

/**
 * Omits malformed records. Returns null for another format version, and for
 * a partly copied file, because no prefix of a JSON object is valid JSON.
 */
export function decodeChangeFile(bytes: Uint8Array): SyncRecord[] | null {
  try {
    const { records } = contentSchema.parse(JSON.parse(utf8toString(bytes)));
    return records.flatMap(record => recordSchema.safeParse(record).data ?? []);
  } catch {
    return null;
  }
}
