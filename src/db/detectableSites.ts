import { and, count, eq, isNull, max, ne, sum } from 'drizzle-orm';

import type { Region } from '@/domain/detection/regions';
import type { Site } from '@/domain/site';

import type { Database } from './database';
import { definePreparedQuery } from './preparedQuery';
import { sites } from './schema/sites';

const isDetectable = and(eq(sites.detectEnabled, true), isNull(sites.deletedAt));

const getRegionsQuery = definePreparedQuery((db) =>
  db
    .select({ id: sites.id, lat: sites.lat, lng: sites.lng, radiusM: sites.radiusM })
    .from(sites)
    .where(isDetectable)
    .prepare(),
);

const getChecksumQuery = definePreparedQuery((db) =>
  db
    .select({
      siteCount: count(),
      maxId: max(sites.id),
      latSum: sum(sites.lat),
      lngSum: sum(sites.lng),
      radiusSum: sum(sites.radiusM),
    })
    .from(sites)
    .where(isDetectable)
    .prepare(),
);

/** Returns a value that changes with `listSiteRegions`, without reading a row per site. */
export function getSiteRegionsChecksum(db: Database): string {
  return JSON.stringify(getChecksumQuery(db).get());
}

export function listSiteRegions(db: Database): Region[] {
  return getRegionsQuery(db).all();
}

export function listSitesWithNetworks(db: Database): Site[] {
  return db
    .select()
    .from(sites)
    .where(and(isDetectable, ne(sites.wifiSsids, [])))
    .all();
}
