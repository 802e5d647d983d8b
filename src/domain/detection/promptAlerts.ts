import type { Timestamp } from '../dates';
import { JITTER_MS } from './constants';
import { derivePrompts } from './derivePrompts';
import type { AbsencePrompt, Prompt } from './prompt';
import type { DetectionInput } from './timeline';

export type NotifiablePrompt = Exclude<Prompt, AbsencePrompt>;

export interface PromptAlert {
  prompt: NotifiablePrompt;
  dueAt: Timestamp;
}

/** An arrival is due at once. The others wait until they cannot be jitter or a drive past. */
function getDueTime(prompt: NotifiablePrompt): Timestamp {
  switch (prompt.kind) {
    case 'arrival': {
      const isClipped = prompt.times.start > prompt.raisedAt;
      return isClipped ? prompt.times.start + JITTER_MS : prompt.raisedAt;
    }
    case 'switch':
      return prompt.times.start + JITTER_MS;
    case 'visit':
    case 'departure':
      return prompt.raisedAt + JITTER_MS;
  }
}

/**
 * Lists the prompts to notify about. No timer runs in the background, so this looks ahead to the
 * prompts that will exist if no further event arrives, and the next event corrects the result.
 */
export function listPromptAlerts(input: DetectionInput): PromptAlert[] {
  const events = input.events.filter((event) => event.at <= input.now);
  return derivePrompts({ ...input, events, now: input.now + JITTER_MS })
    .filter((prompt) => prompt.kind !== 'absence')
    .map((prompt) => ({ prompt, dueAt: getDueTime(prompt) }));
}
