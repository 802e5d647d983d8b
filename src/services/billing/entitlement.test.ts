import { DAY_MS } from '@/domain/dates';
import { expirePro, grantPro } from '@test/pro';
import { createTestApp } from '@test/testApp';

import { isPro } from './entitlement';

async function createOfflineSubscriber() {
  const app = await createTestApp();
  await grantPro(app);
  app.device.network.online.set(false);
  return app;
}

describe('cached entitlement', () => {
  it('denies Pro on a fresh install', async () => {
    const app = await createTestApp();
    expect(isPro(app.context)).toBe(false);
  });

  it('grants Pro after an offline restart before the expiry', async () => {
    const app = await createOfflineSubscriber();
    app.device.clock.advance(365 * DAY_MS - 1);
    await app.restart();
    expect(isPro(app.context)).toBe(true);
    expect(app.loggedErrors).toEqual([]);
  });

  it('expires while offline', async () => {
    const app = await createOfflineSubscriber();
    app.device.clock.advance(365 * DAY_MS);
    expect(isPro(app.context)).toBe(false);
  });

  it('loads a renewal on reconnecting', async () => {
    const app = await createOfflineSubscriber();
    const { billing, clock, network } = app.device;
    clock.advance(366 * DAY_MS);
    billing.subscription.set({ productId: 'pro.annual', expiresAt: clock.now() + DAY_MS });

    network.online.set(true);
    await app.waitUntilIdle();

    expect(isPro(app.context)).toBe(true);
  });

  it('is retained when the store fails', async () => {
    const app = await createTestApp();
    await grantPro(app);
    app.device.billing.storeStatus.set('unavailable');
    await app.restart();
    expect(isPro(app.context)).toBe(true);
  });

  it('is revoked by a store event before its expiry', async () => {
    const app = await createTestApp();
    await grantPro(app);
    await expirePro(app);
    expect(isPro(app.context)).toBe(false);
  });

  it('is refreshed on foreground', async () => {
    const app = await createTestApp();
    await grantPro(app);
    app.device.billing.subscription.set(null);

    app.device.appState.setForeground(true);
    await app.waitUntilIdle();

    expect(isPro(app.context)).toBe(false);
  });

  it('grants Pro and emits a change when the cache cannot be written', async () => {
    const app = await createTestApp();
    const listener = jest.fn();
    app.context.changes.subscribe(listener);
    app.disk.isFull.set(true);

    await grantPro(app);

    expect(isPro(app.context)).toBe(true);
    expect(listener).toHaveBeenCalled();
  });
});
