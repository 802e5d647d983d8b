import { deleteAllOwners } from '@/db/submissionLocks';

import { runBackgroundTask } from '../backgroundTask';
import { commitChange } from '../commitChange';
import type { AppContext } from '../context';
import { signOut } from './account';
import { repairQueue } from './queue';
import { getAccount, updateSession } from './session';
import { requestSync, SYNC_TASK_NAME } from './syncCrew';

/** Signs out and deletes all crew data on the phone. Submissions on the server stay there. */
export async function clearCrewData(context: AppContext): Promise<void> {
  await signOut(context);
  await context.submissionQueue.update(() => []);
  commitChange(context, deleteAllOwners);
}

/** Call it after a backup has replaced the entries. It does not wait for the server. */
export async function reconcileCrewAfterRestore(context: AppContext): Promise<void> {
  await repairQueue(context);
  // Queued behind any running sync, which would otherwise mark the restored locks as verified.
  void runBackgroundTask(context, SYNC_TASK_NAME, async () => {
    const account = getAccount(context);
    if (account) await updateSession(context, account, () => ({ hasVerifiedLocks: false }));
    requestSync(context);
  });
}
