import { findEvent, insertEvent, setEventsHandled } from '@/db/detectionEvents';
import { findEntry } from '@/db/entries';
import type { DetectionEvent } from '@/domain/detection/detectionEvent';
import type { TimeEntry } from '@/domain/entry';
import type { SavedOutcome, UndoToken } from '@/domain/shiftOutcome';
import { AppError } from '@/locales/errorMessage';
import type { Localization } from '@/locales/localization';

import { commitChange } from '../commitChange';
import type { AppContext } from '../context';
import { removeEntry, validateEntry, writeEntry } from '../entryWrites';

export class UndoConflictError extends AppError {
  constructor(entryId: string) {
    super(`Cannot undo: entry ${entryId} or a neighboring entry changed after the action`);
  }

  getUserMessage({ t }: Localization): string {
    return t('shifts.errors.undoConflict');
  }
}

/** One clock action, as data. */
export interface ShiftChange {
  removedEntries?: TimeEntry[];
  /** Written in order, after the removals. */
  entries?: TimeEntry[];
  events?: DetectionEvent[];
  handledEventIds?: string[];
}

/** Applies `change` in one transaction, and returns `message` with the token that reverses it. */
export function commitShiftChange(
  context: AppContext,
  { removedEntries = [], entries = [], events = [], handledEventIds = [] }: ShiftChange,
  message: string,
): SavedOutcome {
  return commitChange(context, (db) => {
    const listStoredEntries = (): TimeEntry[] =>
      entries.flatMap((entry) => findEntry(db, entry.id) ?? []);
    const previousEntries = [...removedEntries, ...listStoredEntries()];
    const newlyHandledIds = handledEventIds.filter((id) => !findEvent(db, id)?.handled);

    for (const entry of removedEntries) removeEntry(context, entry.id);
    for (const entry of entries) writeEntry(context, entry);
    for (const event of events) insertEvent(db, event);
    setEventsHandled(db, newlyHandledIds, true);

    const undo = {
      previousEntries,
      writtenEntries: listStoredEntries(),
      handledEventIds: newlyHandledIds,
    };
    return { status: 'saved', message, undo };
  });
}

/** Ignores `updatedAt`, so that undoing a later action makes the one before it undoable again. */
function hasSameContent(first: TimeEntry | null, second: TimeEntry): boolean {
  return JSON.stringify({ ...first, updatedAt: 0 }) === JSON.stringify({ ...second, updatedAt: 0 });
}

/**
 * Reverses a clock action or a dismissal, which brings back the prompt that it answered.
 *
 * @throws UndoConflictError when that would lose a later change or break a rule.
 */
export function undoShiftChange(context: AppContext, token: UndoToken): void {
  commitChange(context, (db) => {
    for (const entry of token.writtenEntries) {
      if (!hasSameContent(findEntry(db, entry.id), entry)) throw new UndoConflictError(entry.id);
      removeEntry(context, entry.id);
    }
    for (const entry of token.previousEntries) {
      if (findEntry(db, entry.id) || validateEntry(context, entry)) {
        throw new UndoConflictError(entry.id);
      }
      writeEntry(context, entry);
    }
    setEventsHandled(db, token.handledEventIds, false);
  });
}
