import { buildBackup } from '@test/backup';
import { buildEntry } from '@test/builders';

import { expect, test } from './fixtures';
import { chooseBackupFile, openBackupScreen, pressSettingsRow } from './settings';

test('restoring a backup returns the data that was deleted', async ({ app }) => {
  await app.open({ hasSampleData: true });
  const originalEntries = await app.listEntries();
  await openBackupScreen(app);
  await app.pressButton('Save a backup');
  const sharedFile = (await app.readSharedItem()) as { text: string };
  await app.reload();
  await pressSettingsRow(app, 'settings.deleteData.action');
  await app.pressButton('Delete everything');
  await expect.poll(() => app.listEntries()).toEqual([]);

  await openBackupScreen(app);
  await chooseBackupFile(app, sharedFile.text);
  await app.pressButton('Restore');

  await expect(app.getText('Backup restored')).toBeVisible();
  expect(await app.listEntries()).toEqual(originalEntries);
});

test('a truncated backup is refused with its cause', async ({ app }) => {
  await app.open({ entries: [buildEntry('7:00', '15:00')] });
  await openBackupScreen(app);

  await chooseBackupFile(app, JSON.stringify(buildBackup()).slice(0, 100));

  await expect(app.getText(/cut off or damaged/)).toBeVisible();
  expect(await app.listEntries()).toHaveLength(1);
});

test('another file can be chosen after a refused one', async ({ app }) => {
  await app.open();
  await openBackupScreen(app);
  await chooseBackupFile(app, 'Date,Hours');

  await chooseBackupFile(app, JSON.stringify(buildBackup()), 'backup.chooseAnother');

  await expect(app.getText('Restore this backup?')).toBeVisible();
});

test('the language override persists across a restart', async ({ app, page }) => {
  await app.open();
  await pressSettingsRow(app, 'settings.language.title');

  await page.getByRole('radio', { name: 'Español' }).click();
  await app.reload();

  await expect(page.getByRole('tab', { name: 'Ajustes' })).toBeVisible();
});

test('Retry opens the stored entries once the cause of a failed start is gone', async ({
  app,
  page,
}) => {
  await app.open({ entries: [buildEntry('7:00', '15:00')] });
  const settingsJson = await page.evaluate(() => localStorage['settings.v1']);
  await page.evaluate(() => localStorage.setItem('settings.v1', '{'));
  await page.goto('/');
  await app.getText("Your hours couldn't be opened").waitFor();

  await page.evaluate((json) => localStorage.setItem('settings.v1', json), settingsJson);
  await app.pressButton('Retry');

  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  expect(await app.listEntries()).toHaveLength(1);
});
