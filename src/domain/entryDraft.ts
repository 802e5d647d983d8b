import { z } from 'zod';

import { truncateToMinute } from './dates';
import {
  type Break,
  createRunningEntry,
  finishEntry,
  getEndTime,
  getStartTime,
  isFinished,
  MAX_NOTE_LENGTH,
  type TimeEntry,
  toStartFields,
} from './entry';

const zonedTimeSchema = z.object({ at: z.number(), offsetMinutes: z.number() });

/** The Entry Editor's fields. The rules that relate times to each other are `findEntryViolation`. */
export const entryDraftSchema = z.object({
  siteId: z.string().nullable(),
  start: zonedTimeSchema,
  /** Null for a running entry. */
  end: zonedTimeSchema.nullable(),
  breaks: z.array(
    z.object({
      id: z.string(),
      start: z.number(),
      end: z.number().nullable(),
      unpaid: z.boolean(),
    }),
  ),
  note: z.string().trim().max(MAX_NOTE_LENGTH),
});

export type EntryDraft = z.infer<typeof entryDraftSchema>;

export type DraftStatus = 'confirmed' | 'unconfirmed';

export function toEntryDraft(entry: TimeEntry): EntryDraft {
  return {
    siteId: entry.siteId,
    start: getStartTime(entry),
    end: isFinished(entry) ? getEndTime(entry) : null,
    breaks: entry.breaks,
    note: entry.note ?? '',
  };
}

function truncateBreak(item: Break): Break {
  const end = item.end === null ? null : truncateToMinute(item.end);
  return { ...item, start: truncateToMinute(item.start), end };
}

/**
 * Returns the running or confirmed entry that `draft` describes. Fields that the editor does not
 * show come from `storedEntry`. Breaks are not clipped, so that validation can report them.
 */
export function applyEntryDraft(
  id: string,
  storedEntry: TimeEntry | null,
  { siteId, start, end, breaks, note }: EntryDraft,
): TimeEntry {
  const runningEntry: TimeEntry = {
    ...(storedEntry ?? createRunningEntry({ id, siteId, source: 'manual', updatedAt: 0 }, start)),
    ...toStartFields(start),
    siteId,
    end: null,
    endTzOffsetMin: null,
    status: 'running',
    note: note.trim() || null,
    breaks: [...breaks].sort((a, b) => a.start - b.start),
  };
  return end
    ? { ...finishEntry(runningEntry, end), breaks: runningEntry.breaks.map(truncateBreak) }
    : runningEntry;
}

function isSameValue(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

export function areDraftsEqual(first: EntryDraft, second: EntryDraft): boolean {
  return entryDraftSchema.keyof().options.every((key) => isSameValue(first[key], second[key]));
}

/** A three-way merge: takes each field from `edited` if it differs from `base`, else from `stored`. */
export function mergeDrafts(base: EntryDraft, edited: EntryDraft, stored: EntryDraft): EntryDraft {
  function mergeField<Key extends keyof EntryDraft>(key: Key): EntryDraft[Key] {
    return isSameValue(base[key], edited[key]) ? stored[key] : edited[key];
  }
  return {
    siteId: mergeField('siteId'),
    start: mergeField('start'),
    end: mergeField('end'),
    breaks: mergeField('breaks'),
    note: mergeField('note'),
  };
}
