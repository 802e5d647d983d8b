import { deleteEntryRow, findEntry, listEntriesBetween, upsertEntry } from '@/db/entries';
import { findSite } from '@/db/sites';
import { isLocked, type TimeEntry } from '@/domain/entry';
import { type EntryViolation, findEntryViolation } from '@/domain/entryValidation';
import type { Site } from '@/domain/site';
import { describeEntry } from '@/locales/entryText';
import { AppError } from '@/locales/errorMessage';
import type { Localization } from '@/locales/localization';

import type { AppContext } from './context';

export class InvalidEntryError extends AppError {
  constructor(
    readonly violation: EntryViolation,
    readonly conflictingSite: Site | null,
  ) {
    super(`Entry violates rule ${violation.code}`);
  }

  getUserMessage(localization: Localization): string {
    const rule = localization.t(`entries.violations.${this.violation.code}`);
    if (this.violation.code !== 'overlap') return rule;
    const conflict = { ...this.violation.conflictingEntry, site: this.conflictingSite };
    return `${rule}: ${describeEntry(conflict, localization)}`;
  }
}

export class LockedEntryError extends AppError {
  constructor(entry: TimeEntry) {
    super(`Entry ${entry.id} is locked by status ${entry.status}`);
  }

  getUserMessage({ t }: Localization): string {
    return t('entries.locked');
  }
}

function assertUnlocked({ db }: AppContext, entryId: string): void {
  const storedEntry = findEntry(db, entryId);
  if (storedEntry && isLocked(storedEntry)) throw new LockedEntryError(storedEntry);
}

/** Returns the first rule that storing `entry` would break, given the stored entries. */
export function validateEntry({ db, clock }: AppContext, entry: TimeEntry): EntryViolation | null {
  return findEntryViolation(entry, listEntriesBetween(db, entry.start, entry.end), clock.now());
}

/**
 * Validates and stores `entry`. Call it inside `commitChange`.
 *
 * @throws LockedEntryError or InvalidEntryError
 */
export function writeEntry<Entry extends TimeEntry>(context: AppContext, entry: Entry): Entry {
  assertUnlocked(context, entry.id);
  const violation = validateEntry(context, entry);
  if (violation) {
    const siteId = violation.code === 'overlap' ? violation.conflictingEntry.siteId : null;
    throw new InvalidEntryError(violation, findSite(context.db, siteId));
  }
  const updatedEntry = { ...entry, updatedAt: context.clock.now() };
  upsertEntry(context.db, updatedEntry);
  return updatedEntry;
}

/**
 * Deletes an entry and its breaks. Call it inside `commitChange`.
 *
 * @throws LockedEntryError
 */
export function removeEntry(context: AppContext, entryId: string): void {
  assertUnlocked(context, entryId);
  deleteEntryRow(context.db, entryId);
}
