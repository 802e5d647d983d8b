import { buildBackup } from '@test/backup';
import { buildEntry, buildSite } from '@test/builders';

import { chooseBackupFile, openBackupScreen, pressSettingsRow } from '../settings';
import type { Scenes } from './scene';

export const settingsScenes: Scenes = {
  'settings-permission-missing': async (app) => {
    await app.open({
      sites: [buildSite()],
      permissions: { backgroundLocation: 'blocked' },
      settings: { roundingMinutes: 15 },
    });
    await app.openTab('settings');
    await app.getText(app.t('settings.permissionsToFix', { count: 1 })).waitFor();
  },
  'settings-appearance': async (app) => {
    await app.open();
    await pressSettingsRow(app, 'settings.appearance.title');
    await app.page.getByRole('radio').first().waitFor();
  },
  'settings-delete-data': async (app) => {
    await app.open();
    await pressSettingsRow(app, 'settings.deleteData.action');
    await app.getButton(app.t('settings.deleteData.confirm')).waitFor();
  },
  'settings-privacy': async (app) => {
    await app.open();
    await pressSettingsRow(app, 'settings.privacy.title');
    await app.getText(app.t('settings.privacy.heading')).waitFor();
  },
  'backup-overview': async (app) => {
    await app.open({ hasSampleData: true });
    await openBackupScreen(app);
  },
  'backup-empty': async (app) => {
    await app.open();
    await openBackupScreen(app);
  },
  'backup-confirm-restore': async (app) => {
    await app.open({ hasSampleData: true });
    await openBackupScreen(app);
    const backup = buildBackup({ sites: [buildSite()], entries: [buildEntry('7:00', '15:00')] });
    await chooseBackupFile(app, JSON.stringify(backup));
    await app.getButton(app.t('backup.confirmReplace')).waitFor();
  },
  'backup-file-refused': async (app) => {
    await app.open();
    await openBackupScreen(app);
    await chooseBackupFile(app, 'Date,Hours');
    await app.getText(app.t('backup.refusedTitle')).waitFor();
  },
  'recovery-startup': async (app) => {
    await app.open();
    await app.page.evaluate(() => localStorage.setItem('settings.v1', '{'));
    await app.page.goto('/');
    await app.getText(app.t('errors.recovery.startupTitle')).waitFor();
  },
};
