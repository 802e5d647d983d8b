import type { Timestamp, ZonedTime } from './dates';
import { type Break, type TimeEntry, toStartFields } from './entry';

export function findOpenBreak(entry: TimeEntry): Break | null {
  return entry.breaks.find((item) => item.end === null) ?? null;
}

function clipBreaksToStart(breaks: Break[], start: Timestamp): Break[] {
  return breaks
    .filter((item) => (item.end ?? Infinity) > start)
    .map((item) => ({ ...item, start: Math.max(item.start, start) }));
}

/** Returns the running `entry` with another start, and its breaks clipped to that. */
export function moveEntryStart(entry: TimeEntry, start: ZonedTime): TimeEntry {
  return { ...entry, ...toStartFields(start), breaks: clipBreaksToStart(entry.breaks, start.at) };
}

/**
 * Lists the breaks of the running `entry` that belong to a successor starting at `start`. An open
 * break from before `start` ends with `entry`: arriving at a site is not part of a break.
 */
export function listBreaksFrom(entry: TimeEntry, start: Timestamp): Break[] {
  const breaks = entry.breaks.filter((item) => item.end !== null || item.start >= start);
  return clipBreaksToStart(breaks, start);
}

/** Ends the open break of `entry` at `end`, and drops it if it has no length. */
export function closeOpenBreak(entry: TimeEntry, end: Timestamp): TimeEntry {
  const breaks = entry.breaks
    .map((item) => ({ ...item, end: item.end ?? end }))
    .filter((item) => item.end > item.start);
  return { ...entry, breaks };
}
