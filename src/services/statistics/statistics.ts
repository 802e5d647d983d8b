import { findRunningEntry, listLatestEntryDates } from '@/db/entries';
import { listUnconfirmedEntries } from '@/db/unconfirmedEntries';
import { addDays, type DateRange, isDateInRange } from '@/domain/dates';
import { type EarningsTotals, sumEarnings } from '@/domain/earnings';
import type { TimeEntry } from '@/domain/entry';
import { resolveWorkweekStartDay } from '@/domain/overtime';
import { calculatePeriodTotals, type SiteTotal } from '@/domain/periodTotals';
import {
  calculateWeeklyAverage,
  getStatisticsRange,
  sumByWeek,
  type WeeklyAverage,
  type WeekTotals,
} from '@/domain/statistics';

import type { AppContext } from '../context';
import { listPricedEntries } from '../pay/pricedEntries';
import { getToday } from '../time';

export interface Statistics {
  range: DateRange;
  totals: EarningsTotals;
  /** Oldest first. The last one is the current, unfinished workweek. */
  weeks: WeekTotals[];
  average: WeeklyAverage | null;
  /** Largest first. */
  siteTotals: SiteTotal[];
  /** Whether any entry is dated before `range`. */
  hasEarlierEntry: boolean;
  /** The entries in `range` that the figures leave out. */
  runningEntry: TimeEntry | null;
  unconfirmedEntries: TimeEntry[];
}

/** Returns the figures of the latest `weekCount` workweeks, including the current one. */
export function getStatistics(context: AppContext, weekCount: number): Statistics {
  const { db, clock, settings } = context;
  const workweekStartDay = resolveWorkweekStartDay(settings.get());
  const range = getStatisticsRange(getToday(clock), weekCount, workweekStartDay);
  const entries = listPricedEntries(context, range);
  const weeks = sumByWeek(range, entries);
  const maxDate = addDays(range.start, -1);
  const hasEarlierEntry = listLatestEntryDates(db, { maxDate }, 1).length > 0;
  const runningEntry = findRunningEntry(db);
  return {
    range,
    weeks,
    hasEarlierEntry,
    totals: sumEarnings(entries),
    average: calculateWeeklyAverage(weeks, hasEarlierEntry),
    siteTotals: calculatePeriodTotals(range, entries).siteTotals,
    runningEntry: runningEntry && isDateInRange(runningEntry.date, range) ? runningEntry : null,
    unconfirmedEntries: listUnconfirmedEntries(db, range),
  };
}
