import { MINUTE_MS, toLocalDate } from '../dates';
import { getStartTime, isLocked, type TimeEntry } from '../entry';
import { findEntryViolation } from '../entryValidation';
import type { UserRecords } from './backupSchema';

/** The location of a value in the file, such as `['entries', 12, 'siteId']`. */
export type FieldPath = PropertyKey[];

function findDuplicateId(listName: string, records: { id: string }[]): FieldPath | null {
  const ids = new Set<string>();
  for (const [index, { id }] of records.entries()) {
    if (ids.has(id)) return [listName, index, 'id'];
    ids.add(id);
  }
  return null;
}

function findUnknownSiteId(
  listName: string,
  records: { siteId: string | null }[],
  siteIds: Set<string>,
): FieldPath | null {
  const index = records.findIndex(({ siteId }) => siteId !== null && !siteIds.has(siteId));
  return index === -1 ? null : [listName, index, 'siteId'];
}

function hasWholeMinuteTimes(entry: TimeEntry): boolean {
  return [entry, ...entry.breaks].every(
    ({ start, end }) => start % MINUTE_MS === 0 && end !== null && end % MINUTE_MS === 0,
  );
}

/** Returns the name of the field or rule that makes `entry` inconsistent. */
function findViolatedRule(entry: TimeEntry, previousEntry: TimeEntry | undefined): string | null {
  const isRunning = entry.status === 'running';
  if (isRunning !== (entry.end === null)) return 'end';
  if (isRunning !== (entry.endTzOffsetMin === null)) return 'endTzOffsetMin';
  if (isLocked(entry) !== (entry.submissionId !== null)) return 'submissionId';
  if (isLocked(entry) !== (entry.submittedMinutes !== null)) return 'submittedMinutes';
  if (entry.date !== toLocalDate(getStartTime(entry))) return 'date';
  if (!isRunning && !hasWholeMinuteTimes(entry)) return 'fractionalMinute';
  // No `now`: the backup may come from a phone whose clock was ahead of this one's.
  return findEntryViolation(entry, previousEntry ? [previousEntry] : [], Infinity)?.code ?? null;
}

function findInconsistentEntry(entries: TimeEntry[]): FieldPath | null {
  const sortedEntries = [...entries].sort((a, b) => a.start - b.start);
  for (const [index, entry] of sortedEntries.entries()) {
    const rule = findViolatedRule(entry, sortedEntries[index - 1]);
    if (rule) return ['entries', entries.indexOf(entry), rule];
  }
  return null;
}

/** Checks the rules that span several fields or records. Returns the first violation's path. */
export function findInconsistency(records: UserRecords): FieldPath | null {
  const { sites, entries, plannedShifts, invoices } = records;
  const siteIds = new Set(sites.map((site) => site.id));
  const breaks = entries.flatMap((entry) => entry.breaks);
  return (
    findDuplicateId('sites', sites) ??
    findDuplicateId('entries', entries) ??
    findDuplicateId('breaks', breaks) ??
    findDuplicateId('plannedShifts', plannedShifts) ??
    findDuplicateId('invoices', invoices) ??
    findUnknownSiteId('plannedShifts', plannedShifts, siteIds) ??
    findUnknownSiteId('entries', entries, siteIds) ??
    findInconsistentEntry(entries)
  );
}
