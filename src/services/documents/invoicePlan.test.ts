import { buildEntry, buildRunningEntry } from '@test/builders';
import {
  CLIENT_NAME,
  createDocumentApp,
  draftInvoice,
  planInvoice,
  shareInvoice,
  WEEK_OPTIONS,
} from '@test/documents';

import { updateSettings } from '../settings';
import { listClientOptions } from './invoicePlan';

const SECOND_WEEK = { start: '2027-01-11', end: '2027-01-17' };

describe('listClientOptions', () => {
  it("starts a client's default range after that client's last invoice", async () => {
    const { app, siteId } = await createDocumentApp();
    app.addSite({ clientName: 'Bayview' });
    app.addEntries(buildEntry('7:00', '8:00', { siteId }));
    await shareInvoice(app);

    expect(listClientOptions(app.context, WEEK_OPTIONS.range)).toEqual([
      { name: CLIENT_NAME, defaultRange: { start: '2027-01-11', end: '2027-01-29' } },
      { name: 'Bayview', defaultRange: WEEK_OPTIONS.range },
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
      overlappingInvoices: [{ number: 'INV-0001' }],
      invoicedMinutes: 480,
      work: { lines: [{ minutes: 60 }] },
    });
  });

  it('reports an entry that was added to an invoiced period before the range', async () => {
    const { app, siteId } = await createDocumentApp();
    app.addEntries(buildEntry('7:00', '15:00', { siteId }));
    await shareInvoice(app);
    app.addEntries(buildEntry('2027-01-09 7:00', '8:30', { siteId }));

    expect(planInvoice(app, { range: SECOND_WEEK }).earlierTime).toEqual({
      start: '2027-01-09',
      minutes: 90,
    });
  });

  it('reports minutes added to an invoiced entry until the invoice is revised', async () => {
    const { app, siteId } = await createDocumentApp();
    const entry = buildEntry('7:00', '15:00', { siteId });
    const otherSite = app.addSite({ clientName: CLIENT_NAME });
    const excludedSiteIds = [otherSite.id];
    app.addEntries(entry, buildEntry('17:00', '18:00', { siteId: otherSite.id }));
    await shareInvoice(app, draftInvoice(app, { excludedSiteIds }));
    await shareInvoice(app);
    app.addEntries(
      buildEntry('7:00', '16:00', { id: entry.id, siteId, updatedAt: app.context.clock.now() }),
    );
    expect(planInvoice(app, { range: SECOND_WEEK })).toMatchObject({
      omitsTime: true,
      addedTime: { invoice: { number: 'INV-0001' }, minutes: 60, excludedSiteIds },
    });

    await shareInvoice(app, draftInvoice(app, { excludedSiteIds, includesInvoicedEntries: true }));

    expect(planInvoice(app, { range: SECOND_WEEK })).toMatchObject({
      omitsTime: false,
      addedTime: null,
    });
  });

  it('reports no added time after a change of rounding', async () => {
    const { app, siteId } = await createDocumentApp();
    app.addEntries(buildEntry('7:00', '14:53', { siteId }));
    await shareInvoice(app);

    await updateSettings(app.context, { roundingMinutes: 15 });

    expect(planInvoice(app, { range: SECOND_WEEK }).addedTime).toBeNull();
  });

  it('reports time before the first invoice until that invoice is shared', async () => {
    const { app, siteId } = await createDocumentApp();
    app.addEntries(
      buildEntry('2026-12-15 7:00', '8:00', { siteId }),
      buildEntry('7:00', '8:00', { siteId }),
    );
    expect(planInvoice(app).earlierTime).toEqual({ start: '2026-12-15', minutes: 60 });

    await shareInvoice(app);

    expect(planInvoice(app, { range: SECOND_WEEK }).earlierTime).toBeNull();
  });
});
