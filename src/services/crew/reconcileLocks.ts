import { MAX_LOOKUP_IDS } from '@/api/apiClient';
import type { Database } from '@/db/database';
import {
  approveEntries,
  findLock,
  listLocks,
  listUndecidedLocks,
  unlockEntries,
  upsertOwner,
} from '@/db/submissionLocks';
import type { Account } from '@/domain/crew/account';
import type { SubmissionLock } from '@/domain/crew/locks';
import type { QueueItem } from '@/domain/crew/queue';
import type { LookupResult } from '@/domain/crew/submission';

import { commitChange } from '../commitChange';
import type { AppContext } from '../context';
import { getLocalization } from '../localization';
import { callApi } from './callApi';
import { findQueueItem, releaseLocks } from './queue';
import { getSession, updateSession } from './session';

/** Unlocks entries that the server does not hold, and leaves a notice of that. */
async function failLock(
  context: AppContext,
  account: Account,
  lock: SubmissionLock,
  failureMessage: string | null,
): Promise<void> {
  const failedItem: QueueItem = {
    id: lock.submissionId,
    userId: account.userId,
    email: account.email,
    orgId: account.orgId ?? '',
    periodStart: lock.firstDate,
    periodEnd: lock.lastDate,
    totalMinutes: lock.totalMinutes,
    days: [],
    entryIds: [],
    mayBeOnServer: false,
    status: 'failed',
    failureMessage,
  };
  await context.submissionQueue.update((items) => [...items, failedItem]);
  releaseLocks(context, [lock.submissionId]);
}

function applyStatus(db: Database, account: Account, { id, status }: LookupResult): void {
  if (status !== 'pending' && status !== 'approved') return unlockEntries(db, id);
  upsertOwner(db, id, account);
  if (status === 'approved') approveEntries(db, id);
}

async function applyResults(
  context: AppContext,
  account: Account,
  results: LookupResult[],
): Promise<void> {
  const changedResults: LookupResult[] = [];
  const lostLocks: SubmissionLock[] = [];
  const removedLocks: SubmissionLock[] = [];
  for (const result of results) {
    // Read again, because the user may have withdrawn or deleted it during the request.
    const lock = findLock(context.db, result.id);
    if (!lock || (result.status === 'pending' && lock.owner)) continue;
    if (result.status === 'removed') removedLocks.push(lock);
    else if (result.status !== 'unknown') changedResults.push(result);
    // An unknown id without an owner stays locked: another account may have sent those hours.
    else if (lock.owner?.userId === account.userId) lostLocks.push(lock);
  }
  if (changedResults.length > 0) {
    commitChange(context, (db) => changedResults.forEach((item) => applyStatus(db, account, item)));
  }
  for (const lock of removedLocks) {
    await failLock(
      context,
      account,
      lock,
      getLocalization(context).t('submissions.removedMessage'),
    );
  }
  for (const lock of lostLocks) {
    // Makes the server refuse the id, in case another phone still holds the queue item.
    await callApi(context, account, (api) => api.withdrawSubmission(lock.submissionId));
    await failLock(context, account, lock, null);
  }
}

/** Makes locked entries follow the server's status for their submission id. */
export async function reconcileLocks(context: AppContext, account: Account): Promise<void> {
  const isFullCheck = !getSession(context)?.hasVerifiedLocks;
  const unownedLocks = isFullCheck ? listLocks(context.db, null).filter((lock) => !lock.owner) : [];
  const locks = [...listUndecidedLocks(context.db), ...unownedLocks]
    .filter(({ owner }) => !owner || owner.userId === account.userId)
    .filter(({ submissionId }) => !findQueueItem(context, submissionId));
  const ids = [...new Set(locks.map((lock) => lock.submissionId))];

  for (let offset = 0; offset < ids.length; offset += MAX_LOOKUP_IDS) {
    const batch = ids.slice(offset, offset + MAX_LOOKUP_IDS);
    const { items } = await callApi(context, account, (api) => api.lookUpSubmissions(batch));
    await applyResults(context, account, items);
  }
  if (isFullCheck) await updateSession(context, account, () => ({ hasVerifiedLocks: true }));
}
