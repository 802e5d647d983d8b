import type { DetectionEvent } from './detectionEvent';
import { parsePromptEventId, type Prompt, type PromptTimes } from './prompt';
import { isSameWorkday } from './runningShift';
import type { Timeline } from './timeline';
import { listEnterIds, type Visit } from './visits';

export interface PromptSelection {
  promptId: string;
}

export interface Confirmation extends PromptSelection {
  /** Times that the user chose in place of the prompt's. */
  times?: PromptTimes;
  /** On a switch prompt, ends the running entry when the new one starts. */
  countDrive?: boolean;
}

/** Returns `prompt` with the times to record. Fields that `prompt` does not have are ignored. */
export function applyChosenTimes<Kind extends Prompt>(
  prompt: Kind,
  { times: chosenTimes = {}, countDrive = false }: Confirmation,
): Kind {
  const times: PromptTimes = { ...prompt.times };
  if (times.start !== undefined) times.start = chosenTimes.start ?? times.start;
  if (times.end !== undefined) times.end = chosenTimes.end ?? times.end;
  if (times.shiftEnd !== undefined) {
    times.shiftEnd = chosenTimes.shiftEnd ?? Math.min(times.shiftEnd, times.start ?? Infinity);
  }
  if (countDrive && prompt.kind === 'switch' && prompt.canCountDrive) times.shiftEnd = times.start;
  return { ...prompt, times };
}

/** Lists the events to mark as handled when the user confirms or dismisses `prompt`. */
export function listAnsweredEventIds(prompt: Prompt, timeline: Timeline): string[] {
  const eventId = parsePromptEventId(prompt.id);
  if (prompt.kind === 'absence') return eventId === null ? [] : [eventId];

  const visit = [...timeline.visits, ...timeline.provisionalVisits].find(
    ({ enters, exit }) => enters[0].id === eventId || exit?.id === eventId,
  );
  if (!visit) return [];
  if (prompt.kind === 'departure') return visit.exit ? [visit.exit.id] : [];
  return listEnterIds(visit);
}

/**
 * Returns the visit whose departure the user rejects by dismissing `prompt`. Keeping the shift on
 * a return to the same site does so too: otherwise the earlier exit would still end the shift, and
 * the time after the return would be lost.
 */
export function findRejectedDeparture(prompt: Prompt, { shift }: Timeline): Visit | null {
  if (shift?.departedVisit?.site.id !== prompt.site.id) return null;
  const isReturn = prompt.kind === 'switch' && isSameWorkday(shift.entry, prompt.times.start);
  return prompt.kind === 'departure' || isReturn ? shift.departedVisit : null;
}

export function createInferredExit(visit: Visit, id: string): DetectionEvent {
  return {
    id,
    siteId: visit.site.id,
    kind: 'exit',
    signal: 'inferred',
    // Sorts before the enter event that ended the visit.
    at: visit.end - 1,
    isTimeKnown: false,
    handled: false,
  };
}
