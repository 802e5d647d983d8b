import { NO_ENTITLEMENT } from '@/domain/billing';

import { createPlayBilling } from './playBilling';
import {
  type PlayOffer,
  type PlayPurchase,
  PURCHASE_STATES,
  type PurchasesUpdate,
  RESPONSE_CODES,
} from './playModule';

const BILLING_UNAVAILABLE = 3;
const RECURRING_PHASE = {
  formattedPrice: '$39.99',
  priceMicros: 39_990_000,
  billingPeriod: 'P1Y',
  billingCycleCount: 0,
};
const FREE_PHASE = {
  formattedPrice: 'Free',
  priceMicros: 0,
  billingPeriod: 'P1W',
  billingCycleCount: 1,
};
const BASE_PLAN = { offerToken: 'base', pricingPhases: [RECURRING_PHASE] };
const TRIAL_OFFER = { offerToken: 'trial', pricingPhases: [FREE_PHASE, RECURRING_PHASE] };
const DISCOUNT_OFFER = {
  offerToken: 'discount',
  pricingPhases: [{ ...FREE_PHASE, priceMicros: 990_000 }, RECURRING_PHASE],
};
const PURCHASE = {
  productIds: ['annual'],
  purchaseToken: 'token',
  purchaseState: PURCHASE_STATES.purchased,
  isAcknowledged: false,
};
const PENDING_PURCHASE = { ...PURCHASE, purchaseState: PURCHASE_STATES.pending };

function createBilling({
  offers = [BASE_PLAN] as PlayOffer[],
  purchases = [] as PlayPurchase[],
  responseCode = RESPONSE_CODES.ok,
}) {
  const listeners = new Set<(update: PurchasesUpdate) => void>();
  const play = {
    queryProducts: async () => [{ productId: 'annual', offers }],
    queryPurchases: async () => purchases,
    acknowledgePurchase: jest.fn(async () => {}),
    launchBillingFlow: jest.fn(async () => {
      setTimeout(() => listeners.forEach((listener) => listener({ responseCode, purchases })));
      return RESPONSE_CODES.ok;
    }),
    addListener(_eventName: string, listener: (update: PurchasesUpdate) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  const billing = createPlayBilling(play, { monthly: 'monthly', annual: 'annual' });
  return { billing, play, listeners };
}

describe('Play products', () => {
  it('maps a zero-price phase to the trial and the last phase to the price', async () => {
    const { billing } = createBilling({ offers: [BASE_PLAN, TRIAL_OFFER] });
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

  it('reports no trial for a paid introductory offer', async () => {
    const { billing } = createBilling({ offers: [DISCOUNT_OFFER, BASE_PLAN] });
    expect(await billing.getProducts()).toMatchObject([{ trial: null }]);
  });
});

describe('Play purchase', () => {
  it.each([
    ['trial', [BASE_PLAN, TRIAL_OFFER]],
    ['base', [DISCOUNT_OFFER, BASE_PLAN]],
  ])('launches the flow with offerToken %s', async (expectedToken, offers) => {
    const { billing, play } = createBilling({ offers });
    await billing.purchase('annual');
    expect(play.launchBillingFlow).toHaveBeenCalledWith('annual', expectedToken);
  });

  it.each([
    ['purchased', RESPONSE_CODES.ok, [PURCHASE]],
    ['pending', RESPONSE_CODES.ok, [PENDING_PURCHASE]],
    ['cancelled', RESPONSE_CODES.userCancelled, []],
    ['purchased', RESPONSE_CODES.itemAlreadyOwned, []],
  ])('returns %s for responseCode %d', async (expected, responseCode, purchases) => {
    const { billing } = createBilling({ responseCode, purchases });
    expect(await billing.purchase('annual')).toBe(expected);
  });

  it('rejects and removes its listener when the flow does not open', async () => {
    const { billing, play, listeners } = createBilling({});
    play.launchBillingFlow.mockResolvedValue(BILLING_UNAVAILABLE);
    await expect(billing.purchase('annual')).rejects.toThrow('responseCode 3');
    expect(listeners.size).toBe(0);
  });
});

describe('Play entitlement', () => {
  it('grants Pro without an expiry and acknowledges the purchase', async () => {
    const { billing, play } = createBilling({ purchases: [PURCHASE] });
    expect(await billing.getEntitlement()).toEqual({
      pro: true,
      productId: 'annual',
      expiresAt: null,
    });
    expect(play.acknowledgePurchase).toHaveBeenCalledWith('token');
  });

  it('does not acknowledge a purchase twice', async () => {
    const { billing, play } = createBilling({ purchases: [{ ...PURCHASE, isAcknowledged: true }] });
    await billing.getEntitlement();
    expect(play.acknowledgePurchase).not.toHaveBeenCalled();
  });

  it('grants Pro when the acknowledgement fails', async () => {
    const { billing, play } = createBilling({ purchases: [PURCHASE] });
    play.acknowledgePurchase.mockRejectedValue(new Error('Service unavailable'));
    expect(await billing.getEntitlement()).toMatchObject({ pro: true });
  });

  it('neither grants nor acknowledges a pending purchase', async () => {
    const { billing, play } = createBilling({ purchases: [PENDING_PURCHASE] });
    expect(await billing.getEntitlement()).toEqual(NO_ENTITLEMENT);
    expect(play.acknowledgePurchase).not.toHaveBeenCalled();
  });
});
