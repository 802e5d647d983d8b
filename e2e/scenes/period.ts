import type { PeriodType } from '@/domain/payPeriod';
import { SAMPLE_SITES } from '@dev/sampleData';
import { buildEntry, buildRunningEntry } from '@test/builders';

import type { Scenes } from './scene';
import type { OpenOptions, PreviewApp } from '../previewApp';
import { grantPro } from '../pro';

async function showSheet(app: PreviewApp, options: OpenOptions = {}) {
  await app.open({ hasSampleData: true, ...options });
  await app.openTab('payPeriod');
  await app.getButton(app.t('period.sheet.previous')).waitFor();
}

async function showPeriodSettings(app: PreviewApp, periodType: PeriodType) {
  await showSheet(app, { hasSampleData: false });
  await app.pressButton(app.t('period.sheet.redefine'));
  await app.page
    .getByRole('radio', { name: app.t(`period.settings.typeHints.${periodType}`) })
    .click();
}

async function showRoundingSettings(app: PreviewApp, options: OpenOptions = {}) {
  await app.open(options);
  await app.openTab('settings');
  await app.pressButton(new RegExp(`^${app.t('entries.rounding.title')}`));
  await app.getText(app.t('entries.rounding.example')).waitFor();
}

export const periodScenes: Scenes = {
  'period-sheet-free': (app) => showSheet(app),
  'period-sheet-empty': (app) => showSheet(app, { hasSampleData: false }),
  'period-sheet-pro': async (app) => {
    await showSheet(app);
    await grantPro(app);
    await app.getText(/1,042\.50/).waitFor();
  },
  'period-sheet-previous': async (app) => {
    await showSheet(app);
    await app.pressButton(app.t('period.sheet.previous'));
    await app.getText(app.t('period.sheet.backToCurrent')).waitFor();
  },
  'period-sheet-year': (app) =>
    showSheet(app, {
      settings: { periodType: 'custom', periodStart: '2026-11-28', periodEnd: '2027-11-28' },
    }),
  'period-sheet-uncounted': (app) =>
    showSheet(app, {
      time: '2027-01-08 14:00',
      entries: [
        buildEntry('2027-01-08 7:00', '11:00', { status: 'unconfirmed' }),
        buildRunningEntry('2027-01-08 12:00'),
      ],
    }),
  'period-sheet-visits': async (app) => {
    await showSheet(app);
    await app.setTime('2027-01-08 7:02');
    await app.moveTo(SAMPLE_SITES.cedar);
    await app.setTime('2027-01-08 15:30');
    await app.leaveSites();
    await app.setTime('2027-01-09 9:00');
    await app.reload();
    await app.openTab('payPeriod');
    await app.getText(app.t('period.visits.title')).waitFor();
  },
  'period-settings-weekly': (app) => showPeriodSettings(app, 'weekly'),
  'period-settings-semimonthly': (app) => showPeriodSettings(app, 'semimonthly'),
  'period-settings-custom': async (app) => {
    await showPeriodSettings(app, 'custom');
    await app.getText(app.t('period.settings.next')).scrollIntoViewIfNeeded();
  },
  'rounding-off': (app) => showRoundingSettings(app),
  'rounding-nearest': (app) => showRoundingSettings(app, { settings: { roundingMinutes: 15 } }),
};
