import type { TimeEntry } from '@/domain/entry';
import { SAMPLE_SITES } from '@dev/sampleData';
import { buildBreak, buildEntry, buildRunningEntry, buildSite } from '@test/builders';

import { periodScenes } from './period';
import type { Scenes } from './scene';
import {
  deleteStoredEntries,
  openEntry,
  openNewEntry,
  setEntryDate,
  setEntryTime,
} from '../entryEditor';
import type { PreviewApp } from '../previewApp';
import { grantPro } from '../pro';

const { maple, harbor, cedar } = SAMPLE_SITES;
const longNameSite = buildSite({
  name: 'Saint Bartholomew Community Center east wing seismic upgrade',
  color: '#A855F7',
});
const deletedSite = buildSite({ name: 'Elm Garage', color: '#EC4899', deletedAt: 1 });
const sites = [maple, harbor, cedar, longNameSite, deletedSite];
const entry = buildEntry('7:00', '15:38', {
  siteId: maple.id,
  breaks: [buildBreak('12:00', '12:30')],
  note: 'Set the ledger board and hangers',
});

async function showEditor(app: PreviewApp, storedEntry: TimeEntry = entry) {
  await app.open({
    time: '16:30',
    sites,
    entries: [storedEntry],
    settings: { roundingMinutes: 15 },
  });
  await openEntry(app, '7:00');
  await app.getText(app.t('entries.editor.worked')).waitFor();
}

const runningEntry = buildRunningEntry('7:00', { id: entry.id, siteId: longNameSite.id });

async function showLockedEntry(app: PreviewApp, status: 'submitted' | 'approved') {
  await showEditor(app, { ...entry, status, submissionId: 'sent', submittedMinutes: 495 });
  await app.getButton(app.t('entries.editor.openSubmissions')).waitFor();
}

async function showSampleEntries(app: PreviewApp) {
  await app.open({ hasSampleData: true });
  await app.openTab('entries');
  await app.getButton(app.t('entries.list.allSites')).waitFor();
}

export const entriesScenes: Scenes = {
  ...periodScenes,
  'entries-list': showSampleEntries,
  'entries-empty': async (app) => {
    await app.open();
    await app.openTab('entries');
    await app.getText(app.t('entries.list.emptyTitle')).waitFor();
  },
  'entries-statuses': async (app) => {
    const entries = [
      buildRunningEntry('2027-01-08 7:02', { siteId: maple.id }),
      buildEntry('2027-01-07 12:15', '15:45', { siteId: longNameSite.id, status: 'unconfirmed' }),
      buildEntry('2027-01-07 7:00', '11:30'),
      buildEntry('2027-01-05 22:00', '2027-01-06 6:00', { siteId: deletedSite.id }),
      { ...entry, status: 'submitted' as const, submissionId: 'sent' },
      buildEntry('2026-12-31 7:00', '15:00', {
        siteId: harbor.id,
        status: 'approved',
        submissionId: 'approved',
      }),
    ];
    await app.open({ time: '2027-01-08 10:26', sites, entries });
    await app.openTab('entries');
    await app.getText(app.t('entries.statuses.unconfirmed')).waitFor();
  },
  'entries-date-filter': async (app) => {
    await showSampleEntries(app);
    await app.pressButton(app.t('entries.list.allDates'));
    await app.getButton(app.t('entries.list.thisPeriod')).waitFor();
  },
  'entries-no-match': async (app) => {
    await showSampleEntries(app);
    await app.pressButton(app.t('entries.list.allSites'));
    await app.getText(SAMPLE_SITES.oak.name).click();
    await app.page.getByRole('dialog').waitFor({ state: 'detached' });
  },
  'entry-editor-new': async (app) => {
    await app.open({ time: '2027-01-08 16:30', hasSampleData: true });
    await openNewEntry(app);
    await app.getButton(app.t('entries.editor.confirm')).waitFor();
  },
  'entry-editor-overlap': async (app) => {
    await app.open({
      time: '12:08',
      sites,
      entries: [buildEntry('7:00', '11:00', { siteId: harbor.id })],
      settings: { roundingMinutes: 15 },
    });
    await openNewEntry(app);
    await setEntryTime(app, 'start', '10:00');
    await app.getText(app.t('entries.violations.overlap')).waitFor();
  },
  'entry-editor-overlap-running': async (app) => {
    await app.open({ sites, entries: [buildRunningEntry('7:00', { siteId: maple.id })] });
    await openNewEntry(app);
    await setEntryDate(app, 'start', '2027-01-06');
    await app.getButton(app.t('entries.fixes.endRunningEntry')).waitFor();
  },
  'entry-editor-daylight-saving': (app) =>
    showEditor(app, buildEntry('2026-10-31 23:00', '2026-11-01 7:00', { siteId: maple.id })),
  'entry-editor-unconfirmed': (app) => showEditor(app, { ...entry, status: 'unconfirmed' }),
  'entry-editor-running': (app) => showEditor(app, runningEntry),
  'entry-editor-submitted': (app) => showLockedEntry(app, 'submitted'),
  'entry-editor-approved': (app) => showLockedEntry(app, 'approved'),
  'entry-editor-breaks': async (app) => {
    await showEditor(app);
    await grantPro(app);
    await app.getButton(app.t('entries.breaks.add')).waitFor();
  },
  'entry-editor-delete': async (app) => {
    await showEditor(app);
    await app.pressButton(app.t('entries.editor.delete'));
    await app.getText(app.t('entries.editor.deleteTitle')).waitFor();
  },
  'entry-editor-changed': async (app) => {
    await showEditor(app, runningEntry);
    await app.seedData({ entries: [entry] });
    await app.getText(app.t('entries.editor.changedTitle')).waitFor();
  },
  'entry-editor-not-found': async (app) => {
    await app.open({ sites, entries: [entry] });
    await app.openTab('entries');
    await app.getText(maple.name).waitFor();
    await deleteStoredEntries(app, { emitsChange: false });
    await app.getText(maple.name).click();
    await app.getText(app.t('entries.editor.notFoundTitle')).waitFor();
  },
  'entry-editor-deleted': async (app) => {
    await showEditor(app);
    await deleteStoredEntries(app);
    await app.getText(app.t('entries.editor.deletedElsewhereTitle')).waitFor();
  },
};
