import { FRESH_INSTALL_PERMISSIONS } from '@dev/fakes/permissions';

import { expect, test } from './fixtures';
import type { PreviewApp } from './previewApp';
import { answerSystemDialog, getField, getMap } from './sites';

async function confirmNotification(app: PreviewApp, title: string) {
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  await expect(app.getNotification()).toContainText(title);
  await app.pressButton('Confirm');
}

async function saveSiteAndAllow(app: PreviewApp, questions: string[]) {
  await app.pressButton('Save site');
  await app.pressButton('Continue');
  for (const question of questions) await answerSystemDialog(app, question);
}

async function recordShiftAndReload(app: PreviewApp) {
  await confirmNotification(app, 'Clock in at Maple Remodel?');
  await app.pressButton('Open dev panel');
  await app.pressButton('+8 h');
  await app.pressButton(/^Leave Maple Remodel/);
  await confirmNotification(app, 'Clock out of Maple Remodel?');
  await app.getText('Off the clock').waitFor();
  await app.reload();
}

test.describe('a new user records an 8:00 entry with two taps on Confirm', () => {
  const expectedRow = /^Maple Remodel 6:40.*2:40.*8:00$/;

  test.beforeEach(async ({ app }) => {
    await app.open({ permissions: FRESH_INSTALL_PERMISSIONS });
    await app.pressButton('Add a jobsite');
    await getField(app, 'sites.editor.name').fill('Maple Remodel');
  });

  test('at a site placed on the map', async ({ app }) => {
    await getMap(app).click();
    await saveSiteAndAllow(app, ['your location?', 'all the time?', 'notifications?']);
    await app.pressButton('Open dev panel');
    await app.pressButton(/^Arrive at Maple Remodel/);

    await recordShiftAndReload(app);

    await expect(app.getButton(expectedRow)).toHaveCount(1);
    await expect(app.getButton('Today, 8:00, 8.00 hours')).toBeVisible();
  });

  test('at a site pinned at the current position', async ({ app }) => {
    await app.pressButton('Use my location');
    await answerSystemDialog(app, 'your location?');
    await app.getText('Pinned where you are now').waitFor();
    await saveSiteAndAllow(app, ['all the time?', 'notifications?']);

    await recordShiftAndReload(app);

    await expect(app.getButton(expectedRow)).toHaveCount(1);
  });
});

test('the first launch links to restoring a backup', async ({ app, page }) => {
  await app.open();

  await app.pressButton('Restore a backup');

  await expect(
    page.getByRole('heading', { name: app.t('backup.title'), exact: true }),
  ).toBeVisible();
});
