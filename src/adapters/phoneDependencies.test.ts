import { parseTime, US_LOCALE } from '@test/builders';
import { createTestPhone, findNotification, PLATFORMS, system } from '@test/testPhone';

describe('clock', () => {
  test('changes its offset at the instant of daylight saving', async () => {
    const { clock } = (await createTestPhone('ios')).context;
    const transition = Date.parse('2027-03-14T10:00:00Z');

    expect([transition - 1, transition].map(clock.getUtcOffsetMinutes)).toEqual([-480, -420]);
  });

  test('follows a change of time zone while the process runs', async () => {
    const phone = await createTestPhone('ios');
    system.timeZone = 'Asia/Kathmandu';
    phone.setTime('6:01');

    expect(phone.context.clock.getUtcOffsetMinutes(Date.now())).toBe(345);
  });

  test("uses the runtime's offset for a zone that Intl rejects", async () => {
    const phone = await createTestPhone('android');
    system.timeZone = 'Unsupported/Zone';
    phone.setTime('6:01');

    expect(phone.context.clock.getUtcOffsetMinutes(0) + new Date(0).getTimezoneOffset()).toBe(0);
  });
});

describe('getDeviceLocale', () => {
  test("converts the library's values", async () => {
    const phone = await createTestPhone('ios');

    expect(phone.context.getDeviceLocale()).toEqual(US_LOCALE);
  });

  test('drops a region that is not a valid code', async () => {
    const phone = await createTestPhone('android');
    system.regionCode = 'EEA';
    phone.setTime('6:01');

    expect(phone.context.getDeviceLocale().regionCode).toBeNull();
  });
});

describe('appState', () => {
  test.each([
    [['inactive', 'active'], []],
    [
      ['inactive', 'background', 'inactive', 'active'],
      [false, true],
    ],
  ] as const)('reports the native states %j as %j', async (states, expectedChanges) => {
    const phone = await createTestPhone('ios');
    const changes: boolean[] = [];
    phone.context.appState.onChange((isForeground) => changes.push(isForeground));

    for (const state of states) await phone.setAppState(state);

    expect(changes).toEqual(expectedChanges);
  });
});

describe('geofencing', () => {
  const region = { id: 'site', lat: 45.5, lng: -122.6, radiusM: 150 };

  test('lists the regions that were set', async () => {
    const { geofencing } = (await createTestPhone('android')).context;
    await geofencing.setRegions([region]);

    expect(await geofencing.listRegions()).toEqual([region]);
  });

  test('stops monitoring after the permission was revoked', async () => {
    const { geofencing } = (await createTestPhone('android')).context;
    await geofencing.setRegions([region]);
    system.permissions.background.status = 'denied';

    await geofencing.setRegions([]);

    expect(await geofencing.listRegions()).toEqual([]);
  });

  test('accepts an empty set when nothing is monitored', async () => {
    const { geofencing } = (await createTestPhone('ios')).context;

    await expect(geofencing.setRegions([])).resolves.toBeUndefined();
  });
});

describe.each(PLATFORMS)('notifications on %s', (platform) => {
  const request = { id: 'a', category: 'reminder', title: 'Reminder', body: 'Body' } as const;

  test.each([-60_000, 500])('presents a request that is due in %i ms at once', async (delayMs) => {
    const { notifications } = (await createTestPhone(platform)).context;

    await notifications.schedule({ ...request, deliverAt: Date.now() + delayMs });

    expect(await notifications.listPresentedIds()).toEqual(['a']);
  });

  test('an immediate request replaces a scheduled one with its id', async () => {
    const { notifications } = (await createTestPhone(platform)).context;
    await notifications.schedule({ ...request, deliverAt: parseTime('9:00') });

    await notifications.schedule({ ...request, deliverAt: null });

    expect(await notifications.listScheduledIds()).toEqual([]);
  });

  test.each([false, true])('isSilent %s decides the banner in the foreground', async (isSilent) => {
    const { notifications } = (await createTestPhone(platform)).context;
    await notifications.schedule({ ...request, deliverAt: null, isSilent });
    const notification = { request: findNotification('Reminder') } as never;

    const behavior = await system.process.notificationHandler?.handleNotification(notification);

    expect(behavior).toMatchObject({ shouldShowList: true, shouldShowBanner: !isSilent });
  });
});
