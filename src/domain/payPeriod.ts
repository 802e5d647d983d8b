import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';

import {
  addDays,
  countDays,
  countDaysBetween,
  type DateRange,
  type LocalDate,
  parseLocalDate,
  serializeLocalDate,
} from './dates';

export const PERIOD_TYPES = ['weekly', 'biweekly', 'semimonthly', 'monthly', 'custom'] as const;
export type PeriodType = (typeof PERIOD_TYPES)[number];

export const MAX_CUSTOM_PERIOD_DAYS = 366;

export interface PayPeriodRule {
  periodType: PeriodType;
  /** The first day of any one weekly, biweekly or monthly period. */
  periodAnchor: LocalDate;
  /** The first and last day of any one custom period. */
  periodStart?: LocalDate | null;
  periodEnd?: LocalDate | null;
}

function getFixedLengthPeriod(anchor: LocalDate, dayCount: number, date: LocalDate): DateRange {
  const periodIndex = Math.floor(countDaysBetween(anchor, date) / dayCount);
  const start = addDays(anchor, periodIndex * dayCount);
  return { start, end: addDays(start, dayCount - 1) };
}

function getSemimonthlyPeriod(date: LocalDate): DateRange {
  const month = date.slice(0, 7);
  return date <= `${month}-15`
    ? { start: `${month}-01`, end: `${month}-15` }
    : { start: `${month}-16`, end: serializeLocalDate(lastDayOfMonth(parseLocalDate(date))) };
}

function getMonthlyPeriod(anchor: LocalDate, date: LocalDate): DateRange {
  // Each start is computed from the anchor, so clamping in a short month does not accumulate.
  const getStart = (index: number): LocalDate =>
    serializeLocalDate(addMonths(parseLocalDate(anchor), index));
  const monthIndex = differenceInCalendarMonths(parseLocalDate(date), parseLocalDate(anchor));
  const periodIndex = date < getStart(monthIndex) ? monthIndex - 1 : monthIndex;
  return { start: getStart(periodIndex), end: addDays(getStart(periodIndex + 1), -1) };
}

function getCustomPeriod({ periodStart, periodEnd }: PayPeriodRule, date: LocalDate): DateRange {
  if (!periodStart || !periodEnd || periodEnd < periodStart) {
    throw new RangeError(
      `Invalid custom period: periodStart=${periodStart}, periodEnd=${periodEnd}`,
    );
  }
  return getFixedLengthPeriod(periodStart, countDays({ start: periodStart, end: periodEnd }), date);
}

/** Returns the pay period that contains `date`. Its `end` is inclusive. */
export function getPayPeriod(rule: PayPeriodRule, date: LocalDate): DateRange {
  switch (rule.periodType) {
    case 'weekly':
      return getFixedLengthPeriod(rule.periodAnchor, 7, date);
    case 'biweekly':
      return getFixedLengthPeriod(rule.periodAnchor, 14, date);
    case 'semimonthly':
      return getSemimonthlyPeriod(date);
    case 'monthly':
      return getMonthlyPeriod(rule.periodAnchor, date);
    case 'custom':
      return getCustomPeriod(rule, date);
  }
}

export function getPreviousPayPeriod(rule: PayPeriodRule, period: DateRange): DateRange {
  return getPayPeriod(rule, addDays(period.start, -1));
}

export function getNextPayPeriod(rule: PayPeriodRule, period: DateRange): DateRange {
  return getPayPeriod(rule, addDays(period.end, 1));
}
