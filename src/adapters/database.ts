import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync } from 'expo-sqlite';

import type { Database } from '@/db/database';

const DATABASE_FILE_NAME = 'timesheet.db';

export function openDatabase(): Database {
  const connection = openDatabaseSync(DATABASE_FILE_NAME);
  // FULL makes each commit durable, so that a dead battery cannot undo a clock action.
  connection.execSync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  return drizzle(connection);
}
