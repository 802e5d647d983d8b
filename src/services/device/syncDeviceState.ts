import type { AppContext } from '../context';
import { runDeviceTask } from './deviceTask';
import { syncGeofences } from './syncGeofences';
import { syncNotifications } from './syncNotifications';
import { deleteExpiredEvents } from '../detection/retention';
import { syncShiftSurfaces } from '../surfaces/syncShiftSurfaces';

/**
 * Makes everything outside the app match the database. Idempotent, and never rejects. Each target
 * has its own queue, so one that fails or hangs does not affect the others.
 */
export async function syncDeviceState(context: AppContext): Promise<void> {
  const sync = Promise.all([
    runDeviceTask(context, 'syncNotifications', () => syncNotifications(context)),
    runDeviceTask(context, 'syncGeofences', () => syncGeofences(context)),
    runDeviceTask(context, 'deleteExpiredEvents', () => deleteExpiredEvents(context)),
    syncShiftSurfaces(context).catch((error: unknown) =>
      context.logError('Task syncShiftSurfaces failed', error),
    ),
  ]);
  context.deviceSync.latestSync = sync;
  await sync;
}
