import { type Timestamp, truncateToMinute } from '../dates';
import { MAX_ENTRY_MS } from '../entryValidation';
import { DEFAULT_SHIFT_MS, LONG_SHIFT_MS } from './constants';
import type { Visit } from './visits';

export interface EndTime {
  at: Timestamp;
  /** False when `at` is only a suggestion. */
  isKnown: boolean;
}

/** The length that an entry from `start` to `end` has once it is stored. */
export function getStoredDurationMs(start: Timestamp, end: Timestamp): number {
  return truncateToMinute(end) - truncateToMinute(start);
}

/**
 * Returns the end of an entry that runs from `start` through `visit`: the visit's exit if that
 * gives a valid entry, and otherwise a suggestion that is no later than `latestEnd`.
 */
export function resolveEndTime(
  start: Timestamp,
  visit: Visit | undefined,
  latestEnd: Timestamp,
): EndTime {
  if (visit?.exit) {
    const durationMs = getStoredDurationMs(start, visit.end);
    // An exit that was only discovered the next morning makes a poor suggestion.
    const maxDurationMs = visit.isEndKnown ? MAX_ENTRY_MS : LONG_SHIFT_MS;
    if (durationMs > 0 && durationMs <= maxDurationMs) {
      return { at: visit.end, isKnown: visit.isEndKnown };
    }
  }
  return { at: Math.min(start + DEFAULT_SHIFT_MS, latestEnd), isKnown: false };
}
