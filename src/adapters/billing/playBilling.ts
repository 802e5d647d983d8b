import { Linking } from 'react-native';

import {
  BILLING_PERIODS,
  type BillingPeriod,
  NO_ENTITLEMENT,
  type Product,
  type StoreEntitlement,
  type Trial,
} from '@/domain/billing';
import type { Billing, PurchaseResult } from '@/ports/billing';

import {
  type PlayModule,
  type PlayOffer,
  type PlayProduct,
  type PlayPurchase,
  PURCHASE_STATES,
  type PurchasesUpdate,
  RESPONSE_CODES,
} from './playModule';
import { isProProduct, type ProductIds } from './productIds';
import { parseTrial } from './trial';

const SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

function getTrial({ pricingPhases: [firstPhase] }: PlayOffer): Trial | null {
  if (firstPhase?.priceMicros !== 0) return null;
  return parseTrial(firstPhase.billingPeriod, firstPhase.billingCycleCount);
}

/** Selects an offer type that the paywall supports: a free trial, or else the base plan. */
function selectOffer(products: PlayProduct[], productId: string): PlayOffer | undefined {
  const offers = products.find((product) => product.productId === productId)?.offers ?? [];
  return offers.find(getTrial) ?? offers.find((offer) => offer.pricingPhases.length === 1);
}

function findProduct(products: PlayProduct[], id: string, period: BillingPeriod): Product | null {
  const offer = selectOffer(products, id);
  const recurringPhase = offer?.pricingPhases.at(-1);
  if (!offer || !recurringPhase) return null;
  const { formattedPrice: displayPrice, priceMicros } = recurringPhase;
  return { id, period, displayPrice, priceMicros, trial: getTrial(offer) };
}

function isPurchased(purchase: PlayPurchase): boolean {
  return purchase.purchaseState === PURCHASE_STATES.purchased;
}

function toPurchaseResult({ responseCode, purchases }: PurchasesUpdate): PurchaseResult {
  switch (responseCode) {
    case RESPONSE_CODES.ok:
      return purchases.some(isPurchased) ? 'purchased' : 'pending';
    case RESPONSE_CODES.userCancelled:
      return 'cancelled';
    case RESPONSE_CODES.itemAlreadyOwned:
      return 'purchased';
    default:
      throw new Error(`The billing flow failed with responseCode ${responseCode}`);
  }
}

export function createPlayBilling(play: PlayModule, productIds: ProductIds): Billing {
  async function runBillingFlow(productId: string, offerToken: string): Promise<PurchasesUpdate> {
    let subscription: { remove(): void } | undefined;
    try {
      return await new Promise((resolve, reject) => {
        subscription = play.addListener('onPurchasesUpdated', resolve);
        play.launchBillingFlow(productId, offerToken).then((responseCode) => {
          if (responseCode !== RESPONSE_CODES.ok) resolve({ responseCode, purchases: [] });
        }, reject);
      });
    } finally {
      subscription?.remove();
    }
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    const purchases = (await play.queryPurchases()).filter(isPurchased);
    // Google refunds a purchase that stays unacknowledged for three days. The next query retries a
    // failed acknowledgement, and the user has Pro meanwhile.
    await Promise.allSettled(
      purchases
        .filter((purchase) => !purchase.isAcknowledged)
        .map((purchase) => play.acknowledgePurchase(purchase.purchaseToken)),
    );
    const productId = purchases
      .flatMap((purchase) => purchase.productIds)
      .find((id) => isProProduct(id, productIds));
    return productId === undefined ? NO_ENTITLEMENT : { pro: true, productId, expiresAt: null };
  }

  return {
    async getProducts() {
      const products = await play.queryProducts(Object.values(productIds));
      return BILLING_PERIODS.flatMap(
        (period) => findProduct(products, productIds[period], period) ?? [],
      );
    },
    async purchase(productId) {
      const offer = selectOffer(await play.queryProducts([productId]), productId);
      if (!offer) throw new Error(`Google Play has no offer for productId ${productId}`);
      return toPurchaseResult(await runBillingFlow(productId, offer.offerToken));
    },
    // Google Play has no restore call: `getEntitlement` already queries the account's purchases.
    restore: async () => 'completed',
    getEntitlement,
    onEntitlementChange(listener) {
      const subscription = play.addListener('onPurchasesUpdated', listener);
      return () => subscription.remove();
    },
    openSubscriptionPage: () => Linking.openURL(SUBSCRIPTIONS_URL),
  };
}
