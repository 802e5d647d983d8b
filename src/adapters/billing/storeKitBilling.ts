import { Linking } from 'react-native';

import {
  BILLING_PERIODS,
  type BillingPeriod,
  NO_ENTITLEMENT,
  type Product,
} from '@/domain/billing';
import type { Timestamp } from '@/domain/dates';
import type { Billing, PurchaseResult, RestoreResult } from '@/ports/billing';

import { isProProduct, type ProductIds } from './productIds';
import { parseTrial } from './trial';

const SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';

export interface StoreKitProduct {
  id: string;
  displayPrice: string;
  price: number;
  introductoryOffer?: {
    isEligible: boolean;
    isFreeTrial: boolean;
    /** An ISO 8601 period. */
    period: string;
    periodCount: number;
  };
}

/** Implemented by modules/store-billing/ios/StoreKitBillingModule.swift. */
export interface StoreKitModule {
  getProducts(productIds: string[]): Promise<StoreKitProduct[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  syncTransactions(): Promise<RestoreResult>;
  /** Verified transactions that are active or in a billing grace period. */
  getCurrentEntitlements(): Promise<{ productId: string; expiresAt?: Timestamp }[]>;
  addListener(eventName: 'onTransactionUpdated', listener: () => void): { remove(): void };
}

function toProduct(product: StoreKitProduct, period: BillingPeriod): Product {
  const { id, displayPrice, price, introductoryOffer: offer } = product;
  const trial =
    offer?.isEligible && offer.isFreeTrial ? parseTrial(offer.period, offer.periodCount) : null;
  return { id, period, displayPrice, priceMicros: Math.round(price * 1_000_000), trial };
}

export function createStoreKitBilling(storeKit: StoreKitModule, productIds: ProductIds): Billing {
  return {
    async getProducts() {
      const products = await storeKit.getProducts(Object.values(productIds));
      return BILLING_PERIODS.flatMap((period) => {
        const product = products.find(({ id }) => id === productIds[period]);
        return product ? toProduct(product, period) : [];
      });
    },
    purchase: (productId) => storeKit.purchase(productId),
    restore: () => storeKit.syncTransactions(),
    async getEntitlement() {
      const [latest] = (await storeKit.getCurrentEntitlements())
        .filter(({ productId }) => isProProduct(productId, productIds))
        .sort((a, b) => (b.expiresAt ?? 0) - (a.expiresAt ?? 0));
      if (!latest) return NO_ENTITLEMENT;
      return { pro: true, productId: latest.productId, expiresAt: latest.expiresAt ?? null };
    },
    onEntitlementChange(listener) {
      const subscription = storeKit.addListener('onTransactionUpdated', listener);
      return () => subscription.remove();
    },
    openSubscriptionPage: () => Linking.openURL(SUBSCRIPTIONS_URL),
  };
}
