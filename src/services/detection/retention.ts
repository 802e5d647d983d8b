import { deleteEventsBefore, listEventsBetween } from '@/db/detectionEvents';
import { findRunningEntry } from '@/db/entries';
import { EVENT_RETENTION_MS, PRESENCE_TTL_MS } from '@/domain/detection/constants';

import type { AppContext } from '../context';

/** Deletes the events that are past retention, except those that can end the running entry. */
export function deleteExpiredEvents({ db, clock }: AppContext): void {
  const retentionStart = clock.now() - EVENT_RETENTION_MS;
  if (listEventsBetween(db, 0, retentionStart).length === 0) return;
  const shiftStart = findRunningEntry(db)?.start ?? Infinity;
  deleteEventsBefore(db, Math.min(retentionStart, shiftStart - PRESENCE_TTL_MS));
}
