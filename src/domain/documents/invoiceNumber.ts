import { type BilledWork, findRevisedInvoice, type Invoice } from './invoice';

const FIRST_INVOICE_NUMBER = 'INV-0001';
const LAST_DIGITS_PATTERN = /\d+(?=\D*$)/;
/** The counter of a number that ends in a year, such as `14/2027`. */
const DIGITS_BEFORE_YEAR_PATTERN = /\d+(?=\/20\d\d$)/;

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

/**
 * Returns the first unused number from that of `allInvoices[0]`, the newest invoice. A deleted
 * invoice frees its number, and the sequence resumes there.
 */
export function getNextInvoiceNumber(
  allInvoices: readonly Pick<Invoice, 'number' | 'deletedAt'>[],
): string {
  const invoices = allInvoices.filter((invoice) => invoice.deletedAt === null);
  const usedKeys = new Set(invoices.map((invoice) => getNumberKey(invoice.number)));
  let candidate = allInvoices[0]?.number ?? FIRST_INVOICE_NUMBER;
  while (usedKeys.has(getNumberKey(candidate))) candidate = incrementInvoiceNumber(candidate);
  return candidate;
}

/** Finds the invoice that has `invoiceNumber`, unless `work` revises that invoice. */
export function findNumberConflict(
  invoices: readonly Invoice[],
  invoiceNumber: string,
  work: BilledWork,
): Invoice | undefined {
  const revisedInvoice = findRevisedInvoice(invoices, work);
  const numberKey = getNumberKey(invoiceNumber);
  return invoices.find(
    (invoice) => invoice !== revisedInvoice && getNumberKey(invoice.number) === numberKey,
  );
}
