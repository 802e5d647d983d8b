import type { Site } from '@/domain/site';
import type { MessageKey } from '@/locales/translate';
import { buildBreak, buildEntry } from '@test/builders';

import type { OpenOptions, PreviewApp } from '../previewApp';
import { grantPro } from '../pro';
import {
  enterSite,
  exitSites,
  exitSitesUnobserved,
  HARBOR,
  MAPLE,
  openWithSites,
  seedShift,
  sendShortcut,
  setClock,
} from '../today';
import type { Scenes } from './scene';

const LONG_SITE = {
  ...MAPLE,
  name: 'Northside Community Recreation Center Phase Two East Wing B4',
};
const LUNCH = buildBreak('2027-01-08 12:00', '2027-01-08 12:30');
const HISTORY = [
  buildEntry('2027-01-04 7:00', '15:00', { siteId: MAPLE.id }),
  buildEntry('2027-01-05 6:30', '16:30', { siteId: HARBOR.id }),
  buildEntry('2027-01-06 8:00', '15:45', { siteId: MAPLE.id }),
];

function openWithHistory(app: PreviewApp, options: OpenOptions = {}) {
  return openWithSites(app, { entries: HISTORY, settings: { defaultRateCents: 3000 }, ...options });
}

async function openOnShift(app: PreviewApp, site: Site = MAPLE) {
  await openWithHistory(app, { sites: [site, HARBOR] });
  await seedShift(app, { site });
}

function waitForText(app: PreviewApp, key: MessageKey) {
  return app.getText(app.t(key)).first().waitFor();
}

async function showArrival(app: PreviewApp, site: Site = MAPLE) {
  await openWithHistory(app, { sites: [site, HARBOR] });
  await enterSite(app, site, '7:02');
  await setClock(app, '7:09');
  await waitForText(app, 'today.prompts.arrival.dismiss');
}

async function showSwitch(app: PreviewApp, site: Site = MAPLE) {
  await openOnShift(app, site);
  await exitSites(app, '11:00');
  await enterSite(app, HARBOR, '11:20');
  await setClock(app, '11:24');
  await waitForText(app, 'today.prompts.switch.dismiss');
}

export const todayScenes: Scenes = {
  'today-first-launch': async (app) => {
    await app.open();
    await waitForText(app, 'today.firstLaunch.crewCode');
  },
  'today-no-site-chosen': async (app) => {
    await openWithSites(app, { permissions: { backgroundLocation: 'requestable' } });
    await waitForText(app, 'permissions.remindersOff');
  },
  'today-off-clock': async (app) => {
    await openWithHistory(app);
    await waitForText(app, 'today.offClock.reasons.latest');
  },
  'today-unconfirmed-long-name': async (app) => {
    const entries = [
      ...HISTORY,
      buildEntry('2027-01-08 7:00', '11:30', { siteId: HARBOR.id, status: 'unconfirmed' }),
      buildEntry('2027-01-08 12:15', '15:45', { siteId: MAPLE.id }),
    ];
    await openWithHistory(app, { time: '2027-01-08 16:10', sites: [LONG_SITE, HARBOR], entries });
    await waitForText(app, 'today.entries.title');
  },
  'today-running': async (app) => {
    await openOnShift(app);
    await grantPro(app);
    await setClock(app, '10:26:18');
    await app.getButton(/102\.00/).waitFor();
  },
  'today-overnight-long-name': async (app) => {
    await openWithHistory(app, { sites: [LONG_SITE, HARBOR] });
    await seedShift(app, { start: '22:00' });
    await setClock(app, '2027-01-09 8:14:07');
    await waitForText(app, 'today.running.clockOut');
  },
  'today-after-overnight': async (app) => {
    const entry = buildEntry('2027-01-07 22:00', '2027-01-08 6:00', { siteId: MAPLE.id });
    await openWithHistory(app, { entries: [...HISTORY, entry] });
    await waitForText(app, 'today.entries.title');
  },
  'today-break': async (app) => {
    await openOnShift(app);
    await grantPro(app);
    await setClock(app, '12:00');
    await app.pressButton(app.t('today.running.startBreak'));
    await waitForText(app, 'today.running.endBreak');
    await setClock(app, '12:17:42');
  },
  'today-arrival': (app) => showArrival(app),
  'today-arrival-long-name': (app) => showArrival(app, LONG_SITE),
  'today-departure': async (app) => {
    await openWithHistory(app);
    await grantPro(app);
    await seedShift(app, { breaks: [LUNCH] });
    await exitSites(app, '15:32');
    await setClock(app, '15:41:40');
    await waitForText(app, 'today.prompts.departure.dismiss');
  },
  'today-switch': (app) => showSwitch(app),
  'today-switch-long-name': (app) => showSwitch(app, LONG_SITE),
  'today-next-day-return': async (app) => {
    await openOnShift(app);
    await exitSites(app, '15:30');
    await enterSite(app, MAPLE, '2027-01-09 7:00');
    await waitForText(app, 'today.prompts.switch.dismiss');
  },
  'today-visit': async (app) => {
    await showArrival(app);
    await exitSites(app, '15:30');
    await setClock(app, '17:45');
    await waitForText(app, 'today.prompts.visit.dismiss');
  },
  'today-two-prompts': async (app) => {
    await showSwitch(app);
    await exitSites(app, '15:30');
    await setClock(app, '15:40');
    await waitForText(app, 'today.prompts.visit.dismiss');
  },
  'today-absence': async (app) => {
    await openOnShift(app);
    await exitSites(app, '11:00');
    await enterSite(app, MAPLE, '11:40');
    await waitForText(app, 'today.prompts.absence.dismiss');
  },
  'today-absence-and-departure': async (app) => {
    await openOnShift(app);
    await exitSites(app, '12:00');
    await enterSite(app, MAPLE, '12:40');
    await exitSites(app, '15:30');
    await waitForText(app, 'today.prompts.departure.dismiss');
  },
  'today-unknown-end': async (app) => {
    await openOnShift(app);
    await exitSitesUnobserved(app, '18:20');
    await waitForText(app, 'today.prompts.unknownEnd.choose');
  },
  'today-time-editor': async (app) => {
    await showSwitch(app);
    await app.pressButton(app.t('today.prompts.changeTime'));
    await waitForText(app, 'today.timeEditor.fields.nextStart');
  },
  'today-invalid-time': async (app) => {
    await showArrival(app);
    await app.pressButton(app.t('today.prompts.changeTime'));
    const sheet = app.page.getByRole('dialog').first();
    await sheet.getByRole('button', { name: /, 7:02/ }).click();
    await app.pickDateTime({ time: '9:00' });
    await sheet.getByRole('button', { name: /[^,] 9:00/ }).click();
    await waitForText(app, 'entries.violations.startInFuture');
  },
  'today-over-12-hours': async (app) => {
    await openOnShift(app);
    await setClock(app, '19:30');
    await waitForText(app, 'today.running.clockOutEarlier');
  },
  'today-over-24-hours': async (app) => {
    await openWithHistory(app, { sites: [{ ...MAPLE, detectEnabled: false }, HARBOR] });
    await seedShift(app);
    await setClock(app, '2027-01-11 6:50');
    await app.pressButton(app.t('today.running.clockOut'));
    await waitForText(app, 'today.timeEditor.overdue');
  },
  'today-discard': async (app) => {
    await openOnShift(app);
    await app.pressButton(app.t('today.running.clockOut'));
    await waitForText(app, 'today.discard.title');
  },
  'today-already-running': async (app) => {
    await openOnShift(app);
    await setClock(app, '9:15');
    await sendShortcut(app, 'clockIn');
    await waitForText(app, 'today.alreadyRunning.title');
  },
};
