import type { ChangeFile } from './changeFiles';

/** Inclusive ranges of file numbers, by device id. Its size grows only with the gaps. */
type CursorRanges = Record<string, [first: number, last: number][]>;

/** The cursor is the set of files that this device has read or written. */
export function serializeCursor(files: readonly ChangeFile[]): string {
  const rangesByDeviceId: CursorRanges = {};
  const sortedFiles = [...files].sort((a, b) => a.fileNumber - b.fileNumber);
  for (const { deviceId, fileNumber } of sortedFiles) {
    rangesByDeviceId[deviceId] ??= [];
    const lastRange = rangesByDeviceId[deviceId].at(-1);
    if (lastRange?.[1] === fileNumber - 1) {
      lastRange[1] = fileNumber;
    } else {
      rangesByDeviceId[deviceId].push([fileNumber, fileNumber]);
    }
  }
  return JSON.stringify(rangesByDeviceId);
}

export function parseCursor(cursor: string | null): ChangeFile[] {
  const rangesByDeviceId: CursorRanges = JSON.parse(cursor ?? '{}');
  return Object.entries(rangesByDeviceId).flatMap(([deviceId, ranges]) =>
    ranges.flatMap(([first, last]) =>
      Array.from({ length: last - first + 1 }, (_, index) => ({
        deviceId,
        fileNumber: first + index,
      })),
    ),
  );
}
