import { noopCrashReporter } from '../../src/platform/CrashReporter';
import type { Platform } from '../../src/platform/Platform';
import { uuidGenerator } from '../../src/platform/uuidGenerator';
import type { SecureStorage } from '../../src/platform/SecureStorage';
import type { SqlDriver } from '../../src/platform/SqlDriver';
import { createMemoryClipboard } from '../shared/createMemoryClipboard';
import { FakeBilling } from '../shared/FakeBilling';
import { MemoryDeepLinks } from '../shared/MemoryDeepLinks';
import { MemoryDeviceCalendar } from '../shared/MemoryDeviceCalendar';
import { MemoryNotifications } from '../shared/MemoryNotifications';
import { createMemoryFileStorage } from './createMemoryFileStorage';
import { MemoryDocumentPicker } from './MemoryDocumentPicker';
import { MemoryExternalStorage } from './MemoryExternalStorage';
import { MemoryImagePicker } from './MemoryImagePicker';
import { MemoryNetworkStatus } from './MemoryNetworkStatus';
import { MemoryShareSheet } from './MemoryShareSheet';
import { NodeDatePicker } from './NodeDatePicker';
import { unreachableServer } from './unreachableServer';
import { NodeWebView } from './NodeWebView';

function createMemorySecureStorage(): SecureStorage {
  const items = new Map<string, string>();
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => {
      items.set(key, value);
    },
    deleteItem: async key => {
      items.delete(key);
    },
  };
}

/** A platform of in-memory stand-ins, for tests, benchmarks and command-line tools. */
export function createNodePlatform(sqlDriver: SqlDriver): Platform {
  const fileStorage = createMemoryFileStorage();
  return {
    billing: new FakeBilling(),
    bundledVideos: { readVideo: async () => null },
    clipboard: createMemoryClipboard(),
    clock: { getTime: () => Date.now() },
    crashReporter: noopCrashReporter,
    databaseFiles: { listFiles: async () => [] },
    DatePicker: NodeDatePicker,
    deepLinks: new MemoryDeepLinks(),
    deviceCalendar: new MemoryDeviceCalendar(),
    deviceLocale: {
      getLanguageTag: () => 'en-GB',
      getCurrencyCode: () => 'GBP',
      uses24HourClock: () => true,
    },
    documentPicker: new MemoryDocumentPicker(),
    externalStorage: new MemoryExternalStorage(fileStorage),
    fileStorage,
    idGenerator: uuidGenerator,
    imagePicker: new MemoryImagePicker(),
    nativeAppearance: { setAppearance: () => {} },
    networkStatus: new MemoryNetworkStatus(),
    notifications: new MemoryNotifications(),
    secureStorage: createMemorySecureStorage(),
    serverConnection: unreachableServer,
    shareSheet: new MemoryShareSheet(),
    sqlDriver,
    viewCapture: {
      capturePng: () =>
        Promise.reject(new Error('View capture is unavailable in Node')),
    },
    WebView: NodeWebView,
  };
}
