import { listReminderCandidates, type ReminderCandidate } from '@/db/plannedShifts';
import { toLocalDate } from '@/domain/dates';
import { LONG_SHIFT_MS } from '@/domain/detection/constants';
import { getReminderTime } from '@/domain/schedule/plannedShift';
import type { NotificationRequest } from '@/ports/notifications';

import { isPro } from '../billing/entitlement';
import type { AppContext } from '../context';
import { getLocalization } from '../localization';
import { toZonedTime } from '../time';

/** iOS keeps 64 pending notifications per app, and prompts need some of them. */
const MAX_REMINDER_COUNT = 50;

/** An entry that began long before the shift is another workday's, perhaps never clocked out. */
function isClockedInFor({ siteId, start, runningEntry }: ReminderCandidate): boolean {
  return runningEntry?.siteId === siteId && start - runningEntry.start < LONG_SHIFT_MS;
}

function createReminder(context: AppContext, shift: ReminderCandidate): NotificationRequest {
  const { t, formatDate, formatTime, formatTimeRange } = getLocalization(context);
  const start = toZonedTime(context.clock, shift.start);
  const deliverAt = getReminderTime(shift);
  // The text has clock times, not a countdown, because Android may deliver it late.
  return {
    // An id alerts once, so including `deliverAt` lets a rescheduled shift alert again.
    id: `plannedShift:${shift.id}:${deliverAt}`,
    category: 'reminder',
    title: t('schedule.notification.title', { site: shift.siteName, time: formatTime(start) }),
    body: t('schedule.notification.body', {
      date: formatDate(toLocalDate(start), 'short'),
      times: formatTimeRange(start, toZonedTime(context.clock, shift.end)),
    }),
    deliverAt,
  };
}

/** Lists the earliest reminders. Each stays listed, and so in the tray, until its shift starts. */
export function listPlannedShiftReminders(context: AppContext): NotificationRequest[] {
  if (!isPro(context)) return [];
  return listReminderCandidates(context.db, context.clock.now(), MAX_REMINDER_COUNT)
    .filter((shift) => !isClockedInFor(shift))
    .map((shift) => createReminder(context, shift));
}
