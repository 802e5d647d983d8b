import { FRESH_INSTALL_PERMISSIONS } from '@dev/fakes/permissions';
import { buildSite } from '@test/builders';

import { expect, test } from './fixtures';
import {
  answerSystemDialog,
  getField,
  getMap,
  getRow,
  openNewSiteEditor,
  openNewSiteEditorWithout,
  openSiteEditor,
  setMinimumRadius,
  toggleSystemSetting,
} from './sites';

const site = buildSite({ lat: 45.55, lng: -122.65 });

test('a pair pasted into the longitude field fills both fields', async ({ app }) => {
  await openSiteEditor(app, site.name, { sites: [site] });

  await getField(app, 'sites.editor.lng').fill(`33°51'24.5"S 151°12'55.1"E`);

  await expect(getField(app, 'sites.editor.lat')).toHaveValue('-33.85681');
  await expect(getField(app, 'sites.editor.lng')).toHaveValue('151.21531');
});

test('a pair typed key by key is saved in full', async ({ app }) => {
  await openSiteEditor(app, site.name, { sites: [site] });

  await getField(app, 'sites.editor.lat').focus();
  // The field selects its text asynchronously after it gains focus.
  await app.page.waitForFunction(() => String(getSelection()) === '45.55000');
  await getField(app, 'sites.editor.lat').pressSequentially('45.6231, -122.6765');
  await app.pressButton('Save site');
  await getRow(app, `${site.name},`).click();

  await expect(getField(app, 'sites.editor.lat')).toHaveValue('45.62310');
  await expect(getField(app, 'sites.editor.lng')).toHaveValue('-122.67650');
});

test('an invalid coordinate blocks the save, names the cause and takes focus', async ({ app }) => {
  await openSiteEditor(app, site.name, { sites: [site] });

  await getField(app, 'sites.editor.lng').fill('-222.65');
  await app.pressButton('Save site');

  await expect(app.getText('Longitude runs from -180 to 180.')).toBeVisible();
  await expect(getField(app, 'sites.editor.lng')).toBeFocused();
});

test('dragging the pin moves it by the scale of the map', async ({ app, page }) => {
  await openSiteEditor(app, site.name, { sites: [site] });
  await getMap(app).hover();
  const { x, y, width, height } = (await getMap(app).boundingBox())!;

  await page.mouse.move(x + width / 2, y + height / 2 - 20);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 - 70, { steps: 4 });
  await page.mouse.up();

  // 50 pixels are 100 m, or 0.0009 degrees of latitude.
  await expect(getField(app, 'sites.editor.lat')).toHaveValue('45.55090');
  await expect(getField(app, 'sites.editor.lng')).toHaveValue('-122.65000');
});

test('a tap on the map sets a missing pin without location access', async ({ app }) => {
  await openNewSiteEditor(app, { permissions: { foregroundLocation: 'blocked' } });
  await app.pressButton('Save site');
  await expect(app.getText(/Set where the site is/)).toBeVisible();

  await getMap(app).click();

  await expect(getField(app, 'sites.editor.lat')).toHaveValue(/^45\.543/);
  await expect(app.getText(/Set where the site is/)).toBeHidden();
});

test('a radius below 100 m shows the reliability hint', async ({ app, page }) => {
  await openSiteEditor(app, site.name, { sites: [{ ...site, radiusM: 100 }] });
  await expect(app.getText(/can miss arrivals/)).toBeHidden();

  await setMinimumRadius(app);

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', '160 ft');
  await expect(app.getText(/can miss arrivals/)).toBeVisible();
});

test('the radius can be changed by keyboard', async ({ app, page }) => {
  await openNewSiteEditor(app);

  await app.getButton('Larger radius').press('Enter');

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '175');
});

test('without a map, the current position fills the coordinate fields', async ({ app }) => {
  await openNewSiteEditorWithout(app, 'hasMap', { permissions: FRESH_INSTALL_PERMISSIONS });

  await app.pressButton('Use my location');
  await answerSystemDialog(app, 'use your location?');

  await expect(getField(app, 'sites.editor.lng')).toHaveValue('-122.67650');
  await expect(getMap(app)).toHaveCount(0);
});

test('an approximate position is refused until precise location is enabled', async ({ app }) => {
  await openNewSiteEditor(app, { permissions: { isLocationPrecise: false } });
  await app.pressButton('Use my location');
  await expect(app.getText(/only an approximate location/)).toBeVisible();

  await app.pressButton('Open phone settings');
  await toggleSystemSetting(app, 'Precise location');

  await expect(getField(app, 'sites.editor.lat')).toHaveValue('45.52310');
  await expect(app.getText(/only an approximate location/)).toBeHidden();
});
