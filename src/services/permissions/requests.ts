import { hasDetectingSite } from '@/db/sites';
import {
  canRequestPermission,
  hasSystemDialog,
  PERMISSION_REQUEST_ORDER,
  type PermissionName,
  type PermissionProblem,
  type PermissionStatus,
  PROBLEM_PERMISSIONS,
} from '@/domain/permissions';

import type { AppContext } from '../context';

/**
 * Shows the system dialog of each of `names` that still has one, in order, and returns the
 * resulting status. A refusal does not skip the independent permissions after it.
 */
export async function requestPermissions(
  context: AppContext,
  names: readonly PermissionName[] = PERMISSION_REQUEST_ORDER,
): Promise<PermissionStatus> {
  let status = await context.permissions.getStatus();
  for (const name of names) {
    if (!canRequestPermission(status, name)) continue;
    await context.permissions.request(name);
    status = await context.permissions.getStatus();
    // A dialog causes no foreground event, so nothing else would register regions or update badges.
    context.changes.emit();
  }
  return status;
}

/** Shows the system dialogs that can resolve `problem`, or else opens the system settings. */
export async function fixPermissionProblem(
  context: AppContext,
  problem: PermissionProblem,
): Promise<void> {
  const { permissions } = context;
  if (problem === 'locationOff') {
    await permissions.openLocationSettings();
  } else if (hasSystemDialog(await permissions.getStatus(), problem)) {
    await requestPermissions(context, PROBLEM_PERMISSIONS[problem]);
  } else {
    await permissions.openAppSettings();
  }
}

/** Whether the next site with detection is the first one, and a system dialog can still follow. */
export async function isExplainerDue(context: AppContext): Promise<boolean> {
  if (hasDetectingSite(context.db)) return false;
  const status = await context.permissions.getStatus();
  return PERMISSION_REQUEST_ORDER.some((name) => canRequestPermission(status, name));
}
