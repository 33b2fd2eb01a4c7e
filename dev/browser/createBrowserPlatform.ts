import { v7 as createUuidV7 } from 'uuid';
import type { Platform } from '../../src/platform/Platform';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserDeepLinks } from './browserDeepLinks';
import { browserDocumentPicker } from './browserDocumentPicker';
import { browserImagePicker } from './browserImagePicker';
import type { BrowserStorage } from './browserStorage';
import { BrowserWebView } from './BrowserWebView';
import { createBrowserClipboard } from './createBrowserClipboard';
import { createBrowserFileStorage } from './createBrowserFileStorage';
import { createBrowserSqlDriver } from './createBrowserSqlDriver';

export function createBrowserPlatform(storage: BrowserStorage): Platform {
  return {
    clipboard: createBrowserClipboard(),
    clock: { getTime: () => Date.now() },
    DatePicker: BrowserDatePicker,
    deepLinks: browserDeepLinks,
    deviceLocale: {
      getLanguageTag: () => navigator.language,
      uses24HourClock: () =>
        !new Intl.DateTimeFormat(navigator.language, {
          hour: 'numeric',
        }).resolvedOptions().hour12,
    },
    documentPicker: browserDocumentPicker,
    fileStorage: createBrowserFileStorage(storage),
    idGenerator: { createId: () => createUuidV7() },
    imagePicker: browserImagePicker,
    nativeAppearance: {
      setAppearance(appearance) {
        document.documentElement.style.colorScheme =
          appearance === 'system' ? 'light dark' : appearance;
      },
    },
    secureStorage: {
      getItem: async key => (await storage.get('secrets', key)) ?? null,
      async setItem(key, value) {
        await storage.put('secrets', value, key);
      },
      deleteItem: key => storage.delete('secrets', key),
    },
    sqlDriver: createBrowserSqlDriver(storage),
    WebView: BrowserWebView,
  };
}
