import { detectionEvents, notificationRecords, sitePresence } from '@/db/schema/detection';
import { entries } from '@/db/schema/entries';
import { sites } from '@/db/schema/sites';
import { parseTime } from '@test/builders';
import { createScenario, type Scenario, SITE_A } from '@test/detectionScenario';

import { commitChange } from '../commitChange';
import { updateSettings } from '../settings';
import { DEVICE_TASK_TIMEOUT_MS } from './deviceTask';
import { sendTestReminder } from './messageNotification';
import { syncDeviceState } from './syncDeviceState';
import { correctStart, endShift, startShift } from '../shifts/clockActions';

let app: Scenario;
beforeEach(async () => {
  app = await createScenario();
});

afterEach(() => jest.useRealTimers());

const clockIn = (time: string) => app.runAt(time, () => startShift(app.context, { siteId: 'A' }));

describe('notifications', () => {
  it('are not posted again by a repeated sync', async () => {
    await app.clockInOnArrival(SITE_A, '7:02');
    await app.exitSite(SITE_A, '15:30');
    const schedule = jest.spyOn(app.context.notifications, 'schedule');

    await syncDeviceState(app.context);
    app.setTime('15:40');
    await syncDeviceState(app.context);

    expect(schedule).not.toHaveBeenCalled();
  });

  it('stay away after a swipe, across a restart too', async () => {
    await app.enterSite(SITE_A, '7:02');
    app.device.notifications.presented.set([]);
    await app.restart({ isForeground: true });

    expect(app.listPresentedTitles()).toEqual([]);
  });

  it('are scheduled again when the system has lost them', async () => {
    await clockIn('7:00');
    app.device.notifications.scheduled.set([]);
    await app.restart();
    app.setTime('19:00');

    expect(app.listAlerts()).toEqual(['Still working at A?']);
  });

  it('alert on the next sync after posting failed', async () => {
    jest.spyOn(app.context.notifications, 'schedule').mockRejectedValueOnce(new Error('Refused'));
    await app.enterSite(SITE_A, '7:02');
    await syncDeviceState(app.context);

    expect(app.listAlerts()).toEqual(['Clock in at A?']);
  });

  it('alert once permission is granted', async () => {
    app.device.permissions.update({ notifications: 'blocked' });
    await app.enterSite(SITE_A, '7:02');
    app.device.permissions.update({ notifications: 'granted' });
    await syncDeviceState(app.context);

    expect(app.listAlerts()).toEqual(['Clock in at A?']);
  });

  it('follow a change of language silently', async () => {
    await app.enterSite(SITE_A, '7:02');
    await updateSettings(app.context, { language: 'es' });
    await app.waitUntilIdle();

    expect(app.listPresentedTitles()).toEqual(['¿Marcar entrada en A?']);
    expect(app.listAlerts()).toEqual(['Clock in at A?']);
  });

  it('include a test reminder on request', async () => {
    await sendTestReminder(app.context);

    expect(app.listAlerts()).toEqual(['This is a test reminder']);
  });
});

describe('long shift reminder', () => {
  beforeEach(() => clockIn('7:00'));

  it('alerts once, at 12 hours, without the app running', async () => {
    app.setTime('18:59');
    expect(app.listAlerts()).toEqual([]);
    app.setTime('19:00');
    expect(app.listAlerts()).toEqual(['Still working at A?']);

    app.setTime('22:00');
    await app.restart();
    expect(app.listAlerts()).toHaveLength(1);
  });

  it('moves with a corrected start', async () => {
    await app.runAt('8:00', () => correctStart(app.context, { start: parseTime('6:00') }));

    expect(app.device.notifications.scheduled.get()).toMatchObject([
      { deliverAt: parseTime('18:00') },
    ]);
  });

  it('is cancelled by a clock-out', async () => {
    await app.runAt('15:00', () => endShift(app.context));

    expect(app.device.notifications.scheduled.get()).toEqual([]);
  });
});

describe('isolation of targets', () => {
  it('notifies and updates surfaces when geofencing fails', async () => {
    jest.spyOn(app.context.geofencing, 'listRegions').mockRejectedValue(new Error('Unavailable'));
    const updateSurface = jest.spyOn(app.device.shiftSurfaces[0], 'update');
    await app.enterSite(SITE_A, '7:02');

    expect(app.listAlerts()).toEqual(['Clock in at A?']);
    expect(updateSurface).toHaveBeenCalled();
    expect(app.loggedErrors).toMatchObject([{ message: 'Task syncGeofences failed' }]);
  });

  it('writes and registers while notifications hang, and recovers after the timeout', async () => {
    jest.useFakeTimers();
    jest.spyOn(app.context.notifications, 'configure').mockReturnValueOnce(new Promise(() => {}));
    startShift(app.context, { siteId: 'A' });
    await jest.advanceTimersByTimeAsync(0);
    app.addSite();
    await jest.advanceTimersByTimeAsync(0);
    expect(app.device.geofencing.regions.get()).toHaveLength(4);
    expect(app.device.notifications.scheduled.get()).toEqual([]);

    await jest.advanceTimersByTimeAsync(DEVICE_TASK_TIMEOUT_MS);
    expect(app.device.notifications.scheduled.get()).toHaveLength(1);
  });
});

it('leaves nothing on the phone after the tables are emptied', async () => {
  await app.clockInOnArrival(SITE_A, '7:02');
  await app.exitSite(SITE_A, '15:30');
  await app.openApp('15:40');
  await sendTestReminder(app.context);

  commitChange(app.context, (db) => {
    for (const table of [detectionEvents, sitePresence, notificationRecords, entries, sites]) {
      db.delete(table).run();
    }
  });
  await app.waitUntilIdle();

  expect(app.device.notifications.presented.get()).toEqual([]);
  expect(app.device.notifications.scheduled.get()).toEqual([]);
  expect(app.device.geofencing.regions.get()).toEqual([]);
  expect(app.context.db.select().from(notificationRecords).all()).toEqual([]);
});
