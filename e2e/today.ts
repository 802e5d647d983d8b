import type { TimeEntry } from '@/domain/entry';
import type { Site } from '@/domain/site';
import type { ClockShortcut } from '@/ports/deviceEvents';
import { buildRunningEntry, buildSite, parseTime } from '@test/builders';

import type { OpenOptions, PreviewApp } from './previewApp';

const DATE = '2027-01-08';

export const MAPLE = buildSite({ lat: 45.7, clientName: 'Northside Builders' });
export const HARBOR = buildSite({ name: 'Harbor Lofts', lat: 45.8, color: '#F59E0B' });

/** Prefixes the preview's default date, a Friday, unless `time` has a date. */
function qualifyTime(time: string) {
  return time.includes(' ') ? time : `${DATE} ${time}`;
}

function toTimestamp(time: string) {
  return parseTime(qualifyTime(time));
}

export function setClock(app: PreviewApp, time: string) {
  return app.setTime(qualifyTime(time));
}

export async function enterSite(app: PreviewApp, site: Site, time: string) {
  await setClock(app, time);
  await app.moveTo(site);
}

export async function exitSites(app: PreviewApp, time: string) {
  await setClock(app, time);
  await app.leaveSites();
}

/** Opens the app with two sites, and without the banners that would cover its top card. */
export async function openWithSites(app: PreviewApp, options: OpenOptions = {}) {
  await app.open({ sites: [MAPLE, HARBOR], ...options });
  await app.page.addStyleTag({
    content: '[aria-label="Notification"] { display: none !important }',
  });
}

/** Puts the phone inside `site` with an entry running there from `start`. */
export async function seedShift(
  app: PreviewApp,
  {
    site = MAPLE,
    start = '7:02',
    breaks = [],
  }: { site?: Site; start?: string; breaks?: TimeEntry['breaks'] } = {},
) {
  await enterSite(app, site, start);
  await app.seedData({
    entries: [buildRunningEntry(qualifyTime(start), { siteId: site.id, breaks })],
  });
}

export function sendShortcut(app: PreviewApp, action: ClockShortcut['action']) {
  return app.page.evaluate(
    (shortcut) => window.previewControls.device.deliverClockShortcut(shortcut),
    { action },
  );
}

/** Delivers an exit as the app opens, when its true time cannot be known. */
export async function exitSitesUnobserved(app: PreviewApp, time: string) {
  await setClock(app, time);
  await app.page.evaluate(async () => {
    window.previewControls.reopenApp();
    window.previewControls.device.geofencing.moveTo({ lat: 0, lng: 0 });
    await window.previewControls.waitUntilIdle();
  });
}

/** For `toMatchObject`. Without `end`, the entry is running. */
export function buildExpectedEntry(site: Site | null, start: string, end?: string) {
  return {
    siteId: site?.id ?? null,
    start: toTimestamp(start),
    end: end === undefined ? null : toTimestamp(end),
    status: end === undefined ? 'running' : 'confirmed',
  };
}
