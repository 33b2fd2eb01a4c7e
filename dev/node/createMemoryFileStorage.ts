import type { FileStorage } from '../../src/platform/FileStorage';
import { KeyValueFileStorage } from '../shared/KeyValueFileStorage';

export function createMemoryFileStorage(): FileStorage {
  return new KeyValueFileStorage(new Map(), path => `memory:///${path}`);
}
