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

/** Both systems refuse background location until foreground location is granted. */
export const PERMISSION_REQUEST_ORDER: readonly PermissionName[] = [
  'foregroundLocation',
  'backgroundLocation',
  'notifications',
];

/** The conditions that stop reminders, in the order in which they can be fixed. */
export const PERMISSION_PROBLEMS = [
  'locationOff',
  'locationNotAlways',
  'locationApproximate',
  'notificationsOff',
] as const;
export type PermissionProblem = (typeof PERMISSION_PROBLEMS)[number];

export function listPermissionProblems(status: PermissionStatus): PermissionProblem[] {
  const hasForegroundLocation = status.foregroundLocation === 'granted';
  const isPresent: Record<PermissionProblem, boolean> = {
    locationOff: !status.isLocationServiceOn,
    locationNotAlways: !hasForegroundLocation || status.backgroundLocation !== 'granted',
    // The system has no accuracy setting for an app without location access.
    locationApproximate: hasForegroundLocation && !status.isLocationPrecise,
    notificationsOff: status.notifications !== 'granted',
  };
  return PERMISSION_PROBLEMS.filter((problem) => isPresent[problem]);
}

/** Whether a request for `name` would show a system dialog. */
export function canRequestPermission(status: PermissionStatus, name: PermissionName): boolean {
  if (name === 'backgroundLocation' && status.foregroundLocation !== 'granted') return false;
  return status[name] === 'requestable';
}

/** The permissions whose dialogs resolve each problem, in request order. */
export const PROBLEM_PERMISSIONS: Record<PermissionProblem, readonly PermissionName[]> = {
  locationOff: [],
  locationNotAlways: ['foregroundLocation', 'backgroundLocation'],
  locationApproximate: [],
  notificationsOff: ['notifications'],
};

/** False when only the system settings can resolve `problem`. */
export function hasSystemDialog(status: PermissionStatus, problem: PermissionProblem): boolean {
  return PROBLEM_PERMISSIONS[problem].some((name) => canRequestPermission(status, name));
}

export type LocationProblem = 'locationOff' | 'locationDenied' | 'locationApproximate';

/** Returns what prevents a precise reading in the foreground. Background access is not needed. */
export function findLocationProblem(status: PermissionStatus): LocationProblem | null {
  if (!status.isLocationServiceOn) return 'locationOff';
  if (status.foregroundLocation !== 'granted') return 'locationDenied';
  return status.isLocationPrecise ? null : 'locationApproximate';
}
