import type { TimeEntry } from '@/domain/entry';
import { type DraftStatus, type EntryDraft, toEntryDraft } from '@/domain/entryDraft';
import {
  buildBreak,
  buildEntry,
  buildRunningEntry,
  parseTime,
  parseZonedTime,
} from '@test/builders';
import { buildDraft } from '@test/entryDrafts';
import { expirePro, grantPro } from '@test/pro';
import { createTestApp, type TestApp } from '@test/testApp';

import { deleteEntry, restoreEntry, saveEntry } from './entryChanges';
import { previewEntryDraft } from './entryDrafts';
import { ProRequiredError } from '../billing/entitlement';
import { listUnrecordedVisits } from '../detection/unrecordedVisits';
import { InvalidEntryError, LockedEntryError } from '../entryWrites';
import { getLocalization } from '../localization';

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp({ time: '2027-01-05 18:00' });
});

function saveNewEntry(draft: EntryDraft, status: DraftStatus = 'confirmed') {
  return saveEntry(app.context, { id: 'new', baseDraft: draft, draft, status });
}

function editEntry(entry: TimeEntry, changes: Partial<EntryDraft>) {
  const baseDraft = toEntryDraft(entry);
  return saveEntry(app.context, {
    id: entry.id,
    baseDraft,
    draft: { ...baseDraft, ...changes },
    status: 'confirmed',
  });
}

function storeEntry(entry: TimeEntry) {
  app.addEntries(entry);
  return entry;
}

describe('saveEntry', () => {
  it.each(['confirmed', 'unconfirmed'] as const)('stores a manual entry as %s', (status) => {
    saveNewEntry(buildDraft('22:00', '2027-01-05 6:00', { note: ' Night pour\n' }), status);

    expect(app.listEntries()).toMatchObject([
      { source: 'manual', status, date: '2027-01-04', note: 'Night pour' },
    ]);
  });

  it('stores one entry when the same draft is saved twice', () => {
    saveNewEntry(buildDraft('8:00', '12:00'));
    saveNewEntry(buildDraft('8:00', '12:00'));

    expect(app.listEntries()).toHaveLength(1);
  });

  it.each([
    ['a finished entry', buildEntry('8:00', '12:00')],
    ['a 24-hour entry of the previous day', buildEntry('2027-01-03 11:01', '2027-01-04 11:01')],
    ['an entry running for days', buildRunningEntry('2027-01-01 8:00')],
  ])('rejects an overlap with %s', (_name, entry) => {
    storeEntry(entry);

    expect(() => saveNewEntry(buildDraft('11:00', '13:00'))).toThrow(InvalidEntryError);
    expect(app.listEntries()).toEqual([entry]);
  });

  it('changes only the edited field after the phone changes time zone', () => {
    const entry = storeEntry(buildEntry('22:30', '23:30', { source: 'geofence' }));
    app.device.clock.setTimeZone('America/New_York');

    editEntry(entry, { end: parseZonedTime('23:45') });

    expect(app.listEntries()).toEqual([
      { ...entry, end: parseTime('23:45'), updatedAt: app.context.clock.now() },
    ]);
  });

  it('keeps a running entry running, with its seconds', () => {
    const entry = storeEntry(buildRunningEntry('7:02:30'));

    expect(editEntry(entry, { note: 'Framing' })).toMatchObject({
      status: 'running',
      start: entry.start,
      end: null,
    });
  });

  it('finishes a running entry that is given an end', () => {
    const entry = storeEntry(buildRunningEntry('7:02:30'));

    expect(editEntry(entry, { end: parseZonedTime('15:30') })).toMatchObject({
      status: 'confirmed',
      start: parseTime('7:02'),
      end: parseTime('15:30'),
    });
  });

  it('keeps a clock-out that happened during editing', () => {
    const runningEntry = storeEntry(buildRunningEntry('7:02:30'));
    storeEntry(buildEntry('7:02', '15:30', { id: runningEntry.id }));

    editEntry(runningEntry, { note: 'Framing' });

    expect(app.listEntries()).toMatchObject([
      { status: 'confirmed', end: parseTime('15:30'), note: 'Framing' },
    ]);
  });

  it('recreates an entry that was deleted during editing', () => {
    const entry = storeEntry(buildEntry('8:00', '12:00', { breaks: [buildBreak('9:00', '9:15')] }));
    deleteEntry(app.context, entry.id);

    editEntry(entry, { note: 'Framing' });

    expect(app.listEntries()).toMatchObject([
      { id: entry.id, breaks: entry.breaks, note: 'Framing' },
    ]);
  });

  it('requires Pro for a new break', async () => {
    const entry = storeEntry(buildEntry('8:00', '16:00'));
    const breaks = [buildBreak('12:00', '12:30')];

    expect(() => editEntry(entry, { breaks })).toThrow(ProRequiredError);
    await grantPro(app);
    expect(editEntry(entry, { breaks }).breaks).toEqual(breaks);
  });

  it('shortens an entry through its unpaid break after Pro has lapsed', async () => {
    await grantPro(app);
    const entry = storeEntry(
      buildEntry('8:00', '16:00', { breaks: [buildBreak('12:00', '12:30')] }),
    );
    await expirePro(app);
    const draft = { ...toEntryDraft(entry), end: parseZonedTime('12:10') };

    editEntry(entry, previewEntryDraft(app.context, entry.id, draft).problem!.fix!.draft);

    expect(app.listEntries()).toMatchObject([
      { end: parseTime('12:10'), breaks: [{ end: parseTime('12:10'), unpaid: true }] },
    ]);
  });
});

it('names the conflicting entry in the message of an overlap', () => {
  const violation = { code: 'overlap', conflictingEntry: buildEntry('8:00', '12:00') } as const;
  const error = new InvalidEntryError(violation, app.addSite({ name: 'Harbor Lofts' }));

  expect(error.getUserMessage(getLocalization(app.context))).toMatch(
    /^This overlaps another entry: Harbor Lofts, Mon 8:00\sAM\s– 12:00\sPM$/,
  );
});

describe.each(['submitted', 'approved'] as const)('an entry with status %s', (status) => {
  it('cannot be edited', () => {
    const entry = storeEntry(buildEntry('8:00', '12:00', { status }));

    expect(() => editEntry(entry, { note: 'Framing' })).toThrow(LockedEntryError);
    expect(app.listEntries()).toEqual([entry]);
  });

  it('cannot be deleted', () => {
    const entry = storeEntry(buildEntry('8:00', '12:00', { status }));

    expect(() => deleteEntry(app.context, entry.id)).toThrow(LockedEntryError);
    expect(app.listEntries()).toEqual([entry]);
  });
});

describe('deleteEntry and restoreEntry', () => {
  it('restores a deleted entry with its breaks', () => {
    const entry = storeEntry(
      buildEntry('8:00', '16:00', { breaks: [buildBreak('12:00', '12:30')] }),
    );

    const deletedEntry = deleteEntry(app.context, entry.id);
    expect(app.listEntries()).toEqual([]);
    restoreEntry(app.context, deletedEntry!);

    expect(app.listEntries()).toEqual([{ ...entry, updatedAt: app.context.clock.now() }]);
  });

  it("does not list a deleted entry's visit as unrecorded", async () => {
    const site = app.addSite();
    const range = { start: '2027-01-06', end: '2027-01-06' };
    for (const [time, position] of [
      ['8:00', site],
      ['12:00', { lat: 0, lng: 0 }],
    ] as const) {
      await app.waitUntilIdle();
      app.setTime(`2027-01-06 ${time}`);
      app.device.geofencing.moveTo(position);
    }
    await app.waitUntilIdle();
    app.setTime('2027-01-06 18:00');
    expect(listUnrecordedVisits(app.context, range)).toHaveLength(1);

    deleteEntry(
      app.context,
      saveNewEntry(buildDraft('2027-01-06 8:00', '12:00', { siteId: site.id })).id,
    );

    expect(listUnrecordedVisits(app.context, range)).toEqual([]);
  });

  it('returns null for an entry that is already deleted', () => {
    expect(deleteEntry(app.context, 'missing')).toBeNull();
  });

  it('does not restore an entry over a newer one', () => {
    const deletedEntry = deleteEntry(app.context, storeEntry(buildEntry('8:00', '16:00')).id);
    saveNewEntry(buildDraft('9:00', '10:00'));

    expect(() => restoreEntry(app.context, deletedEntry!)).toThrow(InvalidEntryError);
  });
});
