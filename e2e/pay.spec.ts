import { buildEntry, buildRunningEntry, buildSite } from '@test/builders';

import { expect, test } from './fixtures';
import { expirePro, grantPro, pressRow, setStoreState } from './pro';
import { pressSettingsRow } from './settings';

const EVENING = '2027-01-08 18:00';

test('a 10-hour day at 30.00 with an 8-hour threshold earns 330.00', async ({ app, page }) => {
  await app.open({ time: '2027-01-08 7:00' });
  await grantPro(app);

  await pressSettingsRow(app, 'pay.rates.title');
  await app.pressButton('Set default rate');
  await page.getByLabel('Hourly rate').fill(' $30,00 ');
  await app.pressButton('Save rate');
  await app.pressButton('Back');
  await pressRow(app, 'Overtime rules');
  await page.getByRole('switch', { name: 'Daily overtime' }).click();
  await page.getByLabel('Daily overtime starts after').fill('8');
  await page.getByLabel('Overtime pays').fill('1.5');
  await app.pressButton('Save rules');

  await app.openTab('today');
  await app.pressButton('Clock in without a site');
  await app.getButton('Clock Out').waitFor();
  await app.advanceMinutes(600);
  await app.pressButton('Clock Out');

  await app.openTab('payPeriod');
  await expect(app.getText('$330.00')).toBeVisible();
  await expect(app.getText('2:00')).toBeVisible();
});

test('the earnings of a running shift follow the clock', async ({ app }) => {
  await app.open({
    time: '2027-01-08 10:26',
    entries: [buildRunningEntry('2027-01-08 7:02')],
    settings: { defaultRateCents: 3000 },
  });
  await grantPro(app);
  await expect(app.getText(/\$102\.00/)).toBeVisible();

  await app.advanceMinutes(1);
  await expect(app.getText(/\$102\.50/)).toBeVisible();
});

for (const [scope, expectedTotal] of [
  ['From today', '$80.00'],
  ['All entries', '$100.00'],
] as const) {
  test(`the Site Editor stores a first override with scope "${scope}"`, async ({ app, page }) => {
    const site = buildSite();
    const entries = ['07', '08'].map((day) =>
      buildEntry(`2027-01-${day} 7:00`, '8:00', { siteId: site.id }),
    );
    await app.open({ time: EVENING, sites: [site], entries, settings: { defaultRateCents: 3000 } });

    await app.openTab('sites');
    await pressRow(app, site.name);
    await pressRow(app, 'Rate');
    await app.pressButton('Start 7-day free trial');
    await page.getByLabel('Hourly rate').fill('50');
    await app.getText(scope).click();
    await app.pressButton('Done');
    await app.pressButton('Save site');

    await app.openTab('payPeriod');
    await expect(app.getText(expectedTotal)).toBeVisible();
  });
}

test('a failed save keeps the typed rate', async ({ app, page }) => {
  await app.open();
  await grantPro(app);
  await pressSettingsRow(app, 'pay.rates.title');
  await app.pressButton('Set default rate');
  await page.getByLabel('Hourly rate').fill('32.5');
  await app.setDiskFull(true);
  await app.pressButton('Save rate');

  await expect(app.getText(/couldn't be saved/)).toBeVisible();
  await expect(page.getByLabel('Hourly rate')).toHaveValue('32.5');
});

test("a saved or discarded rate does not appear in another site's sheet", async ({ app, page }) => {
  const rateField = page.getByLabel('Hourly rate');
  await app.open({ sites: ['Alder', 'Birch', 'Cedar'].map((name) => buildSite({ name })) });
  await grantPro(app);
  await pressSettingsRow(app, 'pay.rates.title');

  await pressRow(app, 'Alder');
  await rateField.fill('50');
  await app.pressButton('Save rate');
  await pressRow(app, 'Birch');
  await expect(rateField).toHaveValue('');

  await rateField.fill('60');
  await app.pressButton('Close');
  await app.pressButton(app.t('common.discard.confirm'));
  await pressRow(app, 'Cedar');
  await expect(rateField).toHaveValue('');
});

test('the overtime example follows unsaved rules', async ({ app, page }) => {
  await app.open({ settings: { defaultRateCents: 2000 } });
  await grantPro(app);
  await pressSettingsRow(app, 'pay.overtime.title');
  await expect(app.getText('$920.00')).toBeVisible();

  await page.getByRole('switch', { name: 'Weekly overtime' }).click();
  await page.getByLabel('Overtime pays').fill('2');
  await expect(app.getText('$1,040.00')).toBeVisible();
});

test('earnings are hidden when Pro expires and return on restore', async ({ app }) => {
  await app.open({ entries: [buildEntry('7:00', '15:00')], settings: { defaultRateCents: 3000 } });
  await grantPro(app);
  await app.openTab('payPeriod');
  await expect(app.getText('$240.00')).toBeVisible();

  await expirePro(app);
  await expect(app.getText('$240.00')).toBeHidden();

  await pressRow(app, 'Overtime and earnings');
  await setStoreState(app, { hasUncachedSubscription: true });
  await app.pressButton('Restore Purchases');
  await expect(app.getText('$240.00')).toBeVisible();
});
