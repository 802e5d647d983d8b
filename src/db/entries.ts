import { and, between, desc, eq, gt, gte, isNull, lt, lte, type SQL, sql } from 'drizzle-orm';

import type { DateRange, LocalDate, Timestamp } from '@/domain/dates';
import type { TimeEntry } from '@/domain/entry';
import type { EntryFilter } from '@/domain/entryList';
import { MAX_ENTRY_MS } from '@/domain/entryValidation';

import type { Database } from './database';
import { definePreparedQuery } from './preparedQuery';
import { breaks, entries } from './schema/entries';

const breakColumns = { id: breaks.id, start: breaks.start, end: breaks.end, unpaid: breaks.unpaid };

type EntryQuery = (params?: Record<string, unknown>) => TimeEntry[];

function prepareEntryQuery(db: Database, condition: SQL | undefined): EntryQuery {
  const query = db
    .select({ entryRow: entries, breakRow: breakColumns })
    .from(entries)
    .leftJoin(breaks, eq(breaks.entryId, entries.id))
    .where(condition)
    .orderBy(breaks.start)
    .prepare();
  return (params) => {
    const entriesById = new Map<string, TimeEntry>();
    for (const { entryRow, breakRow } of query.all(params)) {
      const entry = entriesById.get(entryRow.id) ?? { ...entryRow, breaks: [] };
      if (breakRow) entry.breaks.push(breakRow);
      entriesById.set(entry.id, entry);
    }
    // Sorted here because ORDER BY start makes SQLite scan that index instead of `condition`'s.
    return [...entriesById.values()].sort((a, b) => a.start - b.start);
  };
}

const getEntryQuery = definePreparedQuery((db) =>
  prepareEntryQuery(db, eq(entries.id, sql.placeholder('id'))),
);

const getRunningQuery = definePreparedQuery((db) => prepareEntryQuery(db, isNull(entries.end)));

const getTimeRangeQuery = definePreparedQuery((db) =>
  prepareEntryQuery(
    db,
    and(
      // Implied by the next condition; it bounds the index range.
      gte(entries.start, sql.placeholder('minStart')),
      gt(entries.end, sql.placeholder('from')),
      lt(entries.start, sql.placeholder('to')),
    ),
  ),
);

/** Lists the entries that match `condition` with their breaks, in order of `start`. */
export function listEntriesWhere(db: Database, condition: SQL | undefined): TimeEntry[] {
  return prepareEntryQuery(db, condition)();
}

export function findEntry(db: Database, id: string): TimeEntry | null {
  return getEntryQuery(db)({ id })[0] ?? null;
}

export function findRunningEntry(db: Database): TimeEntry | null {
  return getRunningQuery(db)()[0] ?? null;
}

/** Lists the entries that count toward a date in `range`, whatever their status. */
export function listEntriesInDateRange(db: Database, range: DateRange): TimeEntry[] {
  return listEntriesWhere(db, between(entries.date, range.start, range.end));
}

/** Lists the finished entries that overlap `from` to `to`. A null `to` has no upper bound. */
export function listFinishedEntriesBetween(
  db: Database,
  from: Timestamp,
  to: Timestamp | null,
): TimeEntry[] {
  const minStart = from - MAX_ENTRY_MS;
  return getTimeRangeQuery(db)({ minStart, from, to: to ?? Number.MAX_SAFE_INTEGER });
}

/** Lists the finished entries that overlap `from` to `to`, then the running entry if there is one. */
export function listEntriesBetween(
  db: Database,
  from: Timestamp,
  to: Timestamp | null,
): TimeEntry[] {
  const finishedEntries = listFinishedEntriesBetween(db, from, to);
  const runningEntry = findRunningEntry(db);
  return runningEntry ? [...finishedEntries, runningEntry] : finishedEntries;
}

/** Both dates are inclusive. An undefined field does not restrict the result. */
export interface EntrySelection extends Pick<EntryFilter, 'siteId'> {
  minDate?: LocalDate;
  maxDate?: LocalDate;
}

function toCondition({ siteId, minDate, maxDate }: EntrySelection): SQL | undefined {
  return and(
    siteId === null ? isNull(entries.siteId) : undefined,
    siteId ? eq(entries.siteId, siteId) : undefined,
    minDate ? gte(entries.date, minDate) : undefined,
    maxDate ? lte(entries.date, maxDate) : undefined,
  );
}

export function listSelectedEntries(db: Database, selection: EntrySelection): TimeEntry[] {
  return listEntriesWhere(db, toCondition(selection));
}

/** Lists the date of each of the latest `limit` entries in `selection`, latest first. */
export function listLatestEntryDates(
  db: Database,
  selection: EntrySelection,
  limit: number,
): LocalDate[] {
  return db
    .select({ date: entries.date })
    .from(entries)
    .where(toCondition(selection))
    .orderBy(desc(entries.date))
    .limit(limit)
    .all()
    .map((row) => row.date);
}

export function findLatestEntrySiteId(db: Database): string | null {
  const query = db.select({ siteId: entries.siteId }).from(entries).orderBy(desc(entries.start));
  return query.limit(1).get()?.siteId ?? null;
}

/** Inserts or replaces `entry` and its breaks, without validation. */
export function upsertEntry(db: Database, entry: TimeEntry): void {
  const { id, breaks: entryBreaks, ...fields } = entry;
  db.insert(entries)
    .values({ id, ...fields })
    .onConflictDoUpdate({ target: entries.id, set: fields })
    .run();
  db.delete(breaks).where(eq(breaks.entryId, id)).run();
  if (entryBreaks.length > 0) {
    db.insert(breaks)
      .values(entryBreaks.map((item) => ({ ...item, entryId: id })))
      .run();
  }
}

export function deleteEntryRow(db: Database, id: string): void {
  db.delete(entries).where(eq(entries.id, id)).run();
}
