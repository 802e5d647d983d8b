import { expect, test } from './fixtures';
import { grantPro, setStoreState } from './pro';
import { pressSettingsRow } from './settings';

const START_TRIAL = 'Start 7-day free trial';

test.describe('opened from a locked control', () => {
  test.beforeEach(async ({ app }) => {
    await app.open();
    await pressSettingsRow(app, 'pay.rates.title');
  });

  test('a purchase continues to the requested screen', async ({ app, page }) => {
    await page.getByRole('radio', { name: 'Monthly' }).click();
    await expect(app.getText('$4.99 a month.')).toBeVisible();
    await expect(app.getText('Renews until you cancel.')).toBeVisible();
    await app.pressButton('Subscribe');

    await expect(page.getByRole('heading', { name: 'Rates' })).toBeVisible();
    await app.pressButton('Back');
    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });

  test('closing the paywall discards the requested screen', async ({ app, page }) => {
    await app.pressButton('Close');
    await pressSettingsRow(app, 'billing.productName');
    await app.pressButton(START_TRIAL);

    await expect(app.getText('Welcome to Pro')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });

  test('a cancelled or failed purchase can be retried', async ({ app, page }) => {
    await setStoreState(app, { purchaseResult: 'cancelled' });
    await app.pressButton(START_TRIAL);
    await expect(app.getText('Purchase canceled')).toBeVisible();

    await setStoreState(app, { purchaseResult: 'failed' });
    await app.pressButton(START_TRIAL);
    await expect(app.getText(/The purchase didn't go through/)).toBeVisible();

    await setStoreState(app, { purchaseResult: 'purchased' });
    await app.pressButton(START_TRIAL);
    await expect(page.getByRole('heading', { name: 'Rates' })).toBeVisible();
  });

  test('a pending purchase continues once it is approved', async ({ app, page }) => {
    await setStoreState(app, { purchaseResult: 'pending' });
    await app.pressButton(START_TRIAL);
    await expect(app.getText('Waiting for the store')).toBeVisible();
    await expect(app.getButton(START_TRIAL)).toBeDisabled();

    await grantPro(app);
    await expect(page.getByRole('heading', { name: 'Rates' })).toBeVisible();
  });

  test('a restore continues only when the account has a subscription', async ({ app, page }) => {
    await app.pressButton('Restore Purchases');
    await expect(app.getText('No subscription found')).toBeVisible();

    await setStoreState(app, { hasUncachedSubscription: true });
    await app.pressButton('Restore Purchases');
    await expect(app.getText('Pro is restored')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Rates' })).toBeVisible();
  });

  test('reading the terms and the privacy page keeps the requested screen', async ({
    app,
    page,
  }) => {
    await app.pressButton('Terms');
    await expect(page.getByRole('heading', { name: 'Terms of use' })).toBeVisible();
    await app.pressButton('Back');
    await app.pressButton('Privacy');
    await expect(page.getByRole('heading', { name: 'Privacy' })).toBeVisible();
    await app.pressButton('Back');

    await app.pressButton(START_TRIAL);
    await expect(page.getByRole('heading', { name: 'Rates' })).toBeVisible();
  });
});

test('prices load when the connection returns', async ({ app }) => {
  await app.open();
  await app.setOnline(false);
  await pressSettingsRow(app, 'pay.rates.title');
  await expect(app.getText("You're offline")).toBeVisible();

  await app.setOnline(true);
  await expect(app.getButton(START_TRIAL)).toBeEnabled();
});

test("a subscriber reaches the store's subscription page", async ({ app }) => {
  await app.open();
  await grantPro(app);
  await pressSettingsRow(app, 'billing.productName');
  await app.pressButton('Manage subscription');

  await expect(app.getText('Store subscriptions')).toBeVisible();
});
