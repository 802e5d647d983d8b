import { count, isNull, type SQL, sql } from 'drizzle-orm';
import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { UserRecords } from '@/domain/backup/backupSchema';
import type { RecordCounts } from '@/domain/backup/recordCounts';

import type { Database } from './database';
import { listEntriesWhere } from './entries';
import { listAllInvoices } from './invoices';
import { detectionEvents, notificationRecords, sitePresence } from './schema/detection';
import { breaks, entries } from './schema/entries';
import { invoices } from './schema/invoices';
import { plannedShifts } from './schema/plannedShifts';
import { sites } from './schema/sites';

/** Keeps each statement under SQLite's limit of 32,766 parameters. */
const INSERT_BATCH_SIZE = 500;

/** Child tables precede the tables that they refer to. */
const TABLES_IN_DELETE_ORDER = [
  notificationRecords,
  sitePresence,
  detectionEvents,
  invoices,
  plannedShifts,
  breaks,
  entries,
  sites,
];

function insertRows<Table extends SQLiteTable>(
  db: Database,
  table: Table,
  rows: SQLiteInsertValue<Table>[],
): void {
  for (let index = 0; index < rows.length; index += INSERT_BATCH_SIZE) {
    db.insert(table)
      .values(rows.slice(index, index + INSERT_BATCH_SIZE))
      .run();
  }
}

function countRows(db: Database, table: SQLiteTable, condition?: SQL): number {
  return db.select({ rowCount: count() }).from(table).where(condition).get()?.rowCount ?? 0;
}

export function countUserRecords(db: Database): RecordCounts {
  return {
    sites: countRows(db, sites, isNull(sites.deletedAt)),
    entries: countRows(db, entries),
    plannedShifts: countRows(db, plannedShifts),
    invoices: countRows(db, invoices, isNull(invoices.deletedAt)),
  };
}

export function readUserRecords(db: Database): UserRecords {
  return {
    sites: db.select().from(sites).orderBy(sites.createdAt, sites.id).all(),
    entries: listEntriesWhere(db, undefined),
    plannedShifts: db
      .select()
      .from(plannedShifts)
      .orderBy(plannedShifts.start, plannedShifts.id)
      .all(),
    invoices: listAllInvoices(db).reverse(),
  };
}

/** Deletes the user's records and the detection state that refers to them. */
export function deleteUserRecords(db: Database): void {
  for (const table of TABLES_IN_DELETE_ORDER) db.delete(table).run();
}

export function replaceUserRecords(db: Database, records: UserRecords): void {
  const breakRows = records.entries.flatMap((entry) =>
    entry.breaks.map((item) => ({ ...item, entryId: entry.id })),
  );
  deleteUserRecords(db);
  insertRows(db, sites, records.sites);
  insertRows(db, entries, records.entries);
  insertRows(db, breaks, breakRows);
  insertRows(db, plannedShifts, records.plannedShifts);
  insertRows(db, invoices, records.invoices);
}

/** Rewrites the file without its free pages, which still hold deleted rows. Not in a transaction. */
export function vacuumDatabase(db: Database): void {
  db.run(sql`VACUUM`);
  // The write-ahead log holds them too. `all` consumes the result row, which ends the statement.
  db.all(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
}
