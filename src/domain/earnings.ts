import { sumBy } from '@/utils/collections';

import { type CountedEntry, sumMinutes } from './countedTime';
import { MINUTE_MS, type Timestamp } from './dates';
import { getWorkedMs, type TimeEntry } from './entry';
import { calculateAmountCents } from './money';
import {
  createOvertimeSplitter,
  type DatedMinutes,
  type OvertimeRule,
  type OvertimeSplit,
  resolveWorkweekStartDay,
} from './overtime';
import { findRateOnDate, getDefaultRateHistory, type RateHistory } from './rates';
import type { Settings } from './settings';
import type { WithSite } from './site';

export interface PayRule extends OvertimeRule {
  otMultiplier: number;
  defaultRates: RateHistory;
}

export interface Pay {
  /** The hourly rate that applies, before the overtime multiplier. */
  rateCents: number;
  regularCents: number;
  overtimeCents: number;
  /** `regularCents` plus `overtimeCents`. */
  amountCents: number;
}

export interface PricedEntry extends WithSite<CountedEntry>, OvertimeSplit {
  /** Null when no rate applies to the entry. */
  pay: Pay | null;
}

export interface EarningsTotals extends OvertimeSplit {
  minutes: number;
  /** The part of `minutes` that has no rate and is therefore missing from `amountCents`. */
  unratedMinutes: number;
  /** Null when there are entries and none of them has a rate. */
  amountCents: number | null;
}

/** What the earnings of a running entry depend on, apart from the current time. */
export interface ShiftPayBasis {
  entry: WithSite<TimeEntry>;
  /** The counted entries of the same workweek, in time order. */
  earlierEntries: DatedMinutes[];
  rule: PayRule;
}

export function toPayRule(settings: Settings): PayRule {
  const { dailyOtHours, weeklyOtHours, otMultiplier } = settings;
  const defaultRates = getDefaultRateHistory(settings);
  const workweekStartDay = resolveWorkweekStartDay(settings);
  return { dailyOtHours, weeklyOtHours, workweekStartDay, otMultiplier, defaultRates };
}

export function calculatePay(split: OvertimeSplit, rateCents: number, otMultiplier: number): Pay {
  const regularCents = calculateAmountCents(split.regularMinutes, rateCents, 1);
  const overtimeCents = calculateAmountCents(split.overtimeMinutes, rateCents, otMultiplier);
  return { rateCents, regularCents, overtimeCents, amountCents: regularCents + overtimeCents };
}

function calculateEntryPay(
  { site, date }: WithSite<TimeEntry>,
  split: OvertimeSplit,
  rule: PayRule,
): Pay | null {
  const rateCents = (site && findRateOnDate(site, date)) ?? findRateOnDate(rule.defaultRates, date);
  return rateCents === null ? null : calculatePay(split, rateCents, rule.otMultiplier);
}

/**
 * Prices `entries`, which must be in time order and cover whole workweeks. `precedingTime` counts
 * toward the overtime thresholds first.
 */
export function priceEntries(
  entries: WithSite<CountedEntry>[],
  rule: PayRule,
  precedingTime: readonly DatedMinutes[] = [],
): PricedEntry[] {
  const splitEntry = createOvertimeSplitter(rule);
  precedingTime.forEach(splitEntry);
  return entries.map((entry) => {
    const split = splitEntry(entry);
    return { ...entry, ...split, pay: calculateEntryPay(entry, split, rule) };
  });
}

export function sumEarnings(entries: readonly PricedEntry[]): EarningsTotals {
  const unratedEntries = entries.filter((entry) => entry.pay === null);
  const isAmountUnknown = entries.length > 0 && unratedEntries.length === entries.length;
  return {
    minutes: sumMinutes(entries),
    regularMinutes: sumBy(entries, (entry) => entry.regularMinutes),
    overtimeMinutes: sumBy(entries, (entry) => entry.overtimeMinutes),
    unratedMinutes: sumMinutes(unratedEntries),
    amountCents: isAmountUnknown ? null : sumBy(entries, (entry) => entry.pay?.amountCents ?? 0),
  };
}

/** Returns the pay for a running entry's unrounded minutes up to `now`, or null without a rate. */
export function calculateShiftCents(
  { entry, earlierEntries, rule }: ShiftPayBasis,
  now: Timestamp,
): number | null {
  const splitEntry = createOvertimeSplitter(rule);
  earlierEntries.forEach(splitEntry);
  const minutes = Math.floor(getWorkedMs(entry, now) / MINUTE_MS);
  const split = splitEntry({ date: entry.date, minutes });
  return calculateEntryPay(entry, split, rule)?.amountCents ?? null;
}
