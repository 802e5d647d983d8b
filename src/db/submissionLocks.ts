import { and, between, eq, isNotNull, type SQL, sql } from 'drizzle-orm';

import type { CountedEntry } from '@/domain/countedTime';
import type { SubmissionLock, SubmissionOwner } from '@/domain/crew/locks';
import type { DateRange, LocalDate } from '@/domain/dates';

import type { Database } from './database';
import { entries } from './schema/entries';
import { submissionOwners } from './schema/submissionOwners';

// The unary plus stops SQLite from scanning the submission index instead of using `condition`'s.
const unindexedSubmissionId = sql<string>`+${entries.submissionId}`;

function listLocksWhere(db: Database, condition: SQL | undefined): SubmissionLock[] {
  return db
    .select({
      submissionId: unindexedSubmissionId,
      firstDate: sql<LocalDate>`min(${entries.date})`,
      lastDate: sql<LocalDate>`max(${entries.date})`,
      totalMinutes: sql<number>`total(${entries.submittedMinutes})`,
      owner: { userId: submissionOwners.userId, email: submissionOwners.email },
    })
    .from(entries)
    .leftJoin(submissionOwners, eq(submissionOwners.submissionId, entries.submissionId))
    .where(and(condition, isNotNull(unindexedSubmissionId)))
    .groupBy(unindexedSubmissionId)
    .all();
}

/** Lists the locks on entries in `range`, or on all entries when it is null. */
export function listLocks(db: Database, range: DateRange | null): SubmissionLock[] {
  return listLocksWhere(db, range ? between(entries.date, range.start, range.end) : undefined);
}

export function listUndecidedLocks(db: Database): SubmissionLock[] {
  return listLocksWhere(db, eq(entries.status, 'submitted'));
}

export function findLock(db: Database, submissionId: string): SubmissionLock | null {
  return listLocksWhere(db, eq(entries.submissionId, submissionId))[0] ?? null;
}

export function upsertOwner(
  db: Database,
  submissionId: string,
  { userId, email }: SubmissionOwner,
): void {
  db.insert(submissionOwners)
    .values({ submissionId, userId, email })
    .onConflictDoUpdate({ target: submissionOwners.submissionId, set: { userId, email } })
    .run();
}

export function deleteAllOwners(db: Database): void {
  db.delete(submissionOwners).run();
}

export function lockEntries(db: Database, submissionId: string, counted: CountedEntry[]): void {
  for (const { id, minutes } of counted) {
    db.update(entries)
      .set({ status: 'submitted', submissionId, submittedMinutes: minutes })
      .where(eq(entries.id, id))
      .run();
  }
}

export function approveEntries(db: Database, submissionId: string): void {
  db.update(entries)
    .set({ status: 'approved' })
    .where(eq(entries.submissionId, submissionId))
    .run();
}

export function unlockEntries(db: Database, submissionId: string): void {
  db.update(entries)
    .set({ status: 'confirmed', submissionId: null, submittedMinutes: null })
    .where(eq(entries.submissionId, submissionId))
    .run();
  db.delete(submissionOwners).where(eq(submissionOwners.submissionId, submissionId)).run();
}
