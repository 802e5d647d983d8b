import { createScenario, type Scenario, SITE_A, SITE_B } from '@test/detectionScenario';

import { listRecentEvents } from './presence';

const SSID = "Joe's Trailer";

let app: Scenario;
beforeEach(async () => {
  app = await createScenario();
});
afterEach(() => expect(app.loggedErrors).toEqual([]));

/** Changes the network as if the process were not running, so that no listener fires. */
function joinUnobserved(ssid: string) {
  jest.spyOn(app.context.network, 'getWifiSsid').mockResolvedValue(ssid);
}

describe('Wi-Fi signal', () => {
  it('raises an arrival on joining a listed network, and never clocks in', async () => {
    await app.setWifi(SSID, '7:02');
    expect(app.listEntries()).toEqual([]);

    await app.confirmPrompt('arrival A start=7:02', '7:10');
    expect(app.listEntries()).toMatchObject([{ source: 'wifi' }]);
  });

  it('matches a typed name whatever its letter case and apostrophes', async () => {
    await app.setWifi('JOE’S trailer', '7:02');

    expect(app.formatPrompts()).toEqual(['arrival A start=7:02']);
  });

  it('ignores other networks', async () => {
    await app.setWifi('Coffee Shop', '7:02');

    expect(app.formatPrompts()).toEqual([]);
  });

  it('adds no event while the phone is already inside', async () => {
    await app.enterSite(SITE_A, '7:02');
    await app.setWifi(SSID, '7:05');

    expect(listRecentEvents(app.context)).toMatchObject([{ signal: 'geofence' }]);
  });

  it('does not treat a lost or unreadable network as an exit', async () => {
    await app.setWifi(SSID, '7:02');
    await app.confirmPrompt('arrival', '7:05');
    await app.setWifi(null, '10:00');

    expect(app.formatPrompts()).toEqual([]);
  });

  it('lets a geofence exit stand while the phone stays on the network', async () => {
    await app.clockInOnArrival(SITE_A, '7:02');
    await app.setWifi(SSID, '7:05');
    await app.exitSite(SITE_A, '15:30');
    await app.openApp('15:31');

    expect(app.formatPrompts()).toEqual(['departure A shiftEnd=15:30']);
  });

  it('lets a geofence exit stand when that wake is the first to see the network', async () => {
    await app.clockInOnArrival(SITE_A, '7:02');
    joinUnobserved(SSID);
    await app.exitSite(SITE_A, '15:30');

    expect(app.formatPrompts()).toEqual(['departure A shiftEnd=15:30']);
  });

  it('ends a Wi-Fi visit only when the geofence and the network both say outside', async () => {
    await app.setWifi(SSID, '7:02');
    await app.confirmPrompt('arrival', '7:05');
    await app.openApp('9:00');
    expect(app.formatPrompts()).toEqual([]);

    await app.setWifi(null, '15:30');
    await app.openApp('16:00');
    expect(app.formatPrompts()).toEqual(['departure A shiftEnd=16:00?']);
  });

  it('is checked on foreground', async () => {
    joinUnobserved(SSID);
    await app.openApp('8:00');

    expect(app.formatPrompts()).toEqual(['arrival A start=8:00']);
  });

  it('is checked on a geofence wake', async () => {
    joinUnobserved(SSID);
    await app.exitSite(SITE_B, '8:00');

    expect(app.formatPrompts()).toEqual(['arrival A start=8:00']);
  });

  it('attributes a network that two sites list to the one that the phone is at', async () => {
    app.addSite({ ...SITE_B, wifiSsids: [SSID] });
    await app.clockInOnArrival(SITE_A, '7:02');
    await app.setWifi(SSID, '7:05');
    await app.exitSite(SITE_A, '15:30');

    expect(app.formatPrompts()).toEqual(['departure A shiftEnd=15:30']);
  });
});
