import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';
import initSqlJs, { type SqlValue } from 'sql.js';

import { migrateDatabase } from '@/db/migrate';
import { sites } from '@/db/schema/sites';
import { findSite } from '@/db/sites';
import { buildSite } from '@test/builders';

import { openDatabase } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

/** Runs Drizzle's Expo driver on sql.js. */
async function openTestDatabase() {
  const sqlite = new (await initSqlJs()).Database();
  const prepareSync = jest.fn((sql: string) => {
    function executeStatement(params: SqlValue[]) {
      const rows = sqlite.exec(sql, params)[0]?.values ?? [];
      return { getAllSync: () => rows };
    }
    return { executeSync: executeStatement, executeForRawResultSync: executeStatement };
  });
  const connection = { prepareSync, execSync: jest.fn() };
  jest.mocked(openDatabaseSync).mockReturnValue(connection as unknown as SQLiteDatabase);
  const db = openDatabase();
  await migrateDatabase(db);
  return { db, prepareSync };
}

test('prepares a repeated query once and binds the parameters of each call', async () => {
  const { db, prepareSync } = await openTestDatabase();
  const expectedSites = [buildSite({ id: 'a' }), buildSite({ id: 'b' })];
  db.transaction((transaction) => transaction.insert(sites).values(expectedSites).run());
  prepareSync.mockClear();

  expect([findSite(db, 'a'), findSite(db, 'b')]).toEqual(expectedSites);
  expect(prepareSync).toHaveBeenCalledTimes(1);
});
