import { z } from 'zod';

import { DAY_MS, type Timestamp } from './dates';

export const BILLING_PERIODS = ['annual', 'monthly'] as const;
export type BillingPeriod = (typeof BILLING_PERIODS)[number];

/** How long Pro is cached when the store confirms it without a future expiry. */
export const ENTITLEMENT_LEASE_MS = 7 * DAY_MS;

export interface Trial {
  unit: 'day' | 'month';
  count: number;
}

export interface Product {
  id: string;
  period: BillingPeriod;
  /** Formatted by the store, in the currency of the user's store account. */
  displayPrice: string;
  /** Millionths of that currency's major unit. */
  priceMicros: number;
  /** Null when the product has no free trial or the user is not eligible for it. */
  trial: Trial | null;
}

export const entitlementSchema = z.object({
  pro: z.boolean(),
  productId: z.string().nullable(),
  expiresAt: z.number().nullable(),
  checkedAt: z.number(),
});

/** The cached entitlement. It grants Pro until `expiresAt`. */
export type Entitlement = z.infer<typeof entitlementSchema>;

/** The store's answer. `expiresAt` is null on Google Play, and in the past in a grace period. */
export type StoreEntitlement = Omit<Entitlement, 'checkedAt'>;

export const NO_ENTITLEMENT: StoreEntitlement = { pro: false, productId: null, expiresAt: null };

export function toCachedEntitlement(entitlement: StoreEntitlement, now: Timestamp): Entitlement {
  if (!entitlement.pro) return { ...NO_ENTITLEMENT, checkedAt: now };
  const hasFutureExpiry = entitlement.expiresAt !== null && entitlement.expiresAt > now;
  const expiresAt = hasFutureExpiry ? entitlement.expiresAt : now + ENTITLEMENT_LEASE_MS;
  return { ...entitlement, expiresAt, checkedAt: now };
}

export function isEntitlementActive({ pro, expiresAt }: Entitlement, now: Timestamp): boolean {
  return pro && expiresAt !== null && now < expiresAt;
}

/** Returns the whole percent that a year saves over 12 months, rounded down, or null for none. */
export function getAnnualSavingsPercent(products: Product[]): number | null {
  const annual = products.find((product) => product.period === 'annual');
  const monthly = products.find((product) => product.period === 'monthly');
  if (!annual || !monthly) return null;
  const twelveMonthsMicros = 12 * monthly.priceMicros;
  const percent = Math.floor(
    (100 * (twelveMonthsMicros - annual.priceMicros)) / twelveMonthsMicros,
  );
  return percent > 0 ? percent : null;
}
