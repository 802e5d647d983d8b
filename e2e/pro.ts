import type { FakePurchaseResult, FakeStoreStatus } from '@dev/fakes/billing';

import type { PreviewApp } from './previewApp';

/** Subscribes in the fake store. Call it after `app.open`, while online. */
export function grantPro(app: PreviewApp) {
  return app.page.evaluate(async () => {
    const context = await window.previewControls.loadContext();
    window.previewControls.device.billing.activateSubscription();
    await context.tasks.waitUntilIdle();
  });
}

export function expirePro(app: PreviewApp) {
  return app.page.evaluate(async () => {
    const context = await window.previewControls.loadContext();
    window.previewControls.device.billing.expireSubscription();
    await context.tasks.waitUntilIdle();
  });
}

interface StoreState {
  purchaseResult?: FakePurchaseResult;
  storeStatus?: FakeStoreStatus;
  isTrialEligible?: boolean;
  /** Gives the store account a subscription without notifying the app. */
  hasUncachedSubscription?: boolean;
}

export function setStoreState(app: PreviewApp, state: StoreState) {
  return app.page.evaluate(
    ({ purchaseResult, storeStatus, isTrialEligible, hasUncachedSubscription }) => {
      const { billing, clock } = window.previewControls.device;
      if (purchaseResult) billing.purchaseResult.set(purchaseResult);
      if (storeStatus) billing.storeStatus.set(storeStatus);
      if (isTrialEligible !== undefined) billing.isTrialEligible.set(isTrialEligible);
      if (hasUncachedSubscription) {
        billing.subscription.set({ productId: 'pro.annual', expiresAt: clock.now() + 86_400_000 });
      }
    },
    state,
  );
}

/** Presses the row whose accessible name starts with `title`. Its value follows the title. */
export function pressRow(app: PreviewApp, title: string) {
  return app.pressButton(new RegExp(`^${title}`));
}
