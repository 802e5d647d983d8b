import type { Timestamp } from '../dates';
import type { TimeEntry } from '../entry';
import { MAX_ENTRY_MS } from '../entryValidation';
import { LONG_SHIFT_MS, MAX_ABSENCE_MS, MIN_VISIT_MS } from './constants';
import { type EndTime, getStoredDurationMs, resolveEndTime } from './endTime';
import { getDurationMs, getOverlapMs, isOpen } from '../interval';
import { isDismissed, isEndedByExpiry, type Visit } from './visits';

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

export function isSameWorkday(entry: TimeEntry, at: Timestamp): boolean {
  return at - entry.start < LONG_SHIFT_MS;
}

/** Whether the end of `visit` is a departure that the user has yet to answer. */
function hasPendingDeparture(entry: TimeEntry, visit: Visit): boolean {
  if (isOpen(visit) || visit.exit?.handled) return false;
  // After a night inside the region, presence expires while the shift is still being worked.
  if (isEndedByExpiry(visit) && isSameWorkday(entry, visit.end)) return false;
  // Clocking in during the minute of an exit answers that departure as "Still working" does.
  return getStoredDurationMs(entry.start, visit.end) > 0;
}

/** An entry covers the first of `visits`, and one more each time that a departure is dismissed. */
function takeUntilDeparture(entry: TimeEntry, visits: Visit[]): Visit[] {
  const coveredVisits: Visit[] = [];
  for (const visit of visits) {
    if (!isSameWorkday(entry, visit.start) && !isDismissed(visit)) break;
    coveredVisits.push(visit);
    if (hasPendingDeparture(entry, visit)) break;
  }
  return coveredVisits;
}

/** Whether `visit` takes up too much of `entry` before `end` to be a stop on the way elsewhere. */
function isLongStop(entry: TimeEntry, visit: Visit, end: Timestamp): boolean {
  return getOverlapMs(visit, { start: entry.start, end }) >= MAX_ABSENCE_MS;
}

/**
 * Lists the visits to the site of `entry`. Without any, a long visit to which the user declined to
 * switch is where the work is done, so leaving it is the departure.
 */
function listCoveredVisits(entry: TimeEntry, visits: Visit[]): Visit[] {
  const siteVisits = visits.filter(
    ({ site, end }) => site.id === entry.siteId && end > entry.start,
  );
  const shiftVisits =
    siteVisits.length > 0
      ? siteVisits
      : visits.filter((visit) => isDismissed(visit) && isLongStop(entry, visit, Infinity));
  const arrivalTime = shiftVisits[0]?.start ?? entry.start;
  const hasWorkedElsewhere = visits.some(
    (visit) => !isDismissed(visit) && isLongStop(entry, visit, arrivalTime),
  );
  return hasWorkedElsewhere ? [] : takeUntilDeparture(entry, shiftVisits);
}

function findNextArrival(entry: TimeEntry, visits: Visit[]): Visit | undefined {
  return visits.find(
    (visit) =>
      visit.start > entry.start && getDurationMs(visit) >= MIN_VISIT_MS && !isDismissed(visit),
  );
}

export function matchRunningShift(entry: TimeEntry, visits: Visit[]): RunningShift {
  const coveredVisits = listCoveredVisits(entry, visits);
  const lastVisit = coveredVisits.at(-1);
  return {
    entry,
    visits: coveredVisits,
    departedVisit: lastVisit && hasPendingDeparture(entry, lastVisit) ? lastVisit : null,
    coverageEnd: lastVisit?.end ?? findNextArrival(entry, visits)?.start ?? Infinity,
  };
}

/** Returns a valid end to offer for `shift`: its recorded exit if there is one. */
export function suggestShiftEnd(shift: RunningShift, latestEnd: Timestamp): Timestamp {
  return resolveEndTime(shift.entry.start, shift.visits.at(-1), latestEnd).at;
}

/** Whether `shift`, which has no departure, can be assumed to have lasted until `end`. */
function isWorkedUntil({ entry, visits, coverageEnd }: RunningShift, end: Timestamp): boolean {
  if (visits.length > 0) {
    return (
      end - coverageEnd < MAX_ABSENCE_MS && getStoredDurationMs(entry.start, end) <= MAX_ENTRY_MS
    );
  }
  // A site at which the phone was never detected may have been left at any time.
  return entry.siteId === null ? isSameWorkday(entry, end) : end - entry.start < MAX_ABSENCE_MS;
}

/** Returns when `shift` ends if the next entry starts at `nextStart`. */
export function resolveShiftEnd(shift: RunningShift, nextStart: Timestamp): EndTime {
  const { entry, visits, departedVisit, coverageEnd } = shift;
  if (departedVisit) return resolveEndTime(entry.start, departedVisit, departedVisit.end);

  const latestEnd = visits.length > 0 ? nextStart : Math.min(nextStart, coverageEnd);
  return isWorkedUntil(shift, latestEnd)
    ? { at: latestEnd, isKnown: true }
    : { at: suggestShiftEnd(shift, latestEnd), isKnown: false };
}
