import { and, desc, eq, getTableColumns, gt, gte, inArray, isNull, lt, sql } from 'drizzle-orm';

import type { Timestamp } from '@/domain/dates';
import type { TimeEntry } from '@/domain/entry';
import {
  MAX_PLANNED_SHIFT_MS,
  MAX_REMINDER_LEAD_MS,
  type PlannedShift,
  type PlannedShiftWithSite,
} from '@/domain/schedule/plannedShift';

import type { Database } from './database';
import { definePreparedQuery } from './preparedQuery';
import { entries } from './schema/entries';
import { plannedShifts } from './schema/plannedShifts';
import { sites } from './schema/sites';

/** SQLite treats a negative LIMIT as none. */
const NO_LIMIT = -1;

const shiftColumns = getTableColumns(plannedShifts);
const columnsWithSite = { ...shiftColumns, site: sites };

/** The join condition of every read, so that deleting a site removes its shifts everywhere. */
const hasActiveSite = and(eq(sites.id, plannedShifts.siteId), isNull(sites.deletedAt));

/** SQLite uses the index planned_shifts_reminder_time only for this exact expression. */
const reminderTime = sql`${plannedShifts.start} - ${plannedShifts.remindMinBefore} * 60000`;

const getStartRangeQuery = definePreparedQuery((db) =>
  db
    .select(columnsWithSite)
    .from(plannedShifts)
    .innerJoin(sites, hasActiveSite)
    .where(
      and(
        gte(plannedShifts.start, sql.placeholder('from')),
        lt(plannedShifts.start, sql.placeholder('to')),
      ),
    )
    .orderBy(plannedShifts.start)
    .limit(sql.placeholder('limit'))
    .prepare(),
);

const getReminderQuery = definePreparedQuery((db) =>
  db
    .select({
      ...shiftColumns,
      siteName: sites.name,
      runningEntry: { start: entries.start, siteId: entries.siteId },
    })
    .from(plannedShifts)
    .innerJoin(sites, hasActiveSite)
    .leftJoin(entries, eq(entries.status, 'running'))
    .where(
      and(
        // Implied by the next condition for a shift with a reminder; it bounds the index range.
        gt(reminderTime, sql.placeholder('minReminderTime')),
        gt(plannedShifts.start, sql.placeholder('now')),
      ),
    )
    .orderBy(reminderTime)
    .limit(sql.placeholder('limit'))
    .prepare(),
);

export function findPlannedShift(db: Database, id: string): PlannedShiftWithSite | null {
  const query = db.select(columnsWithSite).from(plannedShifts).innerJoin(sites, hasActiveSite);
  return query.where(eq(plannedShifts.id, id)).get() ?? null;
}

/** Finds the last shift that starts before `to`. */
export function findPrecedingShift(db: Database, to: Timestamp): PlannedShift | null {
  const query = db
    .select(shiftColumns)
    .from(plannedShifts)
    .innerJoin(sites, hasActiveSite)
    .where(lt(plannedShifts.start, to))
    .orderBy(desc(plannedShifts.start));
  return query.limit(1).get() ?? null;
}

/** Lists the shifts with `from <= start < to`, in order of `start`. */
export function listShiftsStartingBetween(
  db: Database,
  from: Timestamp,
  to: Timestamp,
): PlannedShiftWithSite[] {
  return getStartRangeQuery(db).all({ from, to, limit: NO_LIMIT });
}

/** Lists the first `limit` shifts that start at or after `from`. */
export function listShiftsStartingFrom(
  db: Database,
  from: Timestamp,
  limit: number,
): PlannedShiftWithSite[] {
  return getStartRangeQuery(db).all({ from, to: Number.MAX_SAFE_INTEGER, limit });
}

/** Lists the shifts that share time with `from` to `to`. Shifts that only touch it do not. */
export function listOverlappingShifts(
  db: Database,
  from: Timestamp,
  to: Timestamp,
): PlannedShiftWithSite[] {
  const candidates = listShiftsStartingBetween(db, from - MAX_PLANNED_SHIFT_MS, to);
  return candidates.filter((shift) => shift.end > from);
}

export interface ReminderCandidate extends PlannedShift {
  siteName: string;
  runningEntry: Pick<TimeEntry, 'siteId' | 'start'> | null;
}

/** Lists the shifts that start after `now` and have the `limit` earliest reminders. */
export function listReminderCandidates(
  db: Database,
  now: Timestamp,
  limit: number,
): ReminderCandidate[] {
  return getReminderQuery(db).all({ now, limit, minReminderTime: now - MAX_REMINDER_LEAD_MS });
}

/** Inserts or replaces `shift`, without validation. */
export function upsertPlannedShift(db: Database, shift: PlannedShift): void {
  const { id, siteId, start, end, remindMinBefore } = shift;
  const fields = { siteId, start, end, remindMinBefore };
  db.insert(plannedShifts)
    .values({ id, ...fields })
    .onConflictDoUpdate({ target: plannedShifts.id, set: fields })
    .run();
}

export function deletePlannedShiftRows(db: Database, ids: string[]): void {
  db.delete(plannedShifts).where(inArray(plannedShifts.id, ids)).run();
}
