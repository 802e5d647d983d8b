import { NO_ENTITLEMENT, type Product } from '@/domain/billing';
import { DAY_MS, type Timestamp } from '@/domain/dates';
import type { Billing, PurchaseResult } from '@/ports/billing';
import type { Clock } from '@/ports/clock';
import type { Network } from '@/ports/network';
import { createEmitter } from '@/utils/emitter';

import { createMemoryCell, createStoredCell, type StateCell, type SyncStorage } from './stateCell';

export const MONTHLY_PRODUCT: Product = {
  id: 'pro.monthly',
  period: 'monthly',
  displayPrice: '$4.99',
  priceMicros: 4_990_000,
  trial: null,
};

export const ANNUAL_PRODUCT: Product = {
  id: 'pro.annual',
  period: 'annual',
  displayPrice: '$39.99',
  priceMicros: 39_990_000,
  trial: { unit: 'day', count: 7 },
};

export type FakePurchaseResult = PurchaseResult | 'failed';

/** While `stalled`, calls wait for another status. */
export type FakeStoreStatus = 'available' | 'stalled' | 'unavailable';

interface FakeSubscription {
  productId: string;
  expiresAt: Timestamp;
}

export interface FakeBilling extends Billing {
  /** The store account's latest subscription. Setting it does not notify the app. */
  subscription: StateCell<FakeSubscription | null>;
  pendingProductId: StateCell<string | null>;
  purchaseResult: StateCell<FakePurchaseResult>;
  storeStatus: StateCell<FakeStoreStatus>;
  isTrialEligible: StateCell<boolean>;
  isSubscriptionPageOpen: StateCell<boolean>;
  /** Starts the pending subscription, or else an annual one, and notifies the app. */
  activateSubscription(): void;
  /** Ends the subscription now and notifies the app. */
  expireSubscription(): void;
}

export function createFakeBilling(
  storage: SyncStorage,
  { clock, network }: { clock: Clock; network: Pick<Network, 'isOnline'> },
): FakeBilling {
  const entitlementChanges = createEmitter();

  async function connectToStore(): Promise<void> {
    while (billing.storeStatus.get() === 'stalled') await waitForChange(billing.storeStatus);
    if (!(await network.isOnline())) throw new Error('The network is offline');
    if (billing.storeStatus.get() === 'unavailable') throw new Error('The store is unavailable');
  }

  function startSubscription(productId: string): void {
    const dayCount = productId === MONTHLY_PRODUCT.id ? 30 : 365;
    billing.subscription.set({ productId, expiresAt: clock.now() + dayCount * DAY_MS });
    billing.pendingProductId.set(null);
    billing.isTrialEligible.set(false);
  }

  const billing: FakeBilling = {
    subscription: createStoredCell<FakeSubscription | null>(storage, 'subscription', null),
    pendingProductId: createStoredCell<string | null>(storage, 'pendingProductId', null),
    purchaseResult: createStoredCell<FakePurchaseResult>(storage, 'purchaseResult', 'purchased'),
    storeStatus: createStoredCell<FakeStoreStatus>(storage, 'storeStatus', 'available'),
    isTrialEligible: createStoredCell(storage, 'isTrialEligible', true),
    isSubscriptionPageOpen: createMemoryCell(false),
    activateSubscription() {
      startSubscription(billing.pendingProductId.get() ?? ANNUAL_PRODUCT.id);
      entitlementChanges.emit();
    },
    expireSubscription() {
      billing.subscription.set(null);
      entitlementChanges.emit();
    },
    async getProducts() {
      await connectToStore();
      return [MONTHLY_PRODUCT, ANNUAL_PRODUCT].map((product) =>
        billing.isTrialEligible.get() ? product : { ...product, trial: null },
      );
    },
    async purchase(productId) {
      await connectToStore();
      const result = billing.purchaseResult.get();
      if (result === 'failed') throw new Error(`Payment for ${productId} was declined`);
      if (result === 'pending') billing.pendingProductId.set(productId);
      if (result === 'purchased') startSubscription(productId);
      return result;
    },
    async restore() {
      await connectToStore();
      return 'completed';
    },
    async getEntitlement() {
      await connectToStore();
      const subscription = billing.subscription.get();
      const isActive = subscription !== null && clock.now() < subscription.expiresAt;
      return isActive ? { pro: true, ...subscription } : NO_ENTITLEMENT;
    },
    onEntitlementChange: entitlementChanges.subscribe,
    openSubscriptionPage: async () => billing.isSubscriptionPageOpen.set(true),
  };
  return billing;
}

function waitForChange<Value>(cell: StateCell<Value>): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = cell.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}
