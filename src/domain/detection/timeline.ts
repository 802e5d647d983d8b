import type { Timestamp } from '../dates';
import { isFinished, type TimeEntry } from '../entry';
import type { Site } from '../site';
import { mergeAbsences } from './absences';
import { JITTER_MS } from './constants';
import type { DetectionEvent } from './detectionEvent';
import { type RecordedInterval, toRecordedInterval } from './recordedTime';
import { matchRunningShift, type RunningShift } from './runningShift';
import { isJitter, mergeJitterGaps, pairEvents, type Visit } from './visits';

export interface DetectionInput {
  /** In time order. */
  events: DetectionEvent[];
  /** At least the entries that end after the first event, and the running entry. */
  entries: TimeEntry[];
  sites: Site[];
  now: Timestamp;
}

/** Where the phone was, beside what the user recorded. */
export interface Timeline {
  visits: Visit[];
  /** Visits too short to count that ended so recently that a re-entry would still extend them. */
  provisionalVisits: Visit[];
  recordedIntervals: RecordedInterval[];
  shift: RunningShift | null;
  now: Timestamp;
}

export function buildTimeline({ events, entries, sites, now }: DetectionInput): Timeline {
  const pairedVisits = mergeJitterGaps(pairEvents(events, sites, now));
  const visits = mergeAbsences(
    pairedVisits.filter((visit) => !isJitter(visit)),
    entries,
  );
  const runningEntry = entries.find((entry) => !isFinished(entry));
  const shift = runningEntry ? matchRunningShift(runningEntry, visits) : null;
  const runningEnd = shift?.coverageEnd ?? Infinity;
  return {
    visits,
    provisionalVisits: pairedVisits.filter(
      (visit) => isJitter(visit) && now - visit.end < JITTER_MS,
    ),
    recordedIntervals: entries.map((entry) => toRecordedInterval(entry, runningEnd)),
    shift,
    now,
  };
}
