import type { Database } from '@/db/database';
import { clearEntryRates, storeEntryRates, transformStoredRates } from '@/db/rates';
import { findSite, upsertSite } from '@/db/sites';
import { type RateChange, rescaleRate } from '@/domain/rates';
import { rateCentsSchema, type Settings } from '@/domain/settings';

import { assertPro } from '../billing/entitlement';
import { commitChange } from '../commitChange';
import type { AppContext } from '../context';
import { updateSettings } from '../settings';
import { getToday } from '../time';

export function getSiteRate(context: AppContext, siteId: string | null): number | null {
  return findSite(context.db, siteId)?.rateCents ?? null;
}

/**
 * Sets the rate of the stored site `siteId`. Call it inside `commitChange`, while the site's row
 * still has its previous rate. A `change` that has no effect does not need Pro.
 *
 * @throws ProRequiredError
 */
export function writeSiteRate(context: AppContext, siteId: string, change: RateChange): void {
  const { db } = context;
  const site = findSite(db, siteId);
  if (!site) throw new RangeError(`No site has siteId ${siteId}`);
  const rateCents = rateCentsSchema.nullable().parse(change.rateCents);
  if (rateCents === site.rateCents && change.scope === 'fromToday') return;
  assertPro(context);

  // Until a site has its own rate, its entries are paid at the default rate.
  const previousRateCents = site.rateCents ?? context.settings.get().defaultRateCents;
  if (change.scope === 'allEntries') {
    clearEntryRates(db, { siteId });
  } else if (previousRateCents !== null) {
    storeEntryRates(db, { siteId }, getToday(context.clock), previousRateCents);
  }
  upsertSite(db, { ...site, rateCents });
}

export function changeSiteRate(
  context: AppContext,
  { siteId, ...change }: RateChange & { siteId: string },
): void {
  commitChange(context, () => writeSiteRate(context, siteId, change));
}

/** Settings are outside the database, so a failed `write` is compensated by restoring them. */
async function updateSettingsThenCommit(
  context: AppContext,
  changes: Partial<Settings>,
  write: (db: Database) => void,
): Promise<void> {
  const previousSettings = context.settings.get();
  await updateSettings(context, changes);
  try {
    commitChange(context, write);
  } catch (error) {
    await updateSettings(context, previousSettings);
    throw error;
  }
}

/** @throws ProRequiredError or StorageWriteError */
export async function changeDefaultRate(context: AppContext, change: RateChange): Promise<void> {
  assertPro(context);
  const changes = { defaultRateCents: change.rateCents };
  if (change.scope === 'allEntries') {
    return updateSettingsThenCommit(context, changes, (db) => clearEntryRates(db, 'default'));
  }
  // Storing the previous rate changes no earnings, so it is safe if the second write fails.
  const previousRateCents = context.settings.get().defaultRateCents;
  if (previousRateCents !== null && previousRateCents !== change.rateCents) {
    const today = getToday(context.clock);
    commitChange(context, (db) => storeEntryRates(db, 'default', today, previousRateCents));
  }
  return updateSettings(context, changes);
}

/**
 * Changes the currency and keeps the face value of every rate.
 *
 * @throws ProRequiredError or StorageWriteError
 */
export async function changeCurrency(context: AppContext, currency: string): Promise<void> {
  assertPro(context);
  const { currency: previousCurrency, defaultRateCents } = context.settings.get();
  const rescale = (rateCents: number): number => rescaleRate(rateCents, previousCurrency, currency);
  await updateSettingsThenCommit(
    context,
    { currency, defaultRateCents: defaultRateCents === null ? null : rescale(defaultRateCents) },
    (db) => transformStoredRates(db, rescale),
  );
}
