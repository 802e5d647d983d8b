import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { PastRates } from '@/domain/settings';
import type { SiteColor } from '@/domain/site';

export const sites = sqliteTable('sites', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  color: text('color').$type<SiteColor>().notNull(),
  lat: real('lat').notNull(),
  lng: real('lng').notNull(),
  radiusM: integer('radius_m').notNull(),
  detectEnabled: integer('detect_enabled', { mode: 'boolean' }).notNull(),
  wifiSsids: text('wifi_ssids', { mode: 'json' }).$type<string[]>().notNull(),
  clientName: text('client_name'),
  rateCents: integer('rate_cents'),
  pastRates: text('past_rates', { mode: 'json' }).$type<PastRates>().notNull(),
  deletedAt: integer('deleted_at'),
  createdAt: integer('created_at').notNull(),
});
