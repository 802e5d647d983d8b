import { deleteUserRecords, vacuumDatabase } from '@/db/userRecords';
import { createDefaultSettings } from '@/domain/settings';

import { runBackgroundTask } from './backgroundTask';
import { commitChange } from './commitChange';
import type { AppContext } from './context';
import { clearCrewData } from './crew/localData';
import { updateSettings } from './settings';

/**
 * Returns the app to a fresh install and signs out. The device sync that follows each change clears
 * geofences, notifications and widgets. The Pro entitlement belongs to the store account and stays.
 */
export async function deleteLocalData(context: AppContext): Promise<void> {
  await clearCrewData(context);
  commitChange(context, deleteUserRecords);
  await updateSettings(context, createDefaultSettings(context.getDeviceLocale()));
  await runBackgroundTask(context, 'eraseDeletedData', async () => {
    await context.sharing.deleteTemporaryFiles();
    vacuumDatabase(context.db);
  });
}
