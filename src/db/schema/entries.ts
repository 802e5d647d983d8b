import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { EntrySource, EntryStatus } from '@/domain/entry';

import { sites } from './sites';

export const entries = sqliteTable(
  'entries',
  {
    id: text('id').primaryKey(),
    siteId: text('site_id').references(() => sites.id),
    start: integer('start_at').notNull(),
    end: integer('end_at'),
    tzOffsetMin: integer('tz_offset_min').notNull(),
    endTzOffsetMin: integer('end_tz_offset_min'),
    date: text('date').notNull(),
    source: text('source').$type<EntrySource>().notNull(),
    status: text('status').$type<EntryStatus>().notNull(),
    note: text('note'),
    submissionId: text('submission_id'),
    submittedMinutes: integer('submitted_minutes'),
    updatedAt: integer('updated_at').notNull(),
  },
  (table) => [
    uniqueIndex('entries_single_running')
      .on(table.status)
      .where(sql`end_at is null`),
    index('entries_start').on(table.start),
    index('entries_date').on(table.date, table.start),
    index('entries_site_date').on(table.siteId, table.date, table.start),
    index('entries_submission').on(table.submissionId),
    index('entries_status').on(table.status),
    check('entries_running_has_no_end', sql`(status = 'running') = (end_at is null)`),
  ],
);

export const breaks = sqliteTable(
  'breaks',
  {
    id: text('id').primaryKey(),
    entryId: text('entry_id')
      .notNull()
      .references(() => entries.id, { onDelete: 'cascade' }),
    start: integer('start_at').notNull(),
    end: integer('end_at'),
    unpaid: integer('unpaid', { mode: 'boolean' }).notNull(),
  },
  (table) => [index('breaks_entry').on(table.entryId)],
);
