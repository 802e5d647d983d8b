import { FRESH_INSTALL_PERMISSIONS } from '@dev/fakes/permissions';
import { buildSite } from '@test/builders';

import { expect, test } from './fixtures';
import type { PreviewApp } from './previewApp';
import {
  answerSystemDialog,
  getField,
  getRow,
  openNewSiteEditor,
  openPermissions,
  openSites,
  toggleSystemSetting,
} from './sites';

const site = buildSite();

async function saveFirstSite(app: PreviewApp) {
  await openNewSiteEditor(app, { permissions: FRESH_INSTALL_PERMISSIONS });
  await getField(app, 'sites.editor.name').fill(site.name);
  await getField(app, 'sites.editor.lat').fill(`${site.lat}, ${site.lng}`);
  await app.pressButton('Save site');
}

test('the first site leads through the explainer and three dialogs to a working reminder', async ({
  app,
  page,
}) => {
  await saveFirstSite(app);
  await expect(app.getText(/even when the app is closed or not in use/)).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await app.pressButton('Continue');
  await answerSystemDialog(app, 'use your location?');
  await answerSystemDialog(app, 'all the time?');
  await answerSystemDialog(app, 'notifications?');
  await expect(app.getText('Active')).toBeVisible();
  await app.moveTo(site);

  await expect(app.getNotification()).toContainText('Clock in at Maple Remodel?');
});

test('after the explainer is declined, the fix shows it again before any dialog', async ({
  app,
}) => {
  await saveFirstSite(app);

  await app.pressButton('Not now');
  await app.pressButton('Fix');
  await app.pressButton('Set location access to Always');

  await expect(app.getText(/even when the app is closed or not in use/)).toBeVisible();
});

test('with location denied, the badge shows "No permission" and Clock In works', async ({
  app,
  page,
}) => {
  await openSites(app, {
    sites: [site],
    permissions: { foregroundLocation: 'blocked', backgroundLocation: 'blocked' },
  });
  await expect(app.getText('No permission')).toBeVisible();

  await app.openTab('today');
  await app.pressButton('Clock In');
  await page.getByRole('radio', { name: site.name }).click();

  await expect(app.getButton('Clock Out')).toBeVisible();
  expect(await app.listEntries()).toMatchObject([{ siteId: site.id, status: 'running' }]);
});

for (const [fixLabel, settingName, permissions] of [
  ["Turn on your phone's location", 'Location services', { isLocationServiceOn: false }],
  ['Set location access to Always', 'Location always', { backgroundLocation: 'blocked' }],
  ['Turn on precise location', 'Precise location', { isLocationPrecise: false }],
  ['Allow notifications', 'Allow notifications', { notifications: 'blocked' }],
] as const) {
  test(`enabling "${settingName}" in system settings restores the badge and reminders`, async ({
    app,
  }) => {
    await openSites(app, { sites: [site], permissions });
    await app.pressButton('Fix');

    await app.pressButton(fixLabel);
    await toggleSystemSetting(app, settingName);

    await expect(app.getText('Ready for reminders')).toBeVisible();
    await app.pressButton('Back');
    await expect(getRow(app, site.name)).toContainText('Active');
    await app.moveTo(site);
    await expect(app.getNotification()).toContainText('Clock in at Maple Remodel?');
  });
}

test('no warning is shown when no site has detection on', async ({ app }) => {
  await openSites(app, {
    sites: [{ ...site, detectEnabled: false }],
    permissions: FRESH_INSTALL_PERMISSIONS,
  });

  await expect(app.getText('Off')).toBeVisible();
  await expect(app.getText('Reminders are off')).toBeHidden();
});

test('the test reminder is delivered as a notification', async ({ app }) => {
  await openPermissions(app, { sites: [site] });

  await app.pressButton('Send a test reminder');

  await expect(app.getNotification()).toBeVisible();
});

test('detection events are listed newest first', async ({ app }) => {
  await openPermissions(app, { sites: [site] });

  await app.moveTo(site);
  await app.advanceMinutes(60);
  await app.leaveSites();

  await expect(app.getText(/^(Arrived|Left) · /)).toHaveText([
    'Left · Fri, Jan 8',
    'Arrived · Fri, Jan 8',
  ]);
});
