import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import type { Database } from './database';
import { migrateDatabase } from './migrate';
import { findLock, listLocks, listUndecidedLocks } from './submissionLocks';

async function explainQuery(runQuery: (db: Database) => unknown) {
  const sqlite = new (await initSqlJs()).Database();
  const logQuery = jest.fn();
  const db = drizzle(sqlite, { logger: { logQuery } });
  await migrateDatabase(db);
  runQuery(db);
  const [query, params] = logQuery.mock.lastCall;
  return String(sqlite.exec(`EXPLAIN QUERY PLAN ${query}`, params)[0]?.values);
}

it.each([
  ['date', (db: Database) => listLocks(db, { start: '2027-01-04', end: '2027-01-10' })],
  ['status', listUndecidedLocks],
  ['submission_id', (db: Database) => findLock(db, 'id')],
])('selects locks by %s through its index', async (column, runQuery) => {
  expect(await explainQuery(runQuery)).toMatch(
    new RegExp(`SEARCH entries USING INDEX \\w+ \\(${column}`),
  );
});
