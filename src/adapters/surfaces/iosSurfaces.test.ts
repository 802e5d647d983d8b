import type { Site } from '@/domain/site';
import { correctStart, endShift, startShift, switchSite } from '@/services/shifts/clockActions';
import { parseTime } from '@test/builders';
import { createTestPhone, system, type TestPhone } from '@test/testPhone';

let phone: TestPhone;
let site: Site;

beforeEach(async () => {
  phone = await createTestPhone('ios');
  site = await phone.addSite();
  phone.setTime('7:02');
  startShift(phone.context, { siteId: site.id });
  await phone.waitUntilIdle();
});

afterEach(() => expect(phone.loggedErrors).toEqual([]));

function getTimeline() {
  return system.widgetTimelines.at(-1)!;
}

describe.each([
  ['the Live Activity', () => system.activities[0]?.props],
  ['the widget', () => getTimeline()[0]?.props],
])('%s', (_name, getProps) => {
  test('gets the site and a timer on start', () => {
    expect(getProps()).toMatchObject({
      siteName: 'Maple Remodel',
      detailText: expect.stringMatching(/^Started 7:02\sAM$/),
      duration: { timerStart: parseTime('7:02') },
    });
  });

  test('gets the new site on a switch', async () => {
    const otherSite = await phone.addSite({ name: 'Harbor Lofts' });
    phone.setTime('7:40');
    switchSite(phone.context, { siteId: otherSite.id });
    await phone.waitUntilIdle();

    expect(getProps()).toMatchObject({ siteName: 'Harbor Lofts' });
  });

  test('gets the new timer on a corrected start', async () => {
    correctStart(phone.context, { start: parseTime('6:30') });
    await phone.waitUntilIdle();

    expect(getProps()).toMatchObject({ duration: { timerStart: parseTime('6:30') } });
  });

  test('gets a fixed duration during a break', async () => {
    phone.setTime('7:47');
    await phone.startBreak();

    expect(getProps()?.statusText).toBe('On break');
    expect(getProps()?.duration).toEqual({ label: expect.any(String), text: '0:45' });
  });
});

describe('the Live Activity', () => {
  test('opens Today', () => {
    expect(system.activities).toMatchObject([{ url: 'jobsitetimesheet://today' }]);
  });

  test('ends with a shift that ends in the background', async () => {
    await phone.setAppState('background');
    phone.setTime('12:00');
    endShift(phone.context);
    await phone.waitUntilIdle();

    expect(system.activities).toEqual([]);
  });

  test('restarts only in the foreground after the system has ended it', async () => {
    await phone.setAppState('killed');
    phone.setTime('15:30');
    system.activities = [];

    await phone.setAppState('background');
    expect(system.activities).toEqual([]);

    await phone.setAppState('active');
    expect(system.activities).toMatchObject([
      { props: { duration: { timerStart: parseTime('7:02') } } },
    ]);
  });

  test('keeps its stale date through an update in the background', async () => {
    await phone.setAppState('killed');
    phone.setTime('12:00');
    await phone.setAppState('background');

    expect(system.activities).toMatchObject([{ staleDate: new Date(parseTime('15:00')) }]);
  });

  test('is replaced by one with a later stale date when the app is opened', async () => {
    await phone.setAppState('killed');
    phone.setTime('12:00');
    await phone.setAppState('active');

    expect(system.activities).toMatchObject([{ staleDate: new Date(parseTime('19:58')) }]);
  });

  test('is skipped without an error when the user has disabled it', async () => {
    await phone.setAppState('killed');
    Object.assign(system, { activities: [], areActivitiesEnabled: false });
    await phone.setAppState('active');

    expect(system.activities).toEqual([]);
  });
});

describe('the widget', () => {
  test('gets the final total on end, and zero from midnight', async () => {
    phone.setTime('15:17');
    endShift(phone.context);
    await phone.waitUntilIdle();

    expect(getTimeline().slice(0, 2)).toMatchObject([
      { props: { statusText: 'Off the clock', duration: { text: '8:15' } } },
      { date: new Date(parseTime('2027-01-05 0:00')), props: { duration: { text: '0:00' } } },
    ]);
  });

  test('is not reloaded by a background start that changes nothing', async () => {
    await phone.setAppState('killed');
    const reloadCount = system.widgetTimelines.length;
    phone.setTime('9:00');
    await phone.deliverRegionEvent(site, 'enter');

    expect(system.widgetTimelines).toHaveLength(reloadCount);
  });
});
