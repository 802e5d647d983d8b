import { buildBreak, buildEntry, buildRunningEntry, US_LOCALE } from '@test/builders';
import {
  CLIENT_NAME,
  createDocumentApp,
  draftInvoice,
  shareCsv,
  shareInvoice,
  shareTimesheet,
} from '@test/documents';
import { expirePro } from '@test/pro';

import { ProRequiredError } from '../billing/entitlement';

describe('the CSV file', () => {
  it('has a byte-order mark, English headers in Spanish, and one row per counted entry', async () => {
    const { app, siteId } = await createDocumentApp({
      language: 'es',
      roundingMinutes: 15,
      dailyOtHours: 8,
    });
    app.addEntries(
      buildEntry('7:00', '17:23', { siteId, breaks: [buildBreak('12:00', '12:30')], note: 'Trim' }),
      buildEntry('2027-01-05 7:00', '8:00', { status: 'unconfirmed' }),
      buildRunningEntry('2027-01-06 7:00'),
    );

    expect((await shareCsv(app)).text.split('\r\n')).toEqual([
      '\uFEFFDate,Client,Site,Start,End,Unpaid break minutes,Worked minutes,Rounded minutes,Decimal hours,Overtime minutes,Rate,Amount,Currency,Status,Note',
      '2027-01-04,Northside Builders,Maple Remodel,2027-01-04 07:00,2027-01-04 17:23,30,593,600,10.00,120,30.00,330.00,USD,confirmed,Trim',
    ]);
  });

  it('leaves the rate and amount empty for an entry without a rate', async () => {
    const { app } = await createDocumentApp({ defaultRateCents: null });
    app.addEntries(buildEntry('7:00', '8:00'));

    expect((await shareCsv(app)).rows).toMatchObject([{ Site: '', Rate: '', Amount: '' }]);
  });

  it('counts the minutes of an excluded site toward overtime', async () => {
    const { app, siteId } = await createDocumentApp({ dailyOtHours: 8 });
    app.addEntries(buildEntry('6:00', '12:00'), buildEntry('12:00', '16:00', { siteId }));

    const { rows } = await shareCsv(app, { excludedSiteIds: [null] });

    expect(rows).toMatchObject([{ 'Rounded minutes': '240', 'Overtime minutes': '120' }]);
  });
});

describe('the timesheet', () => {
  it('prints breaks, overtime and a total for a day of several entries', async () => {
    const { app, siteId } = await createDocumentApp({ dailyOtHours: 8 });
    app.addEntries(
      buildEntry('6:00', '12:30', { siteId, breaks: [buildBreak('9:00', '9:30')] }),
      buildEntry('22:00', '2027-01-05 1:20', { siteId }),
    );

    const { readTexts } = await shareTimesheet(app);

    expect(readTexts('.item .times')).toEqual([
      '6:00 AM – 12:30 PM',
      '10:00 PM – 1:20 AM (next day)',
    ]);
    expect(readTexts('.subtotal .numeric')).toEqual(['0:30', '9:20', '9.33', '1:20']);
  });

  it('converts the total to decimal hours after summing minutes', async () => {
    const { app } = await createDocumentApp();
    app.addEntries(...['04', '05', '06'].map((day) => buildEntry(`2027-01-${day} 7:00`, '15:20')));

    expect((await shareTimesheet(app)).readTexts('.total .decimal')).toEqual(['25.00']);
  });

  it('prints every line of a note that has more lines than a page', async () => {
    const { app } = await createDocumentApp();
    const lines = Array.from({ length: 200 }, (_, index) => String(index));
    app.addEntries(buildEntry('7:00', '8:00', { note: lines.join('\n') }));

    const paragraphs = (await shareTimesheet(app)).readTexts('.note p');

    expect(paragraphs).toHaveLength(12);
    expect(paragraphs.flatMap((text) => text.split('; '))).toEqual(lines);
  });

  it('omits earnings and notes when they are excluded', async () => {
    const { app } = await createDocumentApp();
    app.addEntries(buildEntry('7:00', '8:00', { note: 'Gate code 4417' }));

    const { html } = await shareTimesheet(app, { includesEarnings: false, includesNotes: false });

    expect(html).not.toMatch(/\$|Gate code/);
  });

  it('states the minutes that its earnings exclude', async () => {
    const { app } = await createDocumentApp({ defaultRateCents: null });
    const siteId = app.addSite({ rateCents: 3000 }).id;
    app.addEntries(buildEntry('7:00', '8:00', { siteId }), buildEntry('8:00', '10:00'));

    expect((await shareTimesheet(app)).html).toContain('Earnings leave out 2:00 without a rate.');
  });

  it.each([
    ['US', 612],
    ['MX', 612],
    ['ES', 595],
  ])('uses the paper of region %s', async (regionCode, expectedWidth) => {
    const { app } = await createDocumentApp();
    jest.spyOn(app.context, 'getDeviceLocale').mockReturnValue({ ...US_LOCALE, regionCode });
    app.addEntries(buildEntry('7:00', '8:00'));

    const { page, html } = await shareTimesheet(app);

    expect(page.width).toBe(expectedWidth);
    expect(html).toContain(`size: ${expectedWidth}pt`);
  });
});

describe('the invoice', () => {
  it('prints 0:50 at 100.00 as 83.33, without decimal hours', async () => {
    const { app, siteId } = await createDocumentApp({ defaultRateCents: 10000 });
    app.addEntries(buildEntry('7:00', '7:50', { siteId }));

    const { readTexts, html } = await shareInvoice(app);

    expect(readTexts('.item .numeric')).toEqual(['0:50', '$100.00', '$83.33']);
    expect(html).not.toContain('0.83');
  });

  it("counts overtime from the client's own minutes", async () => {
    const { app, siteId } = await createDocumentApp({ dailyOtHours: 8 });
    const otherSite = app.addSite({ clientName: 'Bayview Properties' });
    app.addEntries(
      buildEntry('5:00', '9:00', { siteId: otherSite.id }),
      buildEntry('9:00', '18:00', { siteId }),
    );

    const { readTexts } = await shareInvoice(app);

    expect(readTexts('.item .quantity')).toEqual(['8:00', '1:00']);
    expect(readTexts('.item .rate')).toEqual(['$30.00', '$30.00 × 1.5']);
    expect(readTexts('.amount-due dd')).toEqual(['$285.00']);
  });

  it.each([
    [8.875, '$8.88', '$108.88'],
    [1.005, '$1.01', '$101.01'],
  ])('rounds a tax of %d percent on 100.00 half up', async (taxPercent, ...expected) => {
    const { app, siteId } = await createDocumentApp({ defaultRateCents: 10000 });
    app.addEntries(buildEntry('7:00', '8:00', { siteId }));

    const { readTexts } = await shareInvoice(app, draftInvoice(app, {}, { taxPercent }));

    expect(readTexts('.tax dd, .amount-due dd')).toEqual(expected);
  });

  it('prints the sender, the recipient, the dates and the payment instructions', async () => {
    const logoUri = 'data:image/png;base64,AAAA';
    const { app, siteId } = await createDocumentApp({ businessContact: '555-0142', logoUri });
    app.addEntries(buildEntry('7:00', '8:00', { siteId }));
    const details = { termDays: 15, billTo: '200 Harbor Way', paymentInstructions: 'By check' };

    const { readTexts, root } = await shareInvoice(app, draftInvoice(app, {}, details));

    expect(root.querySelector('img')?.getAttribute('src')).toBe(logoUri);
    expect(readTexts('.business p')).toEqual(['Rivera Carpentry', '555-0142']);
    expect(readTexts('.bill-to p')).toEqual([CLIENT_NAME, '200 Harbor Way']);
    expect(readTexts('.issue-date dd, .due-date dd')).toEqual(['Jan 29, 2027', 'Feb 13, 2027']);
    expect(readTexts('.instructions p')).toContain('By check');
  });
});

describe('user text', () => {
  const NAME = 'Peña, "Lot 4" <b>';
  const NOTE_LINES = ['=SUM(A1:A9)', '</td><script>alert(1)</script> &amp;'];

  async function createAppWithMarkup() {
    const { app } = await createDocumentApp({ businessName: NAME, businessContact: NAME });
    const site = app.addSite({ name: NAME, clientName: NAME });
    app.addEntries(buildEntry('7:00', '8:00', { siteId: site.id, note: NOTE_LINES.join('\n') }));
    return app;
  }

  it('stays text in the CSV file', async () => {
    const { rows } = await shareCsv(await createAppWithMarkup());

    expect(rows).toMatchObject([{ Client: NAME, Site: NAME, Note: `'${NOTE_LINES.join('\n')}` }]);
  });

  it('stays text in the timesheet', async () => {
    const { readTexts } = await shareTimesheet(await createAppWithMarkup());

    expect(readTexts('.item .site, .note p')).toEqual([NAME, ...NOTE_LINES]);
    expect(readTexts('b, script')).toEqual([]);
  });

  it('stays text in the invoice', async () => {
    const app = await createAppWithMarkup();
    const details = { number: NAME, billTo: NAME, paymentInstructions: NAME };

    const { readTexts } = await shareInvoice(app, draftInvoice(app, { clientName: NAME }, details));

    expect(readTexts('.item .description, .note p')).toEqual([`${NAME} · Regular`, ...NOTE_LINES]);
    expect(readTexts('b, script')).toEqual([]);
  });

  it('is reduced to letters and digits in file names', async () => {
    const app = await createAppWithMarkup();

    const files = [
      await shareCsv(app),
      await shareTimesheet(app),
      await shareInvoice(app, draftInvoice(app, { clientName: NAME }, { number: '../14/2027' })),
    ];

    expect(files.map((file) => file.fileName)).toEqual([
      'Hours_Peña-Lot-4-b_2027-01-04_2027-01-10.csv',
      'Timesheet_Peña-Lot-4-b_2027-01-04_2027-01-10.pdf',
      'Invoice_14-2027_Peña-Lot-4-b.pdf',
    ]);
  });
});

describe('shareDocument', () => {
  it('requires Pro', async () => {
    const { app } = await createDocumentApp();
    await expirePro(app);

    await expect(shareCsv(app)).rejects.toThrow(ProRequiredError);
  });
});
