import { sumMinutes } from '@/domain/countedTime';
import { addDays, type LocalDate } from '@/domain/dates';
import type { Invoice } from '@/domain/documents/invoice';
import { findInvoiceChange, type InvoiceChange } from '@/domain/documents/invoiceChange';

import type { AppContext } from '../context';
import { listPricedEntries } from '../pay/pricedEntries';
import { getToday } from '../time';

const LOOKBACK_DAYS = 365;

/** Where a client's recorded invoices and entries disagree. */
export interface BillingDiscrepancies {
  /** The entries before the new invoice's dates that are on no invoice. */
  earlierTime: { start: LocalDate; minutes: number } | null;
  /** The newest invoice that needs a revision. */
  invoiceChange: InvoiceChange | null;
}

interface DiscrepancyQuery {
  clientName: string;
  /** Newest first. */
  clientInvoices: Invoice[];
  invoicedEntryIds: Set<string>;
  /** The first date of the new invoice. */
  periodStart: LocalDate;
}

/** Compares from the client's first invoice of the past year, or the whole year without one. */
export function findBillingDiscrepancies(
  context: AppContext,
  { clientName, clientInvoices, invoicedEntryIds, periodStart }: DiscrepancyQuery,
): BillingDiscrepancies {
  const today = getToday(context.clock);
  const minDate = addDays(today, -LOOKBACK_DAYS);
  const recentInvoices = clientInvoices.filter((invoice) => invoice.periodEnd >= minDate);
  const [start = minDate] = recentInvoices.map((invoice) => invoice.periodStart).sort();
  const entries = listPricedEntries(context, { start, end: today }, { clientName });
  const earlierEntries = entries.filter(
    ({ id, date, minutes }) => date < periodStart && minutes > 0 && !invoicedEntryIds.has(id),
  );
  const [firstEntry] = earlierEntries;
  return {
    earlierTime: firstEntry
      ? { start: firstEntry.date, minutes: sumMinutes(earlierEntries) }
      : null,
    invoiceChange: findInvoiceChange(recentInvoices, entries),
  };
}
