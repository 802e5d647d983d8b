import type { DocumentFormat } from '@/domain/documents/documentRequest';

import type { OpenOptions, PreviewApp } from './previewApp';
import { grantPro, pressRow } from './pro';

export const LOGO_PATH = 'assets/splash-icon.png';

export function chooseFormat(app: PreviewApp, format: DocumentFormat) {
  return app.page.getByRole('radio', { name: app.t(`documents.formats.${format}`) }).click();
}

export async function pressExport(app: PreviewApp) {
  await app.openTab('payPeriod');
  await app.pressButton(app.t('period.sheet.export'));
}

export async function openExport(app: PreviewApp, format: DocumentFormat, data?: OpenOptions) {
  await app.open(data);
  await grantPro(app);
  await pressExport(app);
  await chooseFormat(app, format);
}

export async function chooseCurrentPeriod(app: PreviewApp) {
  await pressRow(app, app.t('documents.options.dates'));
  await app.pressButton(app.t('entries.list.thisPeriod'));
}

/** Shares the previewed document, closes the share sheet and returns what was shared. */
export async function shareDocument(app: PreviewApp, format: DocumentFormat) {
  await app.pressButton(app.t(`documents.preview.share.${format}`));
  const item = await app.readSharedItem();
  await app.getButton(app.t('common.close')).last().click();
  return item;
}

/** Shares an invoice with the prefilled details, and returns to the Export screen. */
export async function shareInvoice(app: PreviewApp) {
  await app.pressButton(app.t('documents.options.continue'));
  await app.pressButton(app.t('documents.preview.title'));
  await shareDocument(app, 'invoice');
  await app.pressButton(app.t('common.back'));
  await app.pressButton(app.t('common.back'));
}

export async function chooseLogo(app: PreviewApp, path: string) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(app.t('branding.addLogo'));
  await (await fileChooser).setFiles(path);
}
