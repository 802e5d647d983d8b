import type { StoreDependencies } from '../persistedStore';

export type BillingState = object;

export async function loadBillingState(_dependencies: StoreDependencies): Promise<BillingState> {
  return {};
}
