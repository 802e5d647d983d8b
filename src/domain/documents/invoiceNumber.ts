import { type BilledWork, collectEntryIds, type Invoice } from './invoice';

const FIRST_INVOICE_NUMBER = 'INV-0001';
const LAST_DIGITS_PATTERN = /\d+(?=\D*$)/;
/** The counter of a number that ends in a year, such as `14/2027`. */
const DIGITS_BEFORE_YEAR_PATTERN = /\d+(?=\/20\d\d$)/;

/** A recorded invoice with the same number: a `revision` replaces it, a `duplicate` is refused. */
export interface NumberConflict {
  kind: 'revision' | 'duplicate';
  invoice: Invoice;
}

function getNumberKey(invoiceNumber: string): string {
  return invoiceNumber.replace(/\s/g, '').toLowerCase();
}

/** Increments the counter and keeps its zero padding. A number without digits gets `-2`. */
export function incrementInvoiceNumber(invoiceNumber: string): string {
  const counterPattern = [DIGITS_BEFORE_YEAR_PATTERN, LAST_DIGITS_PATTERN].find((pattern) =>
    pattern.test(invoiceNumber),
  );
  if (!counterPattern) return `${invoiceNumber}-2`;
  return invoiceNumber.replace(counterPattern, (digits) =>
    String(BigInt(digits) + 1n).padStart(digits.length, '0'),
  );
}

/** Returns the first unused number after that of the newest invoice, which is `invoices[0]`. */
export function getNextInvoiceNumber(invoices: readonly Pick<Invoice, 'number'>[]): string {
  const usedKeys = new Set(invoices.map((invoice) => getNumberKey(invoice.number)));
  let candidate = invoices[0]?.number ?? FIRST_INVOICE_NUMBER;
  while (usedKeys.has(getNumberKey(candidate))) candidate = incrementInvoiceNumber(candidate);
  return candidate;
}

/** Reusing a number is a revision only when `work` bills an entry of the recorded invoice. */
export function findNumberConflict(
  invoices: readonly Invoice[],
  invoiceNumber: string,
  work: BilledWork,
): NumberConflict | null {
  const invoice = invoices.find(
    ({ number }) => getNumberKey(number) === getNumberKey(invoiceNumber),
  );
  if (!invoice) return null;
  const entryIds = collectEntryIds([invoice]);
  const isRevision = work.lines.some((line) => entryIds.has(line.entryId));
  return { kind: isRevision ? 'revision' : 'duplicate', invoice };
}
