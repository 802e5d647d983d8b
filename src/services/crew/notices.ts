import { canReview } from '@/domain/crew/account';
import type { SubmissionRecord } from '@/domain/crew/history';

import type { AppContext } from '../context';
import { requireAccount } from './callApi';
import { listHistory } from './history';
import { removeQueueItems } from './queue';
import { updateSession } from './session';

/** What needs the user's attention on Today. */
export interface CrewNoticeSummary {
  /** Rejected or failed submissions that were neither resent nor dismissed. */
  recordsToFix: SubmissionRecord[];
  /** Of the signed-in account, or of the one whose session expired. */
  waitingCount: number;
  pendingReviewCount: number;
  hasSessionExpired: boolean;
}

export function getCrewNotices(context: AppContext): CrewNoticeSummary {
  const { session, expiredEmail } = context.accountStore.get();
  const history = listHistory(context);
  const records = session
    ? history
    : context.submissionQueue.get().filter((item) => item.email === expiredEmail);
  return {
    recordsToFix: history.filter(
      (record) => record.needsFix && !session?.dismissedRejectionIds.includes(record.id),
    ),
    waitingCount: records.filter((record) => record.status === 'waiting').length,
    pendingReviewCount: session && canReview(session.account) ? session.pendingReviewCount : 0,
    hasSessionExpired: expiredEmail !== null,
  };
}

/** Deletes a failed submission, or hides the notice of a rejected one. */
export function dismissRecord(context: AppContext, record: SubmissionRecord): Promise<void> {
  if (record.status === 'failed') return removeQueueItems(context, ({ id }) => id === record.id);
  return updateSession(context, requireAccount(context), (session) => ({
    dismissedRejectionIds: [...session.dismissedRejectionIds, record.id],
  }));
}

export function dismissExpiredSession(context: AppContext): Promise<void> {
  return context.accountStore.update((state) => ({ ...state, expiredEmail: null }));
}
