import { isWaiting } from '@/domain/crew/queue';
import { getBackoffDelayMs } from '@/utils/backoff';

import type { AppContext } from '../context';
import { getApiFailure, RequestFailedError } from './callApi';
import { listQueueItems, repairQueue } from './queue';
import { refreshSession } from './refreshSession';
import { sendQueue } from './sendQueue';
import { getAccount } from './session';

export const SYNC_TASK_NAME = 'syncCrew';

async function runSync(context: AppContext): Promise<void> {
  await repairQueue(context);
  const account = getAccount(context);
  if (!account || !context.crewServer) return;
  // An item that was never attempted can still be withdrawn without a connection.
  if (!(await context.network.isOnline())) throw new RequestFailedError({ kind: 'unreachable' });
  try {
    await sendQueue(context, account);
  } catch (error) {
    // The server is answering, so one failing item must not hide decisions on the others.
    if (getApiFailure(error)?.kind === 'temporary') await refreshSession(context, account);
    throw error;
  }
  await refreshSession(context, account);
}

/** A server outage ends without any event on the phone, so waiting items are retried on a timer. */
function scheduleRetry(context: AppContext, error: unknown): void {
  const { crewSync, appState } = context;
  const account = getAccount(context);
  if (!account || !appState.isForeground()) return;
  if (!listQueueItems(context, account).some(isWaiting)) return;
  const failure = getApiFailure(error);
  const minDelayMs = failure?.kind === 'temporary' ? failure.retryAfterMs : 0;
  const delayMs = Math.max(minDelayMs, getBackoffDelayMs(crewSync.retryCount));
  crewSync.retryCount += 1;
  crewSync.retryTimer = setTimeout(() => requestSync(context), delayMs);
  if (crewSync.retryCount === 1) context.changes.emit();
}

/** True from a failed attempt to send the queue until the next successful sync. */
export function isQueueStalled(context: AppContext): boolean {
  return context.crewSync.retryCount > 0;
}

/**
 * Repairs and sends the queue, then refreshes the session. Signed out, it makes no request. Runs
 * do not overlap, and calls made during one run share the next.
 *
 * @throws RequestFailedError
 */
export function syncCrew(context: AppContext): Promise<void> {
  const { crewSync } = context;
  crewSync.nextRun ??= context.tasks.enqueue(SYNC_TASK_NAME, async () => {
    crewSync.nextRun = null;
    clearTimeout(crewSync.retryTimer);
    try {
      await runSync(context);
      crewSync.retryCount = 0;
    } catch (error) {
      scheduleRetry(context, error);
      throw error;
    }
  });
  return crewSync.nextRun;
}

/** Syncs in the background and makes open screens refetch. Failed requests are routine here. */
export function requestSync(context: AppContext): void {
  syncCrew(context).catch((error: unknown) => {
    if (!getApiFailure(error)) context.logError(`Task ${SYNC_TASK_NAME} failed`, error);
  });
  context.serverChanges.emit();
}
