import { entitlementPreference } from '../../src/models/preferences';
import { purchasePreference } from '../../src/models/purchases';
import type { Platform } from '../../src/platform/Platform';
import type { Services } from '../../src/services/createServices';
import { browserBilling } from '../browser/browserBilling';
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
    billing: browserBilling,
    deviceCalendar: browserDeviceCalendar,
    directoryPermission,
    notifications: browserNotifications,
    loadSampleData: () => loadSampleData(services),
    openUrl: url => browserDeepLinks.openUrl(url),
    hasPhotoAccess,
    setPhotoAccess,
    getEntitlement: async () =>
      preferenceService.getPreference(entitlementPreference),
    async setEntitlement(entitlement) {
      if (entitlement === 'free') {
        browserBilling.deleteOrder();
        await preferenceService.setPreference(purchasePreference, null);
      }
      await preferenceService.setPreference(entitlementPreference, entitlement);
    },
  };
}
