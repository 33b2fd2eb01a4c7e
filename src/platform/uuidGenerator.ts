import { v4 as createUuidV4, v7 as createUuidV7 } from 'uuid';
import type { IdGenerator } from './IdGenerator';

declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

const UUID_BYTE_COUNT = 16;
const POOLED_UUID_COUNT = 256;

// On a phone, each call of `getRandomValues` is a trip to native code.
const randomPool = new Uint8Array(UUID_BYTE_COUNT * POOLED_UUID_COUNT);
let idCount = 0;
let latestTime = 0;

/** Each id sorts after the previous one, also when the clock moves back. */
function createId(): string {
  const offset = (idCount % POOLED_UUID_COUNT) * UUID_BYTE_COUNT;
  if (offset === 0) {
    crypto.getRandomValues(randomPool);
  }
  idCount += 1;
  latestTime = Math.max(latestTime, Date.now());
  return createUuidV7({
    msecs: latestTime,
    seq: idCount,
    random: randomPool.subarray(offset, offset + UUID_BYTE_COUNT),
  });
}

/** Requires the global `crypto.getRandomValues`. */
export const uuidGenerator: IdGenerator = {
  createId,
  createSecret: () => createUuidV4(),
};
