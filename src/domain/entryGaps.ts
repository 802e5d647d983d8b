import {
  addDays,
  DAY_MS,
  HOUR_MS,
  type LocalDate,
  resolveWallTime,
  type Timestamp,
  truncateToMinute,
} from './dates';
import type { TimeContext } from './entryTimeEdits';
import { getDurationMs, type Interval, subtractIntervals } from './interval';

const DEFAULT_START_HOUR = 8;
const DEFAULT_END_HOUR = 16;

/** An entry or a break. A null `end` occupies all time from `start`. */
type OccupiedInterval = { start: Timestamp; end: Timestamp | null };

export function findLongestInterval(intervals: Interval[]): Interval | undefined {
  return [...intervals].sort((a, b) => getDurationMs(b) - getDurationMs(a))[0];
}

/** Lists the parts of `bounds` that `occupied` does not cover, in time order. */
export function listGaps(bounds: Interval, occupied: OccupiedInterval[]): Interval[] {
  return subtractIntervals(
    bounds,
    occupied.map(({ start, end }) => ({ start: truncateToMinute(start), end: end ?? Infinity })),
  ).filter((gap) => gap.end > gap.start);
}

/**
 * Returns the initial times of a new entry on `date`: the first free part of the workday that
 * lasts an hour, or else the latest free hour. `entries` must cover `date` and the day before.
 */
export function suggestEntryInterval(
  date: LocalDate,
  entries: OccupiedInterval[],
  { now, getOffset }: TimeContext,
): Interval {
  const resolveHour = (day: LocalDate, hour: number): Timestamp =>
    resolveWallTime({ date: day, minuteOfDay: hour * 60 }, getOffset).at;
  const workday = {
    start: resolveHour(date, DEFAULT_START_HOUR),
    end: resolveHour(date, DEFAULT_END_HOUR),
  };
  const latestEnd = Math.min(resolveHour(addDays(date, 1), 0), truncateToMinute(now));
  const listUsableGaps = (start: Timestamp): Interval[] =>
    listGaps({ start, end: latestEnd }, entries).filter((gap) => getDurationMs(gap) >= HOUR_MS);

  const [gap] = listUsableGaps(workday.start);
  if (gap) {
    return { start: gap.start, end: Math.min(gap.end, Math.max(workday.end, gap.start + HOUR_MS)) };
  }
  const earlierGap = listUsableGaps(workday.start - DAY_MS).pop();
  return earlierGap ? { start: earlierGap.end - HOUR_MS, end: earlierGap.end } : workday;
}
