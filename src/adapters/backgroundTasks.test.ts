import type { Site } from '@/domain/site';
import { parseTime } from '@test/builders';
import {
  createTestPhone,
  findNotification,
  PLATFORMS,
  system,
  type TestPhone,
} from '@test/testPhone';

const ARRIVAL_TITLE = 'Clock in at Maple Remodel?';
const DEPARTURE_TITLE = 'Clock out of Maple Remodel?';
const APP_STATES = ['active', 'background', 'killed'] as const;

describe.each(PLATFORMS)('on %s', (platform) => {
  let phone: TestPhone;
  let site: Site;

  beforeEach(async () => {
    phone = await createTestPhone(platform);
    site = await phone.addSite();
    await phone.deliverRegionEvent(site, 'exit');
    await phone.setAppState('killed');
  });

  async function deliverEventAt(time: string, kind: 'enter' | 'exit' | 'unknown', target = site) {
    phone.setTime(time);
    await phone.deliverRegionEvent(target, kind);
  }

  async function confirmArrival() {
    await deliverEventAt('7:02', 'enter');
    await phone.tapNotification(ARRIVAL_TITLE, 'Confirm');
    await phone.setAppState('killed');
  }

  test('presents the arrival before the task of a cold start ends', async () => {
    await deliverEventAt('7:02', 'enter');

    expect(findNotification(ARRIVAL_TITLE)?.content).toMatchObject({
      sound: true,
      interruptionLevel: 'timeSensitive',
    });
  });

  test.each(APP_STATES)(
    'Confirm starts one entry at the arrival when the app is %s',
    async (state) => {
      await deliverEventAt('7:02', 'enter');
      phone.setTime('7:20');
      await phone.setAppState(state);

      await phone.tapNotification(ARRIVAL_TITLE, 'Confirm');

      expect(phone.listEntries()).toMatchObject([
        { siteId: site.id, start: parseTime('7:02'), end: null },
      ]);
      expect(findNotification(ARRIVAL_TITLE)).toBeUndefined();
      expect(phone.loggedErrors).toEqual([]);
    },
  );

  test('records a day from two taps when the process is killed between all events', async () => {
    await confirmArrival();
    await deliverEventAt('15:02', 'exit');
    await phone.setAppState('killed');
    phone.setTime('15:30');

    await phone.tapNotification(DEPARTURE_TITLE, 'Confirm');

    expect(phone.listEntries()).toMatchObject([
      { start: parseTime('7:02'), end: parseTime('15:02') },
    ]);
    expect(system.presentedNotifications.size).toBe(0);
    expect(phone.loggedErrors).toEqual([]);
  });

  test('the replay at a process start does not present the arrival again', async () => {
    await deliverEventAt('7:02', 'enter');
    await phone.setAppState('killed');

    await deliverEventAt('9:30', 'enter');

    expect(findNotification(ARRIVAL_TITLE)?.presentedAt).toBe(parseTime('7:02'));
  });

  test('overlapping deliveries of one event present one notification', async () => {
    await Promise.all([deliverEventAt('7:02', 'enter'), deliverEventAt('7:02', 'enter')]);

    expect(system.presentedNotifications.size).toBe(1);
  });

  test('a background start does not register unchanged regions again', async () => {
    const registration = system.registeredTasks.get('geofencing');

    await deliverEventAt('7:02', 'enter');

    expect(system.registeredTasks.get('geofencing')).toBe(registration);
  });

  test('a return within the jitter time cancels the scheduled departure', async () => {
    await confirmArrival();
    await deliverEventAt('10:00', 'exit');
    await phone.setAppState('killed');
    await deliverEventAt('10:00:25', 'enter');

    phone.setTime('10:10');

    expect(findNotification(DEPARTURE_TITLE)).toBeUndefined();
  });

  test('an undetermined region state is not a departure', async () => {
    await confirmArrival();
    await deliverEventAt('10:00', 'unknown');

    phone.setTime('10:10');

    expect(findNotification(DEPARTURE_TITLE)).toBeUndefined();
  });

  test('Count the drive ends the first entry at the second arrival', async () => {
    await phone.setAppState('background');
    const otherSite = await phone.addSite({ name: 'Harbor Lofts', lat: 45.6 });
    await phone.deliverRegionEvent(otherSite, 'exit');
    await confirmArrival();
    await deliverEventAt('11:00', 'exit');
    await deliverEventAt('11:20', 'enter', otherSite);
    phone.setTime('11:30');

    await phone.tapNotification('Switch to Harbor Lofts?', 'Count the drive');

    expect(phone.listEntries()).toMatchObject([
      { siteId: site.id, end: parseTime('11:20') },
      { siteId: otherSite.id, start: parseTime('11:20') },
    ]);
  });

  test('a tap on the body of a notification records nothing', async () => {
    await deliverEventAt('7:02', 'enter');
    await phone.setAppState('killed');

    await phone.tapNotification(ARRIVAL_TITLE);

    expect(phone.listEntries()).toEqual([]);
  });

  test('clears the response that started the process', async () => {
    await deliverEventAt('7:02', 'enter');
    await phone.setAppState('killed');

    await phone.tapNotification(ARRIVAL_TITLE, 'Confirm');

    expect(system.process.lastNotificationResponse).toBeNull();
  });
});

test('on android, a Confirm that cannot be saved in the background is reported', async () => {
  const phone = await createTestPhone('android');
  const site = await phone.addSite();
  phone.setTime('7:02');
  await phone.deliverRegionEvent(site, 'enter');
  await phone.setAppState('killed');
  phone.disk.isFull.set(true);

  await phone.tapNotification(ARRIVAL_TITLE, 'Confirm');

  expect(phone.listEntries()).toEqual([]);
  expect(findNotification('Nothing was recorded')).toBeDefined();
});
