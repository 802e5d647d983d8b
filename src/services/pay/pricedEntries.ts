import { listEntriesInDateRange } from '@/db/entries';
import { attachSites } from '@/db/sites';
import { getClientKey } from '@/domain/client';
import { selectCountedEntries } from '@/domain/countedTime';
import { type DateRange, isDateInRange } from '@/domain/dates';
import { type PricedEntry, priceEntries, toPayRule } from '@/domain/earnings';
import { type DatedMinutes, expandToWorkweeks } from '@/domain/overtime';
import type { Site } from '@/domain/site';

import type { AppContext } from '../context';

export interface PricingOptions {
  /** Keeps only this client's entries, and counts overtime from those entries alone. */
  clientName?: string;
  /** Entries to leave out. */
  invoicedEntryIds?: ReadonlySet<string>;
  /** Time that was billed as regular. It counts toward the thresholds before any entry does. */
  invoicedRegularTime?: readonly DatedMinutes[];
}

function belongsToClient(site: Site | null, clientName: string): boolean {
  return site?.clientName ? getClientKey(site.clientName) === getClientKey(clientName) : false;
}

/**
 * Lists the counted entries in `range` with their overtime and pay, in time order. Every sheet,
 * chart and document takes its figures from here. To show some sites only, filter the result:
 * overtime depends on the hours at the other sites.
 */
export function listPricedEntries(
  context: AppContext,
  range: DateRange,
  { clientName, invoicedEntryIds, invoicedRegularTime }: PricingOptions = {},
): PricedEntry[] {
  const { db } = context;
  const settings = context.settings.get();
  const rule = toPayRule(settings);
  const storedEntries = listEntriesInDateRange(db, expandToWorkweeks(range, rule.workweekStartDay));
  const entries = attachSites(db, selectCountedEntries(storedEntries, settings))
    .filter((entry) => clientName === undefined || belongsToClient(entry.site, clientName))
    .filter((entry) => !invoicedEntryIds?.has(entry.id));
  return priceEntries(entries, rule, invoicedRegularTime).filter((entry) =>
    isDateInRange(entry.date, range),
  );
}
