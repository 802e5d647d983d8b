import { desc, eq, sql } from 'drizzle-orm';

import type { Timestamp } from '@/domain/dates';
import type { Invoice } from '@/domain/documents/invoice';

import type { Database } from './database';
import { invoices } from './schema/invoices';

/** Lists every invoice, deleted or not, newest first. */
export function listAllInvoices(db: Database): Invoice[] {
  return db
    .select()
    .from(invoices)
    .orderBy(desc(invoices.createdAt), desc(sql`rowid`))
    .all();
}

export function upsertInvoice(db: Database, invoice: Invoice): void {
  const { id, ...fields } = invoice;
  db.insert(invoices)
    .values(invoice)
    .onConflictDoUpdate({ target: invoices.id, set: fields })
    .run();
}

export function markInvoiceDeleted(db: Database, id: string, deletedAt: Timestamp): void {
  db.update(invoices).set({ deletedAt }).where(eq(invoices.id, id)).run();
}
