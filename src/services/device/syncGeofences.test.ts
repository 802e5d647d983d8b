import { isPointWithinRadius } from 'geolib';

import { REFRESH_REGION_ID } from '@/domain/detection/regions';
import { INITIAL_POSITION } from '@dev/fakes/location';
import { createTestApp, type TestApp } from '@test/testApp';

import { syncDeviceState } from './syncDeviceState';
import { listPrompts } from '../detection/prompts';
import { startShift } from '../shifts/clockActions';

let app: TestApp;
beforeEach(async () => {
  app = await createTestApp();
});
afterEach(() => expect(app.loggedErrors).toEqual([]));

/** Adds sites 1.1 km apart on a line north of the phone. Their ids count up from the nearest. */
async function addSites(siteCount: number) {
  const sites = Array.from({ length: siteCount }, (_, index) =>
    app.addSite({
      id: `site${index}`,
      lat: INITIAL_POSITION.lat + 0.01 * (index + 1),
      lng: INITIAL_POSITION.lng,
    }),
  );
  await app.waitUntilIdle();
  return sites;
}

const listRegions = () => app.device.geofencing.regions.get();
const listRegionIds = () => listRegions().map((region) => region.id);

describe('registration', () => {
  it('covers only the sites with detection on', async () => {
    app.addSite({ detectEnabled: false });
    app.addSite({ deletedAt: 0 });
    await addSites(1);

    expect(listRegionIds()).toEqual(['site0']);
  });

  it('is skipped while the set is unchanged, and repeated once on foreground', async () => {
    await addSites(25);
    const setRegions = jest.spyOn(app.context.geofencing, 'setRegions');
    startShift(app.context, { siteId: 'site3' });
    await app.waitUntilIdle();
    expect(setRegions).not.toHaveBeenCalled();

    app.device.appState.setForeground(true);
    await app.waitUntilIdle();
    expect(setRegions).toHaveBeenCalledTimes(1);
  });

  it('waits for permission', async () => {
    app.device.permissions.update({ backgroundLocation: 'requestable' });
    await addSites(1);
    expect(listRegionIds()).toEqual([]);

    app.device.permissions.update({ backgroundLocation: 'granted' });
    await syncDeviceState(app.context);
    expect(listRegionIds()).toEqual(['site0']);
  });

  it('is kept while location is off, and repeated when it returns', async () => {
    await addSites(1);
    const setRegions = jest.spyOn(app.context.geofencing, 'setRegions');
    app.device.permissions.update({ isLocationServiceOn: false });
    await syncDeviceState(app.context);
    expect(setRegions).not.toHaveBeenCalled();

    app.device.permissions.update({ isLocationServiceOn: true });
    await syncDeviceState(app.context);
    expect(setRegions).toHaveBeenCalledTimes(1);
  });

  it('drops a deleted site even without permission', async () => {
    const [site] = await addSites(1);
    app.device.permissions.update({ backgroundLocation: 'blocked' });
    app.addSite({ ...site, deletedAt: 0 });
    await app.waitUntilIdle();

    expect(listRegionIds()).toEqual([]);
  });
});

describe('region limit', () => {
  it('monitors all of 20 sites', async () => {
    const sites = await addSites(20);

    expect(listRegionIds().sort()).toEqual(sites.map((site) => site.id).sort());
  });

  it('monitors the nearest 19 of 21 sites and a refresh region', async () => {
    const sites = await addSites(21);

    expect(listRegionIds()).toEqual([...sites.slice(0, 19).map(({ id }) => id), REFRESH_REGION_ID]);
  });

  it('centers the refresh region on a site, around the phone and no unmonitored site', async () => {
    const sites = await addSites(30);
    const region = listRegions().find(({ id }) => id === REFRESH_REGION_ID)!;

    expect(region).toMatchObject({ lat: sites[0]!.lat, lng: sites[0]!.lng });
    expect(isPointWithinRadius(INITIAL_POSITION, region, region.radiusM)).toBe(true);
    expect(isPointWithinRadius(sites[19]!, region, region.radiusM)).toBe(false);
  });

  it('always monitors the site of the running entry', async () => {
    await addSites(30);
    startShift(app.context, { siteId: 'site29' });
    await app.waitUntilIdle();

    expect(listRegionIds()).toContain('site29');
    expect(listRegionIds()).toHaveLength(20);
  });

  it('detects an arrival at a far site through the refresh region', async () => {
    const sites = await addSites(200);
    app.device.geofencing.moveTo(sites[150]!);
    await app.waitUntilIdle();

    expect(listPrompts(app.context)).toMatchObject([{ kind: 'arrival', site: { id: 'site150' } }]);
  });

  it('does not loop on the refresh exit when no position is available', async () => {
    await addSites(30);
    jest.spyOn(app.context.location, 'getRecentPosition').mockResolvedValue(null);
    jest.spyOn(app.context.location, 'getCurrentPosition').mockRejectedValue(new Error('No fix'));
    const setRegions = jest.spyOn(app.context.geofencing, 'setRegions');
    app.device.geofencing.moveTo({ lat: 40, lng: -120 });
    await app.waitUntilIdle();

    expect(setRegions).not.toHaveBeenCalled();
  });
});
