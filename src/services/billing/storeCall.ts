import { AppError } from '@/locales/errorMessage';
import type { Localization } from '@/locales/localization';

import type { AppContext } from '../context';

type StoreOperation =
  'getProducts' | 'getEntitlement' | 'purchase' | 'restore' | 'openSubscriptionPage';

export class StoreError extends AppError {
  constructor(
    readonly operation: StoreOperation,
    readonly isOffline: boolean,
    cause: unknown,
  ) {
    super(`Store operation ${operation} failed: ${String(cause)}`, { cause });
  }

  getUserMessage({ t }: Localization): string {
    return t(`billing.errors.${this.isOffline ? 'offline' : this.operation}`);
  }
}

export function isStoreOfflineError(error: unknown): boolean {
  return error instanceof StoreError && error.isOffline;
}

/**
 * Runs a call to the store. Connectivity is checked only after a failure, because both stores
 * answer some calls from their own cache.
 *
 * @throws StoreError
 */
export async function callStore<Result>(
  context: AppContext,
  operation: StoreOperation,
  call: () => Promise<Result>,
): Promise<Result> {
  try {
    return await call();
  } catch (error) {
    throw new StoreError(operation, !(await context.network.isOnline()), error);
  }
}
