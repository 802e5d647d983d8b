import { buildEntry } from '@test/builders';
import { createDocumentApp, draftInvoice, getRevisionOptions, shareInvoice } from '@test/documents';
import type { TestApp } from '@test/testApp';

import { StorageWriteError } from '../commitChange';
import { updateSettings } from '../settings';
import { previewDocument, ShareFailedError } from './documents';
import {
  deleteInvoice,
  DuplicateInvoiceNumberError,
  getInvoiceFormValues,
  listInvoices,
} from './invoices';

const SECOND_WEEK = { range: { start: '2027-01-11', end: '2027-01-17' } };
const DETAILS = {
  billTo: '200 Harbor Way',
  termDays: 15,
  taxPercent: 8.25,
  paymentInstructions: 'By check',
};

let app: TestApp;

beforeEach(async () => {
  const fixture = await createDocumentApp();
  const { siteId } = fixture;
  app = fixture.app;
  app.addEntries(
    buildEntry('7:00', '15:00', { siteId }),
    buildEntry('2027-01-11 7:00', '15:00', { siteId }),
  );
});

describe('the invoice number', () => {
  it('does not advance on preview', () => {
    previewDocument(app.context, { format: 'invoice', invoice: draftInvoice(app) });

    expect(draftInvoice(app, SECOND_WEEK).number).toBe('INV-0001');
  });

  it('advances from an edited number on sharing', async () => {
    await shareInvoice(app, draftInvoice(app, {}, { number: 'INV-0009' }));
    await app.restart();

    expect(draftInvoice(app, SECOND_WEEK).number).toBe('INV-0010');
  });

  it('advances once when one invoice is shared twice', async () => {
    const invoice = draftInvoice(app);
    await Promise.all([shareInvoice(app, invoice), shareInvoice(app, invoice)]);

    expect(listInvoices(app.context)).toHaveLength(1);
    expect(draftInvoice(app, SECOND_WEEK).number).toBe('INV-0002');
  });

  it('is reused by a revision of the same entries', async () => {
    await shareInvoice(app);
    await shareInvoice(app, draftInvoice(app, getRevisionOptions(app), DETAILS));

    expect(listInvoices(app.context)).toMatchObject([{ number: 'INV-0001', ...DETAILS }]);
  });

  it('is reused by a revision of the same dates that adds an entry', async () => {
    await shareInvoice(app);
    const { siteId } = app.listEntries()[0]!;
    app.addEntries(buildEntry('2027-01-05 7:00', '8:00', { siteId }));

    expect(draftInvoice(app, getRevisionOptions(app)).number).toBe('INV-0001');
  });

  it('changes without recording the same entries twice', async () => {
    const invoice = draftInvoice(app);
    await shareInvoice(app, invoice);
    await shareInvoice(app, { ...invoice, number: '2027-114' });

    expect(listInvoices(app.context)).toMatchObject([{ number: '2027-114' }]);
  });

  it('resumes at the edited number of a deleted invoice', async () => {
    await shareInvoice(app, draftInvoice(app, {}, { number: '2027-114' }));

    deleteInvoice(app.context, listInvoices(app.context)[0]!.id);

    expect(draftInvoice(app).number).toBe('2027-114');
  });

  it('is rejected as a duplicate for other entries, in any letter case', async () => {
    await shareInvoice(app);

    const result = shareInvoice(app, draftInvoice(app, SECOND_WEEK, { number: 'inv-0001' }));

    await expect(result).rejects.toThrow(DuplicateInvoiceNumberError);
  });
});

describe('a failed share', () => {
  it('records no invoice', async () => {
    jest.spyOn(app.context.sharing, 'sharePdf').mockRejectedValue(new Error('Print failed'));

    await expect(shareInvoice(app)).rejects.toThrow(ShareFailedError);
    expect(listInvoices(app.context)).toEqual([]);
  });

  it('restores the invoice that it would have revised', async () => {
    const invoice = draftInvoice(app);
    await shareInvoice(app, invoice);
    jest.spyOn(app.context.sharing, 'sharePdf').mockRejectedValue(new Error('Print failed'));

    await expect(shareInvoice(app, { ...invoice, ...DETAILS })).rejects.toThrow(ShareFailedError);
    expect(listInvoices(app.context)).toMatchObject([invoice]);
  });

  it('opens no share sheet when the invoice cannot be stored', async () => {
    const invoice = draftInvoice(app);
    app.disk.isFull.set(true);

    await expect(shareInvoice(app, invoice)).rejects.toThrow(StorageWriteError);
    expect(app.device.sharing.lastItem.get()).toBeNull();
  });
});

describe('a recorded invoice', () => {
  it('is unchanged by later rates and currencies', async () => {
    const { html } = await shareInvoice(app);
    await updateSettings(app.context, { defaultRateCents: 9900, currency: 'EUR' });

    expect((await shareInvoice(app, listInvoices(app.context)[0])).html).toBe(html);
  });

  it("prefills the client's next invoice", async () => {
    await shareInvoice(app, draftInvoice(app, {}, DETAILS));

    expect(getInvoiceFormValues(app.context, draftInvoice(app, SECOND_WEEK))).toMatchObject({
      ...DETAILS,
      taxPercent: '8.25',
    });
  });

  it("prefills another client's invoice without the bill-to details", async () => {
    const { id: siteId } = app.addSite({ clientName: 'Bayview' });
    app.addEntries(buildEntry('2027-01-05 7:00', '8:00', { siteId }));
    await shareInvoice(app, draftInvoice(app, {}, DETAILS));

    expect(draftInvoice(app, { clientName: 'Bayview' })).toMatchObject({
      billTo: '',
      termDays: 15,
      paymentInstructions: 'By check',
    });
  });

  it('frees its number and entries when deleted, and still prefills the form', async () => {
    await shareInvoice(app, draftInvoice(app, {}, DETAILS));

    deleteInvoice(app.context, listInvoices(app.context)[0]!.id);

    expect(listInvoices(app.context)).toEqual([]);
    expect(draftInvoice(app)).toMatchObject({
      number: 'INV-0001',
      billTo: DETAILS.billTo,
      lines: [{ minutes: 480 }],
    });
  });
});
