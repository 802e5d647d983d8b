import type { ShiftSurface } from '@/ports/shiftSurfaces';
import { buildBreak, buildEntry, buildRunningEntry, parseTime } from '@test/builders';
import { createTestApp, type TestApp, type TestAppOptions } from '@test/testApp';

import { updateSettings } from '../settings';
import { SURFACE_TIMEOUT_MS } from './syncShiftSurfaces';
import { endShift, startShift } from '../shifts/clockActions';

async function getSnapshot(app: TestApp) {
  await app.waitUntilIdle();
  return app.device.shiftSurfaces[0].snapshot.get()!;
}

async function createSnapshot(
  options: TestAppOptions,
  ...entries: Parameters<TestApp['addEntries']>
) {
  const app = await createTestApp(options);
  app.addEntries(...entries);
  return getSnapshot(app);
}

describe('the snapshot', () => {
  test("adds the unrounded running entry to the day's rounded entries", async () => {
    const { current } = await createSnapshot(
      { time: '10:26', settings: { roundingMinutes: 15 } },
      buildEntry('6:00', '6:53'),
      buildRunningEntry('7:02'),
    );

    expect(current.todayTotal).toEqual({
      label: 'Today',
      text: '4:24',
      timerStart: parseTime('6:02'),
    });
  });

  test('excludes unconfirmed entries', async () => {
    const entry = buildEntry('6:00', '8:00', { status: 'unconfirmed' });
    const { current } = await createSnapshot({ time: '10:00' }, entry);

    expect(current.todayTotal.text).toBe('0:00');
  });

  test('moves the timer start by a finished unpaid break', async () => {
    const entry = buildRunningEntry('7:00', { breaks: [buildBreak('9:00', '9:30')] });
    const { current } = await createSnapshot({ time: '10:00' }, entry);

    expect(current.shift?.duration).toMatchObject({ text: '2:30', timerStart: parseTime('7:30') });
  });

  test.each([
    [true, { text: '2:00', timerStart: null }],
    [false, { text: '3:00', timerStart: parseTime('7:00') }],
  ])('during a break with unpaid %s has the duration %j', async (unpaid, duration) => {
    const breaks = [buildBreak('9:00', '9:00', { end: null, unpaid })];
    const { current } = await createSnapshot(
      { time: '10:00' },
      buildRunningEntry('7:00', { breaks }),
    );

    expect(current).toMatchObject({
      statusText: 'On break',
      todayTotal: duration,
      shift: { duration },
    });
  });

  test('shows a shift that runs across midnight apart from the new day', async () => {
    const { afterMidnight } = await createSnapshot(
      { time: '23:00' },
      buildEntry('7:00', '9:00'),
      buildRunningEntry('22:00'),
    );

    expect(afterMidnight).toMatchObject({
      todayTotal: { text: '0:00', timerStart: null },
      primaryDuration: { label: 'This shift', timerStart: parseTime('22:00') },
      detailText: expect.stringMatching(/^Started Mon 10:00\sPM$/),
    });
  });

  test('rolls over at the local midnight of a day that changes its offset', async () => {
    const { afterMidnight } = await createSnapshot({ time: '2027-03-14 1:00' });

    expect(afterMidnight.validFrom).toBe(Date.parse('2027-03-15T00:00:00-07:00'));
  });

  test('follows a change of language', async () => {
    const app = await createTestApp();

    await updateSettings(app.context, { language: 'es' });

    expect(await getSnapshot(app)).toMatchObject({
      current: { statusText: 'Fuera de turno' },
      labels: { clockIn: 'Marcar entrada' },
    });
  });
});

describe.each<[string, ShiftSurface['update']]>([
  ['rejects', () => Promise.reject(new Error('Native call failed'))],
  [
    'throws',
    () => {
      throw new Error('Native module is missing');
    },
  ],
  ['never settles', () => new Promise(() => {})],
])('a surface that %s', (_name, faultyUpdate) => {
  const update = jest.fn();
  let app: TestApp;

  beforeEach(async () => {
    update.mockResolvedValue(undefined);
    app = await createTestApp({
      overrideDependencies: (device) => ({
        shiftSurfaces: [{ name: 'faultySurface', update }, ...device.shiftSurfaces],
      }),
    });
    update.mockImplementation(faultyUpdate);
    jest.useFakeTimers();
  });

  afterEach(() => jest.useRealTimers());

  test('does not block clock actions', () => {
    startShift(app.context, { siteId: null });
    app.setTime('14:00');
    endShift(app.context);

    expect(app.listEntries()).toMatchObject([{ end: parseTime('14:00') }]);
  });

  test('does not delay other surfaces', async () => {
    startShift(app.context, { siteId: null });
    await jest.advanceTimersByTimeAsync(0);

    expect(app.device.shiftSurfaces[0].snapshot.get()?.current.statusText).toBe('On the clock');
  });

  test('is logged and lets a background task end', async () => {
    const task = app.handlers.onClockShortcut({ action: 'clockIn' });
    await jest.advanceTimersByTimeAsync(2 * SURFACE_TIMEOUT_MS);
    await task;

    expect(app.loggedErrors[0]?.message).toBe('Task faultySurface failed');
  });

  test('still receives the next snapshot', async () => {
    startShift(app.context, { siteId: null });
    await jest.advanceTimersByTimeAsync(0);
    app.setTime('14:00');
    endShift(app.context);
    await jest.advanceTimersByTimeAsync(SURFACE_TIMEOUT_MS);

    expect(update.mock.lastCall[0].current.todayTotal.text).toBe('8:00');
  });
});
