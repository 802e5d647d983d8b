import { findRunningEntry, listEntriesInDateRange, listFinishedEntriesBetween } from '@/db/entries';
import { findLatestEntry } from '@/db/latestEntry';
import { attachSites, findActiveSite, hasActiveSite } from '@/db/sites';
import { type DateRange, type LocalDate, resolveWallTime, type ZonedTime } from '@/domain/dates';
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
  /** Latest first. Includes an entry of an earlier date that is running or ended today. */
  todayEntries: WithSite<TimeEntry>[];
  runningEntry: WithSite<TimeEntry> | null;
  /** The end of the latest entry. Null while an entry is running or if there is none. */
  latestEnd: ZonedTime | null;
  /** The site that Clock In uses unless the user selects another. */
  suggestion: SiteSuggestion | null;
  hasSites: boolean;
  /** True while there is neither a site nor an entry. */
  isEmpty: boolean;
}

/** Returns null for a deleted site, which cannot take a new entry. */
export function findSelectableSite({ db }: AppContext, siteId: string | null): Site | null {
  return findActiveSite(db, siteId);
}

/** Prefers the site that the phone is inside. Returns null when overlapping sites leave a doubt. */
function suggestSite(context: AppContext, latestSiteId: string | null): SiteSuggestion | null {
  const insideIds = listInsideSiteIds(context);
  const insideId = insideIds.find((id) => insideIds.length === 1 || id === latestSiteId) ?? null;
  const reason = insideIds.length > 0 ? 'inside' : 'latest';
  const site = findSelectableSite(context, reason === 'inside' ? insideId : latestSiteId);
  return site && { site, reason };
}

/** Lists the finished entries of an earlier date that end after the midnight that starts `date`. */
function listOvernightEntries({ db, clock }: AppContext, date: LocalDate): TimeEntry[] {
  const midnight = resolveWallTime({ date, minuteOfDay: 0 }, clock.getUtcOffsetMinutes).at;
  return listFinishedEntriesBetween(db, midnight, midnight).filter((entry) => entry.date < date);
}

/** Reads one pay period of entries and only the sites that it names, however much is stored. */
export function getTodayOverview(context: AppContext): TodayOverview {
  const { db, clock, settings } = context;
  const date = getToday(clock);
  const period = getPayPeriod(settings.get(), date);
  const periodEntries = listEntriesInDateRange(db, period);
  const runningEntry = findRunningEntry(db);
  const latestEntry = runningEntry ?? findLatestEntry(db);
  const hasSites = hasActiveSite(db);

  const finishedToday = periodEntries.filter((entry) => entry.date === date && isFinished(entry));
  const entries = listOvernightEntries(context, date).concat(finishedToday, runningEntry ?? []);
  const todayEntries = attachSites(db, entries).reverse();
  return {
    date,
    period,
    periodEntries,
    unconfirmedEntries: periodEntries.filter((entry) => entry.status === 'unconfirmed'),
    todayEntries,
    runningEntry: todayEntries.find((entry) => entry.status === 'running') ?? null,
    latestEnd: latestEntry && isFinished(latestEntry) ? getEndTime(latestEntry) : null,
    suggestion: suggestSite(context, latestEntry?.siteId ?? null),
    hasSites,
    isEmpty: !hasSites && latestEntry === null,
  };
}
