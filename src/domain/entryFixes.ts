import {
  countDaysBetween,
  DAY_MS,
  type Timestamp,
  toLocalDate,
  truncateToMinute,
  type ZonedTime,
} from './dates';
import { clipBreaks, type TimeEntry } from './entry';
import type { EntryDraft } from './entryDraft';
import { findLongestInterval, listGaps } from './entryGaps';
import { changeStartDate, hasValidDuration, type TimeContext } from './entryTimeEdits';
import type { EntryViolation } from './entryValidation';
import { getDurationMs, type Interval } from './interval';
import { addCalendarDays, setInstant } from './timeEditing';

/** How far before and after a draft a free interval is searched for. */
export const FIX_SEARCH_MS = DAY_MS;

/** A one-tap correction of a violation. `time` is the new value of the field that `kind` names. */
export type EntryFix = { draft: EntryDraft } & (
  | { kind: 'startTime' | 'endTime' | 'startDate' | 'endDate'; time: ZonedTime }
  | { kind: 'interval'; start: ZonedTime; end: ZonedTime }
  | { kind: 'clipBreaks' }
);

/** Returns the free interval of the same length that is closest to `interval`. */
function findNearestFreeInterval(
  interval: Interval,
  entries: TimeEntry[],
  now: Timestamp,
): Interval | undefined {
  const durationMs = getDurationMs(interval);
  const bounds = {
    start: interval.start - FIX_SEARCH_MS,
    end: Math.min(interval.end + FIX_SEARCH_MS, truncateToMinute(now)),
  };
  return listGaps(bounds, entries)
    .filter((gap) => getDurationMs(gap) >= durationMs)
    .map((gap) => Math.min(Math.max(interval.start, gap.start), gap.end - durationMs))
    .sort((a, b) => Math.abs(a - interval.start) - Math.abs(b - interval.start))
    .map((start) => ({ start, end: start + durationMs }))[0];
}

function fixOverlap(
  draft: EntryDraft,
  entries: TimeEntry[],
  { now, getOffset }: TimeContext,
): EntryFix | null {
  const interval = { start: truncateToMinute(draft.start.at), end: draft.end?.at ?? Infinity };
  const gaps = listGaps(interval, entries);
  const gap = draft.end
    ? (findLongestInterval(gaps) ?? findNearestFreeInterval(interval, entries, now))
    : gaps.find(({ end }) => end === Infinity);
  if (!gap) return null;

  const start = setInstant(draft.start, gap.start, getOffset);
  if (!draft.end || gap.end === interval.end) {
    return { kind: 'startTime', time: start, draft: { ...draft, start } };
  }
  const end = setInstant(draft.end, gap.end, getOffset);
  return gap.start === interval.start
    ? { kind: 'endTime', time: end, draft: { ...draft, end } }
    : { kind: 'interval', start, end, draft: { ...draft, start, end } };
}

function fixFutureStart(draft: EntryDraft, context: TimeContext): EntryFix | null {
  const start = addCalendarDays(draft.start, -1, context.getOffset);
  if (start.at > context.now) return null;
  return { kind: 'startDate', time: start, draft: changeStartDate(draft, start, context) };
}

function fixFutureEnd(draft: EntryDraft, { now, getOffset }: TimeContext): EntryFix | null {
  const end = setInstant(draft.end ?? draft.start, truncateToMinute(now), getOffset);
  if (!hasValidDuration(draft.start, end)) return null;
  return { kind: 'endTime', time: end, draft: { ...draft, end } };
}

/** Moves the end to the start's date or the next one, keeping its time of day. */
function fixEndDate(draft: EntryDraft, { now, getOffset }: TimeContext): EntryFix | null {
  const { start, end: currentEnd } = draft;
  if (!currentEnd) return null;
  const dayCount = countDaysBetween(toLocalDate(currentEnd), toLocalDate(start));
  const end = [dayCount, dayCount + 1]
    .map((count) => addCalendarDays(currentEnd, count, getOffset))
    .find((candidate) => hasValidDuration(start, candidate) && candidate.at <= now);
  return end ? { kind: 'endDate', time: end, draft: { ...draft, end } } : null;
}

function fixOutsideBreaks(draft: EntryDraft, now: Timestamp): EntryFix {
  const start = draft.start.at;
  // A running entry's open break has to stay open.
  const openBreaks = draft.end ? [] : draft.breaks.filter((item) => item.end === null);
  const otherBreaks = draft.breaks.filter((item) => !openBreaks.includes(item));
  const breaks = [
    ...clipBreaks(otherBreaks, start, draft.end?.at ?? now),
    ...openBreaks.map((item) => ({ ...item, start: Math.min(Math.max(item.start, start), now) })),
  ];
  return { kind: 'clipBreaks', draft: { ...draft, breaks } };
}

/**
 * Returns the smallest change to `draft` that removes `violation`, if there is an evident one.
 * `otherEntries` are the entries within FIX_SEARCH_MS of the draft, without the draft's own.
 */
export function suggestEntryFix(
  draft: EntryDraft,
  violation: EntryViolation,
  otherEntries: TimeEntry[],
  context: TimeContext,
): EntryFix | null {
  switch (violation.code) {
    case 'overlap':
      return fixOverlap(draft, otherEntries, context);
    case 'startInFuture':
      return fixFutureStart(draft, context);
    case 'endInFuture':
      return fixEndDate(draft, context) ?? fixFutureEnd(draft, context);
    case 'endNotAfterStart':
    case 'tooLong':
      return fixEndDate(draft, context);
    case 'breakOutsideEntry':
      return fixOutsideBreaks(draft, context.now);
    case 'breakEndNotAfterStart':
    case 'breaksOverlap':
      return null;
  }
}

/** Returns the time fields of `draft` that `violation` is about. */
export function listInvalidFields(
  draft: EntryDraft,
  violation: EntryViolation,
): ('start' | 'end')[] {
  if ('breakId' in violation) return [];
  if (violation.code !== 'overlap') return violation.code === 'startInFuture' ? ['start'] : ['end'];
  const { start, end } = violation.conflictingEntry;
  const isStartInside = draft.start.at >= truncateToMinute(start);
  const isEndInside = (draft.end?.at ?? Infinity) <= (end ?? Infinity);
  if (isStartInside === isEndInside) return ['start', 'end'];
  return isStartInside ? ['start'] : ['end'];
}
