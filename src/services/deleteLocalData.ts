import { deleteUserRecords, vacuumDatabase } from '@/db/userRecords';
import { createDefaultSettings } from '@/domain/settings';
import { AppError } from '@/locales/errorMessage';
import type { Localization } from '@/locales/localization';

import { runBackgroundTask } from './backgroundTask';
import { commitChange } from './commitChange';
import type { AppContext } from './context';
import { clearCrewData } from './crew/localData';
import { updateSettings } from './settings';

/** The deletion spans several stores, so unlike other failed writes it may have changed some. */
export class IncompleteDeletionError extends AppError {
  constructor(cause: unknown) {
    super(`Deleting the local data did not complete: ${String(cause)}`, { cause });
  }

  getUserMessage({ t }: Localization): string {
    return t('settings.deleteData.incomplete');
  }
}

/**
 * Returns the app to a fresh install and signs out. The device sync that follows each change clears
 * geofences, notifications and widgets. The Pro entitlement belongs to the store account and stays.
 *
 * @throws IncompleteDeletionError
 */
export async function deleteLocalData(context: AppContext): Promise<void> {
  try {
    await clearCrewData(context);
    commitChange(context, deleteUserRecords);
    await updateSettings(context, createDefaultSettings(context.getDeviceLocale()));
  } catch (error) {
    throw new IncompleteDeletionError(error);
  }
  await runBackgroundTask(context, 'eraseDeletedData', async () => {
    await context.sharing.deleteTemporaryFiles();
    vacuumDatabase(context.db);
  });
}
