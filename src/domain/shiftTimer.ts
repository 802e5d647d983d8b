import { sumBy } from '@/utils/collections';

import { MINUTE_MS, SECOND_MS, type Timestamp, truncateToMinute } from './dates';
import { getWorkedMs, type TimeEntry } from './entry';
import { findOpenBreak } from './runningEntry';

/** Splits a duration into whole minutes and two digits of seconds. A negative one counts as 0. */
export function splitTimer(durationMs: number): { minutes: number; secondsText: string } {
  const seconds = Math.max(0, Math.floor(durationMs / SECOND_MS));
  return { minutes: Math.floor(seconds / 60), secondsText: String(seconds % 60).padStart(2, '0') };
}

/**
 * Returns a time at which the running `entry` has as many whole worked minutes as at `now`. The
 * result stays the same until that number changes, so totals can update once a minute.
 */
export function getMinuteTick(entry: TimeEntry, now: Timestamp): Timestamp {
  const openBreak = findOpenBreak(entry);
  return openBreak?.unpaid ? openBreak.start : now - (getWorkedMs(entry, now) % MINUTE_MS);
}

/** Sums the finished breaks of `entry` in whole minutes, as they will be stored. */
export function sumFinishedBreakMinutes(entry: TimeEntry): number {
  const totalMs = sumBy(entry.breaks, ({ start, end }) =>
    end === null ? 0 : truncateToMinute(end) - truncateToMinute(start),
  );
  return totalMs / MINUTE_MS;
}
