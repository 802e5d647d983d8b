import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/**
 * expo-sqlite on a phone, sql.js elsewhere. Three Drizzle features differ between those drivers and
 * must not be used: `db.query.*`, async transaction callbacks and the result of `.run()`.
 */
export type Database = BaseSQLiteDatabase<'sync', unknown>;
