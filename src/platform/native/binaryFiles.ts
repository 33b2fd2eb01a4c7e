import {
  appendFile,
  exists,
  read,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';

/** Bytes cross to native code as base64. Chunks bound the size of those strings. */
const CHUNK_SIZE = 1024 * 1024;

export async function readBytes(
  absolutePath: string,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  // The range is clamped here, because Android rejects a read at the end of the file.
  const { size } = await stat(absolutePath);
  const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
  for (let index = 0; index < bytes.length; index += CHUNK_SIZE) {
    const chunkLength = Math.min(CHUNK_SIZE, bytes.length - index);
    const base64 = await read(
      absolutePath,
      chunkLength,
      offset + index,
      'base64',
    );
    bytes.set(toByteArray(base64), index);
  }
  return bytes;
}

export async function appendBytes(
  absolutePath: string,
  bytes: Uint8Array,
): Promise<void> {
  for (let index = 0; index < bytes.length; index += CHUNK_SIZE) {
    const chunk = bytes.subarray(index, index + CHUNK_SIZE);
    await appendFile(absolutePath, fromByteArray(chunk), 'base64');
  }
}

export async function deleteFileIfExists(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}
