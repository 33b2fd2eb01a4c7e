import type { Archive } from './ArchiveError';

const READ_AHEAD_LENGTH = 128 * 1024;

/** Reads ahead, so that consecutive small entries share one call to the file system. */
export function createBufferedArchive(archive: Archive): Archive {
  let buffer: Uint8Array = new Uint8Array(0);
  let bufferOffset = 0;

  async function readRange(
    offset: number,
    length: number,
  ): Promise<Uint8Array> {
    if (
      offset < bufferOffset ||
      offset + length > bufferOffset + buffer.length
    ) {
      buffer = await archive.readRange(
        offset,
        Math.max(length, READ_AHEAD_LENGTH),
      );
      bufferOffset = offset;
    }
    const start = offset - bufferOffset;
    return buffer.subarray(start, start + length);
  }

  return { name: archive.name, size: archive.size, readRange };
}
