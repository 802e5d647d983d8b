import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ReminderLeadMinutes } from '@/domain/schedule/plannedShift';

import { sites } from './sites';

export const plannedShifts = sqliteTable(
  'planned_shifts',
  {
    id: text('id').primaryKey(),
    siteId: text('site_id')
      .notNull()
      .references(() => sites.id),
    start: integer('start_at').notNull(),
    end: integer('end_at').notNull(),
    remindMinBefore: integer('remind_min_before').$type<ReminderLeadMinutes>(),
  },
  (table) => [
    index('planned_shifts_start').on(table.start),
    index('planned_shifts_reminder_time').on(sql`start_at - remind_min_before * 60000`),
  ],
);
