import type { Database } from '@/db/database';
import { AppError } from '@/locales/errorMessage';
import type { Localization } from '@/locales/localization';

import type { AppContext } from './context';

export class StorageWriteError extends AppError {
  constructor(cause: unknown) {
    super(`Write to local storage failed: ${String(cause)}`, { cause });
  }

  getUserMessage({ t }: Localization): string {
    return t('errors.storageWriteFailed');
  }
}

/**
 * The write path of every user-visible change. Runs `write` in one synchronous transaction, then
 * emits `context.changes`, on which screens refetch and `syncDeviceState` runs. Calls do not nest.
 *
 * @throws AppError from `write`, or StorageWriteError. Either way nothing was changed.
 */
export function commitChange<Result>(context: AppContext, write: (db: Database) => Result): Result {
  let result: Result;
  try {
    result = context.db.transaction(write);
  } catch (error) {
    throw error instanceof AppError ? error : new StorageWriteError(error);
  }
  context.changes.emit();
  return result;
}
