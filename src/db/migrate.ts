import { sql } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { Database } from './database';
import migrations from './migrations/migrations';

/** Applies pending migrations in one transaction. */
export async function migrateDatabase(db: Database): Promise<void> {
  // A migration that rebuilds a table drops the old one, which would cascade to its child rows.
  db.run(sql`PRAGMA foreign_keys = OFF`);
  // The migrator only uses the dialect and session, which every synchronous driver has.
  await migrate(db as ExpoSQLiteDatabase, migrations);
  db.run(sql`PRAGMA foreign_keys = ON`);
}
