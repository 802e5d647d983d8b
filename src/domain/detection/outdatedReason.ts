import { truncateToMinute } from '../dates';
import type { TimeEntry } from '../entry';
import { hasExpired } from './derivePrompts';
import type { DetectionEvent } from './detectionEvent';
import { type OutdatedReason, parsePromptEventId, type Prompt, type PromptTimes } from './prompt';
import type { DetectionInput } from './timeline';

function isRecordedAs(event: DetectionEvent, entry: TimeEntry): boolean {
  if (entry.siteId !== event.siteId) return false;
  // A running entry answers an arrival, but a departure only once it has ended.
  return event.kind === 'enter'
    ? (entry.end ?? Infinity) > event.at && !hasExpired(event.at, entry.start)
    : entry.end !== null && entry.start < event.at && entry.end >= truncateToMinute(event.at);
}

function isSuccessor(prompt: Prompt, event: DetectionEvent): boolean {
  const { shiftEnd }: PromptTimes = prompt.times;
  return prompt.site.id === event.siteId || shiftEnd === event.at;
}

/** Explains why `promptId` is not among `currentPrompts`. */
export function findOutdatedReason(
  promptId: string,
  currentPrompts: Prompt[],
  { events, entries, now }: DetectionInput,
): OutdatedReason {
  const eventId = parsePromptEventId(promptId);
  const event = events.find(({ id }) => id === eventId);
  if (!event) return 'expired';
  if (entries.some((entry) => isRecordedAs(event, entry))) return 'recorded';
  if (currentPrompts.some((prompt) => isSuccessor(prompt, event))) return 'changed';
  return hasExpired(event.at, now) ? 'expired' : 'withdrawn';
}
