import type { Entitlement } from '../../src/models/limits';
import type { Platform } from '../../src/platform/Platform';
import type { Services } from '../../src/services/createServices';
import type { SampleIds } from '../sampleData/SampleWriter';
import type { FakeBilling } from '../shared/FakeBilling';
import type { FileStore } from '../shared/KeyValueFileStorage';
import type { MemoryDeviceCalendar } from '../shared/MemoryDeviceCalendar';
import type { MemoryNotifications } from '../shared/MemoryNotifications';
import type { SimulatedPermission } from '../shared/SimulatedPermission';

/** The panel's and the browser tests' access to the running app. */
export interface PreviewHandle {
  platform: Platform;
  services: Services;
  billing: FakeBilling;
  deviceCalendar: MemoryDeviceCalendar;
  /** `denied` revokes access to every picked directory, until one is picked again. */
  directoryPermission: SimulatedPermission;
  notifications: MemoryNotifications;
  loadSampleData(): Promise<SampleIds>;
  /** Delivers an `asterism://` link to the running app. */
  openUrl(url: string): void;
  hasPhotoAccess(): boolean;
  setPhotoAccess(isGranted: boolean): void;
  getEntitlement(): Promise<Entitlement>;
  /** `free` also removes the purchase from the device and the fake store. */
  setEntitlement(entitlement: Entitlement): Promise<void>;
}

declare global {
  interface Window {
    /** Set on the app's window once the services have loaded. */
    previewHandle?: PreviewHandle;
    /** Set by a browser test, so that several contexts see the same directories. */
    sharedDirectoryStore?: FileStore;
    /** Set before the app starts, to emulate a phone's text size setting. */
    previewFontScale?: number;
  }

  interface WindowEventMap {
    /** Dispatched on the panel's window after each start of the app. */
    previewready: CustomEvent<PreviewHandle>;
  }
}
