import { getClientKey } from '@/domain/client';
import { sumMinutes } from '@/domain/countedTime';
import type { DateRange } from '@/domain/dates';
import {
  clipRangeToToday,
  createInvoiceLines,
  getDefaultInvoiceRange,
} from '@/domain/documents/billedWork';
import { applyExportOptions, type ExportOptions } from '@/domain/documents/documentRequest';
import { type BilledWork, collectEntryIds, type Invoice } from '@/domain/documents/invoice';
import { selectClientInvoices } from '@/domain/documents/invoiceForm';
import { type PricedEntry, sumEarnings } from '@/domain/earnings';
import { calculatePeriodTotals, type SiteTotal } from '@/domain/periodTotals';
import type { Site } from '@/domain/site';
import { groupBy } from '@/utils/collections';

import type { AppContext } from '../context';
import { listPricedEntries } from '../pay/pricedEntries';
import { listClientNames } from '../sites/siteQueries';
import { getToday } from '../time';
import { type ExportSummary, findUncountedTime, hasUncountedTime } from './exportSummary';
import { listInvoices } from './invoices';
import { findUnbilledTime, type UnbilledTime } from './unbilledTime';

export interface ClientOption {
  name: string;
  defaultRange: DateRange;
}

export interface InvoiceOptions extends ExportOptions {
  clientName: string;
  includesInvoicedEntries: boolean;
}

/** What an invoice would bill, and everything that it would leave out. */
export interface InvoicePlan extends ExportSummary, UnbilledTime {
  /** Null while there is nothing to bill or a selected site has no rate. */
  work: BilledWork | null;
  unratedSites: SiteTotal[];
  /** Time in the range that belongs to no client: without a site, or at a site without a client. */
  unassignedSites: SiteTotal[];
  /** The invoices that cover a selected entry or a date of the range. */
  overlappingInvoices: Invoice[];
  /** The selected minutes that are on a recorded invoice. */
  invoicedMinutes: number;
}

/** Lists the clients, those with the most minutes in `range` first. */
export function listClientOptions(context: AppContext, range: DateRange): ClientOption[] {
  const invoices = listInvoices(context);
  const today = getToday(context.clock);
  const entriesByClient = groupBy(listPricedEntries(context, range), (entry) =>
    getClientKey(entry.site?.clientName ?? ''),
  );
  const getMinutes = (name: string): number =>
    sumMinutes(entriesByClient.get(getClientKey(name)) ?? []);
  return listClientNames(context)
    .sort((a, b) => getMinutes(b) - getMinutes(a))
    .map((name) => ({
      name,
      defaultRange: getDefaultInvoiceRange(selectClientInvoices(invoices, name), range, today),
    }));
}

/** An entry that was rounded to 0 minutes has no invoice line, so it is never billable. */
function listClientEntries(
  context: AppContext,
  range: DateRange,
  clientName: string,
): PricedEntry[] {
  return listPricedEntries(context, range, { clientName }).filter((entry) => entry.minutes > 0);
}

function createBilledWork(
  context: AppContext,
  { range, clientName }: InvoiceOptions,
  entries: PricedEntry[],
): BilledWork | null {
  const { otMultiplier, currency } = context.settings.get();
  const lines = createInvoiceLines(entries, otMultiplier);
  const { start, end } = clipRangeToToday(range, getToday(context.clock));
  return lines && { clientName, periodStart: start, periodEnd: end, currency, lines };
}

export function getInvoicePlan(context: AppContext, options: InvoiceOptions): InvoicePlan {
  const { range, clientName, includesInvoicedEntries } = options;
  const invoices = listInvoices(context);
  const clientInvoices = selectClientInvoices(invoices, clientName);
  // All invoices count, so that renaming a client does not make its entries billable again.
  const invoicedIds = collectEntryIds(invoices);
  const isBillable = (entry: PricedEntry): boolean =>
    includesInvoicedEntries || !invoicedIds.has(entry.id);
  const mayBelongToClient = (site: Site | null): boolean =>
    getClientKey(site?.clientName ?? clientName) === getClientKey(clientName);

  const clientEntries = listClientEntries(context, range, clientName);
  const selectedEntries = applyExportOptions(clientEntries, options);
  const selectedIds = new Set(selectedEntries.map((entry) => entry.id));
  const billedEntries = selectedEntries.filter(isBillable);
  const unratedEntries = billedEntries.filter((entry) => entry.pay === null);
  const unassignedEntries = listPricedEntries(context, range).filter(
    ({ site }) => !site?.clientName,
  );
  const uncountedTime = findUncountedTime(context, range, mayBelongToClient);
  const { earlierTime, addedTime } = findUnbilledTime(context, clientName, range, invoices);
  const uncorrectedTime = includesInvoicedEntries ? null : addedTime;

  return {
    work: createBilledWork(context, options, billedEntries),
    entryCount: billedEntries.length,
    totals: sumEarnings(billedEntries),
    siteTotals: calculatePeriodTotals(range, clientEntries.filter(isBillable)).siteTotals,
    uncountedTime,
    omitsTime:
      hasUncountedTime(uncountedTime) ||
      unassignedEntries.length > 0 ||
      earlierTime !== null ||
      uncorrectedTime !== null,
    unratedSites: calculatePeriodTotals(range, unratedEntries).siteTotals,
    unassignedSites: calculatePeriodTotals(range, unassignedEntries).siteTotals,
    overlappingInvoices: [
      ...new Set([
        ...invoices.filter(({ lines }) => lines.some((line) => selectedIds.has(line.entryId))),
        ...clientInvoices.filter(
          ({ periodStart, periodEnd }) => periodStart <= range.end && periodEnd >= range.start,
        ),
      ]),
    ],
    invoicedMinutes: sumMinutes(selectedEntries.filter((entry) => invoicedIds.has(entry.id))),
    earlierTime,
    addedTime: uncorrectedTime,
  };
}
