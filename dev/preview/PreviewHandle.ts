import type { Entitlement } from '../../src/models/limits';
import type { Platform } from '../../src/platform/Platform';
import type { Services } from '../../src/services/createServices';
import type { SampleIds } from '../sampleData/SampleWriter';
import type { MemoryDeviceCalendar } from '../shared/MemoryDeviceCalendar';
import type { MemoryNotifications } from '../shared/MemoryNotifications';

/** The panel's and the browser tests' access to the running app. */
export interface PreviewHandle {
  platform: Platform;
  services: Services;
  deviceCalendar: MemoryDeviceCalendar;
  notifications: MemoryNotifications;
  loadSampleData(): Promise<SampleIds>;
  /** Delivers an `asterism://` link to the running app. */
  openUrl(url: string): void;
  hasPhotoAccess(): boolean;
  setPhotoAccess(isGranted: boolean): void;
  getEntitlement(): Promise<Entitlement>;
  setEntitlement(entitlement: Entitlement): Promise<void>;
}

declare global {
  interface Window {
    /** Set on the app's window once the services have loaded. */
    previewHandle?: PreviewHandle;
  }

  interface WindowEventMap {
    /** Dispatched on the panel's window after each start of the app. */
    previewready: CustomEvent<PreviewHandle>;
  }
}
