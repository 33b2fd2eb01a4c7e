import { v4 as createUuidV4, v7 as createUuidV7 } from 'uuid';
import type { IdGenerator } from './IdGenerator';

/** Requires the global `crypto.getRandomValues`. */
export const uuidGenerator: IdGenerator = {
  createId: () => createUuidV7(),
  createSecret: () => createUuidV4(),
};
