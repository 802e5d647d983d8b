import { buildEntry, buildRunningEntry, parseTime, parseZonedTime } from '@test/builders';
import { buildDraft } from '@test/entryDrafts';
import { createTestApp } from '@test/testApp';

import { createEntryDraft, previewEntryDraft } from './entryDrafts';

describe('createEntryDraft', () => {
  it.each([
    ['the whole workday in the evening', '18:00', [], '8:00', '16:00'],
    ['the workday until now', '12:08:40', [], '8:00', '12:08'],
    ['the time since the last entry', '14:00', [buildEntry('7:00', '11:30')], '11:30', '14:00'],
    ['one hour after a full day', '20:00', [buildEntry('7:00', '17:00')], '17:00', '18:00'],
    ['the last hour before the workday', '6:15', [], '5:15', '6:15'],
    ['the hour before a running entry', '10:00', [buildRunningEntry('7:02:30')], '6:02', '7:02'],
    [
      'a time before an entry running for days',
      '2027-01-08 10:00',
      [buildRunningEntry('7:00')],
      '6:00',
      '7:00',
    ],
    [
      'a time after an overnight entry',
      '18:00',
      [buildEntry('2027-01-03 23:00', '2027-01-04 9:00')],
      '9:00',
      '16:00',
    ],
  ])('suggests %s', async (_name, time, entries, start, end) => {
    const app = await createTestApp({ time });
    app.addEntries(...entries);

    const draft = createEntryDraft(app.context);

    expect(draft).toEqual(buildDraft(start, end));
    expect(previewEntryDraft(app.context, 'new', draft).problem).toBeNull();
  });

  it.each([
    ['2026-12-30', '2026-12-30 8:00'],
    ['2027-01-09', '2027-01-04 8:00'],
  ])('starts a draft for %s at %s', async (date, expectedStart) => {
    const app = await createTestApp({ time: '18:00' });

    expect(createEntryDraft(app.context, { date }).start).toEqual(parseZonedTime(expectedStart));
  });

  it('keeps a requested date that is after the start of the running entry', async () => {
    const app = await createTestApp({ time: '2027-01-08 10:00' });
    app.addEntries(buildRunningEntry('7:00'));

    expect(createEntryDraft(app.context, { date: '2027-01-06' }).start).toEqual(
      parseZonedTime('2027-01-06 8:00'),
    );
  });

  it('uses the site of the latest entry', async () => {
    const app = await createTestApp({ time: '18:00' });
    const [earlierSite, latestSite] = [app.addSite(), app.addSite()];
    app.addEntries(
      buildEntry('9:00', '10:00', { siteId: latestSite.id }),
      buildEntry('7:00', '8:00', { siteId: earlierSite.id }),
    );

    expect(createEntryDraft(app.context).siteId).toBe(latestSite.id);
  });

  it('does not use a deleted site', async () => {
    const app = await createTestApp({ time: '18:00' });
    app.addEntries(
      buildEntry('7:00', '8:00', { siteId: app.addSite({ deletedAt: parseTime('9:00') }).id }),
    );

    expect(createEntryDraft(app.context).siteId).toBeNull();
  });
});

describe('previewEntryDraft', () => {
  it('reports the conflicting entry with its site, and a fix that avoids every entry', async () => {
    const app = await createTestApp({ time: '18:00' });
    const site = app.addSite();
    const entry = buildEntry('8:00', '12:00', { siteId: site.id });
    app.addEntries(entry, buildEntry('12:00', '12:30'));

    expect(
      previewEntryDraft(app.context, 'new', buildDraft('11:00', '13:00')).problem,
    ).toMatchObject({
      conflictingEntry: { id: entry.id, site },
      fix: { kind: 'startTime', time: parseZonedTime('12:30') },
    });
  });
});
