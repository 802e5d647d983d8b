export type PermissionName = 'foregroundLocation' | 'backgroundLocation' | 'notifications';

/** `requestable`: the system may still show its dialog. `blocked`: only system settings can help. */
export type PermissionState = 'granted' | 'requestable' | 'blocked';

export interface PermissionStatus extends Record<PermissionName, PermissionState> {
  isLocationServiceOn: boolean;
  isLocationPrecise: boolean;
}

export function canMonitorRegions(status: PermissionStatus): boolean {
  return (
    status.isLocationServiceOn &&
    status.isLocationPrecise &&
    status.foregroundLocation === 'granted' &&
    status.backgroundLocation === 'granted'
  );
}
