import { addDays, type DateRange, type LocalDate } from '../dates';
import type { PricedEntry } from '../earnings';
import type { Invoice, InvoiceLine } from './invoice';

/** Returns null when an entry has no rate or the total is zero: neither may be invoiced. */
export function createInvoiceLines(
  entries: readonly PricedEntry[],
  otMultiplier: number,
): InvoiceLine[] | null {
  const lines: InvoiceLine[] = [];
  for (const { id, date, site, note, regularMinutes, overtimeMinutes, pay } of entries) {
    if (!pay) return null;
    const fields = { entryId: id, date, siteName: site?.name ?? '', rateCents: pay.rateCents };
    if (regularMinutes > 0) {
      lines.push({
        ...fields,
        note,
        minutes: regularMinutes,
        otMultiplier: null,
        amountCents: pay.regularCents,
      });
    }
    if (overtimeMinutes > 0) {
      lines.push({
        ...fields,
        note: regularMinutes > 0 ? null : note,
        minutes: overtimeMinutes,
        otMultiplier,
        amountCents: pay.overtimeCents,
      });
    }
  }
  return lines.some((line) => line.amountCents > 0) ? lines : null;
}

/** An invoice must not claim future dates, or the next invoice would start after them. */
export function clipRangeToToday({ start, end }: DateRange, today: LocalDate): DateRange {
  return { start: start < today ? start : today, end: end < today ? end : today };
}

/** Returns the dates after the last invoiced date, or `fallbackRange` for a first invoice. */
export function getDefaultInvoiceRange(
  clientInvoices: readonly Invoice[],
  fallbackRange: DateRange,
  today: LocalDate,
): DateRange {
  const lastDate = clientInvoices
    .map((invoice) => invoice.periodEnd)
    .sort()
    .pop();
  const range = lastDate ? { start: addDays(lastDate, 1), end: today } : fallbackRange;
  return clipRangeToToday(range, today);
}
