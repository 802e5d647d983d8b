import {
  findEntry,
  findLatestEntrySiteId,
  findRunningEntry,
  listEntriesBetween,
} from '@/db/entries';
import { findSite } from '@/db/sites';
import { DAY_MS, type LocalDate } from '@/domain/dates';
import type { TimeEntry } from '@/domain/entry';
import { applyEntryDraft, type EntryDraft } from '@/domain/entryDraft';
import { type EntryFix, FIX_SEARCH_MS, suggestEntryFix } from '@/domain/entryFixes';
import { suggestEntryInterval } from '@/domain/entryGaps';
import type { TimeContext } from '@/domain/entryTimeEdits';
import type { EntryViolation } from '@/domain/entryValidation';
import type { WithSite } from '@/domain/site';

import type { AppContext } from '../context';
import { validateEntry } from '../entryWrites';
import { getToday, toZonedTime } from '../time';

export interface NewEntryDefaults {
  date?: LocalDate;
  siteId?: string | null;
}

export interface DraftProblem {
  violation: EntryViolation;
  conflictingEntry: WithSite<TimeEntry> | null;
  fix: EntryFix | null;
}

export interface DraftPreview {
  /** The entry that saving the draft would store. */
  entry: WithSite<TimeEntry>;
  problem: DraftProblem | null;
}

function getTimeContext({ clock }: AppContext): TimeContext {
  return { now: clock.now(), getOffset: clock.getUtcOffsetMinutes };
}

export function getEntry({ db }: AppContext, id: string): WithSite<TimeEntry> | null {
  const entry = findEntry(db, id);
  return entry && { ...entry, site: findSite(db, entry.siteId) };
}

/** Returns the draft of a new entry: free times on `date` or today, at the latest site. */
export function createEntryDraft(context: AppContext, defaults: NewEntryDefaults = {}): EntryDraft {
  const { db, clock } = context;
  const today = getToday(clock);
  // No time is free after the start of a running entry.
  const requestedDate = defaults.date ?? findRunningEntry(db)?.date ?? today;
  const date = requestedDate < today ? requestedDate : today;
  // Two days on each side of midnight UTC cover `date` and the day before in every time zone.
  const midnightUtc = Date.parse(date);
  const entries = listEntriesBetween(db, midnightUtc - 2 * DAY_MS, midnightUtc + 2 * DAY_MS);
  const { start, end } = suggestEntryInterval(date, entries, getTimeContext(context));
  const { siteId = findLatestEntrySiteId(db) } = defaults;
  return {
    siteId: findSite(db, siteId)?.deletedAt === null ? siteId : null,
    start: toZonedTime(clock, start),
    end: toZonedTime(clock, end),
    breaks: [],
    note: '',
  };
}

function describeProblem(
  context: AppContext,
  entry: TimeEntry,
  draft: EntryDraft,
  violation: EntryViolation,
): DraftProblem {
  const { db } = context;
  const timeContext = getTimeContext(context);
  if (violation.code !== 'overlap') {
    const fix = suggestEntryFix(draft, violation, [], timeContext);
    return { violation, conflictingEntry: null, fix };
  }
  const searchEnd = entry.end === null ? null : entry.end + FIX_SEARCH_MS;
  const otherEntries = listEntriesBetween(db, entry.start - FIX_SEARCH_MS, searchEnd).filter(
    (other) => other.id !== entry.id,
  );
  const { conflictingEntry } = violation;
  return {
    violation,
    conflictingEntry: { ...conflictingEntry, site: findSite(db, conflictingEntry.siteId) },
    fix: suggestEntryFix(draft, violation, otherEntries, timeContext),
  };
}

/** Validates `draft` as the entry `id` without storing it. */
export function previewEntryDraft(
  context: AppContext,
  id: string,
  draft: EntryDraft,
): DraftPreview {
  const entry = applyEntryDraft(id, null, draft);
  const violation = validateEntry(context, entry);
  return {
    entry: { ...entry, site: findSite(context.db, entry.siteId) },
    problem: violation && describeProblem(context, entry, draft, violation),
  };
}
