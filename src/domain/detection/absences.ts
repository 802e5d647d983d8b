import type { TimeEntry } from '../entry';
import { MAX_ABSENCE_MS, MIN_STOP_MS, MIN_VISIT_MS } from './constants';
import { getDurationMs, getGap, getOverlapMs } from '../interval';
import { isHandled, isRecordedBy, type RecordedInterval, toRecordedInterval } from './recordedTime';
import { mergeVisits, type Visit } from './visits';

/** Whether the user closed `earlier` before `later` began, by a dismissal or a clock-out. */
function isClosedByUser(earlier: Visit, later: Visit, intervals: RecordedInterval[]): boolean {
  const isOneEntry = intervals.some(
    (recorded) => isRecordedBy(earlier, recorded) && isRecordedBy(later, recorded),
  );
  if (isOneEntry) return false;
  return (
    isHandled(earlier, intervals) ||
    intervals.some((recorded) => earlier.end < recorded.end && recorded.end <= later.start)
  );
}

/** Merges visits to one site across an absence such as a supply run. */
export function mergeAbsences(visits: Visit[], entries: TimeEntry[]): Visit[] {
  const recordedIntervals = entries.map((entry) => toRecordedInterval(entry, Infinity));
  return mergeVisits(visits, (earlier, later) => {
    const absence = getGap(earlier, later);
    const durationsMs = [earlier, later].map(getDurationMs);
    return (
      getDurationMs(absence) < MAX_ABSENCE_MS &&
      Math.min(...durationsMs) >= MIN_STOP_MS &&
      Math.max(...durationsMs) >= MIN_VISIT_MS &&
      !visits.some((visitElsewhere) => getOverlapMs(visitElsewhere, absence) >= MIN_VISIT_MS) &&
      !isClosedByUser(earlier, later, recordedIntervals)
    );
  });
}
