import type { Billing } from './Billing';
import type { BundledVideos } from './BundledVideos';
import type { Clipboard } from './Clipboard';
import type { Clock } from './Clock';
import type { DatePicker } from './DatePicker';
import type { DeepLinks } from './DeepLinks';
import type { DeviceCalendar } from './DeviceCalendar';
import type { DeviceLocale } from './DeviceLocale';
import type { DocumentPicker } from './DocumentPicker';
import type { ExternalStorage } from './ExternalStorage';
import type { FileStorage } from './FileStorage';
import type { IdGenerator } from './IdGenerator';
import type { ImagePicker } from './ImagePicker';
import type { NativeAppearance } from './NativeAppearance';
import type { NetworkStatus } from './NetworkStatus';
import type { Notifications } from './Notifications';
import type { SecureStorage } from './SecureStorage';
import type { ServerConnection } from './ServerConnection';
import type { ShareSheet } from './ShareSheet';
import type { SqlDriver } from './SqlDriver';
import type { ViewCapture } from './ViewCapture';
import type { WebView } from './WebView';

/** The device capabilities that the app uses. The entry point passes them in. */
export interface Platform {
  billing: Billing;
  bundledVideos: BundledVideos;
  clipboard: Clipboard;
  clock: Clock;
  DatePicker: DatePicker;
  deepLinks: DeepLinks;
  deviceCalendar: DeviceCalendar;
  deviceLocale: DeviceLocale;
  documentPicker: DocumentPicker;
  externalStorage: ExternalStorage;
  fileStorage: FileStorage;
  idGenerator: IdGenerator;
  imagePicker: ImagePicker;
  nativeAppearance: NativeAppearance;
  networkStatus: NetworkStatus;
  notifications: Notifications;
  secureStorage: SecureStorage;
  serverConnection: ServerConnection;
  shareSheet: ShareSheet;
  sqlDriver: SqlDriver;
  viewCapture: ViewCapture;
  WebView: WebView;
}
