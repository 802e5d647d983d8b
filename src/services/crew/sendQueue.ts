import type { Account } from '@/domain/crew/account';
import { isWaiting, type QueueItem } from '@/domain/crew/queue';
import { type Submission, submissionBodySchema } from '@/domain/crew/submission';

import type { AppContext } from '../context';
import { callApi, getApiFailure } from './callApi';
import {
  failQueueItem,
  findQueueItem,
  listQueueItems,
  removeQueueItems,
  updateQueueItem,
} from './queue';
import { updateSession } from './session';

function cacheSubmission(
  context: AppContext,
  account: Account,
  submission: Submission,
): Promise<void> {
  return updateSession(context, account, ({ submissionPage }) => {
    const { items, nextCursor } = submissionPage ?? { items: [], nextCursor: null };
    const otherItems = items.filter((item) => item.id !== submission.id);
    return { submissionPage: { items: [submission, ...otherItems], nextCursor } };
  });
}

async function sendItem(context: AppContext, account: Account, item: QueueItem): Promise<void> {
  if (!item.mayBeOnServer) await updateQueueItem(context, item.id, { mayBeOnServer: true });
  // The user may have withdrawn it while earlier items were being sent.
  if (findQueueItem(context, item.id)?.status !== 'waiting') return;
  try {
    const body = submissionBodySchema.parse(item);
    const submission = await callApi(context, account, (api) => api.createSubmission(body));
    await cacheSubmission(context, account, submission);
    await removeQueueItems(context, ({ id }) => id === item.id);
  } catch (error) {
    const failure = getApiFailure(error);
    if (failure?.kind !== 'refused') throw error;
    await failQueueItem(context, item.id, failure.message);
  }
}

/**
 * Sends the waiting items of `account` in order.
 *
 * @throws RequestFailedError at the first retryable failure, which leaves that item waiting.
 */
export async function sendQueue(context: AppContext, account: Account): Promise<void> {
  for (const item of listQueueItems(context, account).filter(isWaiting)) {
    await sendItem(context, account, item);
  }
}
