import type { AppContext } from '../context';
import { callApi, requireAccount } from './callApi';
import { releaseLocks, removeQueueItems } from './queue';
import { updateSession } from './session';
import { requestSync } from './syncCrew';

/** Checks and removes in one store update, so that the sender cannot start in between. */
async function removeUnattemptedItem(context: AppContext, id: string): Promise<boolean> {
  let wasRemoved = false;
  await context.submissionQueue.update((items) => {
    const remainingItems = items.filter((item) => item.id !== id || item.mayBeOnServer);
    wasRemoved = remainingItems.length < items.length;
    return remainingItems;
  });
  return wasRemoved;
}

async function withdrawFromServer(context: AppContext, id: string): Promise<void> {
  const account = requireAccount(context);
  await callApi(context, account, (api) => api.withdrawSubmission(id));
  await removeQueueItems(context, (item) => item.id === id);
  await updateSession(context, account, ({ submissionPage: page }) => ({
    submissionPage: page && { ...page, items: page.items.filter((item) => item.id !== id) },
  }));
}

/**
 * Withdraws a waiting or pending submission and unlocks its entries. It needs a connection unless
 * the submission has never left the phone.
 *
 * @throws RequestFailedError, also when a reviewer decided first.
 */
export async function withdrawSubmission(context: AppContext, id: string): Promise<void> {
  try {
    if (!(await removeUnattemptedItem(context, id))) await withdrawFromServer(context, id);
    releaseLocks(context, [id]);
  } finally {
    requestSync(context);
  }
}
