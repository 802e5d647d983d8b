import type { Locator } from '@playwright/test';

import type { MessageKey } from '@/locales/translate';

import type { OpenOptions, PreviewApp } from './previewApp';
import { pressSettingsRow } from './settings';

export function getField(app: PreviewApp, labelKey: MessageKey): Locator {
  return app.page.getByRole('textbox', { name: app.t(labelKey), exact: true });
}

/** Matches a card or a list row by the start of its label. */
export function getRow(app: PreviewApp, title: string): Locator {
  return app.getButton(new RegExp(`^${title}`));
}

export function getMap(app: PreviewApp): Locator {
  return app.page.getByRole('img', { name: app.t('sites.editor.map') });
}

export async function openSites(app: PreviewApp, options?: OpenOptions) {
  await app.open(options);
  await app.openTab('sites');
}

export async function openNewSiteEditor(app: PreviewApp, options?: OpenOptions) {
  await openSites(app, options);
  await app.pressButton(app.t('sites.list.add'));
}

export async function openSiteEditor(app: PreviewApp, siteName: string, options: OpenOptions) {
  await openSites(app, options);
  await getRow(app, siteName).click();
  await getField(app, 'sites.editor.name').waitFor();
}

export async function openNewSiteEditorWithout(
  app: PreviewApp,
  deviceFeature: 'hasMap' | 'hasSignal',
  options?: OpenOptions,
) {
  await app.open(options);
  await app.page.evaluate((key) => localStorage.setItem(key, 'false'), `device.${deviceFeature}`);
  await app.reload();
  await app.openTab('sites');
  await app.pressButton(app.t('sites.list.add'));
}

export async function answerSystemDialog(app: PreviewApp, question: string, answer = 'Allow') {
  const dialog = app.page
    .getByRole('dialog', { name: 'System dialog' })
    .filter({ hasText: question });
  await dialog.getByRole('button', { name: answer, exact: true }).click();
}

export async function setMinimumRadius(app: PreviewApp) {
  const slider = app.page.getByRole('slider', { name: app.t('sites.editor.radius') });
  await slider.click({ position: { x: 1, y: 24 } });
}

export async function openPermissions(app: PreviewApp, options?: OpenOptions) {
  await app.open(options);
  await pressSettingsRow(app, 'permissions.title');
  await app.getText(app.t('permissions.checklist.title')).waitFor();
}

/** Flips a switch in the open system settings and returns to the app. */
export async function toggleSystemSetting(app: PreviewApp, name: string) {
  const settings = app.page.getByRole('dialog', { name: 'System settings' });
  await settings.getByRole('switch', { name }).click();
  await settings.getByRole('button', { name: 'Close' }).click();
}

/** Opens the picker from Today, off the clock. */
export async function openSitePicker(app: PreviewApp) {
  const suggestedSite = getRow(app, app.t('today.offClock.siteLabel', { site: '.+' }));
  await app.getButton(app.t('today.offClock.chooseSite')).or(suggestedSite).click();
  await app.getButton(app.t('sites.picker.create')).waitFor();
}
