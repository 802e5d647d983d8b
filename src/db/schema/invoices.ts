import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { InvoiceLine } from '@/domain/documents/invoice';

export const invoices = sqliteTable('invoices', {
  id: text('id').primaryKey(),
  number: text('number').notNull(),
  clientName: text('client_name').notNull(),
  periodStart: text('period_start').notNull(),
  periodEnd: text('period_end').notNull(),
  currency: text('currency').notNull(),
  lines: text('lines', { mode: 'json' }).$type<InvoiceLine[]>().notNull(),
  issueDate: text('issue_date').notNull(),
  termDays: integer('term_days').notNull(),
  billTo: text('bill_to').notNull(),
  taxPercent: real('tax_percent'),
  paymentInstructions: text('payment_instructions').notNull(),
  createdAt: integer('created_at').notNull(),
  deletedAt: integer('deleted_at'),
});
