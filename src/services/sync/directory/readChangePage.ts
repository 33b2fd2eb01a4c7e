import type { SyncRecord } from '../../../api/types';
import { DirectoryIoError } from '../../../models/directories';
import type { AccountDirectory } from './AccountDirectory';
import type { ChangeFile } from './changeFiles';

// A page ends with the file that reaches either limit.
const PAGE_RECORD_COUNT = 500;
const PAGE_PAYLOAD_LENGTH = 2_000_000;

export interface ChangePage {
  readFiles: ChangeFile[];
  records: SyncRecord[];
  isFull: boolean;
  /** Why a file could not be read. It does not stop the others from being read. */
  readError: DirectoryIoError | null;
}

/** A device that pushes everything again repeats revisions of other files. */
function removeDuplicates(records: readonly SyncRecord[]): SyncRecord[] {
  const recordsByKey = new Map(
    records.map(record => [`${record.id}/${record.revisionId}`, record]),
  );
  return [...recordsByKey.values()];
}

/** Reads the first complete ones of `files`. */
export async function readChangePage(
  directory: AccountDirectory,
  files: readonly ChangeFile[],
): Promise<ChangePage> {
  const page: ChangePage = {
    readFiles: [],
    records: [],
    isFull: false,
    readError: null,
  };
  let payloadLength = 0;

  function storeReadError(error: unknown): null {
    if (!(error instanceof DirectoryIoError)) {
      throw error;
    }
    page.readError = error;
    return null;
  }

  for (const file of files) {
    page.isFull =
      page.records.length >= PAGE_RECORD_COUNT ||
      payloadLength >= PAGE_PAYLOAD_LENGTH;
    if (page.isFull) {
      break;
    }
    const records = await directory.readChangeFile(file).catch(storeReadError);
    if (records !== null) {
      page.readFiles.push(file);
      for (const record of records) {
        page.records.push(record);
        payloadLength += record.payload?.length ?? 0;
      }
    }
  }
  return { ...page, records: removeDuplicates(page.records) };
}
