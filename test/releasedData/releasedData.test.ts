import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import initSqlJs from 'sql.js';

import { parseBackup } from '@/domain/backup/parseBackup';
import { createBackup } from '@/services/backup/backup';
import { createFakeDisk } from '@dev/fakes/disk';
import { createMemoryStorage } from '@dev/fakes/stateCell';

import { createTestApp } from '../testApp';

const versions = readdirSync(__dirname, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);

describe.each(versions)('data stored by release %s', (version) => {
  const readFixture = (name: string) => readFileSync(path.join(__dirname, version, name), 'utf8');
  const { settings, sites, entries, plannedShifts, invoices } = JSON.parse(
    readFixture('backup.json'),
  );
  const expectedData = { settings, sites, entries, plannedShifts, invoices };

  async function loadDisk() {
    const sqlite = new (await initSqlJs()).Database();
    sqlite.exec(readFixture('database.sql'));
    const storage = createMemoryStorage();
    for (const [key, value] of Object.entries(JSON.parse(readFixture('storage.json')))) {
      storage.setItem(key, JSON.stringify(value));
    }
    return createFakeDisk(sqlite, storage);
  }

  it('opens the database and the stores with every value intact', async () => {
    const { db, storage } = await loadDisk();

    const app = await createTestApp({
      time: '2027-01-08 12:00',
      overrideDependencies: () => ({ db, storage }),
    });

    expect(createBackup(app.context)).toMatchObject(expectedData);
  });

  it('parses the backup file with every value intact', () => {
    expect(parseBackup(readFixture('backup.json'))).toMatchObject({ backup: expectedData });
  });
});
