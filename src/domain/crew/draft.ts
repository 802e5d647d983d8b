import { groupBy } from '@/utils/collections';

import { type CountedEntry, selectCountedEntries, sumMinutes } from '../countedTime';
import type { DateRange, LocalDate } from '../dates';
import { isLocked, type TimeEntry } from '../entry';
import type { RoundingRule } from '../rounding';
import { isApproved, isUndecided, type SubmissionRecord } from './history';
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
  /** Minutes that are left out because such a submission has the same total for their date. */
  duplicateMinutes: number;
  /** Approved minutes on the remaining dates that no local entry accounts for. */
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

export function sumByDate(items: DayTotal[], range: DateRange): DayTotal[] {
  const groups = [...groupBy(items, (item) => item.date)];
  const days = groups.map(([date, group]) => ({ date, minutes: sumMinutes(group) }));
  return fillMissingDays(days, range);
}

function listDayTotals(records: SubmissionRecord[]): DayTotal[] {
  return records.flatMap((record) => record.days);
}

/** Drops the entries of each date whose total equals that date's total in `sentDays`. */
function omitDuplicateDates(entries: CountedEntry[], sentDays: DayTotal[]): CountedEntry[] {
  const entriesByDate = groupBy(entries, (entry) => entry.date);
  const sentDaysByDate = groupBy(sentDays, (day) => day.date);
  return entries.filter(({ date }) => {
    const sentMinutes = sumMinutes(sentDaysByDate.get(date) ?? []);
    return sentMinutes === 0 || sentMinutes !== sumMinutes(entriesByDate.get(date) ?? []);
  });
}

export function buildDraft(sources: DraftSources): SubmissionDraft {
  const { range, entries } = sources;
  const submittableEntries = selectSubmittableEntries(entries, sources.rounding);
  const submittableDays = sumByDate(submittableEntries, range);

  const records = sources.history.filter((record) => doesPeriodOverlap(record, range));
  const unlinkedRecords = records
    .filter((record) => record.status === 'pending' || isApproved(record))
    .filter((record) => !entries.some((entry) => entry.submissionId === record.id));
  const identicalRecord =
    unlinkedRecords.find((record) => areDaysEqual(record.days, submittableDays)) ?? null;
  const otherRecords = identicalRecord ? [] : records;
  const otherUnlinkedRecords = identicalRecord ? [] : unlinkedRecords;

  const draftEntries = omitDuplicateDates(submittableEntries, listDayTotals(otherUnlinkedRecords));
  const draftDates = new Set(draftEntries.map((entry) => entry.date));
  const unlinkedDays = listDayTotals(otherUnlinkedRecords.filter(isApproved));

  return {
    range,
    days: sumByDate(draftEntries, range),
    entryIds: draftEntries.map((entry) => entry.id),
    totalMinutes: sumMinutes(draftEntries),
    hasPeriodEnded: range.end < sources.today,
    excludedEntryCount: entries.length - selectCountedEntries(entries, sources.rounding).length,
    isAdditional: otherRecords.some(isApproved),
    blockingRecord: otherRecords.find(isUndecided) ?? null,
    identicalRecord,
    duplicateMinutes: sumMinutes(submittableEntries) - sumMinutes(draftEntries),
    unlinkedMinutes: sumMinutes(unlinkedDays.filter((day) => draftDates.has(day.date))),
  };
}
