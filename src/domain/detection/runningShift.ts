import type { Timestamp } from '../dates';
import type { TimeEntry } from '../entry';
import { MAX_ENTRY_MS } from '../entryValidation';
import { LONG_SHIFT_MS, MAX_ABSENCE_MS } from './constants';
import { type EndTime, getStoredDurationMs, resolveEndTime } from './endTime';
import { isOpen } from './interval';
import { isDismissed, type Visit } from './visits';

/** The running entry, matched with the phone's visits. */
export interface RunningShift {
  entry: TimeEntry;
  /** The visits that the entry covers, in time order. */
  visits: Visit[];
  /** The last of `visits`, if it has ended and the user has not dismissed that departure. */
  departedVisit: Visit | null;
  /** Visits from this time on are not part of the shift. Infinity while nothing has ended it. */
  coverageEnd: Timestamp;
}

/** Clocking in during the minute of an exit answers that departure as "Still working" does. */
function isDepartureDismissed(entry: TimeEntry, visit: Visit): boolean {
  return visit.exit?.handled === true || getStoredDurationMs(entry.start, visit.end) <= 0;
}

function isNewWorkday(entry: TimeEntry, visit: Visit): boolean {
  return visit.start - entry.start >= LONG_SHIFT_MS && !isDismissed(visit);
}

/** An entry covers its first visit, and one more each time that the user dismisses a departure. */
function listCoveredVisits(entry: TimeEntry, visits: Visit[]): Visit[] {
  const coveredVisits: Visit[] = [];
  for (const visit of visits) {
    if (visit.site.id !== entry.siteId || visit.end <= entry.start) continue;
    if (isNewWorkday(entry, visit)) break;
    coveredVisits.push(visit);
    if (!isDepartureDismissed(entry, visit)) break;
  }
  return coveredVisits;
}

export function matchRunningShift(entry: TimeEntry, visits: Visit[]): RunningShift {
  const coveredVisits = listCoveredVisits(entry, visits);
  const lastVisit = coveredVisits.at(-1);
  const hasDeparted = lastVisit && !isOpen(lastVisit) && !isDepartureDismissed(entry, lastVisit);
  return {
    entry,
    visits: coveredVisits,
    departedVisit: hasDeparted ? lastVisit : null,
    coverageEnd:
      lastVisit?.end ?? visits.find((visit) => isNewWorkday(entry, visit))?.start ?? Infinity,
  };
}

/** Returns a valid end to offer for `shift`: its recorded exit if there is one. */
export function suggestShiftEnd(shift: RunningShift, latestEnd: Timestamp): Timestamp {
  return resolveEndTime(shift.entry.start, shift.visits.at(-1), latestEnd).at;
}

/** Returns when `shift` ends if the next entry starts at `nextStart`. */
export function resolveShiftEnd(shift: RunningShift, nextStart: Timestamp): EndTime {
  const { entry, visits, departedVisit, coverageEnd } = shift;
  if (departedVisit) return resolveEndTime(entry.start, departedVisit, departedVisit.end);

  const isStillWorking =
    visits.length > 0 &&
    nextStart - coverageEnd < MAX_ABSENCE_MS &&
    getStoredDurationMs(entry.start, nextStart) <= MAX_ENTRY_MS;
  return isStillWorking
    ? { at: nextStart, isKnown: true }
    : { at: suggestShiftEnd(shift, nextStart), isKnown: false };
}
