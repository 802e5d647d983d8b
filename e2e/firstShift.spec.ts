import { FRESH_INSTALL_PERMISSIONS } from '@dev/fakes/permissions';

import { expect, test } from './fixtures';

test('a new user records an 8:00 entry with two taps on Confirm', async ({ app, page }) => {
  await app.open({ permissions: FRESH_INSTALL_PERMISSIONS });

  await app.pressButton('Add a jobsite');
  await page.getByRole('textbox', { name: 'Name' }).fill('Maple Remodel');
  await page.getByRole('textbox', { name: 'Latitude' }).fill('45.6');
  await page.getByRole('textbox', { name: 'Longitude' }).fill('-122.7');
  await app.pressButton('Save site');
  await app.pressButton('Continue');
  for (const question of [/your location\?/, /all the time\?/, /send you notifications\?/]) {
    await app.getText(question).waitFor();
    await app.pressButton('Allow');
  }

  await app.pressButton('Open dev panel');
  await app.pressButton(/^Arrive at Maple Remodel/);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(app.getNotification()).toContainText('Clock in at Maple Remodel?');
  await app.pressButton('Confirm');

  await app.pressButton('Open dev panel');
  await app.pressButton('+8 h');
  await app.pressButton(/^Leave Maple Remodel/);
  await expect(app.getButton(/^Clock out at 2:40/)).toBeVisible();

  // The notification follows the card after three minutes.
  await app.pressButton('Open dev panel');
  await app.pressButton('+5 min');
  await page.getByRole('dialog').getByRole('button', { name: 'Confirm', exact: true }).click();
  await app.getText('Off the clock').waitFor();
  await app.reload();

  await expect(app.getButton('Today, 8:00, 8.00 hours')).toBeVisible();
  await expect(app.getButton(/^Maple Remodel 6:40.*2:40.*8:00$/)).toHaveCount(1);
});
