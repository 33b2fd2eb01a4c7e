import { openDB } from 'idb';
import type {
  ExternalDirectory,
  ExternalStorage,
} from '../../src/platform/ExternalStorage';
import type { FileStorage } from '../../src/platform/FileStorage';
import { KeyValueDirectory } from '../shared/KeyValueDirectory';
import type { FileStore } from '../shared/KeyValueFileStorage';
import { BrowserPermission } from './BrowserPermission';
import { chooseFiles } from './chooseFiles';
import { COMPUTER_OPTION, showDirectoryDialog } from './showDirectoryDialog';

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

  function openDirectory(handle: string): ExternalDirectory {
    localStore ??= openIndexedDbStore();
    return new KeyValueDirectory({
      handle,
      fileStorage,
      store: window.sharedDirectoryStore ?? localStore,
      hasAccess: async () =>
        (await directoryPermission.getPermission()) !== 'denied',
    });
  }

  /** Resolves to the name of the copy, or null when cancelled. */
  async function copyComputerDirectory(): Promise<string | null> {
    let name: string | null = null;
    for (const file of await chooseFiles({ webkitdirectory: true })) {
      const [rootName, ...segments] = file.webkitRelativePath.split('/');
      const bytes = new Uint8Array(await file.arrayBuffer());
      await openDirectory(rootName).writeFile(segments.join('/'), bytes);
      name = rootName;
    }
    return name;
  }

  return {
    async pickDirectory() {
      const option = await showDirectoryDialog();
      if (option === null) {
        return null;
      }
      directoryPermission.setStatus('granted');
      const name =
        option === COMPUTER_OPTION ? await copyComputerDirectory() : option;
      return name === null ? null : { name, handle: name };
    },

    openDirectory: ({ handle }) => openDirectory(handle),
  };
}
