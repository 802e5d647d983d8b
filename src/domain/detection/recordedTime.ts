import type { Timestamp } from '../dates';
import type { TimeEntry } from '../entry';
import { JITTER_MS } from './constants';
import {
  getBoundingInterval,
  getDurationMs,
  getOverlapMs,
  type Interval,
  subtractIntervals,
} from '../interval';
import { isDismissed, type Visit } from './visits';

/** The time that one entry accounts for. */
export interface RecordedInterval extends Interval {
  siteId: string | null;
}

export function toRecordedInterval(entry: TimeEntry, runningEnd: Timestamp): RecordedInterval {
  return { siteId: entry.siteId, start: entry.start, end: entry.end ?? runningEnd };
}

export function isRecordedBy(visit: Visit, recorded: RecordedInterval): boolean {
  return recorded.siteId === visit.site.id && getOverlapMs(visit, recorded) > 0;
}

export function isHandled(visit: Visit, recordedIntervals: RecordedInterval[]): boolean {
  return isDismissed(visit) || recordedIntervals.some((recorded) => isRecordedBy(visit, recorded));
}

/**
 * Returns the longest part of `visit` that no entry accounts for, if any.
 *
 * An entry at a neighboring site accounts for the whole of its own visit. Otherwise clocking in
 * late or out early at one of two overlapping sites would offer the remainder at the other.
 */
export function clipVisit(
  visit: Visit,
  recordedIntervals: RecordedInterval[],
  visits: Visit[],
): Interval | null {
  const exclusions = recordedIntervals
    .filter((recorded) => getOverlapMs(visit, recorded) > 0)
    .map((recorded) =>
      getOverlapMs(visit, recorded) < JITTER_MS
        ? recorded
        : getBoundingInterval([
            recorded,
            ...visits.filter((other) => isRecordedBy(other, recorded)),
          ]),
    );
  const parts = subtractIntervals(visit, exclusions);
  return parts.sort((a, b) => getDurationMs(b) - getDurationMs(a))[0] ?? null;
}
