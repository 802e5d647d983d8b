import type { UseQueryResult } from '@tanstack/react-query';

import type { Account } from '@/domain/crew/account';
import type { ReviewDetail, ReviewQueuePage, ReviewSubmission } from '@/domain/crew/review';
import type { Page } from '@/domain/crew/submission';
import type { DateRange } from '@/domain/dates';
import { exportApprovedHours } from '@/services/crew/payrollExport';
import {
  decideSubmission,
  fetchReviewHistory,
  fetchReviewQueue,
  fetchReviewSubmission,
} from '@/services/crew/review';

import { type ServiceMutation, useServiceMutation } from './localData';
import {
  type PagedQuery,
  type ServerAction,
  usePagedServerQuery,
  useServerAction,
  useServerQuery,
} from './serverData';

export function useReviewQueue(account: Account): PagedQuery<ReviewQueuePage> {
  return usePagedServerQuery(account, ['reviewQueue'], fetchReviewQueue);
}

export function useReviewHistory(
  account: Account,
  isEnabled: boolean,
): PagedQuery<Page<ReviewSubmission>> {
  return usePagedServerQuery(account, ['reviewHistory'], fetchReviewHistory, { isEnabled });
}

/** The data is null for a submission that no longer exists. */
export function useReviewSubmission(
  account: Account,
  id: string,
): UseQueryResult<ReviewDetail | null> {
  return useServerQuery(account, ['reviewSubmission', id], (context) =>
    fetchReviewSubmission(context, account, id),
  );
}

export function useApproveSubmission(): ServerAction<string> {
  return useServerAction((context, id: string) =>
    decideSubmission(context, { id, decision: { decision: 'approve' } }),
  );
}

/** The mutation takes the comment. */
export function useRejectSubmission(id: string): ServiceMutation<string> {
  return useServiceMutation(
    (context, comment: string) =>
      decideSubmission(context, { id, decision: { decision: 'reject', comment } }),
    { showsErrorInline: true },
  );
}

export function useExportApprovedHours(): ServerAction<DateRange> {
  return useServerAction(exportApprovedHours);
}
