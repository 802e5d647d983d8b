import { SECOND_MS } from '@/domain/dates';
import type { ClockShortcut } from '@/ports/deviceEvents';
import { parseTime } from '@test/builders';
import { assertSaved, createScenario, type Scenario, SITE_A } from '@test/detectionScenario';

import { createDeviceEventHandlers } from './deviceEventHandlers';
import { listRecentEvents } from '../detection/presence';
import { undoShiftChange } from '../shifts/undo';

let app: Scenario;
beforeEach(async () => {
  app = await createScenario();
});

describe('region events', () => {
  it('are stamped on receipt, before a slow cold start', async () => {
    const readUptime = jest.spyOn(performance, 'now').mockReturnValue(0);
    const handlers = createDeviceEventHandlers(async () => {
      readUptime.mockReturnValue(8 * SECOND_MS);
      app.setTime('7:02:03');
      return app.context;
    });

    await handlers.onRegionEvent({ regionId: 'A', kind: 'enter' });

    expect(listRecentEvents(app.context)).toMatchObject([{ at: parseTime('7:01:55') }]);
  });

  it('resolve only once the notification is posted', async () => {
    await app.handlers.onRegionEvent({ regionId: 'A', kind: 'enter' });

    expect(app.listAlerts()).toEqual(['Clock in at A?']);
  });

  it('apply in order of receipt when they overlap', async () => {
    const kinds = ['enter', 'exit', 'exit', 'enter'] as const;
    await Promise.all(kinds.map((kind) => app.handlers.onRegionEvent({ regionId: 'A', kind })));

    expect(listRecentEvents(app.context).map(({ kind }) => kind)).toEqual([
      'enter',
      'exit',
      'enter',
    ]);
    expect(app.formatPrompts()).toEqual(['arrival A start=6:00']);
  });

  it('cause no write and no sync in a burst of replays', async () => {
    await app.enterSite(SITE_A, '7:02');
    const onWrite = jest.fn();
    app.disk.onDatabaseWrite(onWrite);
    const listRegions = jest.spyOn(app.context.geofencing, 'listRegions');
    const getWifiSsid = jest.spyOn(app.context.network, 'getWifiSsid');

    await Promise.all(
      Array.from({ length: 50 }).flatMap(() => [
        app.handlers.onRegionEvent({ regionId: 'A', kind: 'enter' }),
        app.handlers.onRegionEvent({ regionId: 'B', kind: 'exit' }),
        app.handlers.onRegionEvent({ regionId: 'unknown', kind: 'enter' }),
      ]),
    );

    expect(onWrite).not.toHaveBeenCalled();
    expect(listRegions).not.toHaveBeenCalled();
    expect(getWifiSsid).toHaveBeenCalledTimes(1);
  });

  it('are reported when the disk is full, and stored by the next replay', async () => {
    app.disk.isFull.set(true);
    await app.enterSite(SITE_A, '7:02');
    expect(app.listAlerts()).toEqual(['Nothing was recorded']);

    app.disk.isFull.set(false);
    await app.openApp('7:30');
    expect(app.formatPrompts()).toEqual(['arrival A start=7:30']);
  });
});

describe('Confirm on a notification', () => {
  let arrivalId: string;
  beforeEach(async () => {
    await app.enterSite(SITE_A, '7:02');
    arrivalId = app.getPromptId('arrival');
  });

  it('holds its Undo until a screen subscribes, however often the tap is delivered', async () => {
    await app.restart();
    await app.tapNotification(arrivalId, '7:20');
    await app.tapNotification(arrivalId, '7:20');
    await app.openApp('7:20:02');

    const notices = app.collectNotices();
    expect(notices).toHaveLength(1);
    undoShiftChange(app.context, assertSaved(notices[0]!).undo);
    expect(app.listEntries()).toEqual([]);
  });

  it('offers no Undo when the app is opened hours later', async () => {
    const notices = app.collectNotices();
    await app.tapNotification(arrivalId, '7:20');
    await app.openApp('12:00');

    expect(notices).toEqual([]);
  });

  it.each([
    { reason: 'expired', exitTime: null, tapTime: '19:30', promptCount: 0 },
    { reason: 'changed', exitTime: '15:30', tapTime: '16:00', promptCount: 1 },
    { reason: 'withdrawn', exitTime: '7:03', tapTime: '7:30', promptCount: 0 },
  ])(
    'writes nothing once the prompt is $reason',
    async ({ reason, exitTime, tapTime, promptCount }) => {
      if (exitTime) await app.exitSite(SITE_A, exitTime);
      await app.tapNotification(arrivalId, tapTime);
      expect(app.listPresentedTitles()).toContain('Nothing was recorded');

      await app.openApp(tapTime);
      expect(app.collectNotices()).toMatchObject([{ status: 'outdated', reason }]);
      expect(app.listPresentedTitles()).not.toContain('Nothing was recorded');
      expect(app.formatPrompts()).toHaveLength(promptCount);
      expect(app.listEntries()).toEqual([]);
    },
  );

  it('reports a full disk in the background, and keeps the prompt', async () => {
    app.disk.isFull.set(true);
    await app.tapNotification(arrivalId, '7:20');

    expect(app.device.notifications.presented.get()).toMatchObject([
      { title: 'Nothing was recorded', body: expect.stringContaining('storage may be full') },
    ]);
    expect(app.formatPrompts()).toEqual(['arrival A start=7:02']);
  });

  it('reports a failure only on screen when a screen is open', async () => {
    await app.openApp('7:10');
    const notices = app.collectNotices();
    app.disk.isFull.set(true);
    await app.tapNotification(arrivalId, '7:20');

    expect(notices).toMatchObject([{ status: 'failed' }]);
    expect(app.listAlerts()).toEqual(['Clock in at A?']);
  });

  it('is not implied by a tap on the body', async () => {
    await app.tapNotification(arrivalId, '7:20', 'open');

    expect(app.listEntries()).toEqual([]);
  });
});

describe('clock shortcuts', () => {
  async function tapShortcut(shortcut: ClockShortcut, time: string) {
    await app.runAt(time, () => app.device.deliverClockShortcut(shortcut));
  }

  it('clock in at the one site that the phone is inside, and out again', async () => {
    await app.enterSite(SITE_A, '7:02');
    await tapShortcut({ action: 'clockIn' }, '7:10');
    await tapShortcut({ action: 'clockOut' }, '15:00');

    expect(app.formatEntries()).toEqual(['A 7:10-15:00']);
  });

  it('ask for the site picker when the site is in doubt', async () => {
    await app.openApp('7:00');
    await tapShortcut({ action: 'clockIn' }, '7:00');

    expect(app.collectNotices()).toEqual([{ status: 'needsSite' }]);
    expect(app.listEntries()).toEqual([]);
  });

  it('do not end another entry than the one that they name', async () => {
    await app.clockInOnArrival(SITE_A, '7:02');
    await tapShortcut({ action: 'clockOut', entryId: 'earlier-entry' }, '15:00');

    expect(app.formatEntries()).toEqual(['A 7:02-']);
  });

  it('ask in a notification for the end of a shift over 24 hours', async () => {
    await app.clockInOnArrival(SITE_A, '7:02');
    await tapShortcut({ action: 'clockOut' }, '2027-01-06 9:00');

    expect(app.listAlerts()).toContain('Nothing was recorded');
    expect(app.formatEntries()).toEqual(['A 7:02-']);
  });
});
