import { buildEntry, buildRunningEntry, parseZonedTime } from '@test/builders';
import { createTestApp, type TestApp } from '@test/testApp';

import { getTodayOverview } from './todayOverview';

const HARBOR = { name: 'Harbor Lofts', lat: 45.6 };

function createApp() {
  return createTestApp({
    time: '2027-01-08 14:00',
    settings: { periodType: 'weekly', periodAnchor: '2027-01-04' },
  });
}

async function moveTo(app: TestApp, position: { lat: number; lng: number }) {
  await app.waitUntilIdle();
  app.device.geofencing.moveTo(position);
  await app.waitUntilIdle();
}

describe('getTodayOverview', () => {
  it('is empty on a fresh install', async () => {
    const app = await createApp();

    expect(getTodayOverview(app.context)).toMatchObject({ isEmpty: true, latestEnd: null });
  });

  it('is not empty with a site and no entry', async () => {
    const app = await createApp();
    app.addSite();

    expect(getTodayOverview(app.context).isEmpty).toBe(false);
  });

  it('finds the latest end outside the current period', async () => {
    const app = await createApp();
    app.addEntries(buildEntry('2026-11-03 7:00', '15:45'), buildEntry('2026-11-02 7:00', '12:00'));

    expect(getTodayOverview(app.context)).toMatchObject({
      isEmpty: false,
      periodEntries: [],
      latestEnd: parseZonedTime('2026-11-03 15:45'),
    });
  });

  it("lists only today's entries, latest first", async () => {
    const app = await createApp();
    const finishedEntry = buildEntry('2027-01-08 7:00', '11:00');
    const runningEntry = buildRunningEntry('2027-01-08 12:00');
    app.addEntries(buildEntry('2027-01-07 7:00', '15:00'), finishedEntry, runningEntry);

    const { todayEntries } = getTodayOverview(app.context);

    expect(todayEntries.map(({ id }) => id)).toEqual([runningEntry.id, finishedEntry.id]);
  });

  it('lists an overnight entry on the day that it ended', async () => {
    const app = await createApp();
    app.addEntries(buildEntry('2027-01-07 22:00', '2027-01-08 6:00'));

    expect(getTodayOverview(app.context).todayEntries).toMatchObject([{ date: '2027-01-07' }]);
  });

  it('returns a running entry from the previous period without adding it to this one', async () => {
    const app = await createApp();
    const site = app.addSite();
    app.addEntries(buildRunningEntry('2027-01-03 22:00', { siteId: site.id }));

    expect(getTodayOverview(app.context)).toMatchObject({
      runningEntry: { date: '2027-01-03', site },
      periodEntries: [],
    });
  });
});

describe('site suggestion', () => {
  it('is null for a site that was never visited', async () => {
    const app = await createApp();
    app.addSite();

    expect(getTodayOverview(app.context).suggestion).toBeNull();
  });

  it("is the latest entry's site while the phone is outside every site", async () => {
    const app = await createApp();
    const site = app.addSite();
    app.addSite(HARBOR);
    app.addEntries(buildEntry('7:00', '15:00', { siteId: site.id }));

    expect(getTodayOverview(app.context).suggestion).toEqual({ site, reason: 'latest' });
  });

  it('is never a deleted site', async () => {
    const app = await createApp();
    app.addEntries(buildEntry('7:00', '15:00', { siteId: app.addSite({ deletedAt: 1 }).id }));

    expect(getTodayOverview(app.context).suggestion).toBeNull();
  });

  it('prefers the site that the phone is inside', async () => {
    const app = await createApp();
    const site = app.addSite(HARBOR);
    app.addEntries(buildEntry('7:00', '15:00', { siteId: app.addSite().id }));

    await moveTo(app, site);

    expect(getTodayOverview(app.context).suggestion).toEqual({ site, reason: 'inside' });
  });

  it('is null inside two overlapping sites without history', async () => {
    const app = await createApp();
    app.addSite({ name: 'Maple Garage' });

    await moveTo(app, app.addSite());

    expect(getTodayOverview(app.context).suggestion).toBeNull();
  });
});
