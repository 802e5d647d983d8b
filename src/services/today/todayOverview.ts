import { findRunningEntry, listEntriesInDateRange } from '@/db/entries';
import { findLatestEntry } from '@/db/latestEntry';
import { attachSites, listActiveSites } from '@/db/sites';
import type { DateRange, LocalDate, ZonedTime } from '@/domain/dates';
import { getEndTime, isFinished, type TimeEntry } from '@/domain/entry';
import { getPayPeriod } from '@/domain/payPeriod';
import type { Site, WithSite } from '@/domain/site';

import type { AppContext } from '../context';
import { listInsideSiteIds } from '../detection/presence';
import { getToday } from '../time';

export interface SiteSuggestion {
  site: Site;
  reason: 'inside' | 'latest';
}

export interface TodayOverview {
  date: LocalDate;
  period: DateRange;
  /** Every entry dated inside `period`, whatever its status. */
  periodEntries: TimeEntry[];
  /** The entries of `period` that the totals leave out. */
  unconfirmedEntries: TimeEntry[];
  /** Latest first. Includes the running entry even if it started on an earlier date. */
  todayEntries: WithSite<TimeEntry>[];
  runningEntry: WithSite<TimeEntry> | null;
  /** The end of the latest entry. Null while an entry is running or if there is none. */
  latestEnd: ZonedTime | null;
  /** The site that Clock In uses unless the user selects another. */
  suggestion: SiteSuggestion | null;
  /** True while there is neither a site nor an entry. */
  isEmpty: boolean;
}

/** Prefers the site that the phone is inside. Returns null when overlapping sites leave a doubt. */
function suggestSite(
  sites: Site[],
  insideSiteIds: string[],
  latestEntry: TimeEntry | null,
): SiteSuggestion | null {
  const latestSite = sites.find(({ id }) => id === latestEntry?.siteId);
  const insideSites = sites.filter(({ id }) => insideSiteIds.includes(id));
  if (insideSites.length === 0) return latestSite ? { site: latestSite, reason: 'latest' } : null;

  const site = insideSites.find((item) => insideSites.length === 1 || item === latestSite);
  return site ? { site, reason: 'inside' } : null;
}

/** Reads one pay period of entries through indexes, however much history is stored. */
export function getTodayOverview(context: AppContext): TodayOverview {
  const { db, clock, settings } = context;
  const date = getToday(clock);
  const period = getPayPeriod(settings.get(), date);
  const periodEntries = listEntriesInDateRange(db, period);
  const runningEntry = findRunningEntry(db);
  const latestEntry = runningEntry ?? findLatestEntry(db);
  const sites = listActiveSites(db);

  const finishedToday = periodEntries.filter((entry) => entry.date === date && isFinished(entry));
  const todayEntries = attachSites(db, finishedToday.concat(runningEntry ?? [])).reverse();
  return {
    date,
    period,
    periodEntries,
    unconfirmedEntries: periodEntries.filter((entry) => entry.status === 'unconfirmed'),
    todayEntries,
    runningEntry: todayEntries.find((entry) => entry.status === 'running') ?? null,
    latestEnd: latestEntry && isFinished(latestEntry) ? getEndTime(latestEntry) : null,
    suggestion: suggestSite(sites, listInsideSiteIds(context), latestEntry),
    isEmpty: sites.length === 0 && latestEntry === null,
  };
}
