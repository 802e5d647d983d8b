import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { DetectionEvent } from '@/domain/detection/detectionEvent';

import { sites } from './sites';

export const detectionEvents = sqliteTable(
  'detection_events',
  {
    id: text('id').primaryKey(),
    siteId: text('site_id')
      .notNull()
      .references(() => sites.id, { onDelete: 'cascade' }),
    kind: text('kind').$type<DetectionEvent['kind']>().notNull(),
    signal: text('signal').$type<DetectionEvent['signal']>().notNull(),
    at: integer('at').notNull(),
    isTimeKnown: integer('is_time_known', { mode: 'boolean' }).notNull(),
    handled: integer('handled', { mode: 'boolean' }).notNull(),
  },
  (table) => [index('detection_events_at').on(table.at)],
);

/** A site that the phone is outside of by both signals has no row. */
export const sitePresence = sqliteTable('site_presence', {
  siteId: text('site_id')
    .primaryKey()
    .references(() => sites.id, { onDelete: 'cascade' }),
  enteredAt: integer('entered_at'),
  isInRegion: integer('is_in_region', { mode: 'boolean' }).notNull(),
  wifiJoinedAt: integer('wifi_joined_at'),
});

export const notificationRecords = sqliteTable('notification_records', {
  subject: text('subject').primaryKey(),
  content: text('content'),
  pendingUntil: integer('pending_until'),
  updatedAt: integer('updated_at').notNull(),
});
