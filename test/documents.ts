import { JSDOM } from 'jsdom';
import { parse } from 'papaparse';

import type { DocumentRequest, ExportOptions } from '@/domain/documents/documentRequest';
import type { InvoiceContent, InvoiceDetails } from '@/domain/documents/invoice';
import type { Settings } from '@/domain/settings';
import { shareDocument } from '@/services/documents/documents';
import { getInvoicePlan, type InvoiceOptions } from '@/services/documents/invoicePlan';
import { getInvoiceFormValues, listInvoices } from '@/services/documents/invoices';

import { grantPro } from './pro';
import { createTestApp, type TestApp } from './testApp';

export const CLIENT_NAME = 'Northside Builders';

export const WEEK_OPTIONS: ExportOptions = {
  range: { start: '2027-01-04', end: '2027-01-10' },
  excludedSiteIds: [],
  includesNotes: true,
};

/** Creates a Pro user on January 29, 2027, with one site of CLIENT_NAME. */
export async function createDocumentApp(settings: Partial<Settings> = {}) {
  const app = await createTestApp({
    time: '2027-01-29 18:00',
    settings: { defaultRateCents: 3000, businessName: 'Rivera Carpentry', ...settings },
  });
  await grantPro(app);
  return { app, siteId: app.addSite({ clientName: CLIENT_NAME }).id };
}

export function planInvoice(app: TestApp, overrides: Partial<InvoiceOptions> = {}) {
  const defaults = { ...WEEK_OPTIONS, clientName: CLIENT_NAME, revisedInvoiceId: null };
  return getInvoicePlan(app.context, { ...defaults, ...overrides });
}

/** Returns the options that revise the recorded invoice with `invoiceNumber`, if there is one. */
export function getRevisionOptions(app: TestApp, invoiceNumber = 'INV-0001') {
  const invoice = listInvoices(app.context).find(({ number }) => number === invoiceNumber);
  return { revisedInvoiceId: invoice?.id ?? null };
}

/** Returns the invoice that the prefilled form produces, without tax. */
export function draftInvoice(
  app: TestApp,
  options: Partial<InvoiceOptions> = {},
  details: Partial<InvoiceDetails> = {},
): InvoiceContent {
  const { work } = planInvoice(app, options);
  if (!work) throw new Error(`No billable entries for options=${JSON.stringify(options)}`);
  return { ...work, ...getInvoiceFormValues(app.context, work), taxPercent: null, ...details };
}

export async function shareCsv(app: TestApp, options: Partial<ExportOptions> = {}) {
  await shareDocument(app.context, { ...WEEK_OPTIONS, ...options, format: 'csv' });
  const item = app.device.sharing.lastItem.get();
  if (item?.kind !== 'textFile') throw new Error(`Shared item has kind=${item?.kind}`);
  return { ...item, rows: parse<Record<string, string>>(item.text, { header: true }).data };
}

async function sharePdf(app: TestApp, request: DocumentRequest) {
  await shareDocument(app.context, request);
  const item = app.device.sharing.lastItem.get();
  if (item?.kind !== 'pdf') throw new Error(`Shared item has kind=${item?.kind}`);
  const root = JSDOM.fragment(item.html);
  const readTexts = (selector: string) =>
    [...root.querySelectorAll(selector)].map((element) =>
      element.textContent.replace(/\s+/g, ' ').trim(),
    );
  return { ...item, root, readTexts };
}

export function shareTimesheet(
  app: TestApp,
  options: Partial<ExportOptions & { includesEarnings: boolean }> = {},
) {
  return sharePdf(app, {
    ...WEEK_OPTIONS,
    includesEarnings: true,
    ...options,
    format: 'timesheet',
  });
}

export function shareInvoice(app: TestApp, invoice: InvoiceContent = draftInvoice(app)) {
  return sharePdf(app, { format: 'invoice', invoice });
}
