import type { Timestamp } from './dates';

export interface Interval {
  start: Timestamp;
  /** Exclusive. Infinity while the interval is open. */
  end: Timestamp;
}

export function isOpen(interval: Interval): boolean {
  return interval.end === Infinity;
}

export function getDurationMs(interval: Interval): number {
  return interval.end - interval.start;
}

export function getOverlapMs(first: Interval, second: Interval): number {
  return Math.max(0, Math.min(first.end, second.end) - Math.max(first.start, second.start));
}

export function getGap(earlier: Interval, later: Interval): Interval {
  return { start: earlier.end, end: later.start };
}

/** Returns the smallest interval that contains all of `intervals`. */
export function getBoundingInterval(intervals: Interval[]): Interval {
  return {
    start: Math.min(...intervals.map((interval) => interval.start)),
    end: Math.max(...intervals.map((interval) => interval.end)),
  };
}

/** Returns the parts of `interval` that none of `exclusions` covers, in time order. */
export function subtractIntervals(interval: Interval, exclusions: Interval[]): Interval[] {
  let parts: Interval[] = [{ start: interval.start, end: interval.end }];
  for (const exclusion of exclusions) {
    parts = parts
      .flatMap((part) => [
        { start: part.start, end: Math.min(part.end, exclusion.start) },
        { start: Math.max(part.start, exclusion.end), end: part.end },
      ])
      .filter((part) => part.start < part.end);
  }
  return parts;
}
