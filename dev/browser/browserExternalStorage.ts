import { openDB } from 'idb';
import type { ExternalStorage } from '../../src/platform/ExternalStorage';
import type { FileStorage } from '../../src/platform/FileStorage';
import { KeyValueDirectory } from '../shared/KeyValueDirectory';
import type { FileStore } from '../shared/KeyValueFileStorage';
import { BrowserPermission } from './BrowserPermission';
import { showDirectoryDialog } from './showDirectoryDialog';

const STORE_NAME = 'files';

export const directoryPermission = new BrowserPermission('directoryPermission');

/** A database of its own, because a user's directories outlive the app's data. */
function openIndexedDbStore(): FileStore {
  const database = openDB('asterism-preview-directories', 1, {
    upgrade: newDatabase => newDatabase.createObjectStore(STORE_NAME),
  });
  return {
    get: async key => (await database).get(STORE_NAME, key),
    set: async (key, bytes) => (await database).put(STORE_NAME, bytes, key),
    delete: async key => (await database).delete(STORE_NAME, key),
    keys: async () =>
      (await (await database).getAllKeys(STORE_NAME)).map(String),
  };
}

export function createBrowserExternalStorage(
  fileStorage: FileStorage,
): ExternalStorage {
  let localStore: FileStore | undefined;
  return {
    async pickDirectory() {
      const name = await showDirectoryDialog();
      if (name === null) {
        return null;
      }
      directoryPermission.setStatus('granted');
      return { name, handle: name };
    },

    openDirectory({ handle }) {
      localStore ??= openIndexedDbStore();
      return new KeyValueDirectory({
        handle,
        fileStorage,
        store: window.sharedDirectoryStore ?? localStore,
        hasAccess: async () =>
          (await directoryPermission.getPermission()) !== 'denied',
      });
    },
  };
}
