import { DAY_MS, type Timestamp, truncateToMinute } from './dates';
import type { Break, TimeEntry } from './entry';

export const MAX_ENTRY_MS = DAY_MS;

export type EntryViolation =
  | { code: 'startInFuture' | 'endInFuture' | 'endNotAfterStart' | 'tooLong' }
  | { code: 'breakEndNotAfterStart' | 'breakOutsideEntry' | 'breaksOverlap'; breakId: string }
  | { code: 'overlap'; conflictingEntry: TimeEntry };

/** Entries that only touch do not overlap. A running entry occupies all time from its start. */
export function doEntriesOverlap(first: TimeEntry, second: TimeEntry): boolean {
  return (
    truncateToMinute(first.start) < (second.end ?? Infinity) &&
    truncateToMinute(second.start) < (first.end ?? Infinity)
  );
}

function findTimeViolation({ start, end }: TimeEntry, now: Timestamp): EntryViolation | null {
  if (start > now) return { code: 'startInFuture' };
  if (end === null) return null;
  if (end <= start) return { code: 'endNotAfterStart' };
  if (end > now) return { code: 'endInFuture' };
  if (end - start > MAX_ENTRY_MS) return { code: 'tooLong' };
  return null;
}

function findOverlap(entry: TimeEntry, otherEntries: TimeEntry[]): EntryViolation | null {
  const conflictingEntry = otherEntries.find(
    (other) => other.id !== entry.id && doEntriesOverlap(entry, other),
  );
  return conflictingEntry ? { code: 'overlap', conflictingEntry } : null;
}

function findBreakViolation(entry: TimeEntry, now: Timestamp): EntryViolation | null {
  const sortedBreaks: Break[] = [...entry.breaks].sort((a, b) => a.start - b.start);
  let previousEnd = -Infinity;
  for (const { id: breakId, start, end: recordedEnd } of sortedBreaks) {
    const end = recordedEnd ?? Infinity;
    if (end <= start) return { code: 'breakEndNotAfterStart', breakId };
    const isLeftOpen = recordedEnd === null && entry.end !== null;
    if (isLeftOpen || start < entry.start || (recordedEnd ?? start) > (entry.end ?? now)) {
      return { code: 'breakOutsideEntry', breakId };
    }
    if (start < previousEnd) return { code: 'breaksOverlap', breakId };
    previousEnd = end;
  }
  return null;
}

/** Returns the first rule that `entry` breaks. `otherEntries` may include `entry` itself. */
export function findEntryViolation(
  entry: TimeEntry,
  otherEntries: TimeEntry[],
  now: Timestamp,
): EntryViolation | null {
  return (
    findTimeViolation(entry, now) ??
    findOverlap(entry, otherEntries) ??
    findBreakViolation(entry, now)
  );
}
