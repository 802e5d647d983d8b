import { findRunningEntry } from '@/db/entries';
import { findSite } from '@/db/sites';
import type { Timestamp } from '@/domain/dates';
import { getStoredDurationMs } from '@/domain/detection/endTime';
import { matchRunningShift, suggestShiftEnd } from '@/domain/detection/runningShift';
import { finishEntry, type TimeEntry } from '@/domain/entry';
import { MAX_ENTRY_MS } from '@/domain/entryValidation';
import { moveEntryStart } from '@/domain/runningEntry';
import type { EndShiftOutcome, NeedsEndTimeOutcome, SavedOutcome } from '@/domain/shiftOutcome';
import { getSiteName } from '@/locales/siteName';

import type { AppContext } from '../context';
import { listDeclinedEventIds, listVisitEventIds } from '../detection/handledVisits';
import { loadTimeline } from '../detection/prompts';
import { getLocalization } from '../localization';
import { toZonedTime } from '../time';
import { planNewEntry, planSwitch } from './entryPlans';
import { getRunningEntry, ShiftStateError } from './shiftState';
import { formatClockTime } from './timeText';
import { commitShiftChange } from './undo';

export interface SiteChoice {
  siteId: string | null;
}

export interface EndChoice {
  /** The end of the running entry. By default it ends now. */
  end?: Timestamp;
}

/** @throws ShiftStateError while an entry is running. */
export function startShift(context: AppContext, { siteId }: SiteChoice): SavedOutcome {
  if (findRunningEntry(context.db)) throw new ShiftStateError('alreadyRunning');
  const { t } = getLocalization(context);
  const start = context.clock.now();
  return commitShiftChange(
    context,
    {
      entries: [planNewEntry(context, { siteId, source: 'manual', start })],
      handledEventIds: listDeclinedEventIds(context, siteId),
    },
    t('shifts.saved.clockedIn', { time: formatClockTime(context, start) }),
  );
}

function requestEndTime(context: AppContext, entry: TimeEntry): NeedsEndTimeOutcome {
  const { visits, now } = loadTimeline(context);
  const suggestedEnd = suggestShiftEnd(matchRunningShift(entry, visits), now);
  return { status: 'needsEndTime', suggestedEnd };
}

export function endShift(context: AppContext, { end }: EndChoice = {}): EndShiftOutcome {
  const { t } = getLocalization(context);
  const entry = getRunningEntry(context);
  const now = context.clock.now();
  if (end === undefined) {
    const durationMs = getStoredDurationMs(entry.start, now);
    if (durationMs <= 0) return { status: 'tooShort' };
    if (durationMs > MAX_ENTRY_MS) return requestEndTime(context, entry);
  }
  const endedEntry = finishEntry(entry, toZonedTime(context.clock, end ?? now));
  return commitShiftChange(
    context,
    { entries: [endedEntry] },
    t('shifts.saved.clockedOut', { time: formatClockTime(context, endedEntry.end, now) }),
  );
}

/** Ends the running entry and starts one at `siteId` now. */
export function switchSite(
  context: AppContext,
  { siteId, end }: SiteChoice & EndChoice,
): SavedOutcome | NeedsEndTimeOutcome {
  const { t } = getLocalization(context);
  const entry = getRunningEntry(context);
  const now = context.clock.now();
  if (end === undefined && getStoredDurationMs(entry.start, now) > MAX_ENTRY_MS) {
    return requestEndTime(context, entry);
  }
  const site = getSiteName(findSite(context.db, siteId), t);
  return commitShiftChange(
    context,
    planSwitch(context, entry, end ?? now, { siteId, source: 'manual', start: now }),
    t('shifts.saved.switched', { site, time: formatClockTime(context, now) }),
  );
}

export function correctStart(context: AppContext, { start }: { start: Timestamp }): SavedOutcome {
  const { t } = getLocalization(context);
  const entry = getRunningEntry(context);
  const time = formatClockTime(context, start, context.clock.now());
  return commitShiftChange(
    context,
    {
      entries: [moveEntryStart(entry, toZonedTime(context.clock, start))],
      handledEventIds: listVisitEventIds(context, entry),
    },
    t('shifts.saved.startCorrected', { time }),
  );
}

/** Moves the whole running entry to `siteId`. */
export function changeShiftSite(context: AppContext, { siteId }: SiteChoice): SavedOutcome {
  const { t } = getLocalization(context);
  const entry = getRunningEntry(context);
  return commitShiftChange(
    context,
    {
      entries: [{ ...entry, siteId }],
      handledEventIds: listVisitEventIds(context, entry),
    },
    t('shifts.saved.siteChanged', { site: getSiteName(findSite(context.db, siteId), t) }),
  );
}

export function discardShift(context: AppContext): SavedOutcome {
  const entry = getRunningEntry(context);
  return commitShiftChange(
    context,
    { removedEntries: [entry], handledEventIds: listVisitEventIds(context, entry) },
    getLocalization(context).t('shifts.saved.discarded'),
  );
}
