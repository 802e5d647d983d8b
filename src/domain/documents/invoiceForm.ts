import { z } from 'zod';

import { getClientKey } from '../client';
import type { LocalDate } from '../dates';
import { type NumberInputError, parseDecimal } from '../numberInput';
import { unwrapNumber } from '../payForms';
import {
  type BilledWork,
  findRevisedInvoice,
  type Invoice,
  type InvoiceDetails,
  invoiceSchema,
  MAX_INVOICE_NUMBER_LENGTH,
  MAX_TAX_DECIMALS,
  MAX_TAX_PERCENT,
} from './invoice';
import { findNumberConflict, getNextInvoiceNumber } from './invoiceNumber';

export const TERM_DAY_OPTIONS = [0, 7, 10, 14, 15, 30, 45, 60, 90];
const DEFAULT_TERM_DAYS = 30;
const TAX_FORMAT = { min: 0, max: MAX_TAX_PERCENT, maxDecimals: MAX_TAX_DECIMALS, unit: /%$/ };

export interface InvoiceFormValues extends Omit<InvoiceDetails, 'taxPercent'> {
  taxPercent: string;
}

interface InvoiceFormMessages {
  invalidNumber: string;
  describeDuplicate(invoice: Invoice): string;
  describeTaxError(error: NumberInputError): string;
}

export function createInvoiceFormSchema(
  invoices: readonly Invoice[],
  work: BilledWork,
  { invalidNumber, describeDuplicate, describeTaxError }: InvoiceFormMessages,
): z.ZodType<InvoiceDetails, InvoiceFormValues> {
  const { issueDate, termDays, billTo, paymentInstructions } = invoiceSchema.shape;
  return z.object({
    number: z
      .string()
      .trim()
      .min(1, invalidNumber)
      .max(MAX_INVOICE_NUMBER_LENGTH, invalidNumber)
      .superRefine((invoiceNumber, context) => {
        const conflict = findNumberConflict(invoices, invoiceNumber, work);
        if (conflict) context.addIssue({ code: 'custom', message: describeDuplicate(conflict) });
      }),
    issueDate,
    termDays,
    billTo: billTo.trim(),
    taxPercent: z
      .string()
      .trim()
      .transform((text, context) =>
        text === ''
          ? null
          : unwrapNumber(parseDecimal(text, TAX_FORMAT), context, describeTaxError),
      ),
    paymentInstructions: paymentInstructions.trim(),
  });
}

/**
 * Prefills the form from `allInvoices`, which is newest first and includes deleted invoices.
 * A revision keeps the number and issue date of the recorded invoice.
 */
export function createInvoiceFormValues(
  allInvoices: readonly Invoice[],
  work: BilledWork,
  today: LocalDate,
): InvoiceFormValues {
  const invoices = allInvoices.filter((invoice) => invoice.deletedAt === null);
  const revisedInvoice = findRevisedInvoice(invoices, work);
  const clientKey = getClientKey(work.clientName);
  const clientInvoice =
    revisedInvoice ?? allInvoices.find((invoice) => getClientKey(invoice.clientName) === clientKey);
  const [newestInvoice] = allInvoices;
  return {
    number: revisedInvoice?.number ?? getNextInvoiceNumber(allInvoices),
    issueDate: revisedInvoice?.issueDate ?? today,
    termDays: (clientInvoice ?? newestInvoice)?.termDays ?? DEFAULT_TERM_DAYS,
    billTo: clientInvoice?.billTo ?? '',
    taxPercent: String((clientInvoice ?? newestInvoice)?.taxPercent ?? ''),
    paymentInstructions: (revisedInvoice ?? newestInvoice)?.paymentInstructions ?? '',
  };
}
