import { upsertSite } from '@/db/sites';
import type { Site } from '@/domain/site';
import { parseTime } from '@test/builders';
import { createScenario, type Scenario, SITE_A, SITE_B } from '@test/detectionScenario';

import { commitChange } from '../commitChange';
import { listInsideSiteIds, listRecentEvents, resetPresence } from './presence';

let app: Scenario;
beforeEach(async () => {
  app = await createScenario();
});
afterEach(() => expect(app.loggedErrors).toEqual([]));

function editSiteA(changes: Partial<Site>, time: string) {
  return app.runAt(time, () =>
    commitChange(app.context, (db) => {
      upsertSite(db, { ...SITE_A, ...changes });
      resetPresence(app.context, SITE_A.id);
    }),
  );
}

describe('change discovered on opening the app', () => {
  it('offers an arrival at the time that it was learned', async () => {
    app.device.location.position.set(SITE_A);
    await app.openApp('9:00');

    expect(listRecentEvents(app.context)).toMatchObject([{ kind: 'enter', isTimeKnown: false }]);
    expect(app.formatPrompts()).toEqual(['arrival A start=9:00']);
  });

  it('asks for the time of a departure, on a cold start too', async () => {
    await app.clockInOnArrival(SITE_A, '7:02');
    app.device.location.position.set({ lat: 45, lng: -122 });
    app.setTime('18:00');
    await app.restart({ isForeground: true });

    expect(app.formatPrompts()).toEqual(['departure A shiftEnd=18:00?']);
  });

  it('trusts an event after the first 10 seconds', async () => {
    await app.clockInOnArrival(SITE_A, '7:02');
    await app.openApp('15:30:00');
    await app.exitSite(SITE_A, '15:30:11');

    expect(app.formatPrompts()).toEqual(['departure A shiftEnd=15:30']);
  });

  it('does not join yesterday to an arrival just after the discovery', async () => {
    await app.clockInOnArrival(SITE_A, '7:02');
    app.device.location.position.set({ lat: 45, lng: -122 });
    await app.openApp('2027-01-05 6:58');
    await app.enterSite(SITE_A, '2027-01-05 7:00');

    expect(app.formatPrompts()).toEqual(['switch A shiftEnd=15:02? start=2027-01-05 7:00']);
  });
});

it('asks for the time of a departure that is discovered when permission returns', async () => {
  await app.clockInOnArrival(SITE_A, '7:02');
  app.device.permissions.update({ backgroundLocation: 'requestable' });
  app.device.geofencing.moveTo({ lat: 45, lng: -122 });
  await app.openApp('18:00');

  app.device.permissions.update({ backgroundLocation: 'granted' });
  await app.runAt('18:01', () => app.context.changes.emit());

  expect(app.formatPrompts()).toEqual(['departure A shiftEnd=18:01?']);
});

describe('lost exit', () => {
  it('does not hide the next arrival, even after a replayed enter', async () => {
    await app.enterSite(SITE_A, '7:02');
    await app.enterSite(SITE_A, '16:00');
    await app.enterSite(SITE_A, '2027-01-05 7:00');

    expect(app.formatPrompts()).toEqual(['arrival A start=2027-01-05 7:00']);
  });

  it('is inferred from an arrival at a distant site', async () => {
    await app.clockInOnArrival(SITE_A, '7:02');
    await app.enterSite(SITE_B, '11:20');

    expect(app.formatPrompts()).toEqual(['switch B shiftEnd=11:20? start=11:20']);
    expect(listInsideSiteIds(app.context)).toEqual(['B']);
  });

  it('is not replaced by an exit that is replayed much later', async () => {
    await app.clockInOnArrival(SITE_A, '7:02');
    await app.enterSite(SITE_B, '11:20');
    await app.exitSite(SITE_A, '14:00');

    expect(app.formatPrompts()).toEqual(['switch B shiftEnd=11:20? start=11:20']);
  });

  it('raises a departure that can be dismissed', async () => {
    await app.clockInOnArrival(SITE_A, '7:02');
    await app.enterSite(SITE_B, '11:20');
    await app.exitSite(SITE_B, '11:21');
    await app.dismissPrompt('departure A shiftEnd=11:20?', '11:30');

    expect(app.formatPrompts()).toEqual([]);
  });
});

describe('site changes', () => {
  const undetectableSites = [{ deletedAt: parseTime('8:00') }, { detectEnabled: false }];

  it.each(undetectableSites)('withdraw prompts and drop events after %j', async (changes) => {
    await app.enterSite(SITE_A, '7:02');
    await editSiteA(changes, '8:00');
    await app.enterSite(SITE_A, '9:00');

    expect(app.formatPrompts()).toEqual([]);
    expect(app.listPresentedTitles()).toEqual([]);
    expect(listInsideSiteIds(app.context)).toEqual([]);
  });

  it.each(undetectableSites)('leave the running entry alone after %j', async (changes) => {
    await app.clockInOnArrival(SITE_A, '7:02');
    await editSiteA(changes, '8:00');
    await app.exitSite(SITE_A, '15:30');

    expect(app.formatEntries()).toEqual(['A 7:02-']);
    expect(app.formatPrompts()).toEqual([]);
  });

  it('keep the arrival time when the phone is inside the new region too', async () => {
    await app.enterSite(SITE_A, '7:02');
    await editSiteA({ radiusM: 100 }, '8:00');

    expect(app.formatPrompts()).toEqual(['arrival A start=7:02']);
    expect(app.listAlerts()).toEqual(['Clock in at A?']);
  });

  it('discard the visit to a misplaced pin', async () => {
    await app.enterSite(SITE_A, '6:30');
    await editSiteA({ lat: 46 }, '7:00');
    expect(app.formatPrompts()).toEqual([]);

    await app.enterSite(SITE_A, '7:40');
    expect(app.formatPrompts()).toEqual(['arrival A start=7:40']);
  });
});

describe('retention', () => {
  it('deletes events after 45 days', async () => {
    await app.enterSite(SITE_A, '7:02');
    await app.exitSite(SITE_A, '15:30');

    await app.openApp('2027-02-18 7:00');
    expect(listRecentEvents(app.context).map((event) => event.kind)).toEqual(['exit', 'enter']);
    await app.openApp('2027-02-18 16:00');
    expect(listRecentEvents(app.context)).toEqual([]);
  });

  it('keeps the events that the running entry needs', async () => {
    await app.clockInOnArrival(SITE_A, '7:02');
    await app.exitSite(SITE_A, '15:30');
    await app.openApp('2027-03-01 7:00');

    expect(app.formatPrompts()).toEqual(['departure A shiftEnd=15:30']);
  });
});
