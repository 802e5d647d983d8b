import { listLatestEntryDates, listSelectedEntries } from '@/db/entries';
import { attachSites, findSite } from '@/db/sites';
import { selectCountedEntries, sumMinutes } from '@/domain/countedTime';
import { addDays, type LocalDate } from '@/domain/dates';
import { type EntryDay, type EntryFilter, groupEntriesByDay } from '@/domain/entryList';
import { getPayPeriod } from '@/domain/payPeriod';
import type { Site } from '@/domain/site';

import type { AppContext } from '../context';
import { getToday } from '../time';

export const ENTRY_PAGE_SIZE = 30;

export interface EntryPage {
  days: EntryDay[];
  /** The latest date of the next page, or null on the last page. */
  nextCursor: LocalDate | null;
}

export interface EntrySummary {
  minutes: number;
  entryCount: number;
  /** The site that the filter selects, even a deleted one. */
  site: Site | null;
}

/**
 * Returns the latest ENTRY_PAGE_SIZE entries up to the date `cursor`, and the rest of the last
 * entry's day. A page holds whole days, so that every day's total is complete.
 */
export function getEntryPage(
  { db, settings }: AppContext,
  { siteId, range }: EntryFilter,
  cursor: LocalDate | null = null,
): EntryPage {
  const selection = { siteId, minDate: range?.start, maxDate: cursor ?? range?.end };
  const minDate = listLatestEntryDates(db, selection, ENTRY_PAGE_SIZE).pop();
  if (!minDate) return { days: [], nextCursor: null };

  const entries = attachSites(db, listSelectedEntries(db, { ...selection, minDate }));
  const [nextCursor] = listLatestEntryDates(db, { ...selection, maxDate: addDays(minDate, -1) }, 1);
  return { days: groupEntriesByDay(entries, settings.get()), nextCursor: nextCursor ?? null };
}

/**
 * Totals the counted entries that `filter` selects. Without a range it covers the current pay
 * period, so that its cost does not grow with the history.
 */
export function getEntrySummary(
  { db, settings, clock }: AppContext,
  { siteId, range }: EntryFilter,
): EntrySummary {
  const { start, end } = range ?? getPayPeriod(settings.get(), getToday(clock));
  const entries = listSelectedEntries(db, { siteId, minDate: start, maxDate: end });
  const countedEntries = selectCountedEntries(entries, settings.get());
  return {
    minutes: sumMinutes(countedEntries),
    entryCount: countedEntries.length,
    site: findSite(db, siteId ?? null),
  };
}
