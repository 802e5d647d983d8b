import { closeOpenBreak, findOpenBreak } from '@/domain/runningEntry';
import type { SavedOutcome } from '@/domain/shiftOutcome';

import { assertPro } from '../billing/entitlement';
import type { AppContext } from '../context';
import { getLocalization } from '../localization';
import { getRunningEntry, ShiftStateError } from './shiftState';
import { formatClockTime } from './timeText';
import { commitShiftChange } from './undo';

/** Starts an unpaid break. Requires Pro. */
export function startBreak(context: AppContext): SavedOutcome {
  assertPro(context);
  const entry = getRunningEntry(context);
  if (findOpenBreak(entry)) throw new ShiftStateError('alreadyOnBreak');
  const { t } = getLocalization(context);
  const start = context.clock.now();
  const newBreak = { id: context.createId(), start, end: null, unpaid: true };
  return commitShiftChange(
    context,
    { entries: [{ ...entry, breaks: [...entry.breaks, newBreak] }] },
    t('shifts.saved.breakStarted', { time: formatClockTime(context, start) }),
  );
}

/** Works without Pro, so that a subscription that lapses during a break cannot cost hours. */
export function endBreak(context: AppContext): SavedOutcome {
  const entry = getRunningEntry(context);
  if (!findOpenBreak(entry)) throw new ShiftStateError('notOnBreak');
  const { t } = getLocalization(context);
  const end = context.clock.now();
  return commitShiftChange(
    context,
    { entries: [closeOpenBreak(entry, end)] },
    t('shifts.saved.breakEnded', { time: formatClockTime(context, end) }),
  );
}
