import type { MessageKey } from '@/locales/translate';

import type { PreviewApp } from './previewApp';

export async function pressSettingsRow(app: PreviewApp, titleKey: MessageKey) {
  await app.openTab('settings');
  await app.pressButton(new RegExp(`^${app.t(titleKey)}`));
}

export async function openBackupScreen(app: PreviewApp) {
  await pressSettingsRow(app, 'backup.title');
  await app.getButton(app.t('backup.restore')).waitFor();
}

export async function chooseBackupFile(
  app: PreviewApp,
  text: string,
  buttonKey: MessageKey = 'backup.restore',
) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(app.t(buttonKey));
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
}
