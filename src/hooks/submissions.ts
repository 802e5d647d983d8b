import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import type { Account } from '@/domain/crew/account';
import type { SubmissionDraft } from '@/domain/crew/draft';
import { buildHistory, findCurrentRecord, type SubmissionRecord } from '@/domain/crew/history';
import type { SubmissionLock } from '@/domain/crew/locks';
import type { QueueItem } from '@/domain/crew/queue';
import type { DateRange } from '@/domain/dates';
import {
  findDetachedItem,
  listDetachedLocks,
  releaseDetachedLock,
} from '@/services/crew/detachedLocks';
import { fetchSubmissionPage, getHistorySources, listHistory } from '@/services/crew/history';
import { type CrewNoticeSummary, dismissRecord, getCrewNotices } from '@/services/crew/notices';
import { getSession } from '@/services/crew/session';
import { getSubmissionDraft, submitPeriod } from '@/services/crew/submitPeriod';
import { isQueueStalled, syncCrew } from '@/services/crew/syncCrew';
import { withdrawSubmission } from '@/services/crew/withdrawSubmission';
import { indexById } from '@/utils/collections';

import { type ServiceMutation, useLocalQuery, useServiceMutation } from './localData';
import {
  type ServerAction,
  usePagedServerQuery,
  useServerAction,
  useServerQuery,
} from './serverData';
import { useToday } from './time';

/** Syncs on mount and reports how that went. The data itself arrives through the local queries. */
export function useCrewSync(account: Account): UseQueryResult<null> {
  return useServerQuery(account, ['sync'], (context) => syncCrew(context).then(() => null));
}

export interface SubmissionHistory {
  records: SubmissionRecord[];
  /** False until the server's list has been fetched once for this account. */
  hasLoaded: boolean;
  hasOlder: boolean;
  isLoadingOlder: boolean;
  olderError: Error | null;
  loadOlder(): void;
}

/** Reads the queue and the cached first page without a connection, and older pages on request. */
export function useSubmissionHistory(account: Account): SubmissionHistory {
  const sources = useLocalQuery(['submissionSources'], getHistorySources);
  // Undefined until the first page has loaded, and null when it is the only page.
  const firstCursor = useLocalQuery(
    ['submissionCursor'],
    (context) => getSession(context)?.submissionPage?.nextCursor,
  );
  const [showsOlder, setShowsOlder] = useState(false);
  const olderQuery = usePagedServerQuery(account, ['submissions'], fetchSubmissionPage, {
    isEnabled: showsOlder && Boolean(firstCursor),
    firstCursor,
  });
  const olderPages = showsOlder ? olderQuery.data?.pages : undefined;
  const records = useMemo(() => {
    const olderSubmissions = olderPages?.flatMap((page) => page.items) ?? [];
    const submissions = [...indexById([...sources.submissions, ...olderSubmissions]).values()];
    return buildHistory({ ...sources, submissions });
  }, [sources, olderPages]);

  return {
    records,
    hasLoaded: firstCursor !== undefined,
    hasOlder: olderPages ? olderQuery.hasNextPage : Boolean(firstCursor),
    isLoadingOlder: olderQuery.isFetching,
    olderError: olderQuery.error,
    loadOlder: () => (showsOlder ? void olderQuery.fetchNextPage() : setShowsOlder(true)),
  };
}

export function usePeriodRecord(range: DateRange): SubmissionRecord | null {
  return useLocalQuery(['periodRecord', range], (context) =>
    findCurrentRecord(listHistory(context), range),
  );
}

export function useSubmissionDraft(range: DateRange): SubmissionDraft {
  const today = useToday();
  return useLocalQuery(['submissionDraft', range, today], (context) =>
    getSubmissionDraft(context, range),
  );
}

export function useIsQueueStalled(): boolean {
  return useLocalQuery(['isQueueStalled'], isQueueStalled);
}

export function useCrewNotices(): CrewNoticeSummary {
  return useLocalQuery(['crewNotices'], getCrewNotices);
}

/** A null `range` covers all dates. */
export function useDetachedLocks(range: DateRange | null): SubmissionLock[] {
  return useLocalQuery(['detachedLocks', range], (context) => listDetachedLocks(context, range));
}

export function useDetachedItem(range: DateRange): QueueItem | null {
  return useLocalQuery(['detachedItem', range], (context) => findDetachedItem(context, range));
}

export function useSubmitPeriod(): ServiceMutation<SubmissionDraft> {
  return useServiceMutation(submitPeriod);
}

export function useWithdrawSubmission(): ServerAction<string> {
  return useServerAction(withdrawSubmission);
}

export function useDismissRecord(): ServiceMutation<SubmissionRecord> {
  return useServiceMutation(dismissRecord);
}

export function useReleaseDetachedLock(): ServerAction<string> {
  return useServerAction(releaseDetachedLock);
}
