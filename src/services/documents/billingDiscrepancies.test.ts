import { deleteEntryRow } from '@/db/entries';
import type { FinishedEntry } from '@/domain/entry';
import { buildEntry, parseTime } from '@test/builders';
import {
  createDocumentApp,
  draftInvoice,
  getRevisionOptions,
  planInvoice,
  shareInvoice,
} from '@test/documents';
import type { TestApp } from '@test/testApp';

import { updateSettings } from '../settings';

let app: TestApp;
let siteId: string;
/** 7:53, which with a second entry of 1:00 makes 533 minutes. */
let entry: FinishedEntry;

beforeEach(async () => {
  ({ app, siteId } = await createDocumentApp());
  entry = buildEntry('7:00', '14:53', { siteId });
  app.addEntries(entry, buildEntry('2027-01-05 7:00', '8:00', { siteId }));
});

function planSecondWeek() {
  return planInvoice(app, { range: { start: '2027-01-11', end: '2027-01-17' } });
}

function editEntry(changes: Partial<FinishedEntry>) {
  app.addEntries({ ...entry, ...changes, updatedAt: app.context.clock.now() });
}

describe('earlierTime', () => {
  it('reports an entry that was added to an invoiced period', async () => {
    await shareInvoice(app);
    app.addEntries(buildEntry('2027-01-09 7:00', '8:30', { siteId }));

    expect(planSecondWeek().earlierTime).toEqual({ start: '2027-01-09', minutes: 90 });
  });

  it('reports time before the first invoice until that invoice is shared', async () => {
    app.addEntries(buildEntry('2026-12-15 7:00', '8:00', { siteId }));
    expect(planInvoice(app).earlierTime).toEqual({ start: '2026-12-15', minutes: 60 });

    await shareInvoice(app);

    expect(planSecondWeek().earlierTime).toBeNull();
  });
});

describe('invoiceChange', () => {
  beforeEach(() => shareInvoice(app));

  it.each([
    ['extended', 600, () => editEntry({ end: parseTime('16:00') })],
    ['shortened', 360, () => editEntry({ end: parseTime('12:00') })],
    ['deleted', 60, () => deleteEntryRow(app.context.db, entry.id)],
    [
      'moved to another client',
      60,
      () => editEntry({ siteId: app.addSite({ clientName: 'Bayview' }).id }),
    ],
  ])('reports an invoiced entry that was %s', (_, currentMinutes, changeEntry) => {
    changeEntry();

    expect(planSecondWeek().invoiceChange).toMatchObject({
      invoice: { number: 'INV-0001' },
      billedMinutes: 533,
      currentMinutes,
    });
  });

  it('excludes the sites that are not on the invoice', () => {
    const otherSite = app.addSite({ clientName: 'Northside Builders' });
    app.addEntries(buildEntry('17:00', '18:00', { siteId: otherSite.id }));
    editEntry({ end: parseTime('16:00') });

    expect(planSecondWeek().invoiceChange?.excludedSiteIds).toEqual([otherSite.id]);
  });

  it('is null after the invoice is revised', async () => {
    editEntry({ end: parseTime('16:00') });

    await shareInvoice(app, draftInvoice(app, getRevisionOptions(app)));

    expect(planSecondWeek().invoiceChange).toBeNull();
  });

  it('is null after a change of rounding', async () => {
    await updateSettings(app.context, { roundingMinutes: 15 });

    expect(planSecondWeek().invoiceChange).toBeNull();
  });
});
