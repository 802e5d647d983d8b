import type { Account } from '@/domain/crew/account';
import { buildHistory, type SubmissionRecord } from '@/domain/crew/history';
import type { Page, Submission } from '@/domain/crew/submission';
import { indexById } from '@/utils/collections';

import type { AppContext } from '../context';
import { callApi } from './callApi';
import { listQueueItems } from './queue';
import { getSession } from './session';

/** Lists the signed-in account's queued and cached submissions, followed by `olderSubmissions`. */
export function listHistory(
  context: AppContext,
  olderSubmissions: Submission[] = [],
): SubmissionRecord[] {
  const session = getSession(context);
  if (!session) return [];
  const cachedSubmissions = session.submissionPage?.items ?? [];
  return buildHistory({
    queueItems: listQueueItems(context, session.account),
    submissions: [...indexById([...cachedSubmissions, ...olderSubmissions]).values()],
    currentOrgId: session.account.orgId,
  });
}

export function fetchSubmissionPage(
  context: AppContext,
  account: Account,
  cursor: string | null,
): Promise<Page<Submission>> {
  return callApi(context, account, (api) => api.listSubmissions(cursor));
}
