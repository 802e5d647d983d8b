import type { Timestamp } from '@/domain/dates';
import { createRunningEntry, finishEntry, type TimeEntry } from '@/domain/entry';
import { listBreaksFrom } from '@/domain/runningEntry';

import type { AppContext } from '../context';
import { toZonedTime } from '../time';
import type { ShiftChange } from './undo';

export interface NewEntryFields extends Pick<TimeEntry, 'siteId' | 'source' | 'start'> {
  /** Without it, the entry is running. */
  end?: Timestamp;
}

export function planNewEntry(
  { clock, createId }: AppContext,
  { siteId, source, start, end }: NewEntryFields,
  inheritedFields: Partial<TimeEntry> = {},
): TimeEntry {
  const fields = { id: createId(), siteId, source, updatedAt: clock.now() };
  const entry = { ...createRunningEntry(fields, toZonedTime(clock, start)), ...inheritedFields };
  return end === undefined ? entry : finishEntry(entry, toZonedTime(clock, end));
}

/** Plans to end `runningEntry` at `shiftEnd` and to follow it with a new entry. */
export function planSwitch(
  context: AppContext,
  runningEntry: TimeEntry,
  shiftEnd: Timestamp,
  next: NewEntryFields,
): ShiftChange {
  const endedEntry = finishEntry(runningEntry, toZonedTime(context.clock, shiftEnd));
  // An entry without a whole minute cannot be stored, so the new entry replaces it.
  const isEmpty = endedEntry.end === endedEntry.start;
  const nextEntry = planNewEntry(context, next, {
    note: isEmpty ? runningEntry.note : null,
    breaks: listBreaksFrom(runningEntry, next.start).map((item) => ({
      ...item,
      id: context.createId(),
    })),
  });
  return isEmpty
    ? { removedEntries: [runningEntry], entries: [nextEntry] }
    : { entries: [endedEntry, nextEntry] };
}
