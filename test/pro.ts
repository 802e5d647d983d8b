import type { TestApp } from './testApp';

/** Subscribes in the fake store for 365 days from the app's current time. Needs the network. */
export async function grantPro(app: TestApp): Promise<void> {
  app.device.billing.activateSubscription();
  await app.waitUntilIdle();
}

export async function expirePro(app: TestApp): Promise<void> {
  app.device.billing.expireSubscription();
  await app.waitUntilIdle();
}
