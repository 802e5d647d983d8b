import { sumMinutes } from '@/domain/countedTime';
import { addDays, type DateRange, type LocalDate } from '@/domain/dates';
import { MAX_EXPORT_DAYS } from '@/domain/documents/documentRequest';
import type { Invoice } from '@/domain/documents/invoice';
import { selectClientInvoices } from '@/domain/documents/invoiceForm';
import type { PricedEntry } from '@/domain/earnings';
import { groupBy } from '@/utils/collections';

import type { AppContext } from '../context';
import { listPricedEntries } from '../pay/pricedEntries';

interface AddedTime {
  invoice: Invoice;
  minutes: number;
  /** The client's sites that are not on `invoice`. */
  excludedSiteIds: (string | null)[];
}

/** A client's time that neither a recorded invoice nor the new one would bill. */
export interface UnbilledTime {
  /** The entries before the range that are on no invoice. */
  earlierTime: { start: LocalDate; minutes: number } | null;
  /** The first invoice with entries that were extended afterwards, and the added minutes. */
  addedTime: AddedTime | null;
}

type BillingsByEntryId = Map<string, { invoice: Invoice; minutes: number }>;

/** For an entry on several of `invoices`, which are newest first, the newest one counts. */
function indexBillings(invoices: Invoice[]): BillingsByEntryId {
  const billings: BillingsByEntryId = new Map();
  for (const invoice of invoices) {
    for (const [entryId, lines] of groupBy(invoice.lines, (line) => line.entryId)) {
      if (!billings.has(entryId)) billings.set(entryId, { invoice, minutes: sumMinutes(lines) });
    }
  }
  return billings;
}

function findAddedTime(
  entries: PricedEntry[],
  billings: BillingsByEntryId,
): UnbilledTime['addedTime'] {
  const additions = entries.flatMap(({ id, minutes, updatedAt }) => {
    const billing = billings.get(id);
    // A new rounding rule changes `minutes` but not `updatedAt`, and is no added time.
    const isExtended =
      billing && minutes > billing.minutes && updatedAt >= billing.invoice.createdAt;
    return isExtended ? [{ invoice: billing.invoice, minutes: minutes - billing.minutes }] : [];
  });
  const invoice = additions[0]?.invoice;
  if (!invoice) return null;
  const excludedSiteIds = [...groupBy(entries, (entry) => entry.siteId)]
    .filter(([, siteEntries]) =>
      siteEntries.every(({ id }) => billings.get(id)?.invoice !== invoice),
    )
    .map(([siteId]) => siteId);
  const minutes = sumMinutes(additions.filter((item) => item.invoice === invoice));
  return { invoice, minutes, excludedSiteIds };
}

/** Time before the client's first invoice is reported only until that invoice is recorded. */
export function findUnbilledTime(
  context: AppContext,
  clientName: string,
  range: DateRange,
  invoices: Invoice[],
): UnbilledTime {
  const [firstInvoicedDate] = selectClientInvoices(invoices, clientName)
    .map((invoice) => invoice.periodStart)
    .sort();
  const start = firstInvoicedDate ?? addDays(range.end, 1 - MAX_EXPORT_DAYS);
  const entries = listPricedEntries(context, { start, end: range.end }, { clientName });
  const billings = indexBillings(invoices);
  const earlierEntries = entries.filter(
    ({ id, date, minutes }) => date < range.start && minutes > 0 && !billings.has(id),
  );
  const [firstEntry] = earlierEntries;
  return {
    earlierTime: firstEntry
      ? { start: firstEntry.date, minutes: sumMinutes(earlierEntries) }
      : null,
    addedTime: findAddedTime(entries, billings),
  };
}
