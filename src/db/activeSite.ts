import { isNull } from 'drizzle-orm';

import type { Site } from '@/domain/site';

import type { Database } from './database';
import { sites } from './schema/sites';
import { findSite } from './sites';

/** Finds a site by `id`, unless it is deleted. */
export function findActiveSite(db: Database, id: string | null): Site | null {
  const site = findSite(db, id);
  return site?.deletedAt === null ? site : null;
}

export function hasActiveSite(db: Database): boolean {
  const query = db.select({ id: sites.id }).from(sites).where(isNull(sites.deletedAt));
  return query.limit(1).get() !== undefined;
}
