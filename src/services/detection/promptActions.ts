import { findEvent } from '@/db/detectionEvents';
import {
  applyChosenTimes,
  type Confirmation,
  createInferredExit,
  findRejectedDeparture,
  listAnsweredEventIds,
  type PromptSelection,
} from '@/domain/detection/answers';
import { derivePrompts } from '@/domain/detection/derivePrompts';
import type { DetectionEvent } from '@/domain/detection/detectionEvent';
import { findOutdatedReason } from '@/domain/detection/outdatedReason';
import {
  type OutdatedReason,
  parsePromptEventId,
  type Prompt,
  type PromptTimes,
} from '@/domain/detection/prompt';
import { buildTimeline, type Timeline } from '@/domain/detection/timeline';
import { type EntrySource, finishEntry } from '@/domain/entry';
import type { ConfirmOutcome, OutdatedOutcome, SavedOutcome } from '@/domain/shiftOutcome';

import type { AppContext } from '../context';
import { getLocalization } from '../localization';
import { planNewEntry, planSwitch } from '../shifts/entryPlans';
import { getRunningEntry } from '../shifts/shiftState';
import { commitShiftChange, type ShiftChange } from '../shifts/undo';
import { toZonedTime } from '../time';
import { describeConfirmation } from './confirmationText';
import { loadDetectionInput } from './prompts';

/** A prompt with the timeline that it was just derived from. */
export interface CurrentPrompt {
  prompt: Prompt;
  timeline: Timeline;
}

export function reportOutdated(context: AppContext, reason: OutdatedReason): OutdatedOutcome {
  const message = getLocalization(context).t(`shifts.outdated.${reason}`);
  return { status: 'outdated', reason, message };
}

function getEntrySource(context: AppContext, { promptId, times }: Confirmation): EntrySource {
  if (times) return 'prompt';
  const event = findEvent(context.db, parsePromptEventId(promptId));
  return event?.signal === 'wifi' ? 'wifi' : 'geofence';
}

function planConfirmation(context: AppContext, prompt: Prompt, source: EntrySource): ShiftChange {
  if (prompt.kind === 'departure') {
    const end = toZonedTime(context.clock, prompt.times.shiftEnd);
    return { entries: [finishEntry(getRunningEntry(context), end)] };
  }
  const { shiftEnd, end }: PromptTimes = prompt.times;
  const fields = { siteId: prompt.site.id, source, start: prompt.times.start, end };
  return shiftEnd === undefined
    ? { entries: [planNewEntry(context, fields)] }
    : planSwitch(context, getRunningEntry(context), shiftEnd, fields);
}

export function commitConfirmation(
  context: AppContext,
  { prompt, timeline }: CurrentPrompt,
  confirmation: Confirmation,
): ConfirmOutcome {
  if (prompt.unknownTimes.some((field) => confirmation.times?.[field] === undefined)) {
    return { status: 'needsTime', prompt };
  }
  const answeredPrompt = applyChosenTimes(prompt, confirmation);
  const change = planConfirmation(context, answeredPrompt, getEntrySource(context, confirmation));
  return commitShiftChange(
    context,
    { ...change, handledEventIds: listAnsweredEventIds(prompt, timeline) },
    describeConfirmation(context, answeredPrompt, timeline.shift?.entry.siteId ?? null),
  );
}

export function commitDismissal(
  context: AppContext,
  { prompt, timeline }: CurrentPrompt,
): SavedOutcome {
  const handledEventIds = listAnsweredEventIds(prompt, timeline);
  const events: DetectionEvent[] = [];
  const departedVisit = findRejectedDeparture(prompt, timeline);
  if (departedVisit) {
    // A dismissed departure is stored on its exit event, so a lost one needs a substitute.
    const exit = departedVisit.exit ?? createInferredExit(departedVisit, context.createId());
    if (!departedVisit.exit) events.push(exit);
    handledEventIds.push(exit.id);
  }
  const message = getLocalization(context).t('shifts.saved.dismissed');
  return commitShiftChange(context, { events, handledEventIds }, message);
}

/** Derives the prompts again, so that an answer applies only to a prompt that still exists. */
function answerPrompt<Outcome>(
  context: AppContext,
  promptId: string,
  commitAnswer: (current: CurrentPrompt) => Outcome,
): Outcome | OutdatedOutcome {
  const input = loadDetectionInput(context);
  const prompts = derivePrompts(input);
  const prompt = prompts.find(({ id }) => id === promptId);
  return prompt
    ? commitAnswer({ prompt, timeline: buildTimeline(input) })
    : reportOutdated(context, findOutdatedReason(promptId, prompts, input));
}

/** Records what a prompt offers. For an absence prompt, this is "Leave it out". */
export function confirmPrompt(context: AppContext, confirmation: Confirmation): ConfirmOutcome {
  return answerPrompt(context, confirmation.promptId, (current) =>
    commitConfirmation(context, current, confirmation),
  );
}

export function dismissPrompt(
  context: AppContext,
  { promptId }: PromptSelection,
): SavedOutcome | OutdatedOutcome {
  return answerPrompt(context, promptId, (current) => commitDismissal(context, current));
}
