import { findEntry } from '@/db/entries';
import { listAllInvoices, markInvoiceDeleted, upsertInvoice } from '@/db/invoices';
import { findSite } from '@/db/sites';
import { getClientKey } from '@/domain/client';
import {
  type BilledWork,
  findRevisedInvoice,
  type Invoice,
  type InvoiceContent,
  invoiceSchema,
} from '@/domain/documents/invoice';
import { createInvoiceFormValues, type InvoiceFormValues } from '@/domain/documents/invoiceForm';
import { findNumberConflict } from '@/domain/documents/invoiceNumber';
import { AppError } from '@/locales/errorMessage';
import { describeDuplicateNumber } from '@/locales/invoiceText';
import type { Localization } from '@/locales/localization';
import { groupBy } from '@/utils/collections';

import { commitChange } from '../commitChange';
import type { AppContext } from '../context';
import { listClientNames } from '../sites/siteQueries';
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

function findCurrentClientName({ db }: AppContext, invoice: Invoice): string {
  for (const { entryId } of invoice.lines) {
    const site = findSite(db, findEntry(db, entryId)?.siteId ?? null);
    if (site?.clientName) return site.clientName;
  }
  return invoice.clientName;
}

/** Groups `invoices` by client key. The invoices of a renamed client follow their entries. */
export function groupInvoicesByClient(
  context: AppContext,
  invoices: readonly Invoice[],
): Map<string, Invoice[]> {
  const clientKeys = new Set(listClientNames(context).map(getClientKey));
  return groupBy(invoices, (invoice) => {
    const clientKey = getClientKey(invoice.clientName);
    return clientKeys.has(clientKey)
      ? clientKey
      : getClientKey(findCurrentClientName(context, invoice));
  });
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
  const invoices = listInvoices(context);
  const conflict = findNumberConflict(invoices, content.number, content);
  if (conflict) throw new DuplicateInvoiceNumberError(conflict);
  const revisedInvoice = findRevisedInvoice(invoices, content);
  const id = revisedInvoice?.id ?? context.createId();
  const createdAt = revisedInvoice?.createdAt ?? context.clock.now();
  const invoice = invoiceSchema.parse({ ...content, id, createdAt, deletedAt: null });
  commitChange(context, (db) => upsertInvoice(db, invoice));
  return () => {
    if (revisedInvoice) commitChange(context, (db) => upsertInvoice(db, revisedInvoice));
    else deleteInvoice(context, id);
  };
}

/** Frees the invoice's number and makes its entries billable again. */
export function deleteInvoice(context: AppContext, invoiceId: string): void {
  commitChange(context, (db) => markInvoiceDeleted(db, invoiceId, context.clock.now()));
}
