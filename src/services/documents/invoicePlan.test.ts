import { findSite, upsertSite } from '@/db/sites';
import { buildEntry, buildRunningEntry } from '@test/builders';
import {
  CLIENT_NAME,
  createDocumentApp,
  draftInvoice,
  getRevisionOptions,
  planInvoice,
  shareInvoice,
  WEEK_OPTIONS,
} from '@test/documents';

import { listClientOptions } from './invoicePlan';

const SECOND_WEEK = { start: '2027-01-11', end: '2027-01-17' };

describe('listClientOptions', () => {
  it("starts a client's default range after that client's last invoice", async () => {
    const { app, siteId } = await createDocumentApp();
    app.addSite({ clientName: 'Bayview' });
    app.addEntries(buildEntry('7:00', '8:00', { siteId }));
    await shareInvoice(app);

    expect(listClientOptions(app.context, WEEK_OPTIONS.range)).toEqual(
      expect.arrayContaining([
        { name: CLIENT_NAME, defaultRange: { start: '2027-01-11', end: '2027-01-29' } },
        { name: 'Bayview', defaultRange: WEEK_OPTIONS.range },
      ]),
    );
  });

  it('sorts clients by their uninvoiced minutes', async () => {
    const { app, siteId } = await createDocumentApp();
    const otherSite = app.addSite({ clientName: 'Bayview' });
    app.addEntries(
      buildEntry('7:00', '15:00', { siteId }),
      buildEntry('15:00', '16:00', { siteId: otherSite.id }),
    );
    await shareInvoice(app);

    expect(listClientOptions(app.context, WEEK_OPTIONS.range)).toMatchObject([
      { name: 'Bayview' },
      { name: CLIENT_NAME },
    ]);
  });

  it("starts a renamed client's default range after the invoice with the previous name", async () => {
    const { app, siteId } = await createDocumentApp();
    app.addEntries(buildEntry('7:00', '8:00', { siteId }));
    await shareInvoice(app);

    const { db } = app.context;
    upsertSite(db, { ...findSite(db, siteId)!, clientName: 'Northside LLC' });

    expect(listClientOptions(app.context, WEEK_OPTIONS.range)).toMatchObject([
      { name: 'Northside LLC', defaultRange: { start: '2027-01-11' } },
    ]);
  });

  it('does not skip dates that were in the future when the last invoice was shared', async () => {
    const { app, siteId } = await createDocumentApp();
    app.addEntries(buildEntry('7:00', '8:00', { siteId }));
    await shareInvoice(
      app,
      draftInvoice(app, { range: { start: '2027-01-01', end: '2027-01-31' } }),
    );
    app.setTime('2027-02-05 18:00');

    expect(listClientOptions(app.context, SECOND_WEEK)[0]?.defaultRange.start).toBe('2027-01-30');
  });
});

describe('getInvoicePlan', () => {
  it('has no work while a selected site has no rate', async () => {
    const { app, siteId } = await createDocumentApp({ defaultRateCents: null });
    const ratedSite = app.addSite({ clientName: CLIENT_NAME, rateCents: 4000 });
    app.addEntries(
      buildEntry('7:00', '8:00', { siteId }),
      buildEntry('8:00', '9:00', { siteId: ratedSite.id }),
    );

    expect(planInvoice(app)).toMatchObject({
      work: null,
      unratedSites: [{ site: { id: siteId }, minutes: 60 }],
    });
    expect(planInvoice(app, { excludedSiteIds: [siteId] }).work?.lines).toHaveLength(1);
  });

  it.each([
    ['0 minutes', { roundingMinutes: 15 }],
    ['0 cents', { defaultRateCents: 1 }],
  ] as const)('has no work when the entries round to %s', async (_, settings) => {
    const { app, siteId } = await createDocumentApp(settings);
    app.addEntries(buildEntry('7:00', '7:05', { siteId }));

    expect(planInvoice(app).work).toBeNull();
  });

  it('reports time without a site and at a site without a client', async () => {
    const { app } = await createDocumentApp();
    const site = app.addSite();
    app.addEntries(buildEntry('7:00', '9:00'), buildEntry('9:00', '10:00', { siteId: site.id }));

    expect(planInvoice(app).unassignedSites).toEqual([
      { site: null, minutes: 120 },
      { site, minutes: 60 },
    ]);
  });

  it("reports running and unconfirmed entries, except another client's", async () => {
    const { app, siteId } = await createDocumentApp();
    const otherSite = app.addSite({ clientName: 'Bayview' });
    app.addEntries(
      buildEntry('7:00', '8:00', { siteId, status: 'unconfirmed' }),
      buildEntry('8:00', '9:00', { siteId: otherSite.id, status: 'unconfirmed' }),
      buildRunningEntry('9:00', { siteId }),
    );

    expect(planInvoice(app).uncountedTime).toMatchObject({
      runningEntry: { siteId },
      unconfirmedEntries: [{ siteId }],
    });
  });

  it('reports invoiced dates and bills only the entries that are on no invoice', async () => {
    const { app, siteId } = await createDocumentApp();
    app.addEntries(buildEntry('7:00', '15:00', { siteId }));
    await shareInvoice(app);
    app.addEntries(buildEntry('2027-01-05 7:00', '8:00', { siteId }));

    expect(planInvoice(app)).toMatchObject({
      overlaps: [{ invoice: { number: 'INV-0001' }, minutes: 480, isRevisable: true }],
      work: { lines: [{ minutes: 60 }] },
    });
  });

  it('bills overtime for an entry that is added before 40 invoiced hours of its workweek', async () => {
    const { app, siteId } = await createDocumentApp({ weeklyOtHours: 40 });
    app.addEntries(
      ...[5, 6, 7, 8].map((day) => buildEntry(`2027-01-0${day} 7:00`, '17:00', { siteId })),
    );
    await shareInvoice(app);

    app.addEntries(buildEntry('2027-01-04 7:00', '9:00', { siteId }));

    expect(planInvoice(app).totals).toMatchObject({ overtimeMinutes: 120, amountCents: 9000 });
  });

  it("leaves another invoice's entries out of a revision", async () => {
    const { app, siteId } = await createDocumentApp();
    app.addEntries(buildEntry('7:00', '15:00', { siteId }));
    await shareInvoice(app);
    app.addEntries(buildEntry('2027-01-05 7:00', '8:00', { siteId }));
    await shareInvoice(app);

    expect(draftInvoice(app, getRevisionOptions(app, 'INV-0002'))).toMatchObject({
      number: 'INV-0002',
      lines: [{ minutes: 60 }],
    });
  });

  it('ignores revisedInvoiceId when the range has none of its entries', async () => {
    const { app, siteId } = await createDocumentApp();
    app.addEntries(buildEntry('7:00', '15:00', { siteId }));
    await shareInvoice(app);

    expect(
      planInvoice(app, { range: SECOND_WEEK, ...getRevisionOptions(app) }).earlierTime,
    ).toBeNull();
  });

  it("does not offer to revise another client's invoice for a moved entry", async () => {
    const { app, siteId } = await createDocumentApp();
    const entry = buildEntry('7:00', '15:00', { siteId });
    app.addEntries(entry);
    await shareInvoice(app);

    app.addEntries({ ...entry, siteId: app.addSite({ clientName: 'Bayview' }).id });

    expect(planInvoice(app, { clientName: 'Bayview' })).toMatchObject({
      work: null,
      overlaps: [{ minutes: 480, isRevisable: false }],
    });
  });
});
