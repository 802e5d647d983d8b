import { BILLING_PERIODS, type Product } from '@/domain/billing';
import type { PurchaseResult } from '@/ports/billing';

import type { AppContext } from '../context';
import { isPro, refreshEntitlement } from './entitlement';
import { callStore } from './storeCall';

export type PurchaseOutcome = PurchaseResult | 'alreadySubscribed';
export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'restoreCancelled';

/**
 * Lists the subscriptions on sale, the annual one first.
 *
 * @throws StoreError, also when the store offers none.
 */
export function listProducts(context: AppContext): Promise<Product[]> {
  return callStore(context, 'getProducts', async () => {
    const products = await context.billing.getProducts();
    if (products.length === 0) throw new Error('The store returned no products');
    return BILLING_PERIODS.flatMap((period) => products.filter((item) => item.period === period));
  });
}

/** @throws StoreError */
export async function purchasePro(
  context: AppContext,
  productId: string,
): Promise<PurchaseOutcome> {
  // Google Play would bill a second product alongside a subscription that the cache has missed.
  await refreshEntitlement(context);
  if (isPro(context)) return 'alreadySubscribed';

  const result = await callStore(context, 'purchase', () => context.billing.purchase(productId));
  if (result !== 'purchased') return result;

  // The user has paid, so a failure from here on must not be reported as a failed purchase.
  await refreshEntitlement(context).catch((error: unknown) =>
    context.logError(`Refreshing the entitlement after purchasing ${productId} failed`, error),
  );
  return isPro(context) ? 'purchased' : 'pending';
}

/** @throws StoreError */
export async function restorePurchases(context: AppContext): Promise<RestoreOutcome> {
  const result = await callStore(context, 'restore', () => context.billing.restore());
  if (result === 'cancelled') return 'restoreCancelled';
  await refreshEntitlement(context);
  return isPro(context) ? 'restored' : 'nothingToRestore';
}

/** @throws StoreError */
export function openSubscriptionPage(context: AppContext): Promise<void> {
  return callStore(context, 'openSubscriptionPage', () => context.billing.openSubscriptionPage());
}
