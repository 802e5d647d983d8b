import { addDays } from '@/domain/dates';
import { buildEntry, buildRunningEntry, TEST_DATE } from '@test/builders';
import { createTestApp } from '@test/testApp';

import {
  getSiteFormValues,
  isDetectionInUse,
  listClientNames,
  listSiteOptions,
  listSiteSummaries,
} from './siteQueries';

describe('listSiteSummaries', () => {
  it('sums the rounded minutes of the counted entries in the pay period', async () => {
    const app = await createTestApp({ time: '18:00', settings: { roundingMinutes: 15 } });
    const { id: siteId } = app.addSite({ name: 'alder' });
    app.addSite({ name: 'Birch' });
    app.addEntries(
      buildEntry('2027-01-03 7:00', '15:00', { siteId }),
      buildEntry('7:00', '8:53', { siteId }),
      buildEntry('9:00', '10:00', { siteId, status: 'unconfirmed' }),
      buildEntry('10:00', '11:00'),
      buildRunningEntry('12:00', { siteId }),
    );

    expect(listSiteSummaries(app.context, TEST_DATE)).toMatchObject([
      { site: { name: 'alder' }, periodMinutes: 120 },
      { site: { name: 'Birch' }, periodMinutes: 0 },
    ]);
  });
});

describe('listSiteOptions', () => {
  it('orders by presence, then recency, then name', async () => {
    const app = await createTestApp({ time: '18:00' });
    const insideSite = app.addSite({ name: 'Z', lat: 46 });
    app.addSite({ name: 'B' });
    app.addSite({ name: 'A' });
    app.addEntries(
      buildEntry('7:00', '8:00', { siteId: app.addSite({ name: 'X' }).id }),
      buildEntry('8:00', '9:00', { siteId: app.addSite({ name: 'Y' }).id }),
      buildEntry('9:00', '10:00', { siteId: app.addSite({ deletedAt: 1 }).id }),
    );
    await app.waitUntilIdle();
    app.device.geofencing.moveTo(insideSite);
    await app.waitUntilIdle();

    expect(listSiteOptions(app.context).map(({ site }) => site.name)).toEqual([...'ZYXAB']);
  });

  it('reads only the latest 50 entries', async () => {
    const app = await createTestApp();
    app.addEntries(
      buildEntry('2026-01-01 7:00', '8:00', { siteId: app.addSite().id }),
      ...Array.from({ length: 50 }, (_, index) =>
        buildEntry(`${addDays('2026-01-02', index)} 7:00`, '8:00'),
      ),
    );

    expect(listSiteOptions(app.context)).toMatchObject([{ isRecent: false }]);
  });
});

describe('listClientNames', () => {
  it('lists each client once, newest first, including those of deleted sites', async () => {
    const app = await createTestApp();
    app.addSite({ clientName: 'northside', createdAt: 1 });
    app.addSite({ clientName: 'Bayview', createdAt: 2, deletedAt: 9 });
    app.addSite({ clientName: 'Northside', createdAt: 3 });
    app.addSite({ clientName: null });

    expect(listClientNames(app.context)).toEqual(['Northside', 'Bayview']);
  });
});

describe('isDetectionInUse', () => {
  it('ignores deleted sites and sites with detection off', async () => {
    const app = await createTestApp();
    app.addSite({ deletedAt: 1 });
    app.addSite({ detectEnabled: false });

    expect(isDetectionInUse(app.context)).toBe(false);
  });
});

describe('getSiteFormValues', () => {
  it('returns null for a deleted site', async () => {
    const app = await createTestApp();

    expect(getSiteFormValues(app.context, app.addSite({ deletedAt: 1 }).id)).toBeNull();
  });
});
