import { and, between, eq } from 'drizzle-orm';

import type { DateRange } from '@/domain/dates';
import type { TimeEntry } from '@/domain/entry';

import type { Database } from './database';
import { listEntriesWhere } from './entries';
import { entries } from './schema/entries';

export function listUnconfirmedEntries(db: Database, range: DateRange): TimeEntry[] {
  return listEntriesWhere(
    db,
    and(eq(entries.status, 'unconfirmed'), between(entries.date, range.start, range.end)),
  );
}
