import { noopCrashReporter } from '../../src/platform/CrashReporter';
import type { Platform } from '../../src/platform/Platform';
import { uuidGenerator } from '../../src/platform/uuidGenerator';
import { createServerConnection } from '../../src/platform/ServerConnection';
import { browserBilling } from './browserBilling';
import { browserBundledVideos } from './browserBundledVideos';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserDeepLinks } from './browserDeepLinks';
import { browserDeviceCalendar } from './browserDeviceCalendar';
import { browserDocumentPicker } from './browserDocumentPicker';
import { createBrowserExternalStorage } from './browserExternalStorage';
import { browserImagePicker } from './browserImagePicker';
import { browserNetworkStatus } from './browserNetworkStatus';
import { browserNotifications } from './browserNotifications';
import { browserShareSheet } from './browserShareSheet';
import type { BrowserStorage } from './browserStorage';
import { browserViewCapture } from './browserViewCapture';
import { BrowserWebView } from './BrowserWebView';
import { createBrowserClipboard } from './createBrowserClipboard';
import { createBrowserDatabaseFiles } from './createBrowserDatabaseFiles';
import { createBrowserFileStorage } from './createBrowserFileStorage';
import { createBrowserSqlDriver } from './createBrowserSqlDriver';
import { getServerUrl } from './getServerUrl';

const CURRENCY_BY_LANGUAGE_TAG: Partial<Record<string, string>> = {
  'en-GB': 'GBP',
  'en-US': 'USD',
};

export function createBrowserPlatform(storage: BrowserStorage): Platform {
  const fileStorage = createBrowserFileStorage(storage);
  return {
    billing: browserBilling,
    bundledVideos: browserBundledVideos,
    clipboard: createBrowserClipboard(),
    clock: { getTime: () => Date.now() },
    crashReporter: noopCrashReporter,
    databaseFiles: createBrowserDatabaseFiles(storage),
    DatePicker: BrowserDatePicker,
    deepLinks: browserDeepLinks,
    deviceCalendar: browserDeviceCalendar,
    deviceLocale: {
      getLanguageTag: () => navigator.language,
      // Browsers report no currency.
      getCurrencyCode: () =>
        CURRENCY_BY_LANGUAGE_TAG[navigator.language] ?? null,
      uses24HourClock: () =>
        !new Intl.DateTimeFormat(navigator.language, {
          hour: 'numeric',
        }).resolvedOptions().hour12,
    },
    documentPicker: browserDocumentPicker,
    externalStorage: createBrowserExternalStorage(fileStorage),
    fileStorage,
    idGenerator: uuidGenerator,
    imagePicker: browserImagePicker,
    nativeAppearance: {
      setAppearance(appearance) {
        document.documentElement.style.colorScheme =
          appearance === 'system' ? 'light dark' : appearance;
      },
    },
    networkStatus: browserNetworkStatus,
    notifications: browserNotifications,
    secureStorage: {
      getItem: async key => (await storage.get('secrets', key)) ?? null,
      async setItem(key, value) {
        await storage.put('secrets', value, key);
      },
      deleteItem: key => storage.delete('secrets', key),
    },
    serverConnection: createServerConnection(getServerUrl()),
    shareSheet: browserShareSheet,
    sqlDriver: createBrowserSqlDriver(storage),
    viewCapture: browserViewCapture,
    WebView: BrowserWebView,
  };
}
