import { addDays, type LocalDate } from './dates';
import {
  getPayPeriod,
  MAX_CUSTOM_PERIOD_DAYS,
  type PayPeriodRule,
  type PeriodType,
} from './payPeriod';

const RULE_FIELDS = ['periodType', 'periodAnchor', 'periodStart', 'periodEnd'] as const;

/** A pay period rule while it is defined on a calendar. `rule` is valid at every step. */
export interface PeriodDraft {
  rule: PayPeriodRule;
  /** The calendar highlights the period that contains this date. */
  selectedDate: LocalDate;
  /** True when `selectedDate` is one end of a custom period whose other end is not chosen yet. */
  isChoosingEnd: boolean;
}

export function createPeriodDraft(
  { periodType, periodAnchor, periodStart, periodEnd }: PayPeriodRule,
  today: LocalDate,
): PeriodDraft {
  return {
    rule: { periodType, periodAnchor, periodStart, periodEnd },
    selectedDate: today,
    isChoosingEnd: false,
  };
}

export function areRulesEqual(first: PayPeriodRule, second: PayPeriodRule): boolean {
  return RULE_FIELDS.every((field) => first[field] === second[field]);
}

/** A custom period that was never defined starts as the highlighted period. */
export function selectPeriodType(
  { rule, selectedDate }: PeriodDraft,
  periodType: PeriodType,
): PeriodDraft {
  const { start, end } = getPayPeriod(rule, selectedDate);
  const needsDates = periodType === 'custom' && !(rule.periodStart && rule.periodEnd);
  const customDates = needsDates ? { periodStart: start, periodEnd: end } : {};
  return { rule: { ...rule, ...customDates, periodType }, selectedDate, isChoosingEnd: false };
}

/** Sets the anchor or, for a custom period, one of its two ends, in either order. */
export function selectPeriodDate(
  { rule, selectedDate, isChoosingEnd }: PeriodDraft,
  date: LocalDate,
): PeriodDraft {
  if (rule.periodType !== 'custom') {
    return { rule: { ...rule, periodAnchor: date }, selectedDate: date, isChoosingEnd: false };
  }
  if (!isChoosingEnd) return { rule, selectedDate: date, isChoosingEnd: true };
  const [periodStart, periodEnd] = [selectedDate, date].sort();
  return { rule: { ...rule, periodStart, periodEnd }, selectedDate: date, isChoosingEnd: false };
}

/** Returns the limits that keep a custom period within MAX_CUSTOM_PERIOD_DAYS. */
export function getSelectableDates({ selectedDate, isChoosingEnd }: PeriodDraft): {
  minDate?: LocalDate;
  maxDate?: LocalDate;
} {
  if (!isChoosingEnd) return {};
  const maxDistance = MAX_CUSTOM_PERIOD_DAYS - 1;
  return {
    minDate: addDays(selectedDate, -maxDistance),
    maxDate: addDays(selectedDate, maxDistance),
  };
}
