import { listEntriesInDateRange } from '@/db/entries';
import { findLock, lockEntries, unlockEntries, upsertOwner } from '@/db/submissionLocks';
import type { Account } from '@/domain/crew/account';
import { selectSubmittableEntries, sumByDate } from '@/domain/crew/draft';
import { isWaiting, type QueueItem } from '@/domain/crew/queue';
import { areDaysEqual, getPeriod } from '@/domain/crew/submission';

import { commitChange } from '../commitChange';
import type { AppContext } from '../context';

export function listQueueItems(context: AppContext, { userId }: Account): QueueItem[] {
  return context.submissionQueue.get().filter((item) => item.userId === userId);
}

export function findQueueItem(context: AppContext, id: string): QueueItem | null {
  return context.submissionQueue.get().find((item) => item.id === id) ?? null;
}

export function updateQueueItem(
  context: AppContext,
  id: string,
  changes: Partial<QueueItem>,
): Promise<void> {
  return context.submissionQueue.update((items) =>
    items.map((item) => (item.id === id ? { ...item, ...changes } : item)),
  );
}

export function removeQueueItems(
  context: AppContext,
  shouldRemove: (item: QueueItem) => boolean,
): Promise<void> {
  return context.submissionQueue.update((items) => items.filter((item) => !shouldRemove(item)));
}

export function releaseLocks(context: AppContext, submissionIds: string[]): void {
  commitChange(context, (db) => submissionIds.forEach((id) => unlockEntries(db, id)));
}

/** Stops sending an item, then unlocks its entries. */
export async function failQueueItem(
  context: AppContext,
  id: string,
  failureMessage: string | null,
): Promise<void> {
  await updateQueueItem(context, id, { status: 'failed', failureMessage });
  releaseLocks(context, [id]);
}

/** Locks the entries of `item` if needed. Returns false when they no longer match its totals. */
export function ensureEntriesLocked(context: AppContext, item: QueueItem): boolean {
  if (findLock(context.db, item.id)) return true;
  const period = getPeriod(item);
  const entries = selectSubmittableEntries(
    listEntriesInDateRange(context.db, period),
    context.settings.get(),
  ).filter((entry) => item.entryIds.includes(entry.id));
  if (!areDaysEqual(sumByDate(entries, period), item.days)) return false;
  commitChange(context, (db) => {
    lockEntries(db, item.id, entries);
    upsertOwner(db, item.id, item);
  });
  return true;
}

/**
 * Restores the invariant that the entries of a waiting item are locked and those of a failed item
 * are not. The queue and the database are written separately, so a crash or a restore can break it.
 */
export async function repairQueue(context: AppContext): Promise<void> {
  const staleIds: string[] = [];
  for (const item of context.submissionQueue.get()) {
    if (isWaiting(item) && !ensureEntriesLocked(context, item)) staleIds.push(item.id);
    if (!isWaiting(item) && findLock(context.db, item.id)) releaseLocks(context, [item.id]);
  }
  for (const id of staleIds) await failQueueItem(context, id, null);
}
