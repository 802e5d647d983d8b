import { get, set } from 'idb-keyval';
// This build embeds its WebAssembly, so the bundler has no extra file to serve.
import initSqlJs from 'sql.js/dist/sql-wasm-inline';

import { createFakeDisk, type FakeDisk } from '@dev/fakes/disk';

const DATABASE_KEY = 'database';

export interface BrowserDisk extends FakeDisk {
  /** Resolves when every database write so far would survive a reload. */
  flush(): Promise<void>;
}

/** Opens the preview's database, which is saved to IndexedDB after each transaction. */
export async function openBrowserDisk(): Promise<BrowserDisk> {
  const { Database } = await initSqlJs();
  const disk = createFakeDisk(new Database(await get<Uint8Array>(DATABASE_KEY)), localStorage);
  let lastSave = Promise.resolve();
  let isSaveScheduled = false;

  disk.onDatabaseWrite(() => {
    if (isSaveScheduled) return;
    isSaveScheduled = true;
    // A microtask runs after the synchronous transaction has ended.
    lastSave = Promise.resolve().then(() => {
      isSaveScheduled = false;
      return set(DATABASE_KEY, disk.exportDatabase());
    });
  });
  return { ...disk, flush: () => lastSave };
}
