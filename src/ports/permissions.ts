import type { PermissionName, PermissionStatus } from '@/domain/permissions';

export interface Permissions {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system dialog, if the system still offers it, and resolves when it closes. */
  request(name: PermissionName): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Takes the user as close to the phone-wide location switch as the system allows. */
  openLocationSettings(): Promise<void>;
}
