import { and, eq, inArray, isNotNull, isNull, lt, or, type SQL, sql } from 'drizzle-orm';

import type { LocalDate } from '@/domain/dates';

import type { Database } from './database';
import { entries } from './schema/entries';
import { sites } from './schema/sites';

/** A site's rate governs its entries. The default rate governs entries without a site rate. */
export type RateOwner = { siteId: string } | 'default';

function matchGovernedEntries(db: Database, owner: RateOwner): SQL | undefined {
  if (owner !== 'default') return eq(entries.siteId, owner.siteId);
  const sitesWithoutRate = db.select({ id: sites.id }).from(sites).where(isNull(sites.rateCents));
  return or(isNull(entries.siteId), inArray(entries.siteId, sitesWithoutRate));
}

/** Stores `rateCents` on `owner`'s entries before `beforeDate` that have no stored rate yet. */
export function storeEntryRates(
  db: Database,
  owner: RateOwner,
  beforeDate: LocalDate,
  rateCents: number,
): void {
  db.update(entries)
    .set({ rateCents })
    .where(
      and(matchGovernedEntries(db, owner), lt(entries.date, beforeDate), isNull(entries.rateCents)),
    )
    .run();
}

/** Removes the stored rates of `owner`'s entries, so that the current rate applies to them. */
export function clearEntryRates(db: Database, owner: RateOwner): void {
  db.update(entries)
    .set({ rateCents: null })
    .where(and(matchGovernedEntries(db, owner), isNotNull(entries.rateCents)))
    .run();
}

/** Replaces every rate that is stored on a site or an entry with the result of `transform`. */
export function transformStoredRates(db: Database, transform: (rateCents: number) => number): void {
  for (const table of [sites, entries]) {
    const branches = db
      .selectDistinct({ rateCents: table.rateCents })
      .from(table)
      .all()
      .flatMap(({ rateCents }) => rateCents ?? [])
      .map((rateCents) => sql`when ${rateCents} then ${transform(rateCents)}`);
    if (branches.length === 0) continue;
    // One statement, because a new value can equal another row's old value.
    db.update(table)
      .set({ rateCents: sql`case ${table.rateCents} ${sql.join(branches, sql` `)} end` })
      .where(isNotNull(table.rateCents))
      .run();
  }
}
