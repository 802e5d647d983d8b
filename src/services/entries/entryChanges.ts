import { findEntry } from '@/db/entries';
import { isFinished, type TimeEntry } from '@/domain/entry';
import {
  applyEntryDraft,
  type DraftStatus,
  type EntryDraft,
  mergeDrafts,
  toEntryDraft,
} from '@/domain/entryDraft';

import { assertPro } from '../billing/entitlement';
import { commitChange } from '../commitChange';
import type { AppContext } from '../context';
import { markVisitsHandled } from '../detection/handledVisits';
import { removeEntry, writeEntry } from '../entryWrites';

export interface SaveEntryInput {
  id: string;
  /** The values that editing began with. Only the fields of `draft` that differ are written. */
  baseDraft: EntryDraft;
  draft: EntryDraft;
  /** Ignored for a running entry. */
  status: DraftStatus;
}

function hasNewBreak({ baseDraft, draft }: SaveEntryInput): boolean {
  return draft.breaks.some((item) => !baseDraft.breaks.some(({ id }) => id === item.id));
}

/**
 * Stores a draft as the entry `id`, creating the entry if it does not exist. Changes made elsewhere
 * since `baseDraft`, such as a clock-out from a notification, are kept.
 *
 * @throws InvalidEntryError, LockedEntryError, or ProRequiredError for a new break.
 */
export function saveEntry(context: AppContext, input: SaveEntryInput): TimeEntry {
  if (hasNewBreak(input)) assertPro(context);
  return commitChange(context, (db) => {
    const storedEntry = findEntry(db, input.id);
    const draft = storedEntry
      ? mergeDrafts(input.baseDraft, input.draft, toEntryDraft(storedEntry))
      : input.draft;
    const entry = applyEntryDraft(input.id, storedEntry, draft);
    if (storedEntry) markVisitsHandled(context, storedEntry);
    return writeEntry(context, {
      ...entry,
      status: isFinished(entry) ? input.status : 'running',
    });
  });
}

/**
 * Deletes an entry and returns it for `restoreEntry`, or null if it was already deleted.
 *
 * @throws LockedEntryError
 */
export function deleteEntry(context: AppContext, id: string): TimeEntry | null {
  return commitChange(context, (db) => {
    const entry = findEntry(db, id);
    if (entry) markVisitsHandled(context, entry);
    removeEntry(context, id);
    return entry;
  });
}

/**
 * Undoes `deleteEntry`.
 *
 * @throws InvalidEntryError when another entry has taken its time since.
 */
export function restoreEntry(context: AppContext, entry: TimeEntry): TimeEntry {
  return commitChange(context, () => writeEntry(context, entry));
}
