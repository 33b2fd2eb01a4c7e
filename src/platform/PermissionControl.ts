export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** The system permission that a capability requires. */
export interface PermissionControl {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system's dialog, unless the user has already decided. */
  requestPermission(): Promise<PermissionStatus>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
