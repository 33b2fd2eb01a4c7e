import { entitlementPreference } from '../../src/models/preferences';
import type { Platform } from '../../src/platform/Platform';
import type { Services } from '../../src/services/createServices';
import { browserDeepLinks } from '../browser/browserDeepLinks';
import { browserDeviceCalendar } from '../browser/browserDeviceCalendar';
import { directoryPermission } from '../browser/browserExternalStorage';
import { hasPhotoAccess, setPhotoAccess } from '../browser/browserImagePicker';
import { browserNotifications } from '../browser/browserNotifications';
import { loadSampleData } from '../sampleData/loadSampleData';
import type { PreviewHandle } from './PreviewHandle';

export function createPreviewHandle(
  platform: Platform,
  services: Services,
): PreviewHandle {
  const { preferenceService } = services;
  return {
    platform,
    services,
    deviceCalendar: browserDeviceCalendar,
    directoryPermission,
    notifications: browserNotifications,
    loadSampleData: () => loadSampleData(services),
    openUrl: url => browserDeepLinks.openUrl(url),
    hasPhotoAccess,
    setPhotoAccess,
    getEntitlement: async () =>
      preferenceService.getPreference(entitlementPreference),
    setEntitlement: entitlement =>
      preferenceService.setPreference(entitlementPreference, entitlement),
  };
}
