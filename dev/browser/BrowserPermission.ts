import type { PermissionStatus } from '../../src/platform/PermissionControl';
import { SimulatedPermission } from '../shared/SimulatedPermission';
import { showSystemBanner } from './showSystemBanner';

/** Keeps its status across reloads of the tab. */
export class BrowserPermission extends SimulatedPermission {
  private readonly storageKey: string;

  constructor(storageKey: string) {
    const storedStatus = sessionStorage.getItem(storageKey);
    super((storedStatus as PermissionStatus | null) ?? 'undetermined');
    this.storageKey = storageKey;
  }

  setStatus(status: PermissionStatus): void {
    super.setStatus(status);
    sessionStorage.setItem(this.storageKey, status);
    // On a phone, the app returns to the foreground after a permission changes.
    document.dispatchEvent(new Event('visibilitychange'));
  }

  async openSettings(): Promise<void> {
    showSystemBanner(
      { title: 'System settings', body: 'Tap to grant the permission.' },
      () => this.setStatus('granted'),
    );
  }
}
