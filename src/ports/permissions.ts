import type { PermissionName, PermissionStatus } from '@/domain/permissions';

export interface Permissions {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system dialog, if the system still offers it, and resolves when it closes. */
  request(name: PermissionName): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Opens the system location settings on Android, and the app's settings on iOS. */
  openLocationSettings(): Promise<void>;
}
