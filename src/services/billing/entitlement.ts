import { isEntitlementActive, toCachedEntitlement } from '@/domain/billing';
import { AppError } from '@/locales/errorMessage';
import type { Localization } from '@/locales/localization';

import type { AppContext } from '../context';
import { callStore } from './storeCall';

export class ProRequiredError extends AppError {
  constructor() {
    super('The operation requires an active Pro entitlement');
  }

  getUserMessage({ t }: Localization): string {
    return t('billing.errors.proRequired');
  }
}

/** Reads the cached entitlement, so it works offline and inside a transaction. */
export function isPro(context: AppContext): boolean {
  return isEntitlementActive(context.entitlement.get(), context.clock.now());
}

/** @throws ProRequiredError */
export function assertPro(context: AppContext): void {
  if (!isPro(context)) throw new ProRequiredError();
}

/**
 * Replaces the cached entitlement with the store's. Calls run in order, so that a slow answer from
 * before a purchase cannot overwrite the answer after it.
 *
 * @throws StoreError, leaving the cache unchanged.
 */
export function refreshEntitlement(context: AppContext): Promise<void> {
  const { billing, entitlement, clock, tasks } = context;
  return tasks.enqueue('refreshEntitlement', async () => {
    const latest = await callStore(context, 'getEntitlement', () => billing.getEntitlement());
    // Without a subscription before or after, a write would only make every screen refetch.
    if (!latest.pro && !entitlement.get().pro) return;
    await entitlement.set(toCachedEntitlement(latest, clock.now()));
  });
}
