import { memoize } from '@/utils/memoize';

import { addDays, type DateRange, getWeekday, type LocalDate } from './dates';
import type { Settings } from './settings';

const MONDAY = 1;

export interface OvertimeRule {
  /** Null means no threshold. */
  dailyOtHours: number | null;
  weeklyOtHours: number | null;
  /** 0 for Sunday to 6 for Saturday. */
  workweekStartDay: number;
}

export interface DatedMinutes {
  date: LocalDate;
  minutes: number;
}

export interface OvertimeSplit {
  regularMinutes: number;
  overtimeMinutes: number;
}

/** Returns the chosen first day of the workweek, or else the one that the pay period implies. */
export function resolveWorkweekStartDay(
  settings: Pick<Settings, 'workweekStartDay' | 'periodType' | 'periodAnchor'>,
): number {
  if (settings.workweekStartDay !== null) return settings.workweekStartDay;
  const isWeekBased = settings.periodType === 'weekly' || settings.periodType === 'biweekly';
  return isWeekBased ? getWeekday(settings.periodAnchor) : MONDAY;
}

export function getWorkweekStart(date: LocalDate, workweekStartDay: number): LocalDate {
  return addDays(date, -((getWeekday(date) - workweekStartDay + 7) % 7));
}

/** Returns the smallest range of whole workweeks that contains `range`. */
export function expandToWorkweeks(range: DateRange, workweekStartDay: number): DateRange {
  return {
    start: getWorkweekStart(range.start, workweekStartDay),
    end: addDays(getWorkweekStart(range.end, workweekStartDay), 6),
  };
}

/** Converts a threshold to the nearest whole minute, so that overtime is whole minutes too. */
function toThresholdMinutes(hours: number): number {
  return Math.round(hours * 60);
}

/** Returns a function that takes up to `minutes` from a key's quota and returns what it took. */
function createQuota(hours: number | null): (key: LocalDate, minutes: number) => number {
  const quotaMinutes = hours === null ? Infinity : toThresholdMinutes(hours);
  const remainingByKey = new Map<LocalDate, number>();
  return (key, minutes) => {
    const remainingMinutes = remainingByKey.get(key) ?? quotaMinutes;
    const takenMinutes = Math.min(minutes, remainingMinutes);
    remainingByKey.set(key, remainingMinutes - takenMinutes);
    return takenMinutes;
  };
}

/**
 * Returns a function that splits one entry per call, in time order. Daily overtime does not count
 * toward the weekly threshold, so no minute is overtime twice.
 */
export function createOvertimeSplitter(rule: OvertimeRule): (entry: DatedMinutes) => OvertimeSplit {
  const takeFromDay = createQuota(rule.dailyOtHours);
  const takeFromWeek = createQuota(rule.weeklyOtHours);
  const getWeekKey = memoize((date: LocalDate) => getWorkweekStart(date, rule.workweekStartDay));
  return ({ date, minutes }) => {
    const regularMinutes = takeFromWeek(getWeekKey(date), takeFromDay(date, minutes));
    return { regularMinutes, overtimeMinutes: minutes - regularMinutes };
  };
}

/** Splits `entries`, which must be in time order and include their workweeks' earlier entries. */
export function splitOvertime(
  entries: readonly DatedMinutes[],
  rule: OvertimeRule,
): OvertimeSplit[] {
  return entries.map(createOvertimeSplitter(rule));
}
