import { drizzle } from 'drizzle-orm/sql-js';
import type { Database as SqlJsDatabase } from 'sql.js';

import type { Database } from '@/db/database';
import type { KeyValueStorage } from '@/ports/keyValueStorage';
import { createEmitter, type Unsubscribe } from '@/utils/emitter';

import { createMemoryCell, type StateCell, type SyncStorage } from './stateCell';

const DISK_FULL_MESSAGE = 'database or disk is full';

/** The app's files: a real SQLite database through sql.js, and key-value storage. */
export interface FakeDisk {
  db: Database;
  storage: KeyValueStorage;
  /** While true, every write fails. */
  isFull: StateCell<boolean>;
  onDatabaseWrite(listener: () => void): Unsubscribe;
  exportDatabase(): Uint8Array;
}

export function createFakeDisk(sqlite: SqlJsDatabase, syncStorage: SyncStorage): FakeDisk {
  const isFull = createMemoryCell(false);
  const writes = createEmitter();

  // Drizzle calls its logger before each statement, which makes it a hook for write statements.
  function logQuery(query: string): void {
    if (!/^\s*(insert|update|delete)/i.test(query)) return;
    if (isFull.get()) throw new Error(DISK_FULL_MESSAGE);
    writes.emit();
  }

  return {
    isFull,
    db: drizzle(sqlite, { logger: { logQuery } }),
    storage: {
      getItem: async (key) => syncStorage.getItem(key),
      async setItem(key, value) {
        if (isFull.get()) throw new Error(DISK_FULL_MESSAGE);
        syncStorage.setItem(key, value);
      },
    },
    onDatabaseWrite: writes.subscribe,
    exportDatabase: () => sqlite.export(),
  };
}
