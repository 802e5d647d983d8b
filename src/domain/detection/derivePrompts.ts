import type { Timestamp } from '../dates';
import { MAX_ENTRY_MS } from '../entryValidation';
import { JITTER_MS, MAX_ABSENCE_MS, MIN_VISIT_MS, PROMPT_TTL_MS } from './constants';
import { getStoredDurationMs, resolveEndTime } from './endTime';
import { getDurationMs, getOverlapMs, type Interval, isOpen } from '../interval';
import type { AbsencePrompt, ArrivalPrompt, Prompt, SwitchPrompt, VisitPrompt } from './prompt';
import {
  createAbsencePrompt,
  createArrivalPrompt,
  createDeparturePrompt,
  createSwitchPrompt,
  createVisitPrompt,
} from './promptBuilders';
import { clipVisit, isHandled } from './recordedTime';
import { resolveShiftEnd, type RunningShift } from './runningShift';
import { buildTimeline, type DetectionInput, type Timeline } from './timeline';
import type { Visit } from './visits';

/** The part of an unhandled visit that a new entry can take. */
interface Candidate extends Interval {
  visit: Visit;
}

function listCandidates(visits: Visit[], timeline: Timeline): Candidate[] {
  return visits
    .filter((visit) => !isHandled(visit, timeline.recordedIntervals))
    .flatMap((visit) => {
      const interval = clipVisit(visit, timeline.recordedIntervals, timeline.visits);
      return interval && interval.start <= timeline.now ? [{ ...interval, visit }] : [];
    })
    .filter((candidate) => getDurationMs(candidate) >= MIN_VISIT_MS);
}

export function hasExpired(since: Timestamp, now: Timestamp): boolean {
  return now - since >= PROMPT_TTL_MS;
}

function listArrivalPrompts(timeline: Timeline): ArrivalPrompt[] {
  const openVisits = timeline.visits.filter(isOpen);
  // An exit may be jitter, unless an arrival elsewhere has followed it.
  const reopenedVisits = timeline.provisionalVisits
    .filter((visit) => openVisits.every(({ start }) => start < visit.end))
    .map((visit) => ({ ...visit, end: Infinity }));
  return listCandidates([...openVisits, ...reopenedVisits], timeline)
    .filter((candidate) => isOpen(candidate) && !hasExpired(candidate.start, timeline.now))
    .map(({ visit, start }) => createArrivalPrompt(visit, start));
}

/** Lists a prompt for every finished, unhandled visit of `timeline`, however old. */
export function listVisitPrompts(timeline: Timeline): VisitPrompt[] {
  const { shift, visits } = timeline;
  const finishedVisits = visits.filter((visit) => !isOpen(visit));
  return listCandidates(finishedVisits, timeline).map(({ visit, start, end }) =>
    createVisitPrompt(visit, start, {
      end: resolveEndTime(start, { ...visit, end }, end),
      shiftEnd: shift && start >= shift.coverageEnd ? resolveShiftEnd(shift, start) : undefined,
    }),
  );
}

/** A site that the phone was in all along may be about to report its own exit. */
function isAwaitingExit({ visit, start }: Candidate, now: Timestamp): boolean {
  return start - visit.start >= JITTER_MS && now - start < JITTER_MS;
}

function isCountableDrive(drive: Interval, shift: RunningShift, candidates: Candidate[]): boolean {
  const driveMs = getStoredDurationMs(drive.start, drive.end);
  return (
    driveMs > 0 &&
    driveMs < MAX_ABSENCE_MS &&
    getStoredDurationMs(shift.entry.start, drive.end) <= MAX_ENTRY_MS &&
    !candidates.some((candidate) => getOverlapMs(candidate, drive) >= MIN_VISIT_MS)
  );
}

function listSwitchPrompts(shift: RunningShift, timeline: Timeline): SwitchPrompt[] {
  const candidates = listCandidates(timeline.visits, timeline);
  return candidates
    .filter((candidate) => isOpen(candidate) && !hasExpired(candidate.start, timeline.now))
    .filter((candidate) => !isAwaitingExit(candidate, timeline.now))
    .map(({ visit, start }) => {
      const shiftEnd = resolveShiftEnd(shift, start);
      const drive = { start: shiftEnd.at, end: start };
      const canCountDrive = shiftEnd.isKnown && isCountableDrive(drive, shift, candidates);
      return createSwitchPrompt(visit, start, { shiftEnd, canCountDrive });
    });
}

function listAbsencePrompts({ entry, visits }: RunningShift): AbsencePrompt[] {
  const breaks = entry.breaks.map(({ start, end }) => ({ start, end: end ?? Infinity }));
  const siteVisits = visits.filter(({ site }) => site.id === entry.siteId);
  return siteVisits.flatMap(({ site, absences }) =>
    absences
      .filter((absence) => !absence.exit.handled && getDurationMs(absence) >= MIN_VISIT_MS)
      .filter(({ start }) => start > entry.start && start - entry.start <= MAX_ENTRY_MS)
      // A user who took a break has accounted for the absence already.
      .filter((absence) => !breaks.some((item) => getOverlapMs(item, absence) >= MIN_VISIT_MS))
      .map((absence) => createAbsencePrompt(site, absence)),
  );
}

/** A switch prompt ends the shift too, so it takes the place of the departure prompt. */
function listShiftEndPrompts(shift: RunningShift, timeline: Timeline): Prompt[] {
  const { departedVisit } = shift;
  const switchPrompts = listSwitchPrompts(shift, timeline);
  if (switchPrompts.length > 0 || !departedVisit) return switchPrompts;
  return [createDeparturePrompt(departedVisit, resolveShiftEnd(shift, departedVisit.end))];
}

function getSortTime(prompt: Prompt): Timestamp {
  return prompt.kind === 'departure' ? prompt.times.shiftEnd : prompt.times.start;
}

/** Returns the prompts that wait for an answer, in time order. */
export function derivePrompts(input: DetectionInput): Prompt[] {
  const timeline = buildTimeline(input);
  const { shift, now } = timeline;
  const clockPrompts = shift
    ? [...listAbsencePrompts(shift), ...listShiftEndPrompts(shift, timeline)]
    : listArrivalPrompts(timeline);
  const visitPrompts = listVisitPrompts(timeline).filter(
    (prompt) => !hasExpired(prompt.raisedAt, now),
  );
  return [...clockPrompts, ...visitPrompts].sort((a, b) => getSortTime(a) - getSortTime(b));
}
