import { listEntriesInDateRange } from '@/db/entries';
import { attachSites } from '@/db/sites';
import type { DateRange, LocalDate } from '@/domain/dates';
import { applyExportOptions, type ExportOptions } from '@/domain/documents/documentRequest';
import { type EarningsTotals, sumEarnings } from '@/domain/earnings';
import type { TimeEntry } from '@/domain/entry';
import { calculatePeriodTotals, type SiteTotal } from '@/domain/periodTotals';
import type { Site } from '@/domain/site';

import type { AppContext } from '../context';
import { listUnrecordedVisits } from '../detection/unrecordedVisits';
import { listPricedEntries } from '../pay/pricedEntries';

/** Time that no document contains until the user confirms it. */
export interface UncountedTime {
  runningEntry: TimeEntry | null;
  unconfirmedEntries: TimeEntry[];
  unrecordedVisitDates: LocalDate[];
}

export interface ExportSummary {
  entryCount: number;
  totals: EarningsTotals;
  /** Every site that can be selected, including the excluded ones. */
  siteTotals: SiteTotal[];
  uncountedTime: UncountedTime;
  /** Whether time is left out for a reason other than the user's selection. */
  omitsTime: boolean;
}

export function hasUncountedTime(time: UncountedTime): boolean {
  return (
    time.runningEntry !== null ||
    time.unconfirmedEntries.length > 0 ||
    time.unrecordedVisitDates.length > 0
  );
}

export function findUncountedTime(
  context: AppContext,
  range: DateRange,
  isRelevantSite: (site: Site | null) => boolean,
): UncountedTime {
  const { db } = context;
  const entries = attachSites(db, listEntriesInDateRange(db, range)).filter(({ site }) =>
    isRelevantSite(site),
  );
  const visits = listUnrecordedVisits(context, range).filter(({ site }) => isRelevantSite(site));
  return {
    runningEntry: entries.find((entry) => entry.status === 'running') ?? null,
    unconfirmedEntries: entries.filter((entry) => entry.status === 'unconfirmed'),
    unrecordedVisitDates: visits.map((visit) => visit.date),
  };
}

export function getExportSummary(context: AppContext, options: ExportOptions): ExportSummary {
  const { range, excludedSiteIds } = options;
  const entries = listPricedEntries(context, range);
  const selectedEntries = applyExportOptions(entries, options);
  const isSelected = (site: Site | null): boolean => !excludedSiteIds.includes(site?.id ?? null);
  const uncountedTime = findUncountedTime(context, range, isSelected);
  return {
    entryCount: selectedEntries.length,
    totals: sumEarnings(selectedEntries),
    siteTotals: calculatePeriodTotals(range, entries).siteTotals,
    uncountedTime,
    omitsTime: hasUncountedTime(uncountedTime),
  };
}
