import type { ApiClient } from '@/api/apiClient';
import { ApiError, type ErrorCode } from '@/api/apiFailure';
import { sumMinutes } from '@/domain/countedTime';
import type { Account } from '@/domain/crew/account';
import { sumByDate } from '@/domain/crew/draft';
import type { MemberApprovedHours, ReviewDecision, ReviewSubmission } from '@/domain/crew/review';
import {
  areDaysEqual,
  doesPeriodOverlap,
  getPeriod,
  type Page,
  type SubmissionBody,
} from '@/domain/crew/submission';
import type { DateRange } from '@/domain/dates';
import { groupBy, sumBy } from '@/utils/collections';

/** Small, so that a few records exercise paging. */
export const FAKE_PAGE_SIZE = 20;

export function createRefusal(code: ErrorCode): ApiError {
  return new ApiError({ kind: 'refused', code, message: `Message for ${code}` });
}

function slicePage<Item>(items: Item[], cursor: string | null): Page<Item> {
  const end = Number(cursor) + FAKE_PAGE_SIZE;
  return {
    items: items.slice(Number(cursor), end),
    nextCursor: end < items.length ? String(end) : null,
  };
}

function sumDays(submissions: ReviewSubmission[], range: DateRange) {
  const allDays = submissions.flatMap((submission) => submission.days);
  return sumByDate(allDays, range).filter((day) => day.minutes > 0);
}

function sumApprovedHours(submissions: ReviewSubmission[], range: DateRange): MemberApprovedHours {
  const { userId, memberName, memberEmail } = submissions[0]!;
  const days = sumDays(submissions, range);
  return { userId, memberName, memberEmail, days, totalMinutes: sumMinutes(days) };
}

/** The submission and review calls of the fake API. */
export function createFakeSubmissionStore() {
  const submissions = new Map<string, ReviewSubmission>();
  const tombstones = new Map<string, 'withdrawn' | 'removed'>();
  let lastTimestamp = Date.parse('2027-01-11');

  const getNextTime = () => new Date((lastTimestamp += 1000)).toISOString();
  const listAll = () => [...submissions.values()];
  const listOwn = (caller: Account) => listAll().filter((item) => item.userId === caller.userId);
  const findOwn = (caller: Account, id: string) => listOwn(caller).find((item) => item.id === id);
  const isPending = (item: ReviewSubmission) => item.status === 'pending';

  function addTombstone(caller: Account, id: string, reason: 'withdrawn' | 'removed') {
    if (findOwn(caller, id)) submissions.delete(id);
    tombstones.set(caller.userId + id, reason);
  }

  function createSubmission(caller: Account, body: SubmissionBody): ReviewSubmission {
    const stored = submissions.get(body.id);
    if (stored?.userId === caller.userId && areDaysEqual(stored.days, body.days)) return stored;
    if (stored) throw createRefusal('submission_id_conflict');
    if (tombstones.has(caller.userId + body.id)) throw createRefusal('submission_withdrawn');
    if (caller.orgName === null) throw createRefusal('membership_required');
    const overlapping = listOwn(caller).filter((item) => doesPeriodOverlap(item, getPeriod(body)));
    if (overlapping.some(isPending)) throw createRefusal('period_overlap');
    const submission: ReviewSubmission = {
      ...body,
      userId: caller.userId,
      memberName: caller.displayName || caller.email,
      memberEmail: caller.email,
      orgName: caller.orgName,
      status: 'pending',
      comment: null,
      isAdditional: overlapping.some((item) => item.status === 'approved'),
      submittedAt: getNextTime(),
      decidedAt: null,
      reviewerName: null,
      canDecide: true,
    };
    submissions.set(body.id, submission);
    return submission;
  }

  function getSubmission(id: string): ReviewSubmission {
    const submission = submissions.get(id);
    if (!submission) throw createRefusal('submission_not_found');
    return submission;
  }

  function decideSubmission(id: string, body: ReviewDecision): ReviewSubmission {
    if (!isPending(getSubmission(id))) throw createRefusal('already_decided');
    submissions.set(id, {
      ...getSubmission(id),
      status: body.decision === 'approve' ? 'approved' : 'rejected',
      comment: body.decision === 'reject' ? body.comment : null,
      decidedAt: getNextTime(),
      canDecide: false,
    });
    return getSubmission(id);
  }

  function createHandlers(getCaller: () => Account) {
    return {
      createSubmission: async (body) => createSubmission(getCaller(), body),
      listSubmissions: async (cursor) => slicePage(listOwn(getCaller()).reverse(), cursor),
      async lookUpSubmissions(ids) {
        const caller = getCaller();
        const getStatus = (id: string) =>
          findOwn(caller, id)?.status ?? tombstones.get(caller.userId + id);
        return { items: ids.map((id) => ({ id, status: getStatus(id) ?? ('unknown' as const) })) };
      },
      async withdrawSubmission(id) {
        const stored = findOwn(getCaller(), id);
        if (stored && !isPending(stored)) throw createRefusal('already_decided');
        addTombstone(getCaller(), id, 'withdrawn');
      },
      async listReviewQueue(cursor) {
        const pending = listAll().filter(isPending);
        const totals = {
          pendingCount: pending.length,
          memberCount: groupBy(pending, (item) => item.userId).size,
          totalMinutes: sumBy(pending, (item) => item.totalMinutes),
        };
        return { ...slicePage(pending, cursor), totals };
      },
      async listReviewHistory(cursor) {
        const decided = listAll().filter((item) => !isPending(item));
        return slicePage(decided, cursor);
      },
      async listApprovedHours(range, cursor) {
        const approved = listAll().filter((item) => item.status === 'approved');
        const members = [...groupBy(approved, (item) => item.userId).values()]
          .map((group) => sumApprovedHours(group, range))
          .filter((member) => member.totalMinutes > 0);
        return slicePage(members, cursor);
      },
      async getReviewSubmission(id) {
        const submission = getSubmission(id);
        const approved = listAll().filter(
          (item) => item.status === 'approved' && item.userId === submission.userId,
        );
        const approvedDays = isPending(submission) ? sumDays(approved, getPeriod(submission)) : [];
        return { ...submission, approvedDays };
      },
      decideSubmission: async (id, body) => decideSubmission(id, body),
    } satisfies Partial<ApiClient>;
  }

  return {
    createHandlers,
    listAll,
    decideSubmission,
    deleteAll: (caller: Account) => listOwn(caller).forEach(({ id }) => submissions.delete(id)),
    removePending(caller: Account) {
      for (const { id } of listOwn(caller).filter(isPending)) addTombstone(caller, id, 'removed');
    },
  };
}
