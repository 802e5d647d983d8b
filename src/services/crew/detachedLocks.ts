import { listLocks, listUndecidedLocks } from '@/db/submissionLocks';
import type { SubmissionLock } from '@/domain/crew/locks';
import { isWaiting, type QueueItem } from '@/domain/crew/queue';
import { doesPeriodOverlap } from '@/domain/crew/submission';
import type { DateRange } from '@/domain/dates';

import type { AppContext } from '../context';
import { callApi } from './callApi';
import { releaseLocks, removeQueueItems } from './queue';
import { getAccount, getSession } from './session';

/** Lists the locks that no sync updates because their account is not signed in, latest first. */
export function listDetachedLocks(context: AppContext, range: DateRange | null): SubmissionLock[] {
  const session = getSession(context);

  function isDetached({ owner }: SubmissionLock): boolean {
    if (!session) return true;
    return owner ? owner.userId !== session.account.userId : session.hasVerifiedLocks;
  }

  return listLocks(context.db, range)
    .filter(isDetached)
    .sort((a, b) => Date.parse(b.lastDate) - Date.parse(a.lastDate));
}

/** Returns an unsent item for `range` that waits for its account to sign in. */
export function findDetachedItem(context: AppContext, range: DateRange): QueueItem | null {
  const email = getAccount(context)?.email;
  const waitingItems = context.submissionQueue.get().filter(isWaiting);
  return (
    waitingItems.find((item) => item.email !== email && doesPeriodOverlap(item, range)) ?? null
  );
}

/** Unlocks at the user's request, for when they cannot sign in to the account that submitted. */
export async function releaseDetachedLock(
  context: AppContext,
  submissionId: string,
): Promise<void> {
  const hasId = (lock: SubmissionLock): boolean => lock.submissionId === submissionId;
  const lock = listDetachedLocks(context, null).find(hasId);
  if (!lock) return;
  const account = getAccount(context);
  if (account && !lock.owner && listUndecidedLocks(context.db).some(hasId)) {
    // A restored lock may be this account's own and still queued on the old phone.
    await callApi(context, account, (api) => api.withdrawSubmission(submissionId));
  }
  await removeQueueItems(context, (item) => item.id === submissionId);
  releaseLocks(context, [submissionId]);
}
