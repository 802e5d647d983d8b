import { z } from 'zod';

import { sumBy } from '@/utils/collections';

import { addDays, type DateRange, type LocalDate } from '../dates';
import { MAX_NOTE_LENGTH } from '../entry';
import { divideHalfUp } from '../money';
import { rateCentsSchema, settingsSchema } from '../settings';

export const MAX_INVOICE_NUMBER_LENGTH = 30;
export const MAX_INVOICE_TEXT_LENGTH = 400;
export const MAX_TAX_PERCENT = 100;
export const MAX_TAX_DECIMALS = 4;
const MAX_TERM_DAYS = 365;

/** The regular or the overtime part of one entry, as it was billed. */
const invoiceLineSchema = z.object({
  entryId: z.string().min(1),
  date: z.iso.date(),
  siteName: z.string(),
  note: z.string().max(MAX_NOTE_LENGTH).nullable(),
  minutes: z.int().positive(),
  rateCents: rateCentsSchema,
  /** Null on a regular line. */
  otMultiplier: settingsSchema.shape.otMultiplier.nullable(),
  amountCents: z.int().nonnegative(),
});

/** A shared invoice. It holds its own lines, so later edits of entries or rates do not change it. */
export const invoiceSchema = z.object({
  id: z.string().min(1),
  number: z.string().min(1).max(MAX_INVOICE_NUMBER_LENGTH),
  clientName: z.string().min(1),
  periodStart: z.iso.date(),
  periodEnd: z.iso.date(),
  currency: settingsSchema.shape.currency,
  lines: z.array(invoiceLineSchema).min(1),
  issueDate: z.iso.date(),
  /** The days from `issueDate` to the due date. */
  termDays: z.int().min(0).max(MAX_TERM_DAYS),
  billTo: z.string().max(MAX_INVOICE_TEXT_LENGTH),
  taxPercent: z.number().min(0).max(MAX_TAX_PERCENT).nullable(),
  paymentInstructions: z.string().max(MAX_INVOICE_TEXT_LENGTH),
  createdAt: z.int(),
  /** A deleted invoice keeps its row, so that its details still prefill the next invoice. */
  deletedAt: z.int().nullable(),
});

export type InvoiceLine = z.infer<typeof invoiceLineSchema>;
export type Invoice = z.infer<typeof invoiceSchema>;

/** The printed part of an invoice. */
export type InvoiceContent = Omit<Invoice, 'id' | 'createdAt' | 'deletedAt'>;

/** The part of an invoice that is derived from entries. */
export type BilledWork = Pick<
  Invoice,
  'clientName' | 'periodStart' | 'periodEnd' | 'currency' | 'lines'
>;

/** The part of an invoice that the user types. */
export type InvoiceDetails = Omit<InvoiceContent, keyof BilledWork>;

export interface InvoiceTotals {
  minutes: number;
  overtimeMinutes: number;
  subtotalCents: number;
  taxCents: number;
  totalCents: number;
}

/** Tax is calculated once, on the subtotal, and rounded half up. */
export function calculateInvoiceTotals({
  lines,
  taxPercent,
}: Pick<Invoice, 'lines' | 'taxPercent'>): InvoiceTotals {
  const subtotalCents = sumBy(lines, (line) => line.amountCents);
  const taxScale = 10 ** MAX_TAX_DECIMALS;
  const taxCents = divideHalfUp(
    BigInt(subtotalCents) * BigInt(Math.round((taxPercent ?? 0) * taxScale)),
    BigInt(100 * taxScale),
  );
  return {
    minutes: sumBy(lines, (line) => line.minutes),
    overtimeMinutes: sumBy(lines, (line) => (line.otMultiplier === null ? 0 : line.minutes)),
    subtotalCents,
    taxCents,
    totalCents: subtotalCents + taxCents,
  };
}

export function getDueDate(details: Pick<Invoice, 'issueDate' | 'termDays'>): LocalDate {
  return addDays(details.issueDate, details.termDays);
}

export function getBilledRange({ periodStart, periodEnd }: BilledWork): DateRange {
  return { start: periodStart, end: periodEnd };
}

export function collectEntryIds(invoices: readonly BilledWork[]): Set<string> {
  return new Set(invoices.flatMap(({ lines }) => lines.map((line) => line.entryId)));
}

/** Finds the invoice that recording `work` replaces. An entry is on at most one invoice. */
export function findRevisedInvoice(
  invoices: readonly Invoice[],
  work: BilledWork,
): Invoice | undefined {
  const entryIds = collectEntryIds([work]);
  return invoices.find(({ lines }) => lines.some((line) => entryIds.has(line.entryId)));
}
