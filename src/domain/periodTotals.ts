import { groupBy } from '@/utils/collections';

import { type CountedEntry, sumMinutes } from './countedTime';
import { type DateRange, listDates, type LocalDate } from './dates';
import type { Site, WithSite } from './site';

export interface SiteTotal {
  site: Site | null;
  minutes: number;
}

export interface PeriodDay {
  date: LocalDate;
  minutes: number;
  /** In the order in which the sites were first worked on that date. */
  siteTotals: SiteTotal[];
}

export interface PeriodTotals {
  /** One item for every date of the period. */
  days: PeriodDay[];
  /** Largest first. */
  siteTotals: SiteTotal[];
  totalMinutes: number;
}

function sumBySite(entries: WithSite<CountedEntry>[]): SiteTotal[] {
  return [...groupBy(entries, (entry) => entry.siteId).values()].map((siteEntries) => ({
    site: siteEntries[0]?.site ?? null,
    minutes: sumMinutes(siteEntries),
  }));
}

/** Totals `entries`, which are in order of `start` and all dated inside `range`. */
export function calculatePeriodTotals(
  range: DateRange,
  entries: WithSite<CountedEntry>[],
): PeriodTotals {
  const entriesByDate = groupBy(entries, (entry) => entry.date);
  return {
    days: listDates(range).map((date) => {
      const dayEntries = entriesByDate.get(date) ?? [];
      return { date, minutes: sumMinutes(dayEntries), siteTotals: sumBySite(dayEntries) };
    }),
    siteTotals: sumBySite(entries).sort((a, b) => b.minutes - a.minutes),
    totalMinutes: sumMinutes(entries),
  };
}
