import { runBackgroundTask } from '../backgroundTask';
import type { AppContext } from '../context';
import { refreshEntitlement } from './entitlement';
import { isStoreOfflineError } from './storeCall';

/** Refreshes the entitlement now, on store events, on each foreground and on reconnecting. */
export function startBilling(context: AppContext): void {
  function syncEntitlement(): void {
    void runBackgroundTask(context, 'syncEntitlement', () =>
      refreshEntitlement(context).catch((error: unknown) => {
        if (!isStoreOfflineError(error)) throw error;
      }),
    );
  }

  context.billing.onEntitlementChange(syncEntitlement);
  context.appState.onChange((isForeground) => {
    if (isForeground) syncEntitlement();
  });
  context.network.onOnlineChange((isOnline) => {
    if (isOnline) syncEntitlement();
  });
  syncEntitlement();
}
