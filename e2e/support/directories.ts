import type { Page } from '@playwright/test';
import type { FileStore } from '../../dev/shared/KeyValueFileStorage';
import type { AppDriver } from './AppDriver';

declare const getSharedFile: FileStore['get'];
declare const setSharedFile: FileStore['set'];
declare const deleteSharedFile: FileStore['delete'];
declare const listSharedKeys: FileStore['keys'];

function installSharedStore() {
  window.sharedDirectoryStore = {
    get: getSharedFile,
    set: setSharedFile,
    delete: deleteSharedFile,
    keys: listSharedKeys,
  };
}

/** Stores the page's directories in `files`, by `<directory name>/<path>`. Call it before picking a directory. */
export async function shareDirectories(
  page: Page,
  files: Map<string, Uint8Array>,
) {
  await page.exposeFunction('getSharedFile', (key: string) => files.get(key));
  await page.exposeFunction(
    'setSharedFile',
    (key: string, bytes: Uint8Array) => {
      files.set(key, bytes);
    },
  );
  await page.exposeFunction('deleteSharedFile', (key: string) =>
    files.delete(key),
  );
  await page.exposeFunction('listSharedKeys', () => [...files.keys()]);
  await page.addInitScript(installSharedStore);
  await page.evaluate(installSharedStore);
}

/** Requires the open directory picker. */
export async function pickDirectory(page: Page, name = 'Documents') {
  await page.locator('.directory-dialog').getByRole('button', { name }).tap();
}

export async function revokeDirectoryAccess(app: AppDriver) {
  await app.evaluate(handle => handle.directoryPermission.setStatus('denied'));
}

/** Ends on Settings. */
export async function selectDirectoryMode(app: AppDriver, name?: string) {
  await app.openTab('Settings');
  await app.page.getByRole('radio', { name: 'Own folder' }).tap();
  await pickDirectory(app.page, name);
}
