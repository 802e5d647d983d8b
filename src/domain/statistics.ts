import { groupBy } from '@/utils/collections';

import { sumMinutes } from './countedTime';
import { addDays, countDays, countDaysBetween, type DateRange, type LocalDate } from './dates';
import { type EarningsTotals, type PricedEntry, sumEarnings } from './earnings';
import { expandToWorkweeks } from './overtime';

export const WEEKS_PER_YEAR = 52;
export const STATISTICS_WEEK_COUNTS = [4, 8, WEEKS_PER_YEAR] as const;

export interface WeekTotals extends EarningsTotals {
  range: DateRange;
}

export interface WeeklyAverage {
  minutes: number;
  /** How many weeks `minutes` is the mean of. */
  weekCount: number;
}

/** Returns `weekCount` whole workweeks, the last of which contains `today`. */
export function getStatisticsRange(
  today: LocalDate,
  weekCount: number,
  workweekStartDay: number,
): DateRange {
  const start = addDays(today, -7 * (weekCount - 1));
  return expandToWorkweeks({ start, end: today }, workweekStartDay);
}

/** Returns one item for every seven days of `range`, also for a week without entries. */
export function sumByWeek(range: DateRange, entries: PricedEntry[]): WeekTotals[] {
  const entriesByWeekIndex = groupBy(entries, (entry) =>
    Math.floor(countDaysBetween(range.start, entry.date) / 7),
  );
  return Array.from({ length: countDays(range) / 7 }, (_, index) => {
    const start = addDays(range.start, 7 * index);
    return {
      range: { start, end: addDays(start, 6) },
      ...sumEarnings(entriesByWeekIndex.get(index) ?? []),
    };
  });
}

/**
 * Averages `weeks` without the last, which is unfinished, and without those before the user's first
 * entry. Later empty weeks count, as time off. Returns null if the remaining weeks have no hours.
 */
export function calculateWeeklyAverage(
  weeks: WeekTotals[],
  hasEarlierEntry: boolean,
): WeeklyAverage | null {
  const finishedWeeks = weeks.slice(0, -1);
  const firstWorkedIndex = finishedWeeks.findIndex((week) => week.minutes > 0);
  if (firstWorkedIndex === -1) return null;
  const weekCount = finishedWeeks.length - (hasEarlierEntry ? 0 : firstWorkedIndex);
  return { weekCount, minutes: Math.round(sumMinutes(finishedWeeks) / weekCount) };
}
