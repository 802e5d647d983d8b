import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Product } from '@/domain/billing';
import {
  listProducts,
  openSubscriptionPage,
  type PurchaseOutcome,
  purchasePro,
  type RestoreOutcome,
  restorePurchases,
} from '@/services/billing/purchases';

import { useAppContext } from './appContext';
import { type ServiceMutation, useServiceMutation } from './localData';

export { isStoreOfflineError } from '@/services/billing/storeCall';

export type CheckoutOutcome = PurchaseOutcome | RestoreOutcome;

/** The state of the latest purchase or restore. */
export interface Checkout {
  outcome: CheckoutOutcome | undefined;
  error: Error | null;
  isPurchasing: boolean;
  isRestoring: boolean;
  purchaseProduct(productId: string): void;
  restorePurchases(): void;
}

/** Not cached after unmount, because trial eligibility changes. A failure is retried on reconnect. */
export function useProducts(): UseQueryResult<Product[]> {
  const context = useAppContext();
  const query = useQuery({
    queryKey: ['billing', 'products'],
    queryFn: () => listProducts(context),
    gcTime: 0,
    staleTime: Infinity,
  });
  const { isError, refetch } = query;
  useEffect(
    () =>
      context.network.onOnlineChange((isOnline) => {
        if (isOnline && isError) void refetch();
      }),
    [context, isError, refetch],
  );
  return query;
}

export function useCheckout(): Checkout {
  const purchase = useServiceMutation(purchasePro, { showsErrorInline: true });
  const restore = useServiceMutation(restorePurchases, { showsErrorInline: true });
  return {
    outcome: purchase.data ?? restore.data,
    error: purchase.error ?? restore.error,
    isPurchasing: purchase.isPending,
    isRestoring: restore.isPending,
    purchaseProduct(productId) {
      restore.reset();
      purchase.mutate(productId);
    },
    restorePurchases() {
      purchase.reset();
      restore.mutate();
    },
  };
}

export function useOpenSubscriptionPage(): ServiceMutation {
  return useServiceMutation(openSubscriptionPage);
}
