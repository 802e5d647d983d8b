import { parse } from 'papaparse';

import { buildEntry, buildSite, parseTime } from '@test/builders';

import {
  chooseCurrentPeriod,
  chooseFormat,
  chooseLogo,
  LOGO_PATH,
  openExport,
  pressExport,
  shareDocument,
  shareInvoice,
} from './documents';
import { expect, test } from './fixtures';
import { pressRow } from './pro';

const MAPLE = buildSite({ clientName: 'Northside Builders' });
const HARBOR = buildSite({ name: 'Harbor Lofts', clientName: 'Bayview Properties' });
const DATA = {
  sites: [MAPLE, HARBOR],
  entries: [
    buildEntry('7:00', '17:00', { siteId: MAPLE.id }),
    buildEntry('2027-01-05 7:00', '11:00', { siteId: HARBOR.id }),
    buildEntry('2027-01-06 7:00', '8:30'),
  ],
  settings: { defaultRateCents: 3000, dailyOtHours: 8 },
};

test('Export opens the paywall, and after a purchase shares one CSV row per entry', async ({
  app,
  page,
}) => {
  await app.open(DATA);
  await pressExport(app);
  await app.pressButton('Start 7-day free trial');
  await chooseFormat(app, 'csv');
  await app.pressButton('Preview');
  await expect(page.getByRole('group', { name: 'Total, 15 h 30 min, $495.00' })).toBeVisible();

  const item = await shareDocument(app, 'csv');

  expect(item).toMatchObject({ fileName: 'Hours_2027-01-04_2027-01-10.csv' });
  expect(parse(item?.kind === 'textFile' ? item.text : '', { header: true }).data).toMatchObject([
    { Site: 'Maple Remodel', Amount: '330.00' },
    { Site: 'Harbor Lofts', Amount: '120.00' },
    { Site: '', Amount: '45.00' },
  ]);
});

test('a timesheet has the saved branding and only the selected sites', async ({ app, page }) => {
  await openExport(app, 'timesheet', DATA);
  await page.getByRole('checkbox', { name: 'Harbor Lofts' }).click();
  await pressRow(app, 'Business branding');
  await page.getByLabel('Business name').fill('Rivera & Sons');
  await chooseLogo(app, LOGO_PATH);
  await app.getButton('Remove logo').waitFor();
  await app.pressButton('Save');
  await app.pressButton('Preview');

  const preview = page.frameLocator('iframe');
  await expect(preview.getByText('Rivera & Sons')).toBeVisible();
  await expect(preview.locator('img')).toBeVisible();
  await expect(preview.getByText('Harbor Lofts')).toHaveCount(0);
  expect(await shareDocument(app, 'timesheet')).toMatchObject({
    fileName: 'Timesheet_Rivera-Sons_2027-01-04_2027-01-10.pdf',
  });
});

test('a shared invoice sets the dates, number and details of the next one', async ({
  app,
  page,
}) => {
  await openExport(app, 'invoice', DATA);
  await expect(app.getText('1 h 30 min without a site')).toBeVisible();
  await app.pressButton('Continue');
  await page.getByLabel('Invoice number').fill('INV-0009');
  await page.getByLabel('Bill-to details').fill('200 Harbor Way');
  await page.getByLabel('Tax rate').fill('8,25 %');
  await app.pressButton('Preview');
  await expect(app.getText('$357.23')).toBeVisible();
  await shareDocument(app, 'invoice');
  expect(await shareDocument(app, 'invoice')).toMatchObject({
    fileName: 'Invoice_INV-0009_Northside-Builders.pdf',
  });
  await app.pressButton('Done');

  await app.setTime('2027-01-12 18:00');
  await app.seedData({ entries: [buildEntry('2027-01-09 7:00', '9:00', { siteId: MAPLE.id })] });
  await pressExport(app);
  await chooseFormat(app, 'invoice');
  await pressRow(app, 'Client');
  await page.getByRole('radio', { name: 'Northside Builders' }).click();
  await expect(app.getText('Jan 9 – 12, 2027')).toBeVisible();
  await app.pressButton('Continue');
  await expect(page.getByLabel('Invoice number')).toHaveValue('INV-0010');
  await expect(page.getByLabel('Bill-to details')).toHaveValue('200 Harbor Way');
  await expect(page.getByLabel('Tax rate')).toHaveValue('8.25');

  await page.getByLabel('Invoice number').fill('INV-0009');
  await app.pressButton('Preview');
  await expect(app.getText(/You already used INV-0009 for Northside Builders/)).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getText('Discard your changes?')).toBeVisible();
});

test('correcting an invoice after a shortened entry replaces it', async ({ app }) => {
  await openExport(app, 'invoice', DATA);
  await shareInvoice(app);
  const changes = { end: parseTime('15:00'), updatedAt: parseTime('2027-01-08 7:00') };
  await app.seedData({ entries: [{ ...DATA.entries[0]!, ...changes }] });

  await app.pressButton('Correct that invoice');
  await shareInvoice(app);

  await pressRow(app, 'Past invoices');
  await expect(app.getButton(/^INV-/)).toHaveText([/INV-0001.*\$240\.00/s]);
});

test('a site without a rate blocks the invoice until it has one', async ({ app, page }) => {
  await openExport(app, 'invoice', { ...DATA, settings: {} });
  await expect(app.getText('Set one to bill 10 h at Maple Remodel.')).toBeVisible();
  await expect(app.getButton('Continue')).toBeDisabled();

  await app.pressButton('Set a rate');
  await page.getByLabel('Hourly rate').fill('45');
  await app.pressButton('Save rate');

  await expect(app.getText('$450.00')).toBeVisible();
  await expect(app.getButton('Continue')).toBeEnabled();
});

test('removing an invoice frees its entries and its number', async ({ app, page }) => {
  await openExport(app, 'invoice', DATA);
  await chooseCurrentPeriod(app);
  await shareInvoice(app);
  await expect(app.getText('INV-0001 covers Jan 4 – 8.')).toBeVisible();
  await expect(app.getButton('Continue')).toBeDisabled();

  await pressRow(app, 'Past invoices');
  await pressRow(app, 'INV-0001');
  await app.pressButton('Remove invoice');
  await app.pressButton('Remove');
  await app.pressButton('Create an invoice');
  await app.pressButton('Continue');

  await expect(page.getByLabel('Invoice number')).toHaveValue('INV-0001');
});
