import fc from 'fast-check';

import { sumMinutes } from '@/domain/countedTime';
import { addDays, isDateInRange, listDates } from '@/domain/dates';
import { getPayPeriod, PERIOD_TYPES } from '@/domain/payPeriod';
import { ROUNDING_INCREMENTS, ROUNDING_MODES, roundMinutes } from '@/domain/rounding';
import { sumBy } from '@/utils/collections';
import { buildEntry, buildRunningEntry } from '@test/builders';
import { createTestApp } from '@test/testApp';

import { getPeriodSheet } from './periodSheet';

const WEEK = { start: '2027-01-04', end: '2027-01-10' };

it('totals days and sites, without rounding by default', async () => {
  const app = await createTestApp();
  const [maple, harbor] = [app.addSite(), app.addSite({ name: 'Harbor Lofts' })];
  app.addEntries(
    buildEntry('7:00', '8:07', { siteId: maple.id }),
    buildEntry('9:00', '12:00', { siteId: harbor.id }),
    buildEntry('2027-01-06 9:00', '9:30'),
  );

  const sheet = getPeriodSheet(app.context, WEEK);

  expect(sheet.days.map((day) => day.minutes)).toEqual([247, 0, 30, 0, 0, 0, 0]);
  expect(sheet.siteTotals).toEqual([
    { site: harbor, minutes: 180 },
    { site: maple, minutes: 67 },
    { site: null, minutes: 30 },
  ]);
  expect(sheet.totalMinutes).toBe(277);
});

it('counts an entry that crosses a period boundary in the period where it started', async () => {
  const app = await createTestApp();
  app.addEntries(
    buildEntry('2027-01-03 22:00', '2027-01-04 5:00'),
    buildEntry('2027-01-10 22:00', '2027-01-11 6:00'),
  );

  expect(getPeriodSheet(app.context, WEEK).days.map((day) => day.minutes)).toEqual([
    0, 0, 0, 0, 0, 0, 480,
  ]);
});

it('keeps a late entry in Los Angeles on its date when the phone moves to New York', async () => {
  const app = await createTestApp();
  app.addEntries(buildEntry('2027-01-10 22:30', '23:30'));

  app.device.clock.setTimeZone('America/New_York');

  expect(getPeriodSheet(app.context, WEEK).days[6]).toMatchObject({
    date: '2027-01-10',
    minutes: 60,
  });
});

it('reports the running and unconfirmed entries that it leaves out', async () => {
  const app = await createTestApp();
  const unconfirmedEntry = buildEntry('7:00', '8:00', { status: 'unconfirmed' });
  const runningEntry = buildRunningEntry('9:00');
  app.addEntries(unconfirmedEntry, runningEntry);

  expect(getPeriodSheet(app.context, WEEK)).toMatchObject({
    totalMinutes: 0,
    runningEntry,
    unconfirmedEntries: [unconfirmedEntry],
  });
});

it('has day rows and site totals that sum to the total', async () => {
  const settingsArbitrary = fc.record({
    roundingMinutes: fc.constantFrom(...ROUNDING_INCREMENTS),
    roundingMode: fc.constantFrom(...ROUNDING_MODES),
    periodType: fc.constantFrom(...PERIOD_TYPES),
    periodStart: fc.constant('2027-01-03'),
    periodEnd: fc.constant('2027-01-12'),
  });
  const shiftArbitrary = fc.record({
    date: fc.nat(25).map((dayIndex) => addDays('2026-12-28', dayIndex)),
    startMinute: fc.nat(1439),
    minutes: fc.integer({ min: 1, max: 1440 }),
    siteIndex: fc.nat(2),
    status: fc.constantFrom('confirmed', 'unconfirmed'),
  });
  const property = fc.asyncProperty(
    settingsArbitrary,
    fc.array(shiftArbitrary, { minLength: 15, maxLength: 30 }),
    async (settings, shifts) => {
      const app = await createTestApp({ settings });
      const siteIds = [null, app.addSite().id, app.addSite().id];
      app.addEntries(
        ...shifts.map(({ date, startMinute, minutes, siteIndex, status }) =>
          buildEntry(`${date} 0:${startMinute}`, `0:${startMinute + minutes}`, {
            siteId: siteIds[siteIndex],
            status,
          }),
        ),
      );
      const range = getPayPeriod(app.context.settings.get(), '2027-01-08');
      const expectedMinutes = sumBy(
        shifts.filter(({ date, status }) => status === 'confirmed' && isDateInRange(date, range)),
        ({ minutes }) => roundMinutes(minutes, settings.roundingMinutes, settings.roundingMode),
      );

      const sheet = getPeriodSheet(app.context, range);

      expect(sheet.days.map((day) => day.date)).toEqual(listDates(range));
      expect(sheet.totalMinutes).toBe(expectedMinutes);
      expect(sumMinutes(sheet.days)).toBe(expectedMinutes);
      expect(sumMinutes(sheet.siteTotals)).toBe(expectedMinutes);
    },
  );
  await fc.assert(property, { seed: 20270104, numRuns: 30 });
});

it('lists a date whose only entry is not counted', async () => {
  const app = await createTestApp();
  app.addEntries(buildEntry('2027-01-05 8:00', '12:00', { status: 'unconfirmed' }));

  const sheet = getPeriodSheet(app.context, { start: '2027-01-04', end: '2027-01-10' });

  expect(sheet.entryDates).toEqual(['2027-01-05']);
});
