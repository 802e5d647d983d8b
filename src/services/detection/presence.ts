import type { Database } from '@/db/database';
import { insertEvent, listLatestDeviceEvents } from '@/db/detectionEvents';
import { getPresence, listPresences, savePresence } from '@/db/sitePresence';
import { attachSites, findSite } from '@/db/sites';
import type { Timestamp } from '@/domain/dates';
import { REPLAY_WINDOW_MS } from '@/domain/detection/constants';
import { isDetectable, type RecentEvent } from '@/domain/detection/detectionEvent';
import {
  applyReading,
  createOutsidePresence,
  isInside,
  isSamePresence,
  type Reading,
} from '@/domain/detection/presence';
import { areDistant } from '@/domain/detection/regions';
import type { Site } from '@/domain/site';

import { commitChange } from '../commitChange';
import type { AppContext } from '../context';

const RECENT_EVENT_COUNT = 10;

export interface ReadingTime {
  at: Timestamp;
  isTimeKnown: boolean;
}

/** Resuming replays every region, which reveals changes that happened at an unknown time. */
export function getReadingTime({ deviceSync }: AppContext, receivedAt: Timestamp): ReadingTime {
  const { resumedAt } = deviceSync;
  const isReplay = resumedAt !== null && Math.abs(receivedAt - resumedAt) <= REPLAY_WINDOW_MS;
  return { at: receivedAt, isTimeKnown: !isReplay };
}

/** The phone cannot be at two distant sites, so its next enter event there is a real arrival. */
function expireDistantPresences(db: Database, enteredSite: Site): void {
  for (const presence of listPresences(db)) {
    const site = findSite(db, presence.siteId);
    if (site && areDistant(site, enteredSite)) savePresence(db, { ...presence, enteredAt: null });
  }
}

/** Stores one reading of a site. A replay costs one read of a tiny table and writes nothing. */
export function recordReading(
  context: AppContext,
  siteId: string,
  reading: Reading,
  time: ReadingTime,
): void {
  const storedPresence = getPresence(context.db, siteId);
  const { presence, event } = applyReading(storedPresence, reading, time.at);
  if (isSamePresence(presence, storedPresence)) return;
  const site = findSite(context.db, siteId);
  if (!site || !isDetectable(site)) return;

  if (!event) {
    // Nothing visible depends on this write, so it does not emit a change.
    savePresence(context.db, presence);
    return;
  }
  commitChange(context, (db) => {
    if (event.kind === 'enter') expireDistantPresences(context.db, site);
    savePresence(db, presence);
    insertEvent(db, { ...event, ...time, id: context.createId(), siteId, handled: false });
  });
}

/**
 * Forgets whether the phone is at a site whose detection, pin or radius changed. Call it inside
 * `commitChange`. If the new region reports the phone inside, the visit continues unbroken.
 */
export function resetPresence({ db, clock, createId }: AppContext, siteId: string): void {
  if (getPresence(db, siteId).enteredAt !== null) {
    insertEvent(db, {
      id: createId(),
      siteId,
      kind: 'exit',
      signal: 'reset',
      at: clock.now(),
      isTimeKnown: false,
      handled: true,
    });
  }
  savePresence(db, createOutsidePresence(siteId));
}

export function listInsideSiteIds({ db, clock }: AppContext): string[] {
  const presences = listPresences(db).filter((presence) => isInside(presence, clock.now()));
  if (presences.length === 0) return [];
  return attachSites(db, presences)
    .filter(({ site }) => site !== null && isDetectable(site))
    .map(({ siteId }) => siteId);
}

/** Lists the latest arrivals and departures, newest first. */
export function listRecentEvents({ db }: AppContext): RecentEvent[] {
  return listLatestDeviceEvents(db, RECENT_EVENT_COUNT);
}
