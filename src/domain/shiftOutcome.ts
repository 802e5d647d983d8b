import type { Timestamp } from './dates';
import type { OutdatedReason, Prompt } from './detection/prompt';
import type { TimeEntry } from './entry';

/** Everything that one clock action changed, which is enough to reverse it. */
export interface UndoToken {
  previousEntries: TimeEntry[];
  writtenEntries: TimeEntry[];
  handledEventIds: string[];
}

/** Each `message` in this file is translated text for the user. */
export interface SavedOutcome {
  status: 'saved';
  message: string;
  undo: UndoToken;
}

/** The prompt no longer exists as it was shown. Nothing was written. */
export interface OutdatedOutcome {
  status: 'outdated';
  reason: OutdatedReason;
  message: string;
}

export type ConfirmOutcome =
  | SavedOutcome
  | OutdatedOutcome
  /** Nothing was written: confirm again with a value for each of `prompt.unknownTimes`. */
  | { status: 'needsTime'; prompt: Prompt };

/** The shift is over 24 hours old: repeat the action with an end that the user chooses. */
export interface NeedsEndTimeOutcome {
  status: 'needsEndTime';
  suggestedEnd: Timestamp;
}

export type EndShiftOutcome =
  | SavedOutcome
  | NeedsEndTimeOutcome
  /** The shift has no whole minute to record: offer to discard it. */
  | { status: 'tooShort' };

/** The result of a notification action or a quick action, for a screen to present. */
export type Notice =
  | ConfirmOutcome
  | EndShiftOutcome
  | { status: 'needsSite' }
  | { status: 'alreadyRunning' }
  /** The user tapped the body of a notification. */
  | { status: 'opened' }
  | { status: 'failed'; message: string };
