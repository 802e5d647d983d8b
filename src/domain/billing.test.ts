import { ANNUAL_PRODUCT, MONTHLY_PRODUCT } from '@dev/fakes/billing';

import { ENTITLEMENT_LEASE_MS, getAnnualSavingsPercent, toCachedEntitlement } from './billing';

describe('toCachedEntitlement', () => {
  const now = 1_000_000;

  it.each([
    ['keeps a future expiry', now + 1, now + 1],
    ['starts a lease when the store gives no expiry', null, now + ENTITLEMENT_LEASE_MS],
    ['starts a lease during a grace period', now - 1, now + ENTITLEMENT_LEASE_MS],
  ])('%s', (_name, expiresAt, expected) => {
    const entitlement = { pro: true, productId: 'pro.annual', expiresAt };
    expect(toCachedEntitlement(entitlement, now).expiresAt).toBe(expected);
  });
});

describe('getAnnualSavingsPercent', () => {
  it('compares the annual price with twelve monthly prices', () => {
    expect(getAnnualSavingsPercent([ANNUAL_PRODUCT, MONTHLY_PRODUCT])).toBe(33);
  });

  it('returns null when the annual product is not cheaper', () => {
    const annual = { ...ANNUAL_PRODUCT, priceMicros: 12 * MONTHLY_PRODUCT.priceMicros };
    expect(getAnnualSavingsPercent([annual, MONTHLY_PRODUCT])).toBeNull();
  });

  it('returns null without a monthly product', () => {
    expect(getAnnualSavingsPercent([ANNUAL_PRODUCT])).toBeNull();
  });
});
