import { sumBy } from '@/utils/collections';

import type { DayTotal, Page, Submission } from './submission';

export const MAX_PAYROLL_DAY_COUNT = 366;

interface MemberIdentity {
  userId: string;
  /** The display name, or the email until one is set. */
  memberName: string;
  memberEmail: string;
}

/** A submission as its organization's reviewers see it. */
export interface ReviewSubmission extends Submission, MemberIdentity {
  reviewerName: string | null;
  /** False once decided, and for a reviewer's own hours when there is another reviewer. */
  canDecide: boolean;
}

export interface ReviewDetail extends ReviewSubmission {
  /** The member's minutes in this period that are already approved. Empty once decided. */
  approvedDays: DayTotal[];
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

export interface OverlappingDay extends DayTotal {
  approvedMinutes: number;
}

/** Lists the submitted days on which the member already has approved minutes. */
export function listOverlappingDays({ days, approvedDays }: ReviewDetail): OverlappingDay[] {
  const approvedMinutesByDate = new Map(approvedDays.map((day) => [day.date, day.minutes]));
  return days
    .map((day) => ({ ...day, approvedMinutes: approvedMinutesByDate.get(day.date) ?? 0 }))
    .filter((day) => day.minutes > 0 && day.approvedMinutes > 0);
}

export function sumOverlappingMinutes(submission: ReviewDetail): number {
  return sumBy(listOverlappingDays(submission), (day) => day.approvedMinutes);
}
