// Hermes has no `crypto`, which `uuid` needs.
import 'react-native-get-random-values';
import { Appearance, Platform as OperatingSystem } from 'react-native';
import {
  getCurrencies,
  getLocales,
  uses24HourClock,
} from 'react-native-localize';
import { noopCrashReporter } from '../CrashReporter';
import type { Platform } from '../Platform';
import { uuidGenerator } from '../uuidGenerator';
import { createServerConnection } from '../ServerConnection';
import { AndroidDatePicker } from './AndroidDatePicker';
import { createNativeNetworkStatus } from './createNativeNetworkStatus';
import { IosDatePicker } from './IosDatePicker';
import { KeychainStorage } from './KeychainStorage';
import { nativeBilling } from './nativeBilling';
import { nativeBundledVideos } from './nativeBundledVideos';
import { nativeClipboard } from './nativeClipboard';
import { nativeDatabaseFiles } from './nativeDatabaseFiles';
import { nativeDeepLinks } from './nativeDeepLinks';
import { nativeDeviceCalendar } from './nativeDeviceCalendar';
import { nativeDocumentPicker } from './nativeDocumentPicker';
import { nativeExternalStorage } from './nativeExternalStorage';
import { nativeFileStorage } from './nativeFileStorage';
import { nativeImagePicker } from './nativeImagePicker';
import { nativeShareSheet } from './nativeShareSheet';
import { nativeSqlDriver } from './nativeSqlDriver';
import { nativeViewCapture } from './nativeViewCapture';
import { NativeWebView } from './NativeWebView';
import { NotifeeNotifications } from './NotifeeNotifications';
import { SentryCrashReporter } from './SentryCrashReporter';

interface BuildSettings {
  serverUrl: string;
  sentryDsn: string | null;
}

export function createNativePlatform({
  serverUrl,
  sentryDsn,
}: BuildSettings): Platform {
  return {
    billing: nativeBilling,
    bundledVideos: nativeBundledVideos,
    clipboard: nativeClipboard,
    clock: { getTime: () => Date.now() },
    crashReporter: sentryDsn
      ? new SentryCrashReporter(sentryDsn)
      : noopCrashReporter,
    databaseFiles: nativeDatabaseFiles,
    DatePicker:
      OperatingSystem.OS === 'android' ? AndroidDatePicker : IosDatePicker,
    deepLinks: nativeDeepLinks,
    deviceCalendar: nativeDeviceCalendar,
    deviceLocale: {
      getLanguageTag: () => getLocales()[0].languageTag,
      getCurrencyCode: () => getCurrencies().at(0) ?? null,
      uses24HourClock,
    },
    documentPicker: nativeDocumentPicker,
    externalStorage: nativeExternalStorage,
    fileStorage: nativeFileStorage,
    idGenerator: uuidGenerator,
    imagePicker: nativeImagePicker,
    nativeAppearance: {
      setAppearance: appearance =>
        Appearance.setColorScheme(
          appearance === 'system' ? 'unspecified' : appearance,
        ),
    },
    networkStatus: createNativeNetworkStatus(),
    notifications: new NotifeeNotifications(),
    secureStorage: new KeychainStorage(nativeFileStorage),
    serverConnection: createServerConnection(serverUrl),
    shareSheet: nativeShareSheet,
    sqlDriver: nativeSqlDriver,
    viewCapture: nativeViewCapture,
    WebView: NativeWebView,
  };
}
