import { findEvent } from '@/db/detectionEvents';
import { type DateRange, isDateInRange, resolveWallTime, toLocalDate } from '@/domain/dates';
import type { Confirmation, PromptSelection } from '@/domain/detection/answers';
import { listVisitPrompts } from '@/domain/detection/derivePrompts';
import { parsePromptEventId, type UnrecordedVisit } from '@/domain/detection/prompt';
import type { ConfirmOutcome, OutdatedOutcome, SavedOutcome } from '@/domain/shiftOutcome';

import type { AppContext } from '../context';
import { toZonedTime } from '../time';
import {
  commitConfirmation,
  commitDismissal,
  type CurrentPrompt,
  reportOutdated,
} from './promptActions';
import { loadTimeline } from './prompts';

/** Lists the finished visits in `range` that have no entry and were not dismissed. */
export function listUnrecordedVisits(context: AppContext, range: DateRange): UnrecordedVisit[] {
  const { clock } = context;
  const since = resolveWallTime({ date: range.start, minuteOfDay: 0 }, clock.getUtcOffsetMinutes);
  return listVisitPrompts(loadTimeline(context, since.at))
    .map((prompt) => ({ ...prompt, date: toLocalDate(toZonedTime(clock, prompt.times.start)) }))
    .filter((visit) => isDateInRange(visit.date, range));
}

function findUnrecordedVisit(context: AppContext, promptId: string): CurrentPrompt | null {
  const event = findEvent(context.db, parsePromptEventId(promptId));
  const timeline = loadTimeline(context, event?.at);
  const prompt = listVisitPrompts(timeline).find(({ id }) => id === promptId);
  return prompt ? { prompt, timeline } : null;
}

export function addUnrecordedVisit(
  context: AppContext,
  confirmation: Confirmation,
): ConfirmOutcome {
  const current = findUnrecordedVisit(context, confirmation.promptId);
  return current
    ? commitConfirmation(context, current, confirmation)
    : reportOutdated(context, 'withdrawn');
}

export function dismissUnrecordedVisit(
  context: AppContext,
  { promptId }: PromptSelection,
): SavedOutcome | OutdatedOutcome {
  const current = findUnrecordedVisit(context, promptId);
  return current ? commitDismissal(context, current) : reportOutdated(context, 'withdrawn');
}
