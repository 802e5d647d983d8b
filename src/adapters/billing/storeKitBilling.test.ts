import { NO_ENTITLEMENT } from '@/domain/billing';

import { createStoreKitBilling, type StoreKitModule } from './storeKitBilling';

const PRODUCT = { id: 'annual', displayPrice: '$39.99', price: 39.99 };
const TRIAL_OFFER = { isEligible: true, isFreeTrial: true, period: 'P1W', periodCount: 1 };

function createBilling(storeKit: Partial<StoreKitModule>) {
  return createStoreKitBilling(storeKit as StoreKitModule, {
    monthly: 'monthly',
    annual: 'annual',
  });
}

describe('StoreKit billing', () => {
  it('maps a product with an eligible free trial', async () => {
    const billing = createBilling({
      getProducts: async () => [{ ...PRODUCT, introductoryOffer: TRIAL_OFFER }],
    });
    expect(await billing.getProducts()).toEqual([
      {
        id: 'annual',
        period: 'annual',
        displayPrice: '$39.99',
        priceMicros: 39_990_000,
        trial: { unit: 'day', count: 7 },
      },
    ]);
  });

  it.each([
    ['a missing offer', undefined],
    ['an ineligible user', { ...TRIAL_OFFER, isEligible: false }],
    ['a paid introductory offer', { ...TRIAL_OFFER, isFreeTrial: false }],
  ])('reports no trial for %s', async (_name, introductoryOffer) => {
    const billing = createBilling({ getProducts: async () => [{ ...PRODUCT, introductoryOffer }] });
    expect(await billing.getProducts()).toMatchObject([{ trial: null }]);
  });

  it('grants Pro from the entitlement that expires last', async () => {
    const billing = createBilling({
      getCurrentEntitlements: async () => [
        { productId: 'monthly', expiresAt: 1 },
        { productId: 'annual', expiresAt: 2 },
      ],
    });
    expect(await billing.getEntitlement()).toEqual({
      pro: true,
      productId: 'annual',
      expiresAt: 2,
    });
  });

  it('ignores entitlements to other products', async () => {
    const billing = createBilling({ getCurrentEntitlements: async () => [{ productId: 'other' }] });
    expect(await billing.getEntitlement()).toEqual(NO_ENTITLEMENT);
  });
});
