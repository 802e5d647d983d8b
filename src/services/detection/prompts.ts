import { listEventsBetween, listSitesWithEventsBetween } from '@/db/detectionEvents';
import { findRunningEntry, listFinishedEntriesBetween } from '@/db/entries';
import type { Timestamp } from '@/domain/dates';
import { PRESENCE_TTL_MS } from '@/domain/detection/constants';
import { derivePrompts } from '@/domain/detection/derivePrompts';
import type { Prompt } from '@/domain/detection/prompt';
import { buildTimeline, type DetectionInput, type Timeline } from '@/domain/detection/timeline';
import { MAX_ENTRY_MS } from '@/domain/entryValidation';

import type { AppContext } from '../context';

/** Reaches the start of any recordable visit whose prompt has not expired. */
const LOOKBACK_MS = MAX_ENTRY_MS + PRESENCE_TTL_MS;

/**
 * Loads what the prompts from `since` on depend on. With the default, that is under two days of
 * rows from indexed ranges, however much history is stored.
 */
export function loadDetectionInput({ db, clock }: AppContext, since?: Timestamp): DetectionInput {
  const now = clock.now();
  const runningEntry = findRunningEntry(db);
  const from = Math.min(now, since ?? now, runningEntry?.start ?? now) - LOOKBACK_MS;
  const events = listEventsBetween(db, from, now);
  const entries = events[0] ? listFinishedEntriesBetween(db, events[0].at, null) : [];
  if (runningEntry) entries.push(runningEntry);
  return { events, entries, sites: listSitesWithEventsBetween(db, from, now), now };
}

export function loadTimeline(context: AppContext, since?: Timestamp): Timeline {
  return buildTimeline(loadDetectionInput(context, since));
}

export function listPrompts(context: AppContext): Prompt[] {
  return derivePrompts(loadDetectionInput(context));
}
