/** The values of `BillingClient.BillingResponseCode` that are not failures. */
export const RESPONSE_CODES = { ok: 0, userCancelled: 1, itemAlreadyOwned: 7 };

/** The values of `Purchase.PurchaseState`. */
export const PURCHASE_STATES = { purchased: 1, pending: 2 };

export interface PlayPricingPhase {
  formattedPrice: string;
  priceMicros: number;
  /** An ISO 8601 period. */
  billingPeriod: string;
  billingCycleCount: number;
}

export interface PlayOffer {
  offerToken: string;
  /** In time order. The last phase recurs, and is the only phase of a base plan. */
  pricingPhases: PlayPricingPhase[];
}

export interface PlayProduct {
  productId: string;
  /** The base plan and the offers that the user is eligible for. */
  offers: PlayOffer[];
}

export interface PlayPurchase {
  productIds: string[];
  purchaseToken: string;
  purchaseState: number;
  isAcknowledged: boolean;
}

export interface PurchasesUpdate {
  responseCode: number;
  purchases: PlayPurchase[];
}

/** Implemented by PlayBillingModule.kt in modules/store-billing/android. */
export interface PlayModule {
  queryProducts(productIds: string[]): Promise<PlayProduct[]>;
  queryPurchases(): Promise<PlayPurchase[]>;
  /** Resolves to the response code of opening the flow. Its outcome arrives as an event. */
  launchBillingFlow(productId: string, offerToken: string): Promise<number>;
  acknowledgePurchase(purchaseToken: string): Promise<void>;
  addListener(
    eventName: 'onPurchasesUpdated',
    listener: (update: PurchasesUpdate) => void,
  ): { remove(): void };
}
