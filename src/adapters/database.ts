import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import type { Database } from '@/db/database';
import { memoize } from '@/utils/memoize';

const DATABASE_FILE_NAME = 'timesheet.db';

/**
 * Drizzle's driver uses only `prepareSync`, and neither it nor expo-sqlite finalizes a statement, so
 * each query would leak native memory. Reuse is safe because every query runs to its end synchronously.
 */
function createStatementCache(connection: SQLiteDatabase): Pick<SQLiteDatabase, 'prepareSync'> {
  return { prepareSync: memoize((sql: string) => connection.prepareSync(sql)) };
}

export function openDatabase(): Database {
  const connection = openDatabaseSync(DATABASE_FILE_NAME);
  // FULL makes each commit durable, so that a power loss cannot roll back a clock action.
  connection.execSync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  return drizzle(createStatementCache(connection) as SQLiteDatabase);
}
