import type { Account } from '@/domain/crew/account';
import { buildHistory, type HistorySources, type SubmissionRecord } from '@/domain/crew/history';
import type { Page, Submission } from '@/domain/crew/submission';

import type { AppContext } from '../context';
import { callApi } from './callApi';
import { listQueueItems } from './queue';
import { getSession } from './session';

/** Returns the queued and cached submissions of the signed-in account only. */
export function getHistorySources(context: AppContext): HistorySources {
  const session = getSession(context);
  return {
    queueItems: session ? listQueueItems(context, session.account) : [],
    submissions: session?.submissionPage?.items ?? [],
    currentOrgId: session?.account.orgId ?? null,
  };
}

export function listHistory(context: AppContext): SubmissionRecord[] {
  return buildHistory(getHistorySources(context));
}

export function fetchSubmissionPage(
  context: AppContext,
  account: Account,
  cursor: string | null,
): Promise<Page<Submission>> {
  return callApi(context, account, (api) => api.listSubmissions(cursor));
}
