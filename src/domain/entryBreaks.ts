import {
  type GetUtcOffsetMinutes,
  MINUTE_MS,
  type Timestamp,
  truncateToMinute,
  type ZonedTime,
} from './dates';
import type { Break } from './entry';
import type { EntryDraft } from './entryDraft';
import { findLongestInterval, listGaps } from './entryGaps';
import { getDurationMs, type Interval } from './interval';
import { addCalendarDays } from './timeEditing';

const DEFAULT_BREAK_MS = 30 * MINUTE_MS;
const BREAK_ALIGNMENT_MS = 15 * MINUTE_MS;

/** Returns the time that a draft's breaks must lie in. A running entry extends to `now`. */
export function getDraftInterval(draft: EntryDraft, now: Timestamp): Interval {
  return { start: draft.start.at, end: draft.end?.at ?? truncateToMinute(now) };
}

/**
 * Returns the initial times of a new break: up to 30 minutes from the quarter hour at the middle of
 * the longest interval without a break. Returns null when no whole minute is free.
 */
export function suggestBreakInterval(entryInterval: Interval, breaks: Break[]): Interval | null {
  const gap = findLongestInterval(listGaps(entryInterval, breaks));
  if (!gap) return null;
  const middle = gap.start + getDurationMs(gap) / 2;
  const alignedStart = middle - (middle % BREAK_ALIGNMENT_MS);
  const start = alignedStart > gap.start ? alignedStart : truncateToMinute(middle);
  return start >= gap.start ? { start, end: Math.min(start + DEFAULT_BREAK_MS, gap.end) } : null;
}

/**
 * Returns the occurrence of `time`'s time of day that is inside or closest to `entryInterval`.
 * Breaks are entered without a date, also in an entry that crosses midnight.
 */
export function resolveBreakTime(
  time: ZonedTime,
  entryInterval: Interval,
  getOffset: GetUtcOffsetMinutes,
): Timestamp {
  const getDistanceMs = (at: Timestamp): number =>
    Math.max(entryInterval.start - at, at - entryInterval.end, 0);
  return [-1, 1]
    .map((dayCount) => addCalendarDays(time, dayCount, getOffset).at)
    .reduce((best, at) => (getDistanceMs(at) < getDistanceMs(best) ? at : best), time.at);
}

/** Sets a break's start. When that passes its end, the break keeps its length instead. */
export function changeBreakStart(item: Break, start: Timestamp): Break {
  if (item.end === null || start < item.end) return { ...item, start };
  return { ...item, start, end: start + (item.end - item.start) };
}
