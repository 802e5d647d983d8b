import { groupBy } from '@/utils/collections';

import { selectCountedEntries, sumMinutes } from './countedTime';
import type { DateRange, LocalDate } from './dates';
import type { TimeEntry } from './entry';
import type { RoundingRule } from './rounding';
import type { WithSite } from './site';

export interface EntryFilter {
  /** Null selects the entries without a site, and undefined selects every site. */
  siteId?: string | null;
  range?: DateRange;
}

export interface EntryDay {
  date: LocalDate;
  /** Latest first, whatever their status. */
  entries: WithSite<TimeEntry>[];
  /** The total of the counted entries. */
  minutes: number;
}

/** Groups `entries` by the date that they count toward, latest first. */
export function groupEntriesByDay(entries: WithSite<TimeEntry>[], rule: RoundingRule): EntryDay[] {
  return [...groupBy(entries, (entry) => entry.date)]
    .map(([date, dayEntries]) => ({
      date,
      entries: dayEntries.sort((a, b) => b.start - a.start),
      minutes: sumMinutes(selectCountedEntries(dayEntries, rule)),
    }))
    .sort((a, b) => (a.date < b.date ? 1 : -1));
}
