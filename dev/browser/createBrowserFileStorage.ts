import type { FileStorage } from '../../src/platform/FileStorage';
import {
  KeyValueFileStorage,
  type FileStore,
} from '../shared/KeyValueFileStorage';
import type { BrowserStorage } from './browserStorage';

export function createBrowserFileStorage(storage: BrowserStorage): FileStorage {
  // An object URL retains a copy of the file, so each file gets at most one.
  const objectUrls = new Map<string, string>();

  function getObjectUrl(path: string, bytes: Uint8Array): string {
    const url =
      objectUrls.get(path) ?? URL.createObjectURL(new Blob([bytes.slice()]));
    objectUrls.set(path, url);
    return url;
  }

  function revokeObjectUrl(path: string): void {
    URL.revokeObjectURL(objectUrls.get(path) ?? '');
    objectUrls.delete(path);
  }

  const store: FileStore = {
    get: path => storage.get('files', path),
    keys: () => storage.getAllKeys('files'),
    async set(path, bytes) {
      await storage.put('files', bytes, path);
      revokeObjectUrl(path);
    },
    async delete(path) {
      await storage.delete('files', path);
      revokeObjectUrl(path);
    },
  };
  return new KeyValueFileStorage(store, getObjectUrl);
}
