import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { LOCAL_QUERY_KEY } from '@/contexts/QueryProvider';
import { type LocalDate, MINUTE_MS } from '@/domain/dates';
import type { TimeEntry } from '@/domain/entry';
import { type EntryDraft, toEntryDraft } from '@/domain/entryDraft';
import type { EntryDay, EntryFilter } from '@/domain/entryList';
import type { TimeContext } from '@/domain/entryTimeEdits';
import type { WithSite } from '@/domain/site';
import {
  deleteEntry,
  restoreEntry,
  saveEntry,
  type SaveEntryInput,
} from '@/services/entries/entryChanges';
import {
  createEntryDraft,
  type DraftPreview,
  getEntry,
  type NewEntryDefaults,
  previewEntryDraft,
} from '@/services/entries/entryDrafts';
import { type EntrySummary, getEntryPage, getEntrySummary } from '@/services/entries/entryPages';

import { useAppContext } from './appContext';
import { type ServiceMutation, useLocalQuery, useServiceMutation } from './localData';
import { useClock, useNow, useToday } from './time';

export type { DraftProblem } from '@/services/entries/entryDrafts';

/** Returns the days of the pages that have been read so far, latest first. */
export function useEntryDays(filter: EntryFilter): { days: EntryDay[]; loadNextPage: () => void } {
  const context = useAppContext();
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [LOCAL_QUERY_KEY, 'entryPages', filter],
    queryFn: ({ pageParam }) => getEntryPage(context, filter, pageParam),
    initialPageParam: null as LocalDate | null,
    getNextPageParam: (page) => page.nextCursor,
    initialData: () => ({ pages: [getEntryPage(context, filter)], pageParams: [null] }),
  });
  const days = useMemo(() => data.pages.flatMap((page) => page.days), [data]);

  function loadNextPage(): void {
    // Cancelling a refetch in progress would leave the earlier pages outdated.
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  return { days, loadNextPage };
}

export function useEntrySummary(filter: EntryFilter): EntrySummary {
  const today = useToday();
  return useLocalQuery(['entrySummary', filter, today], (context) =>
    getEntrySummary(context, filter),
  );
}

export function useEntry(id: string | undefined): WithSite<TimeEntry> | null {
  return useLocalQuery(['entry', id], (context) => (id ? getEntry(context, id) : null));
}

export interface InitialEntryDraft {
  id: string;
  draft: EntryDraft;
  isNew: boolean;
}

/** Returns the editor's values at mount, or null if `entryId` did not exist then. */
export function useInitialEntryDraft({
  entryId,
  ...defaults
}: NewEntryDefaults & { entryId?: string }): InitialEntryDraft | null {
  const context = useAppContext();
  const [initialDraft] = useState(() => {
    if (!entryId) {
      return { id: context.createId(), draft: createEntryDraft(context, defaults), isNew: true };
    }
    const entry = getEntry(context, entryId);
    return entry && { id: entry.id, draft: toEntryDraft(entry), isNew: false };
  });
  return initialDraft;
}

export function useTimeContext(): TimeContext {
  return { now: useNow(MINUTE_MS), getOffset: useClock().getUtcOffsetMinutes };
}

export function useCreateId(): () => string {
  return useAppContext().createId;
}

export function useDraftPreview(id: string, draft: EntryDraft): DraftPreview {
  const now = useNow(MINUTE_MS);
  // The note is left out so that typing runs no query.
  const draftWithoutNote = { ...draft, note: '' };
  return useLocalQuery(['draftPreview', id, draftWithoutNote, now], (context) =>
    previewEntryDraft(context, id, draftWithoutNote),
  );
}

export function useSaveEntry(): ServiceMutation<SaveEntryInput, TimeEntry> {
  return useServiceMutation(saveEntry);
}

export function useDeleteEntry(): ServiceMutation<string, TimeEntry | null> {
  return useServiceMutation(deleteEntry);
}

export function useRestoreEntry(): ServiceMutation<TimeEntry, TimeEntry> {
  return useServiceMutation(restoreEntry, { showsErrorInline: true });
}
