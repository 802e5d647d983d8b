import { NO_ENTITLEMENT } from '@/domain/billing';
import { ANNUAL_PRODUCT, MONTHLY_PRODUCT } from '@dev/fakes/billing';
import { parseTime } from '@test/builders';
import { createTestApp, type TestApp } from '@test/testApp';

import { isPro } from './entitlement';
import { listProducts, purchasePro, restorePurchases } from './purchases';

const UNCACHED_SUBSCRIPTION = {
  productId: MONTHLY_PRODUCT.id,
  expiresAt: parseTime('2027-02-01 0:00'),
};

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
});

describe('listProducts', () => {
  it('lists the annual product first', async () => {
    expect(await listProducts(app.context)).toEqual([ANNUAL_PRODUCT, MONTHLY_PRODUCT]);
  });

  it('rejects when the store has no products', async () => {
    jest.spyOn(app.device.billing, 'getProducts').mockResolvedValue([]);
    await expect(listProducts(app.context)).rejects.toMatchObject({ isOffline: false });
  });

  it('marks a failure without a connection as offline', async () => {
    app.device.network.online.set(false);
    await expect(listProducts(app.context)).rejects.toMatchObject({ isOffline: true });
  });
});

describe('purchasePro', () => {
  it.each([
    ['purchased', true],
    ['cancelled', false],
    ['pending', false],
  ] as const)('returns %s with isPro %s', async (result, expectedIsPro) => {
    app.device.billing.purchaseResult.set(result);
    expect(await purchasePro(app.context, ANNUAL_PRODUCT.id)).toBe(result);
    expect(isPro(app.context)).toBe(expectedIsPro);
  });

  it('rejects when the payment fails', async () => {
    app.device.billing.purchaseResult.set('failed');
    await expect(purchasePro(app.context, ANNUAL_PRODUCT.id)).rejects.toMatchObject({
      operation: 'purchase',
    });
  });

  it('does not buy a second subscription', async () => {
    app.device.billing.subscription.set(UNCACHED_SUBSCRIPTION);
    expect(await purchasePro(app.context, ANNUAL_PRODUCT.id)).toBe('alreadySubscribed');
    expect(app.device.billing.subscription.get()).toEqual(UNCACHED_SUBSCRIPTION);
  });

  it('returns pending when the store fails after the payment', async () => {
    jest
      .spyOn(app.device.billing, 'getEntitlement')
      .mockResolvedValueOnce(NO_ENTITLEMENT)
      .mockRejectedValueOnce(new Error('Service disconnected'));
    expect(await purchasePro(app.context, ANNUAL_PRODUCT.id)).toBe('pending');
  });
});

describe('restorePurchases', () => {
  it("grants Pro for the store account's subscription", async () => {
    app.device.billing.subscription.set(UNCACHED_SUBSCRIPTION);
    expect(await restorePurchases(app.context)).toBe('restored');
    expect(isPro(app.context)).toBe(true);
  });

  it('reports an account without a subscription', async () => {
    expect(await restorePurchases(app.context)).toBe('nothingToRestore');
  });

  it('reports a dismissed sign-in dialog', async () => {
    jest.spyOn(app.device.billing, 'restore').mockResolvedValue('cancelled');
    expect(await restorePurchases(app.context)).toBe('restoreCancelled');
  });
});
