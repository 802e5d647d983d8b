import { listEntriesInDateRange } from '@/db/entries';
import {
  findActiveSite,
  hasDetectingSite,
  listActiveSites,
  listAllSites,
  listRecentSiteIds,
} from '@/db/sites';
import { getClientKey } from '@/domain/client';
import { selectCountedEntries, sumMinutes } from '@/domain/countedTime';
import type { LocalDate } from '@/domain/dates';
import { getPayPeriod } from '@/domain/payPeriod';
import { chooseSiteColor, type Site } from '@/domain/site';
import { createSiteFormValues, type SiteFormValues, toSiteFormValues } from '@/domain/siteForm';
import { groupBy, indexById } from '@/utils/collections';

import type { AppContext } from '../context';
import { listInsideSiteIds } from '../detection/presence';

/** Bounds the search for recent sites, whatever the length of the history. */
const RECENT_ENTRY_COUNT = 50;
const MAX_RECENT_SITE_COUNT = 5;

export interface SiteSummary {
  site: Site;
  periodMinutes: number;
}

export interface SiteOption {
  site: Site;
  isInside: boolean;
  isRecent: boolean;
}

export function listSites({ db }: AppContext): Site[] {
  return listActiveSites(db);
}

export function isDetectionInUse({ db }: AppContext): boolean {
  return hasDetectingSite(db);
}

/** Lists the sites by name, each with its counted minutes in the pay period of `date`. */
export function listSiteSummaries(context: AppContext, date: LocalDate): SiteSummary[] {
  const settings = context.settings.get();
  const entries = listEntriesInDateRange(context.db, getPayPeriod(settings, date));
  const entriesBySiteId = groupBy(selectCountedEntries(entries, settings), (entry) => entry.siteId);
  return listSites(context).map((site) => ({
    site,
    periodMinutes: sumMinutes(entriesBySiteId.get(site.id) ?? []),
  }));
}

/** Lists the sites that the phone is inside, then the most recently worked, then the rest by name. */
export function listSiteOptions(context: AppContext): SiteOption[] {
  const sites = listSites(context);
  const sitesById = indexById(sites);
  const insideSiteIds = new Set(listInsideSiteIds(context));
  const recentSites = listRecentSiteIds(context.db, RECENT_ENTRY_COUNT)
    .flatMap((siteId) => sitesById.get(siteId) ?? [])
    .slice(0, MAX_RECENT_SITE_COUNT);
  const options = [...new Set([...recentSites, ...sites])].map((site) => ({
    site,
    isInside: insideSiteIds.has(site.id),
    isRecent: recentSites.includes(site),
  }));
  return [
    ...options.filter((option) => option.isInside),
    ...options.filter((option) => !option.isInside),
  ];
}

/** Lists each client once, newest first. Deleted sites count, since their hours are still invoiced. */
export function listClientNames({ db }: AppContext): string[] {
  const names = listAllSites(db).flatMap((site) => site.clientName ?? []);
  return [...groupBy(names, getClientKey).values()].flatMap((spellings) => spellings.slice(0, 1));
}

/** Returns the defaults of a new site for a null `siteId`, and null for a deleted or unknown one. */
export function getSiteFormValues(
  context: AppContext,
  siteId: string | null,
): SiteFormValues | null {
  if (siteId === null) return createSiteFormValues(chooseSiteColor(listSites(context)));
  const site = findActiveSite(context.db, siteId);
  return site && toSiteFormValues(site);
}
