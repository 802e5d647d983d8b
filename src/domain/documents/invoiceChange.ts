import { groupBy, indexById, sumBy } from '@/utils/collections';

import { type CountedEntry, sumMinutes } from '../countedTime';
import type { Invoice } from './invoice';

/** An invoice whose entries were edited, deleted or moved to another client after it was shared. */
export interface InvoiceChange {
  invoice: Invoice;
  billedMinutes: number;
  currentMinutes: number;
  /** The client's sites that are not on `invoice`, and so not on its revision. */
  excludedSiteIds: (string | null)[];
}

function sumCurrentMinutes(invoice: Invoice, entriesById: Map<string, CountedEntry>): number {
  const linesByEntryId = groupBy(invoice.lines, (line) => line.entryId);
  return sumBy([...linesByEntryId], ([entryId, lines]) => {
    const entry = entriesById.get(entryId);
    if (!entry) return 0;
    // A new rounding rule changes `minutes` but not `updatedAt`, and needs no revision.
    return entry.updatedAt >= invoice.createdAt ? entry.minutes : sumMinutes(lines);
  });
}

/** Finds the first of `invoices` whose billed minutes differ from those of `clientEntries`. */
export function findInvoiceChange(
  invoices: readonly Invoice[],
  clientEntries: readonly CountedEntry[],
): InvoiceChange | null {
  const entriesById = indexById(clientEntries);
  for (const invoice of invoices) {
    const billedMinutes = sumMinutes(invoice.lines);
    const currentMinutes = sumCurrentMinutes(invoice, entriesById);
    if (currentMinutes === billedMinutes) continue;
    const billedSiteIds = new Set(
      invoice.lines.map((line) => entriesById.get(line.entryId)?.siteId),
    );
    const siteIds = new Set(clientEntries.map((entry) => entry.siteId));
    const excludedSiteIds = [...siteIds].filter((siteId) => !billedSiteIds.has(siteId));
    return { invoice, billedMinutes, currentMinutes, excludedSiteIds };
  }
  return null;
}
