import { setEventsHandled } from '@/db/detectionEvents';
import { isRecordedBy, toRecordedInterval } from '@/domain/detection/recordedTime';
import { listEnterIds } from '@/domain/detection/visits';
import type { TimeEntry } from '@/domain/entry';
import { isOpen } from '@/domain/interval';

import type { AppContext } from '../context';
import { loadTimeline } from './prompts';

/** Lists the enter events of the visits that `storedEntry` handles. */
export function listVisitEventIds(context: AppContext, storedEntry: TimeEntry): string[] {
  const { visits, provisionalVisits, shift } = loadTimeline(context, storedEntry.start);
  const recorded = toRecordedInterval(storedEntry, shift?.coverageEnd ?? Infinity);
  return [...visits, ...provisionalVisits]
    .filter((visit) => isRecordedBy(visit, recorded))
    .flatMap(listEnterIds);
}

/**
 * Lists the enter events that a manual clock-in at `siteId` dismisses: those of all open visits,
 * when the user chose none of their sites.
 */
export function listDeclinedEventIds(context: AppContext, siteId: string | null): string[] {
  const openVisits = loadTimeline(context).visits.filter(isOpen);
  return openVisits.some(({ site }) => site.id === siteId) ? [] : openVisits.flatMap(listEnterIds);
}

/**
 * Keeps the visits of `storedEntry` from raising prompts once it no longer overlaps them. Call it
 * inside `commitChange`, before the entry is edited or deleted.
 */
export function markVisitsHandled(context: AppContext, storedEntry: TimeEntry): void {
  setEventsHandled(context.db, listVisitEventIds(context, storedEntry), true);
}
