import { listAllInvoices, markInvoiceDeleted, upsertInvoice } from '@/db/invoices';
import {
  type BilledWork,
  type Invoice,
  type InvoiceContent,
  invoiceSchema,
} from '@/domain/documents/invoice';
import { createInvoiceFormValues, type InvoiceFormValues } from '@/domain/documents/invoiceForm';
import { findNumberConflict } from '@/domain/documents/invoiceNumber';
import { AppError } from '@/locales/errorMessage';
import { describeDuplicateNumber } from '@/locales/invoiceText';
import type { Localization } from '@/locales/localization';

import { commitChange } from '../commitChange';
import type { AppContext } from '../context';
import { getToday } from '../time';

export class DuplicateInvoiceNumberError extends AppError {
  constructor(readonly invoice: Invoice) {
    super(`Invoice ${invoice.id} already has number=${invoice.number}`);
  }

  getUserMessage(localization: Localization): string {
    return describeDuplicateNumber(this.invoice, localization);
  }
}

/** Lists the invoices that are not deleted, newest first. */
export function listInvoices({ db }: AppContext): Invoice[] {
  return listAllInvoices(db).filter((invoice) => invoice.deletedAt === null);
}

export function getInvoiceFormValues(context: AppContext, work: BilledWork): InvoiceFormValues {
  return createInvoiceFormValues(listAllInvoices(context.db), work, getToday(context.clock));
}

/**
 * Inserts `content`, or replaces the invoice that it revises. Returns a function that reverts this.
 *
 * @throws DuplicateInvoiceNumberError
 */
export function recordInvoice(context: AppContext, content: InvoiceContent): () => void {
  const conflict = findNumberConflict(listInvoices(context), content.number, content);
  if (conflict?.kind === 'duplicate') throw new DuplicateInvoiceNumberError(conflict.invoice);
  const id = conflict?.invoice.id ?? context.createId();
  const createdAt = conflict?.invoice.createdAt ?? context.clock.now();
  const invoice = invoiceSchema.parse({ ...content, id, createdAt, deletedAt: null });
  commitChange(context, (db) => upsertInvoice(db, invoice));
  return () => {
    if (conflict) commitChange(context, (db) => upsertInvoice(db, conflict.invoice));
    else deleteInvoice(context, id);
  };
}

/** Frees the invoice's number and makes its entries billable again. */
export function deleteInvoice(context: AppContext, invoiceId: string): void {
  commitChange(context, (db) => markInvoiceDeleted(db, invoiceId, context.clock.now()));
}
