import { and, desc, eq, inArray, isNull, type SQL, sql } from 'drizzle-orm';

import type { Site, WithSite } from '@/domain/site';

import type { Database } from './database';
import { entries } from './schema/entries';
import { sites } from './schema/sites';

/** Finds a site by `id`, even a deleted one. */
export function findSite(db: Database, id: string | null): Site | null {
  if (id === null) return null;
  return db.select().from(sites).where(eq(sites.id, id)).get() ?? null;
}

/** Finds a site by `id`, unless it is deleted. */
export function findActiveSite(db: Database, id: string | null): Site | null {
  const site = findSite(db, id);
  return site?.deletedAt === null ? site : null;
}

/** Lists the sites that are not deleted, by name. */
export function listActiveSites(db: Database): Site[] {
  return db
    .select()
    .from(sites)
    .where(isNull(sites.deletedAt))
    .orderBy(sql`${sites.name} collate nocase`)
    .all();
}

/** Lists every site, deleted or not, newest first. */
export function listAllSites(db: Database): Site[] {
  return db.select().from(sites).orderBy(desc(sites.createdAt)).all();
}

/** Whether any site is not deleted and meets `condition`. */
export function hasActiveSite(db: Database, condition?: SQL): boolean {
  const query = db
    .select({ id: sites.id })
    .from(sites)
    .where(and(isNull(sites.deletedAt), condition));
  return query.limit(1).all().length > 0;
}

export function hasDetectingSite(db: Database): boolean {
  return hasActiveSite(db, eq(sites.detectEnabled, true));
}

/** Lists the distinct site ids of the latest `entryCount` entries, most recent first. */
export function listRecentSiteIds(db: Database, entryCount: number): string[] {
  const rows = db
    .select({ siteId: entries.siteId })
    .from(entries)
    .orderBy(desc(entries.start))
    .limit(entryCount)
    .all();
  return [...new Set(rows.flatMap((row) => row.siteId ?? []))];
}

/** Adds each item's site, deleted or not, reading only the sites that `items` refer to. */
export function attachSites<Item extends { siteId: string | null }>(
  db: Database,
  items: Item[],
): WithSite<Item>[] {
  const siteIds = [...new Set(items.flatMap((item) => item.siteId ?? []))];
  const rows = db.select().from(sites).where(inArray(sites.id, siteIds)).all();
  const sitesById = new Map<string | null, Site>(rows.map((site) => [site.id, site]));
  return items.map((item) => ({ ...item, site: sitesById.get(item.siteId) ?? null }));
}

export function upsertSite(db: Database, site: Site): void {
  const { id, ...fields } = site;
  db.insert(sites).values(site).onConflictDoUpdate({ target: sites.id, set: fields }).run();
}
