import { type Account, canReview } from '@/domain/crew/account';

import type { AppContext } from '../context';
import { getLocalization } from '../localization';
import { callApi } from './callApi';
import { reconcileLocks } from './reconcileLocks';
import { getAccount, getSession, updateSession } from './session';

async function refreshAccount(context: AppContext, account: Account): Promise<void> {
  const { language } = getLocalization(context);
  const hasLanguageChanged = getSession(context)?.mailLanguage !== language;
  const accountJson = JSON.stringify(getAccount(context));
  const fetchedAccount = await callApi(context, account, (api) =>
    hasLanguageChanged ? api.updateAccount({ language }) : api.getAccount(),
  );
  await updateSession(context, account, (session) => ({
    // A join or a rename that finished during the request is newer than this response.
    account: JSON.stringify(session.account) === accountJson ? fetchedAccount : session.account,
    mailLanguage: language,
  }));
}

async function fetchPendingReviewCount(context: AppContext, account: Account): Promise<number> {
  if (!canReview(getAccount(context))) return 0;
  const { totals } = await callApi(context, account, (api) => api.listReviewQueue(null, 1));
  return totals.pendingCount;
}

/** Fetches everything that the phone keeps for offline use, and updates the locked entries. */
export async function refreshSession(context: AppContext, account: Account): Promise<void> {
  await refreshAccount(context, account);
  const [submissionPage, pendingReviewCount] = await Promise.all([
    callApi(context, account, (api) => api.listSubmissions(null)),
    fetchPendingReviewCount(context, account),
  ]);
  // Between the fetch and the write, so that a rejection never shows while its entries are locked.
  await reconcileLocks(context, account);
  await updateSession(context, account, () => ({ submissionPage, pendingReviewCount }));
}
