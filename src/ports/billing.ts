import type { Product, StoreEntitlement } from '@/domain/billing';
import type { Unsubscribe } from '@/utils/emitter';

/** `pending`: the payment awaits approval, and `onEntitlementChange` reports its completion. */
export type PurchaseResult = 'purchased' | 'pending' | 'cancelled';

/** `cancelled`: the user dismissed the store's sign-in dialog. */
export type RestoreResult = 'completed' | 'cancelled';

/** The app store's subscriptions. A method rejects when the store is unreachable or refuses. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** May show a sign-in dialog, so it runs only on the user's request. */
  restore(): Promise<RestoreResult>;
  getEntitlement(): Promise<StoreEntitlement>;
  /** Fires on a renewal, a refund, an approved payment or a purchase made outside the app. */
  onEntitlementChange(listener: () => void): Unsubscribe;
  /** Opens the store's page for changing or cancelling a subscription. */
  openSubscriptionPage(): Promise<void>;
}
