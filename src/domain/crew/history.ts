import type { DateRange } from '../dates';
import type { QueueItem } from './queue';
import {
  doesPeriodOverlap,
  getPeriod,
  type Submission,
  type SubmissionBody,
  submissionBodySchema,
} from './submission';

export type RecordStatus = QueueItem['status'] | Submission['status'];

/** A queued or stored submission, as its member sees it. */
export interface SubmissionRecord extends SubmissionBody {
  status: RecordStatus;
  /** The reviewer's comment, or the server's reason for refusing the submission. */
  comment: string | null;
  isAdditional: boolean;
  /** Set when the submission went to an organization that the member has since left. */
  formerOrgName: string | null;
  /** It failed or was rejected, and its dates have not been submitted again. */
  needsFix: boolean;
}

export interface HistorySources {
  queueItems: QueueItem[];
  submissions: Submission[];
  currentOrgId: string | null;
}

const STATUS_PRIORITY: RecordStatus[] = ['waiting', 'failed', 'pending', 'rejected', 'approved'];

function wasResubmitted(rejected: Submission, sources: HistorySources): boolean {
  const laterSubmissions = sources.submissions.filter(
    (other) => Date.parse(other.submittedAt) > Date.parse(rejected.submittedAt),
  );
  return [...sources.queueItems, ...laterSubmissions].some((other) =>
    doesPeriodOverlap(other, getPeriod(rejected)),
  );
}

function convertSubmission(submission: Submission, sources: HistorySources): SubmissionRecord {
  const isCurrentOrg = submission.orgId === sources.currentOrgId;
  return {
    ...submission,
    formerOrgName: isCurrentOrg ? null : submission.orgName,
    needsFix:
      submission.status === 'rejected' && isCurrentOrg && !wasResubmitted(submission, sources),
  };
}

function convertQueueItem(item: QueueItem): SubmissionRecord {
  return {
    ...submissionBodySchema.parse(item),
    status: item.status,
    comment: item.failureMessage,
    isAdditional: false,
    formerOrgName: null,
    needsFix: item.status === 'failed',
  };
}

/** Merges the queue with the server's list, latest period first. The server's copy of an id wins. */
export function buildHistory(sources: HistorySources): SubmissionRecord[] {
  const storedIds = new Set(sources.submissions.map((submission) => submission.id));
  const queueItems = sources.queueItems.filter((item) => !storedIds.has(item.id));
  return [
    ...queueItems.map(convertQueueItem),
    ...sources.submissions.map((item) => convertSubmission(item, { ...sources, queueItems })),
  ].sort((a, b) => Date.parse(b.periodEnd) - Date.parse(a.periodEnd));
}

/** True while a submission can be withdrawn, and while it blocks another for the same dates. */
export function isUndecided({ status }: SubmissionRecord): boolean {
  return status === 'waiting' || status === 'pending';
}

export function isApproved({ status }: SubmissionRecord): boolean {
  return status === 'approved';
}

/** Returns the record that best describes where the hours of `range` stand. */
export function findCurrentRecord(
  history: SubmissionRecord[],
  range: DateRange,
): SubmissionRecord | null {
  const records = history
    .filter((record) => doesPeriodOverlap(record, range))
    .filter((record) => record.status !== 'rejected' || record.needsFix)
    .sort((a, b) => STATUS_PRIORITY.indexOf(a.status) - STATUS_PRIORITY.indexOf(b.status));
  return records[0] ?? null;
}
