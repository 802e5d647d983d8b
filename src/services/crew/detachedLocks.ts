import { listLocks, listUndecidedLocks } from '@/db/submissionLocks';
import type { SubmissionLock } from '@/domain/crew/locks';
import type { DateRange } from '@/domain/dates';

import type { AppContext } from '../context';
import { callApi } from './callApi';
import { releaseLocks, removeQueueItems } from './queue';
import { getAccount, getSession } from './session';

/** Lists the locks that no sync will update, because their account is not the one signed in. */
export function listDetachedLocks(context: AppContext, range: DateRange | null): SubmissionLock[] {
  const session = getSession(context);
  return listLocks(context.db, range).filter(({ owner }) => {
    if (!session) return true;
    return owner ? owner.userId !== session.account.userId : session.hasVerifiedLocks;
  });
}

/** A restored lock may be this account's own, still queued on the old phone. This stops it there. */
async function withdrawUnownedIds(context: AppContext, ids: string[]): Promise<void> {
  const account = getAccount(context);
  if (!account) return;
  for (const { submissionId, owner } of listUndecidedLocks(context.db)) {
    if (owner || !ids.includes(submissionId)) continue;
    await callApi(context, account, (api) => api.withdrawSubmission(submissionId));
  }
}

/** Unlocks at the user's request, for when the account that submitted is deleted or out of reach. */
export async function releaseDetachedLocks(
  context: AppContext,
  range: DateRange | null,
): Promise<void> {
  const ids = listDetachedLocks(context, range).map((lock) => lock.submissionId);
  await withdrawUnownedIds(context, ids);
  await removeQueueItems(context, (item) => ids.includes(item.id));
  releaseLocks(context, ids);
}
