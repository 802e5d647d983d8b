import type { Timestamp } from '../dates';
import type { Site } from '../site';
import type { EndTime } from './endTime';
import {
  type AbsencePrompt,
  type ArrivalPrompt,
  type DeparturePrompt,
  formatPromptId,
  type PromptTimeField,
  type SwitchPrompt,
  type VisitPrompt,
} from './prompt';
import type { Absence, Visit } from './visits';

function listUnknownTimes(ends: { shiftEnd?: EndTime; end?: EndTime }): PromptTimeField[] {
  return (['shiftEnd', 'end'] as const).filter((field) => ends[field]?.isKnown === false);
}

function getClosingEventId(visit: Visit): string {
  return (visit.exit ?? visit.enters[0]).id;
}

export function createArrivalPrompt(visit: Visit, start: Timestamp): ArrivalPrompt {
  const times = { start };
  return {
    id: formatPromptId('arrival', visit.enters[0].id, times),
    kind: 'arrival',
    site: visit.site,
    raisedAt: visit.start,
    times,
    unknownTimes: [],
  };
}

export function createVisitPrompt(
  visit: Visit,
  start: Timestamp,
  ends: { end: EndTime; shiftEnd?: EndTime },
): VisitPrompt {
  const times = { ...(ends.shiftEnd && { shiftEnd: ends.shiftEnd.at }), start, end: ends.end.at };
  return {
    id: formatPromptId('visit', getClosingEventId(visit), times),
    kind: 'visit',
    site: visit.site,
    // Without an exit event, the arrival is the last thing that is known about the visit.
    raisedAt: visit.exit ? visit.end : visit.start,
    times,
    unknownTimes: listUnknownTimes(ends),
  };
}

export function createDeparturePrompt(visit: Visit, shiftEnd: EndTime): DeparturePrompt {
  const times = { shiftEnd: shiftEnd.at };
  return {
    id: formatPromptId('departure', getClosingEventId(visit), times),
    kind: 'departure',
    site: visit.site,
    raisedAt: visit.end,
    times,
    unknownTimes: listUnknownTimes({ shiftEnd }),
  };
}

export function createSwitchPrompt(
  visit: Visit,
  start: Timestamp,
  { shiftEnd, canCountDrive }: { shiftEnd: EndTime; canCountDrive: boolean },
): SwitchPrompt {
  const times = { shiftEnd: shiftEnd.at, start };
  return {
    id: formatPromptId('switch', visit.enters[0].id, times),
    kind: 'switch',
    site: visit.site,
    raisedAt: visit.start,
    times,
    unknownTimes: listUnknownTimes({ shiftEnd }),
    canCountDrive,
  };
}

export function createAbsencePrompt(site: Site, absence: Absence): AbsencePrompt {
  const times = { shiftEnd: absence.start, start: absence.end };
  return {
    id: formatPromptId('absence', absence.exit.id, times),
    kind: 'absence',
    site,
    raisedAt: absence.end,
    times,
    unknownTimes: absence.exit.isTimeKnown ? [] : ['shiftEnd'],
  };
}
