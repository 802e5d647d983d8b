import { sumBy } from '@/utils/collections';

import { MINUTE_MS, type Timestamp } from './dates';
import {
  type FinishedEntry,
  getWorkedMinutes,
  getWorkedMs,
  isFinished,
  type TimeEntry,
} from './entry';
import { type RoundingRule, roundMinutes } from './rounding';

export interface CountedEntry extends FinishedEntry {
  /** The worked minutes after rounding: what the entry adds to every total. */
  minutes: number;
}

export function getRoundedMinutes(entry: FinishedEntry, rule: RoundingRule): number {
  return (
    entry.submittedMinutes ??
    roundMinutes(getWorkedMinutes(entry), rule.roundingMinutes, rule.roundingMode)
  );
}

/** Selects what sheets, statistics, exports and submissions count: finished, confirmed entries. */
export function selectCountedEntries(entries: TimeEntry[], rule: RoundingRule): CountedEntry[] {
  return entries
    .filter(isFinished)
    .filter((entry) => entry.status !== 'unconfirmed')
    .map((entry) => ({ ...entry, minutes: getRoundedMinutes(entry, rule) }));
}

export function sumMinutes(items: readonly { minutes: number }[]): number {
  return sumBy(items, (item) => item.minutes);
}

/** Returns the total for Today and the widgets: counted minutes plus the unrounded running entry. */
export function getLiveTotalMinutes(
  entries: TimeEntry[],
  rule: RoundingRule,
  now: Timestamp,
): number {
  const runningEntry = entries.find((entry) => !isFinished(entry));
  const runningMinutes = runningEntry ? Math.floor(getWorkedMs(runningEntry, now) / MINUTE_MS) : 0;
  return sumMinutes(selectCountedEntries(entries, rule)) + runningMinutes;
}
