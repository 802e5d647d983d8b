import type { DayTotal, Page, Submission } from './submission';

export const MAX_PAYROLL_DAY_COUNT = 366;

export interface MemberIdentity {
  userId: string;
  memberName: string;
  memberEmail: string;
}

/** A submission as its organization's reviewers see it. */
export interface ReviewSubmission extends Submission, MemberIdentity {
  reviewerName: string | null;
  /** False once decided, and for a reviewer's own hours when there is another reviewer. */
  canDecide: boolean;
}

export interface ReviewTotals {
  pendingCount: number;
  memberCount: number;
  totalMinutes: number;
}

export interface ReviewQueuePage extends Page<ReviewSubmission> {
  /** Of the whole queue, not of this page. */
  totals: ReviewTotals;
}

export type ReviewDecision = { decision: 'approve' } | { decision: 'reject'; comment: string };

export interface MemberApprovedHours extends MemberIdentity {
  days: DayTotal[];
  totalMinutes: number;
}

export function getMemberLabel({ memberName, memberEmail }: MemberIdentity): string {
  return memberName || memberEmail;
}
