import { desc, inArray } from 'drizzle-orm';

import type { TimeEntry } from '@/domain/entry';

import type { Database } from './database';
import { listEntriesWhere } from './entries';
import { entries } from './schema/entries';

/** Finds the entry with the latest `start`, whatever its status. */
export function findLatestEntry(db: Database): TimeEntry | null {
  const latestId = db
    .select({ id: entries.id })
    .from(entries)
    .orderBy(desc(entries.start))
    .limit(1);
  return listEntriesWhere(db, inArray(entries.id, latestId))[0] ?? null;
}
