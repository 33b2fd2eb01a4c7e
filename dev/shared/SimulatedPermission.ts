import type {
  PermissionControl,
  PermissionStatus,
} from '../../src/platform/PermissionControl';

/** Grants the first request. Set `denied` to simulate a refusal. */
export class SimulatedPermission implements PermissionControl {
  private status: PermissionStatus;

  constructor(status: PermissionStatus = 'undetermined') {
    this.status = status;
  }

  setStatus(status: PermissionStatus): void {
    this.status = status;
  }

  async getPermission(): Promise<PermissionStatus> {
    return this.status;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.status === 'undetermined') {
      this.setStatus('granted');
    }
    return this.status;
  }

  async openSettings(): Promise<void> {}
}
