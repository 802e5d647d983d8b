import { findSite } from '@/db/sites';
import { type Site, SITE_COLORS } from '@/domain/site';
import { siteFormSchema, type SiteFormValues, toSiteFormValues } from '@/domain/siteForm';
import { INITIAL_POSITION } from '@dev/fakes/location';
import { FRESH_INSTALL_PERMISSIONS } from '@dev/fakes/permissions';
import { buildEntry, buildRunningEntry } from '@test/builders';
import { grantPro } from '@test/pro';
import { createTestApp, type TestApp } from '@test/testApp';

import { listSites } from './siteQueries';
import { createDefaultSite, DeletedSiteError, deleteSite, saveSite } from './siteWrites';
import { ProRequiredError } from '../billing/entitlement';
import { StorageWriteError } from '../commitChange';
import { listInsideSiteIds } from '../detection/presence';

function createSite(app: TestApp, name = 'Cedar Deck') {
  return createDefaultSite(app.context, { name, pin: INITIAL_POSITION });
}

function editSite(app: TestApp, site: Site, changes: Partial<SiteFormValues>) {
  const input = siteFormSchema.parse({ ...toSiteFormValues(site), ...changes });
  return saveSite(app.context, { ...input, siteId: site.id });
}

/** Enters a site, then stubs registration so that no replay can restore a presence that was reset. */
async function createAppInsideSite(overrides?: Partial<Site>) {
  const app = await createTestApp();
  const site = app.addSite(overrides);
  await app.waitUntilIdle();
  app.device.geofencing.moveTo(site);
  await app.waitUntilIdle();
  jest.spyOn(app.context.geofencing, 'setRegions').mockResolvedValue();
  return { app, site };
}

describe('createDefaultSite', () => {
  it('stores a 150 m site with detection on', async () => {
    const app = await createTestApp();

    await createSite(app, ' Cedar  Deck ');

    expect(listSites(app.context)).toMatchObject([
      { name: 'Cedar Deck', ...INITIAL_POSITION, radiusM: 150, detectEnabled: true },
    ]);
  });

  it('registers the region', async () => {
    const app = await createTestApp();

    await createSite(app);
    await app.waitUntilIdle();

    expect(app.device.geofencing.regions.get()).toMatchObject([INITIAL_POSITION]);
  });

  it('assigns the first color that no active site uses', async () => {
    const app = await createTestApp();
    app.addSite({ color: SITE_COLORS[0] });
    app.addSite({ color: SITE_COLORS[1], deletedAt: 1 });
    app.addSite({ color: SITE_COLORS[2] });

    expect((await createSite(app)).site.color).toBe(SITE_COLORS[1]);
  });

  it('assigns the least used color once all are in use', async () => {
    const app = await createTestApp();
    [...SITE_COLORS, SITE_COLORS[0]].forEach((color) => app.addSite({ color }));

    expect((await createSite(app)).site.color).toBe(SITE_COLORS[1]);
  });
});

describe('needsExplainer', () => {
  it('is true for the first site only', async () => {
    const app = await createTestApp({ permissions: FRESH_INSTALL_PERMISSIONS });

    expect((await createSite(app)).needsExplainer).toBe(true);
    expect((await createSite(app)).needsExplainer).toBe(false);
  });

  it('is deferred until detection is first enabled', async () => {
    const app = await createTestApp({ permissions: FRESH_INSTALL_PERMISSIONS });
    const site = app.addSite({ detectEnabled: false });

    expect((await editSite(app, site, { name: 'Renamed' })).needsExplainer).toBe(false);
    expect((await editSite(app, site, { detectEnabled: true })).needsExplainer).toBe(true);
  });

  it('is false when no system dialog can follow', async () => {
    const app = await createTestApp({ permissions: { backgroundLocation: 'blocked' } });

    expect((await createSite(app)).needsExplainer).toBe(false);
  });
});

describe('saveSite', () => {
  it.each([
    { pin: { lat: '45.5501', lng: '-122.65' } },
    { radiusM: 200 },
    { detectEnabled: false },
  ])('resets presence after the change %j', async (changes) => {
    const { app, site } = await createAppInsideSite();

    await editSite(app, site, changes);

    expect(listInsideSiteIds(app.context)).toEqual([]);
  });

  it('keeps presence after a rename, although the form rounds the pin', async () => {
    const { app, site } = await createAppInsideSite({ lat: 45.55123456789 });

    await editSite(app, site, { name: 'Renamed' });

    expect(listInsideSiteIds(app.context)).toEqual([site.id]);
  });

  it('rolls back the site and its presence when the rate is refused', async () => {
    const { app, site } = await createAppInsideSite();
    const rateChange = { rateCents: 5000, scope: 'fromToday' } as const;

    await expect(editSite(app, site, { radiusM: 200, rateChange })).rejects.toThrow(
      ProRequiredError,
    );

    expect(listSites(app.context)).toEqual([site]);
    expect(listInsideSiteIds(app.context)).toEqual([site.id]);
  });

  it('stores a rate change with Pro', async () => {
    const app = await createTestApp();
    await grantPro(app);

    await editSite(app, app.addSite(), { rateChange: { rateCents: 5000, scope: 'fromToday' } });

    expect(listSites(app.context)).toMatchObject([{ rateCents: 5000 }]);
  });

  it('keeps the stored rate and creation time without Pro', async () => {
    const app = await createTestApp();
    const site = app.addSite({ rateCents: 5000 });

    await editSite(app, site, { name: 'Renamed' });

    expect(listSites(app.context)).toEqual([{ ...site, name: 'Renamed' }]);
  });

  it('adopts the spelling of an existing client', async () => {
    const app = await createTestApp();
    app.addSite({ clientName: 'Northside Builders', deletedAt: 1 });

    const { site } = await editSite(app, app.addSite(), { clientName: 'northside  builders' });

    expect(site.clientName).toBe('Northside Builders');
  });

  it("applies a corrected spelling to all of the client's sites", async () => {
    const app = await createTestApp();
    const site = app.addSite({ name: 'A', clientName: 'Abc Homes' });
    app.addSite({ name: 'B', clientName: 'Abc Homes' });
    app.addSite({ name: 'C', clientName: 'Bayview' });

    await editSite(app, site, { clientName: 'ABC Homes' });

    const clientNames = listSites(app.context).map(({ clientName }) => clientName);
    expect(clientNames).toEqual(['ABC Homes', 'ABC Homes', 'Bayview']);
  });

  it('does not restore a deleted site', async () => {
    const app = await createTestApp();

    await expect(editSite(app, app.addSite({ deletedAt: 1 }), {})).rejects.toThrow(
      DeletedSiteError,
    );
  });

  it('changes nothing when the disk is full', async () => {
    const { app, site } = await createAppInsideSite();
    app.disk.isFull.set(true);

    await expect(editSite(app, site, { radiusM: 200 })).rejects.toThrow(StorageWriteError);

    expect(listSites(app.context)).toEqual([site]);
  });
});

describe('deleteSite', () => {
  it('keeps the row, the past entries and the running entry', async () => {
    const app = await createTestApp({ time: '14:00' });
    const site = app.addSite();
    const entries = [
      buildEntry('7:00', '11:00', { siteId: site.id }),
      buildRunningEntry('12:00', { siteId: site.id }),
    ];
    app.addEntries(...entries);

    deleteSite(app.context, site.id);

    expect(listSites(app.context)).toEqual([]);
    expect(findSite(app.context.db, site.id)?.name).toBe(site.name);
    expect(app.listEntries()).toEqual(entries);
  });

  it('resets presence', async () => {
    const { app, site } = await createAppInsideSite();

    deleteSite(app.context, site.id);

    expect(listInsideSiteIds(app.context)).toEqual([]);
  });

  it('unregisters the region', async () => {
    const app = await createTestApp();
    const site = app.addSite();
    await app.waitUntilIdle();

    deleteSite(app.context, site.id);
    await app.waitUntilIdle();

    expect(app.device.geofencing.regions.get()).toEqual([]);
  });
});
