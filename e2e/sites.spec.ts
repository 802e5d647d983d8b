import { buildEntry, buildSite } from '@test/builders';

import { expect, test } from './fixtures';
import { getField, getRow, openNewSiteEditor, openSiteEditor, openSites } from './sites';

const maple = buildSite({ name: 'Maple Remodel', clientName: 'Northside Builders' });

test('a fresh install shows the empty state and requests no account', async ({ app, page }) => {
  await openSites(app);

  await expect(app.getText('Add your first jobsite.')).toBeVisible();
  await expect(app.getText(/sign in|email/i)).toHaveCount(0);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a new site needs only a name and persists across a restart', async ({ app }) => {
  await openNewSiteEditor(app);
  await getField(app, 'sites.editor.name').fill('Cedar Deck');
  await expect(getField(app, 'sites.editor.lat')).toHaveValue('45.52310');
  await app.getButton('Save site').dblclick();
  await expect(app.getText('Cedar Deck saved')).toBeVisible();

  await app.reload();
  await app.openTab('sites');

  await expect(app.getButton('Cedar Deck, No client, Active, 0:00 this period')).toHaveCount(1);
});

test("a card shows the site's hours and its saved detection status", async ({ app, page }) => {
  const entries = [buildEntry('7:00', '15:45', { siteId: maple.id })];
  await openSiteEditor(app, maple.name, { sites: [maple], entries });

  await page.getByRole('switch', { name: 'Remind me here' }).click();
  await app.pressButton('Save site');

  await expect(
    app.getButton('Maple Remodel, Northside Builders, Off, 8:45 this period'),
  ).toBeVisible();
  await expect(app.getText('0 of 1 with reminders on')).toBeVisible();
});

test('closing asks for confirmation only after an edit', async ({ app }) => {
  await openNewSiteEditor(app);
  await expect(app.getText('Pinned where you are now')).toBeVisible();
  await app.pressButton('Close');
  await app.pressButton('Add a jobsite');

  await getField(app, 'sites.editor.name').fill('Cedar Deck');
  await app.pressButton('Close');
  await app.pressButton(app.t('common.discard.cancel'));

  await expect(getField(app, 'sites.editor.name')).toHaveValue('Cedar Deck');
});

test('the current SSID and a typed SSID are both saved', async ({ app, page }) => {
  await openSiteEditor(app, maple.name, { sites: [maple] });
  await getRow(app, 'Wi-Fi networks').click();
  await app.pressButton('Add current network');
  await expect(app.getText(/isn't on Wi-Fi/)).toBeVisible();

  await page.evaluate(() => window.previewControls.device.network.wifiSsid.set('Maple-Guest'));
  await app.pressButton('Add current network');
  await expect(app.getButton('Remove Maple-Guest')).toBeVisible();
  await getField(app, 'sites.wifi.name').fill('Trailer');
  await app.pressButton('Done');
  await app.pressButton('Save site');

  await expect(getRow(app, maple.name)).toContainText('2 networks');
});

test('a variant of a client name suggests the existing client', async ({ app, page }) => {
  await openSiteEditor(app, 'Oak', { sites: [maple, buildSite({ name: 'Oak' })] });

  await getRow(app, 'Client').click();
  await getField(app, 'sites.client.name').fill('north side');
  await page.getByRole('radio', { name: 'Northside Builders' }).click();
  await app.pressButton('Save site');

  await expect(getRow(app, 'Oak, Northside Builders')).toBeVisible();
});

test('deleting a site after confirmation keeps its entries', async ({ app }) => {
  const entries = [buildEntry('7:00', '15:00', { siteId: maple.id })];
  await openSiteEditor(app, maple.name, { sites: [maple], entries });

  await app.pressButton('Delete site');
  await app.pressButton('Delete');

  await expect(app.getText('Add your first jobsite.')).toBeVisible();
  await app.openTab('entries');
  await expect(app.getText('Maple Remodel (deleted site)')).toBeVisible();
});

test('a save on a full disk shows the cause, keeps the input and can be retried', async ({
  app,
}) => {
  await openNewSiteEditor(app);
  await getField(app, 'sites.editor.name').fill('Cedar Deck');
  await app.setDiskFull(true);

  await app.pressButton('Save site');
  await expect(app.getText(/storage may be full/)).toBeVisible();
  await app.setDiskFull(false);
  await app.pressButton('Save site');

  await expect(getRow(app, 'Cedar Deck,')).toHaveCount(1);
});

test('a deletion on a full disk shows the cause and keeps the site', async ({ app }) => {
  await openSiteEditor(app, maple.name, { sites: [maple] });
  await app.setDiskFull(true);

  await app.pressButton('Delete site');
  await app.pressButton('Delete');

  await expect(app.getText(/storage may be full/)).toBeVisible();
  await app.pressButton('Close');
  await expect(getRow(app, maple.name)).toBeVisible();
});

test('search finds a site in a list of 200', async ({ app }) => {
  const sites = Array.from({ length: 200 }, (_, index) => buildSite({ name: `Lot ${index}` }));
  await openSites(app, { sites: [...sites, maple] });

  await getField(app, 'sites.search.label').fill('northside');

  await expect(app.getButton(/this period$/)).toHaveText([/Maple Remodel/]);
});
