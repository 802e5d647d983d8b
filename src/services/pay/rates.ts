import { findSite, listAllSites, upsertSite } from '@/db/sites';
import {
  applyRateChange,
  getDefaultRateHistory,
  type RateChange,
  type RateHistory,
  rescaleRateHistory,
} from '@/domain/rates';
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
  const { db, clock, settings } = context;
  const site = findSite(db, siteId);
  if (!site) throw new RangeError(`No site has siteId ${siteId}`);
  const rateCents = rateCentsSchema.nullable().parse(change.rateCents);
  if (rateCents === site.rateCents && change.scope === 'fromToday') return;
  assertPro(context);
  const history = applyRateChange(site, change, getToday(clock), settings.get().defaultRateCents);
  upsertSite(db, { ...site, ...history });
}

export function changeSiteRate(
  context: AppContext,
  { siteId, ...change }: RateChange & { siteId: string },
): void {
  commitChange(context, () => writeSiteRate(context, siteId, change));
}

function toRateSettings({ rateCents, pastRates }: RateHistory): Partial<Settings> {
  return { defaultRateCents: rateCents, pastDefaultRates: pastRates };
}

/** @throws ProRequiredError or StorageWriteError */
export async function changeDefaultRate(context: AppContext, change: RateChange): Promise<void> {
  assertPro(context);
  const previousHistory = getDefaultRateHistory(context.settings.get());
  const history = applyRateChange(previousHistory, change, getToday(context.clock));
  await updateSettings(context, toRateSettings(history));
}

/**
 * Changes the currency and keeps the face value of every rate.
 *
 * @throws ProRequiredError or StorageWriteError
 */
export async function changeCurrency(context: AppContext, currency: string): Promise<void> {
  assertPro(context);
  const previousSettings = context.settings.get();
  const rescaleRates = (history: RateHistory): RateHistory =>
    rescaleRateHistory(history, previousSettings.currency, currency);
  const defaultRates = rescaleRates(getDefaultRateHistory(previousSettings));
  await updateSettings(context, { currency, ...toRateSettings(defaultRates) });
  try {
    commitChange(context, (db) => {
      for (const site of listAllSites(db)) upsertSite(db, { ...site, ...rescaleRates(site) });
    });
  } catch (error) {
    // Settings are outside the database, so the transaction does not roll them back.
    await updateSettings(context, previousSettings);
    throw error;
  }
}
