import { listEntriesInDateRange } from '@/db/entries';
import { isCrewMember } from '@/domain/crew/account';
import { buildDraft, type SubmissionDraft } from '@/domain/crew/draft';
import type { QueueItem } from '@/domain/crew/queue';
import { areDaysEqual, doesPeriodOverlap } from '@/domain/crew/submission';
import type { DateRange } from '@/domain/dates';
import { AppError } from '@/locales/errorMessage';
import type { Localization } from '@/locales/localization';

import type { AppContext } from '../context';
import { getToday } from '../time';
import { listHistory } from './history';
import { ensureEntriesLocked, removeQueueItems } from './queue';
import { getAccount } from './session';
import { requestSync } from './syncCrew';

class CannotSubmitError extends AppError {
  constructor(readonly reason: 'notMember' | 'noHours' | 'hoursChanged' | 'overlap') {
    super(`Period cannot be submitted: ${reason}`);
  }

  getUserMessage({ t }: Localization): string {
    return t(`submissions.errors.${this.reason}`);
  }
}

export function getSubmissionDraft(context: AppContext, range: DateRange): SubmissionDraft {
  const orgId = getAccount(context)?.orgId;
  return buildDraft({
    range,
    entries: listEntriesInDateRange(context.db, range),
    rounding: context.settings.get(),
    history: listHistory(context).filter((record) => record.orgId === orgId),
    today: getToday(context.clock),
  });
}

function createQueueItem(context: AppContext, confirmedDraft: SubmissionDraft): QueueItem {
  const account = getAccount(context);
  if (!isCrewMember(account)) throw new CannotSubmitError('notMember');
  const draft = getSubmissionDraft(context, confirmedDraft.range);
  if (draft.totalMinutes === 0) throw new CannotSubmitError('noHours');
  if (draft.blockingRecord) throw new CannotSubmitError('overlap');
  if (!areDaysEqual(draft.days, confirmedDraft.days)) throw new CannotSubmitError('hoursChanged');
  return {
    id: draft.identicalRecord?.id ?? context.createId(),
    userId: account.userId,
    email: account.email,
    orgId: account.orgId,
    periodStart: draft.range.start,
    periodEnd: draft.range.end,
    days: draft.days,
    totalMinutes: draft.totalMinutes,
    entryIds: draft.entryIds,
    mayBeOnServer: draft.identicalRecord !== null,
    status: 'waiting',
    failureMessage: null,
  };
}

async function enqueueDraft(context: AppContext, draft: SubmissionDraft): Promise<void> {
  const item = createQueueItem(context, draft);
  const isReplaced = (other: QueueItem): boolean =>
    other.status === 'failed' &&
    other.userId === item.userId &&
    doesPeriodOverlap(other, draft.range);
  // The queue is written first: after a crash, `repairQueue` can lock from it without the server.
  await context.submissionQueue.update((items) => [
    ...items.filter((other) => !isReplaced(other)),
    item,
  ]);
  try {
    if (!ensureEntriesLocked(context, item)) throw new CannotSubmitError('hoursChanged');
  } catch (error) {
    await removeQueueItems(context, ({ id }) => id === item.id);
    throw error;
  }
}

/**
 * Queues the totals that the user confirmed and locks their entries. It does not wait for the
 * server, so it succeeds offline.
 *
 * @throws CannotSubmitError or StorageWriteError
 */
export async function submitPeriod(context: AppContext, draft: SubmissionDraft): Promise<void> {
  await context.tasks.enqueue('submitPeriod', () => enqueueDraft(context, draft));
  requestSync(context);
}
