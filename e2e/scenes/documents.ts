import type { DocumentFormat } from '@/domain/documents/documentRequest';
import type { MessageKey } from '@/locales/translate';
import { buildEntry, buildSite, parseTime, TEST_DATE } from '@test/builders';

import { chooseCurrentPeriod, chooseLogo, LOGO_PATH, openExport, shareInvoice } from '../documents';
import type { OpenOptions, PreviewApp } from '../previewApp';
import { grantPro, pressRow } from '../pro';
import { pressSettingsRow } from '../settings';
import type { Scene, Scenes } from './scene';

const SAMPLE_DATA = { hasSampleData: true };
const UNRATED_SITE = buildSite({
  name: 'Willamette River Water Treatment Plant, East Pump Station 14',
  clientName: 'Portland Bureau of Environmental Services',
});
const INCOMPLETE_DATA = {
  sites: [UNRATED_SITE],
  entries: [
    buildEntry('7:00', '15:00', { siteId: UNRATED_SITE.id }),
    buildEntry('2027-01-05 7:00', '9:30'),
    buildEntry('2027-01-06 7:00', '9:30', { siteId: UNRATED_SITE.id, status: 'unconfirmed' }),
  ],
};

function waitForMessage(app: PreviewApp, key: MessageKey) {
  return app.getText(app.t(key)).last().waitFor();
}

function createOptionsScene(
  format: DocumentFormat,
  data: OpenOptions,
  expectedKey: MessageKey,
): Scene {
  return async (app) => {
    await openExport(app, format, data);
    await waitForMessage(app, expectedKey);
  };
}

async function openPreview(app: PreviewApp, format: DocumentFormat) {
  await openExport(app, format, SAMPLE_DATA);
  if (format === 'invoice') await app.pressButton(app.t('documents.options.continue'));
  await app.pressButton(app.t('documents.preview.title'));
  await app.page.frameLocator('iframe').locator('table').first().waitFor();
}

async function recordInvoice(app: PreviewApp) {
  await openExport(app, 'invoice', SAMPLE_DATA);
  await shareInvoice(app);
  // The toast would cover the state that the scene shows.
  await app.getText(app.t('documents.preview.recorded')).waitFor({ state: 'hidden' });
}

async function openBranding(app: PreviewApp, data?: OpenOptions) {
  await app.open(data);
  await grantPro(app);
  await pressSettingsRow(app, 'settings.branding');
  await waitForMessage(app, 'branding.preview');
}

export const documentsScenes: Scenes = {
  'export-timesheet': createOptionsScene('timesheet', SAMPLE_DATA, 'documents.options.sites'),
  'export-empty': createOptionsScene('timesheet', {}, 'documents.options.emptyTitle'),
  'export-csv-incomplete': createOptionsScene('csv', INCOMPLETE_DATA, 'pay.rates.setRate'),
  'export-preview-timesheet': (app) => openPreview(app, 'timesheet'),
  'export-preview-csv': (app) => openPreview(app, 'csv'),
  'export-preview-invoice': (app) => openPreview(app, 'invoice'),
  async 'export-share-failed'(app) {
    await openPreview(app, 'timesheet');
    await app.page.evaluate(() => {
      window.previewControls.device.sharing.sharePdf = () =>
        Promise.reject(new Error('Print failed'));
    });
    await app.pressButton(app.t('documents.preview.share.timesheet'));
    await waitForMessage(app, 'documents.preview.shareFailed');
  },
  'invoice-options': createOptionsScene('invoice', SAMPLE_DATA, 'documents.invoice.earlierTitle'),
  'invoice-missing-rate': createOptionsScene('invoice', INCOMPLETE_DATA, 'pay.rates.setRate'),
  'invoice-no-clients': createOptionsScene(
    'invoice',
    { sites: [buildSite()] },
    'documents.invoice.noClientsTitle',
  ),
  'invoice-no-entries': createOptionsScene(
    'invoice',
    { sites: [UNRATED_SITE] },
    'documents.invoice.emptyTitle',
  ),
  async 'invoice-overlap'(app) {
    await recordInvoice(app);
    await chooseCurrentPeriod(app);
    await app.getText(app.t('documents.invoice.replace', { number: 'INV-0001' })).waitFor();
  },
  async 'invoice-revision'(app) {
    await recordInvoice(app);
    await chooseCurrentPeriod(app);
    const name = app.t('documents.invoice.replace', { number: 'INV-0001' });
    await app.page.getByRole('switch', { name }).click();
    await waitForMessage(app, 'documents.pdf.subtotal');
  },
  async 'invoice-changed-entries'(app) {
    await recordInvoice(app);
    const entry = (await app.listEntries()).find(({ date }) => date === TEST_DATE)!;
    await app.seedData({ entries: [{ ...entry, end: parseTime('16:30') }] });
    await app.getText(app.t('documents.invoice.correct')).scrollIntoViewIfNeeded();
  },
  async 'invoice-details'(app) {
    await openExport(app, 'invoice', SAMPLE_DATA);
    await app.pressButton(app.t('documents.options.continue'));
    await waitForMessage(app, 'documents.details.number');
  },
  async 'invoice-details-invalid'(app) {
    await openExport(app, 'invoice', { ...INCOMPLETE_DATA, settings: { defaultRateCents: 3000 } });
    await app.pressButton(app.t('documents.options.continue'));
    await app.page.getByLabel(app.t('documents.details.number')).fill('');
    await app.pressButton(app.t('documents.preview.title'));
    await app.page.getByRole('alert').first().waitFor();
  },
  async 'invoice-history-empty'(app) {
    await openExport(app, 'invoice');
    await pressRow(app, app.t('documents.history.title'));
    await waitForMessage(app, 'documents.history.emptyTitle');
  },
  async 'invoice-history-list'(app) {
    await recordInvoice(app);
    await pressRow(app, app.t('documents.history.title'));
    await waitForMessage(app, 'documents.history.footnote');
  },
  async 'invoice-remove'(app) {
    await recordInvoice(app);
    await app.pressButton(app.t('documents.invoice.open', { number: 'INV-0001' }));
    await app.pressButton(app.t('documents.history.remove'));
    await waitForMessage(app, 'documents.history.removeBody');
  },
  'branding-empty': (app) => openBranding(app),
  async 'branding-logo'(app) {
    await openBranding(app, SAMPLE_DATA);
    await chooseLogo(app, LOGO_PATH);
    await waitForMessage(app, 'branding.removeLogo');
  },
  async 'branding-invalid-logo'(app) {
    await openBranding(app);
    await chooseLogo(app, 'package.json');
    await waitForMessage(app, 'branding.invalidLogo');
  },
};
