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
import { type PricedEntry, sumEarnings } from '@/domain/earnings';
import { calculatePeriodTotals, type SiteTotal } from '@/domain/periodTotals';
import { groupBy, indexById } from '@/utils/collections';

import type { AppContext } from '../context';
import { listPricedEntries } from '../pay/pricedEntries';
import { listClientNames } from '../sites/siteQueries';
import { getToday } from '../time';
import { type BillingDiscrepancies, findBillingDiscrepancies } from './billingDiscrepancies';
import { type ExportSummary, findUncountedTime, hasUncountedTime } from './exportSummary';
import { groupInvoicesByClient, listInvoices } from './invoices';

export interface ClientOption {
  name: string;
  defaultRange: DateRange;
}

export interface InvoiceOptions extends ExportOptions {
  clientName: string;
  /** The recorded invoice to replace. Ignored unless it has one of the selected entries. */
  revisedInvoiceId: string | null;
}

/** A recorded invoice that covers a selected entry or a date of the range. */
export interface InvoiceOverlap {
  invoice: Invoice;
  /** The minutes of the selected entries that are on `invoice`. */
  minutes: number;
  isRevisable: boolean;
}

/** What an invoice would bill, and everything that it would leave out. */
export interface InvoicePlan extends ExportSummary, BillingDiscrepancies {
  /** Null while there is nothing to bill or a selected site has no rate. */
  work: BilledWork | null;
  unratedSites: SiteTotal[];
  /** Time in the range that belongs to no client: without a site, or at a site without a client. */
  unassignedSites: SiteTotal[];
  overlaps: InvoiceOverlap[];
}

/** Lists the clients, those with the most uninvoiced minutes in `range` first. */
export function listClientOptions(context: AppContext, range: DateRange): ClientOption[] {
  const invoices = listInvoices(context);
  const invoicesByClient = groupInvoicesByClient(context, invoices);
  const today = getToday(context.clock);
  const entries = listPricedEntries(context, range, {
    invoicedEntryIds: collectEntryIds(invoices),
  });
  const entriesByClient = groupBy(entries, (entry) => getClientKey(entry.site?.clientName ?? ''));
  const getMinutes = (name: string): number =>
    sumMinutes(entriesByClient.get(getClientKey(name)) ?? []);
  return listClientNames(context)
    .sort((a, b) => getMinutes(b) - getMinutes(a))
    .map((name) => ({
      name,
      defaultRange: getDefaultInvoiceRange(
        invoicesByClient.get(getClientKey(name)) ?? [],
        range,
        today,
      ),
    }));
}

function listOverlaps(
  context: AppContext,
  options: InvoiceOptions,
  invoices: Invoice[],
  clientInvoices: Invoice[],
): InvoiceOverlap[] {
  const { range, clientName } = options;
  const clientEntries = listPricedEntries(context, range, { clientName });
  const entriesById = indexById(applyExportOptions(clientEntries, options));
  return invoices.flatMap((invoice) => {
    const entries = [...collectEntryIds([invoice])].flatMap((id) => entriesById.get(id) ?? []);
    const minutes = sumMinutes(entries);
    const isClientInvoice = clientInvoices.includes(invoice);
    const hasCommonDate = invoice.periodStart <= range.end && invoice.periodEnd >= range.start;
    return minutes > 0 || (isClientInvoice && hasCommonDate)
      ? { invoice, minutes, isRevisable: isClientInvoice && minutes > 0 }
      : [];
  });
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
  const { range, clientName, revisedInvoiceId } = options;
  const clientKey = getClientKey(clientName);
  const invoices = listInvoices(context);
  const clientInvoices = groupInvoicesByClient(context, invoices).get(clientKey) ?? [];
  const overlaps = listOverlaps(context, options, invoices, clientInvoices);
  const revision = overlaps.find(
    ({ invoice, isRevisable }) => isRevisable && invoice.id === revisedInvoiceId,
  );
  const isRetained = (invoice: Invoice): boolean => invoice !== revision?.invoice;
  // Other clients' invoices count too, because an entry can move to another client's site.
  const invoicedEntryIds = collectEntryIds(invoices.filter(isRetained));
  const invoicedRegularTime = clientInvoices
    .filter(isRetained)
    .flatMap(({ lines }) => lines.filter((line) => line.otMultiplier === null));

  // An entry that was rounded to 0 minutes has no invoice line, so it is never billable.
  const billableEntries = listPricedEntries(context, range, {
    clientName,
    invoicedEntryIds,
    invoicedRegularTime,
  }).filter((entry) => entry.minutes > 0);
  const billedEntries = applyExportOptions(billableEntries, options);
  const unratedEntries = billedEntries.filter((entry) => entry.pay === null);
  const unassignedEntries = listPricedEntries(context, range).filter(
    ({ site }) => !site?.clientName,
  );
  const uncountedTime = findUncountedTime(
    context,
    range,
    (site) => !site?.clientName || getClientKey(site.clientName) === clientKey,
  );
  const { earlierTime, invoiceChange } = findBillingDiscrepancies(context, {
    clientName,
    clientInvoices,
    invoicedEntryIds,
    periodStart: range.start,
  });

  return {
    work: createBilledWork(context, options, billedEntries),
    entryCount: billedEntries.length,
    totals: sumEarnings(billedEntries),
    siteTotals: calculatePeriodTotals(range, billableEntries).siteTotals,
    uncountedTime,
    omitsTime:
      hasUncountedTime(uncountedTime) || unassignedEntries.length > 0 || earlierTime !== null,
    unratedSites: calculatePeriodTotals(range, unratedEntries).siteTotals,
    unassignedSites: calculatePeriodTotals(range, unassignedEntries).siteTotals,
    overlaps,
    earlierTime,
    invoiceChange: invoiceChange && isRetained(invoiceChange.invoice) ? invoiceChange : null,
  };
}
