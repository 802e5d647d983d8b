import type { Timestamp } from '../dates';
import { PRESENCE_TTL_MS } from './constants';
import type { DetectionEvent } from './detectionEvent';

/** What the app last knew about the phone and one site. */
export interface Presence {
  siteId: string;
  /** When the current visit began, by either signal. Null when outside. */
  enteredAt: Timestamp | null;
  /** Whether the last geofence event was an enter. */
  isInRegion: boolean;
  /** Null once the phone was seen on none of the site's networks. */
  wifiJoinedAt: Timestamp | null;
}

export type Reading = 'insideRegion' | 'outsideRegion' | 'onWifi' | 'offWifi';

export interface PresenceTransition {
  presence: Presence;
  /** Null when the reading is a replay, or otherwise neither an arrival nor a departure. */
  event: Pick<DetectionEvent, 'kind' | 'signal'> | null;
}

export function createOutsidePresence(siteId: string): Presence {
  return { siteId, enteredAt: null, isInRegion: false, wifiJoinedAt: null };
}

export function isSamePresence(first: Presence, second: Presence): boolean {
  return (
    first.enteredAt === second.enteredAt &&
    first.isInRegion === second.isInRegion &&
    first.wifiJoinedAt === second.wifiJoinedAt
  );
}

function isFresh(since: Timestamp | null, now: Timestamp): boolean {
  // The absolute value also expires a time from the future, after the clock was set back.
  return since !== null && Math.abs(now - since) < PRESENCE_TTL_MS;
}

export function isInside(presence: Presence, now: Timestamp): boolean {
  return isFresh(presence.enteredAt, now);
}

function enterSite(
  presence: Presence,
  signal: DetectionEvent['signal'],
  at: Timestamp,
): PresenceTransition {
  // A replay does not renew `enteredAt`, or replays could keep a lost exit hidden overnight.
  if (isInside(presence, at)) return { presence, event: null };
  return { presence: { ...presence, enteredAt: at }, event: { kind: 'enter', signal } };
}

function exitRegion(presence: Presence, at: Timestamp): PresenceTransition {
  // A visit that only Wi-Fi detected ends once both signals report that the phone is outside.
  const hasLostWifi = presence.enteredAt !== null && presence.wifiJoinedAt === null;
  if (!presence.isInRegion && !hasLostWifi) return { presence, event: null };
  return {
    // A network that is still in range was joined during the visit, so it must not undo the exit.
    presence: { ...presence, enteredAt: null, isInRegion: false, wifiJoinedAt: at },
    event: { kind: 'exit', signal: 'geofence' },
  };
}

/** Applies one reading. Only a change of presence produces an event, which filters out replays. */
export function applyReading(
  presence: Presence,
  reading: Reading,
  at: Timestamp,
): PresenceTransition {
  switch (reading) {
    case 'insideRegion':
      return enterSite({ ...presence, isInRegion: true }, 'geofence', at);
    case 'outsideRegion':
      return exitRegion(presence, at);
    case 'onWifi':
      if (isFresh(presence.wifiJoinedAt, at)) return { presence, event: null };
      return enterSite({ ...presence, wifiJoinedAt: at }, 'wifi', at);
    case 'offWifi':
      return { presence: { ...presence, wifiJoinedAt: null }, event: null };
  }
}
