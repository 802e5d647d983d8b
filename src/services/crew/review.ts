import type { Account } from '@/domain/crew/account';
import type {
  ReviewDecision,
  ReviewDetail,
  ReviewQueuePage,
  ReviewSubmission,
} from '@/domain/crew/review';
import type { Page } from '@/domain/crew/submission';

import type { AppContext } from '../context';
import { callApi, getApiFailure, requireAccount } from './callApi';
import { requestSync } from './syncCrew';

export function fetchReviewQueue(
  context: AppContext,
  account: Account,
  cursor: string | null,
): Promise<ReviewQueuePage> {
  return callApi(context, account, (api) => api.listReviewQueue(cursor));
}

export function fetchReviewHistory(
  context: AppContext,
  account: Account,
  cursor: string | null,
): Promise<Page<ReviewSubmission>> {
  return callApi(context, account, (api) => api.listReviewHistory(cursor));
}

/** Resolves to null when the member has withdrawn the submission or deleted their account. */
export async function fetchReviewSubmission(
  context: AppContext,
  account: Account,
  id: string,
): Promise<ReviewDetail | null> {
  try {
    return await callApi(context, account, (api) => api.getReviewSubmission(id));
  } catch (error) {
    const failure = getApiFailure(error);
    if (failure?.kind === 'refused' && failure.code === 'submission_not_found') return null;
    throw error;
  }
}

export async function decideSubmission(
  context: AppContext,
  { id, decision }: { id: string; decision: ReviewDecision },
): Promise<void> {
  try {
    await callApi(context, requireAccount(context), (api) => api.decideSubmission(id, decision));
  } finally {
    // After a 409 this loads the other reviewer's decision.
    requestSync(context);
  }
}
