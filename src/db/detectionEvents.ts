import { and, between, desc, eq, inArray, isNull, lt, sql } from 'drizzle-orm';

import type { Timestamp } from '@/domain/dates';
import {
  type DetectionEvent,
  DEVICE_SIGNALS,
  type RecentEvent,
} from '@/domain/detection/detectionEvent';
import type { Site } from '@/domain/site';

import type { Database } from './database';
import { definePreparedQuery } from './preparedQuery';
import { detectionEvents } from './schema/detection';
import { sites } from './schema/sites';

// Events of the same millisecond keep the order in which they were received.
const insertionOrder = sql`${detectionEvents}.rowid`;

const isInTimeRange = between(detectionEvents.at, sql.placeholder('from'), sql.placeholder('to'));

const getEventQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(detectionEvents)
    .where(eq(detectionEvents.id, sql.placeholder('id')))
    .prepare(),
);

const getEventRangeQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(detectionEvents)
    .where(isInTimeRange)
    .orderBy(detectionEvents.at, insertionOrder)
    .prepare(),
);

const getEventSitesQuery = definePreparedQuery((db) => {
  const siteIds = db
    .select({ id: detectionEvents.siteId })
    .from(detectionEvents)
    .where(isInTimeRange);
  return db.select().from(sites).where(inArray(sites.id, siteIds)).prepare();
});

export function findEvent(db: Database, id: string | null): DetectionEvent | null {
  return getEventQuery(db).get({ id }) ?? null;
}

/** Lists the events from `from` to `to`, both inclusive, in time order. */
export function listEventsBetween(db: Database, from: Timestamp, to: Timestamp): DetectionEvent[] {
  return getEventRangeQuery(db).all({ from, to });
}

export function listSitesWithEventsBetween(db: Database, from: Timestamp, to: Timestamp): Site[] {
  return getEventSitesQuery(db).all({ from, to });
}

/** Lists the latest events that the phone reported for sites that still exist, newest first. */
export function listLatestDeviceEvents(db: Database, limit: number): RecentEvent[] {
  return db
    .select({ event: detectionEvents, site: sites })
    .from(detectionEvents)
    .innerJoin(sites, eq(sites.id, detectionEvents.siteId))
    .where(and(inArray(detectionEvents.signal, DEVICE_SIGNALS), isNull(sites.deletedAt)))
    .orderBy(desc(detectionEvents.at), desc(insertionOrder))
    .limit(limit)
    .all()
    .map(({ event, site }) => ({ ...event, site }) as RecentEvent);
}

export function insertEvent(db: Database, event: DetectionEvent): void {
  db.insert(detectionEvents).values(event).run();
}

export function setEventsHandled(db: Database, ids: string[], handled: boolean): void {
  if (ids.length === 0) return;
  db.update(detectionEvents).set({ handled }).where(inArray(detectionEvents.id, ids)).run();
}

export function deleteEventsBefore(db: Database, cutoff: Timestamp): void {
  db.delete(detectionEvents).where(lt(detectionEvents.at, cutoff)).run();
}
