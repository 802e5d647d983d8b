import { groupBy } from '@/utils/collections';

import { type CountedEntry, selectCountedEntries, sumMinutes } from '../countedTime';
import type { DateRange, LocalDate } from '../dates';
import { isLocked, type TimeEntry } from '../entry';
import type { RoundingRule } from '../rounding';
import { isUndecided, type SubmissionRecord } from './history';
import { areDaysEqual, type DayTotal, doesPeriodOverlap, fillMissingDays } from './submission';

/** What submitting a period would send, and what the member should know first. */
export interface SubmissionDraft {
  range: DateRange;
  entryIds: string[];
  days: DayTotal[];
  totalMinutes: number;
  hasPeriodEnded: boolean;
  /** Running and unconfirmed entries, which are left out. */
  excludedEntryCount: number;
  isAdditional: boolean;
  /** An undecided submission for some of these dates. It must be withdrawn first. */
  blockingRecord: SubmissionRecord | null;
  /**
   * A submission of exactly these totals that no local entry refers to, as after restoring an
   * older backup. Reusing its id links the entries to it instead of sending the hours twice.
   */
  identicalRecord: SubmissionRecord | null;
  /** Approved minutes on the same dates that no local entry accounts for. */
  unlinkedMinutes: number;
}

export interface DraftSources {
  range: DateRange;
  /** Every entry in `range`. */
  entries: TimeEntry[];
  rounding: RoundingRule;
  /** The member's records for the current organization. */
  history: SubmissionRecord[];
  today: LocalDate;
}

export function selectSubmittableEntries(entries: TimeEntry[], rule: RoundingRule): CountedEntry[] {
  return selectCountedEntries(entries, rule).filter((entry) => !isLocked(entry));
}

export function sumByDate(entries: CountedEntry[], range: DateRange): DayTotal[] {
  const groups = [...groupBy(entries, (entry) => entry.date)];
  const days = groups.map(([date, group]) => ({ date, minutes: sumMinutes(group) }));
  return fillMissingDays(days, range);
}

export function buildDraft(sources: DraftSources): SubmissionDraft {
  const { range, entries } = sources;
  const submittableEntries = selectSubmittableEntries(entries, sources.rounding);
  const days = sumByDate(submittableEntries, range);
  const workedDates = new Set(submittableEntries.map((entry) => entry.date));

  const records = sources.history.filter((record) => doesPeriodOverlap(record, range));
  const unlinkedRecords = records
    .filter((record) => record.status === 'pending' || record.status === 'approved')
    .filter((record) => !entries.some((entry) => entry.submissionId === record.id));
  const identicalRecord = unlinkedRecords.find((record) => areDaysEqual(record.days, days)) ?? null;
  const otherRecords = identicalRecord ? [] : records;
  const unlinkedDays = otherRecords
    .filter((record) => record.status === 'approved' && unlinkedRecords.includes(record))
    .flatMap((record) => record.days);

  return {
    range,
    days,
    entryIds: submittableEntries.map((entry) => entry.id),
    totalMinutes: sumMinutes(days),
    hasPeriodEnded: range.end < sources.today,
    excludedEntryCount: entries.length - selectCountedEntries(entries, sources.rounding).length,
    isAdditional: otherRecords.some((record) => record.status === 'approved'),
    blockingRecord: otherRecords.find(isUndecided) ?? null,
    identicalRecord,
    unlinkedMinutes: sumMinutes(unlinkedDays.filter((day) => workedDates.has(day.date))),
  };
}
