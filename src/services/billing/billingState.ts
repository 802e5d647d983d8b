import { type Entitlement, entitlementSchema, NO_ENTITLEMENT } from '@/domain/billing';
import type { AppDependencies } from '@/ports/dependencies';

import { loadPersistedStore, type StoreDependencies } from '../persistedStore';

export interface BillingState {
  entitlement: {
    get(): Entitlement;
    /** Emits `changes` and never rejects: a full disk must not withhold a paid subscription. */
    set(entitlement: Entitlement): Promise<void>;
  };
}

export async function loadBillingState(
  dependencies: StoreDependencies & Pick<AppDependencies, 'logError'>,
): Promise<BillingState> {
  const cache = await loadPersistedStore(dependencies, {
    key: 'entitlement.v1',
    schema: entitlementSchema,
    defaultValue: { ...NO_ENTITLEMENT, checkedAt: 0 },
  });
  let current = cache.get();

  async function setEntitlement(entitlement: Entitlement): Promise<void> {
    current = entitlement;
    try {
      await cache.update(() => entitlement);
    } catch (error) {
      dependencies.logError('Caching the entitlement failed', error);
      dependencies.changes.emit();
    }
  }

  return { entitlement: { get: () => current, set: setEntitlement } };
}
