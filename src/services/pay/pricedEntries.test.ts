import { listDates } from '@/domain/dates';
import { sumEarnings } from '@/domain/earnings';
import { buildBreak, buildEntry, buildRunningEntry } from '@test/builders';
import { createTestApp } from '@test/testApp';

import { listPricedEntries } from './pricedEntries';

const WEEK = { start: '2027-01-04', end: '2027-01-10' };
const WEEKDAYS = listDates({ start: '2027-01-04', end: '2027-01-08' });

describe('listPricedEntries', () => {
  it('pays 330.00 for a 10-hour day at 30.00 with an 8-hour threshold', async () => {
    const app = await createTestApp({ settings: { defaultRateCents: 3000, dailyOtHours: 8 } });
    app.addEntries(buildEntry('7:00', '17:00'));

    expect(listPricedEntries(app.context, WEEK)).toMatchObject([
      {
        regularMinutes: 480,
        overtimeMinutes: 120,
        pay: { rateCents: 3000, regularCents: 24000, overtimeCents: 9000, amountCents: 33000 },
      },
    ]);
  });

  it.each([
    [85500, { defaultRateCents: 1800, weeklyOtHours: 40 }],
    [142500, { defaultRateCents: 3000, dailyOtHours: 8, weeklyOtHours: 40 }],
  ])('pays %d cents for five 9-hour days with %j', async (expected, settings) => {
    const app = await createTestApp({ settings });
    app.addEntries(...WEEKDAYS.map((date) => buildEntry(`${date} 7:00`, '16:00')));

    expect(sumEarnings(listPricedEntries(app.context, WEEK)).amountCents).toBe(expected);
  });

  it('sums amounts that were rounded per entry', async () => {
    const app = await createTestApp({ settings: { defaultRateCents: 3225 } });
    app.addEntries(buildEntry('7:00', '7:30'), buildEntry('8:00', '8:30'));

    expect(sumEarnings(listPricedEntries(app.context, WEEK)).amountCents).toBe(3226);
  });

  it('rounds the regular and the overtime part separately', async () => {
    const settings = { defaultRateCents: 3225, dailyOtHours: 7.5 };
    const app = await createTestApp({ settings });
    app.addEntries(buildEntry('7:00', '15:30'));

    expect(listPricedEntries(app.context, WEEK)).toMatchObject([
      { pay: { regularCents: 24188, overtimeCents: 4838, amountCents: 29026 } },
    ]);
  });

  it('counts the days of the workweek that precede the range', async () => {
    const app = await createTestApp({ settings: { periodType: 'semimonthly', weeklyOtHours: 40 } });
    const dates = listDates({ start: '2027-01-11', end: '2027-01-16' });
    app.addEntries(...dates.map((date) => buildEntry(`${date} 7:00`, '15:00')));

    expect(
      listPricedEntries(app.context, { start: '2027-01-16', end: '2027-01-31' }),
    ).toMatchObject([{ date: '2027-01-16', regularMinutes: 0, overtimeMinutes: 480 }]);
  });

  it('splits the rounded minutes that remain after unpaid breaks', async () => {
    const app = await createTestApp({ settings: { dailyOtHours: 8, roundingMinutes: 15 } });
    app.addEntries(buildEntry('7:00', '15:53', { breaks: [buildBreak('12:00', '12:30')] }));

    expect(listPricedEntries(app.context, WEEK)).toMatchObject([
      { minutes: 510, overtimeMinutes: 30 },
    ]);
  });

  it('excludes running and unconfirmed entries from overtime', async () => {
    const app = await createTestApp({ settings: { dailyOtHours: 8 } });
    app.addEntries(
      buildEntry('1:00', '9:00', { status: 'unconfirmed' }),
      buildEntry('9:00', '12:00'),
      buildRunningEntry('13:00'),
    );

    expect(listPricedEntries(app.context, WEEK)).toMatchObject([
      { minutes: 180, overtimeMinutes: 0 },
    ]);
  });

  it('applies the rate of a deleted site', async () => {
    const app = await createTestApp({ settings: { defaultRateCents: 3000 } });
    const site = app.addSite({ rateCents: 5000, deletedAt: 1 });
    app.addEntries(buildEntry('7:00', '8:00', { siteId: site.id }));

    expect(sumEarnings(listPricedEntries(app.context, WEEK)).amountCents).toBe(5000);
  });

  describe('with two clients on one day', () => {
    async function createTwoClientApp() {
      const app = await createTestApp({ settings: { dailyOtHours: 8 } });
      const firstSite = app.addSite({ clientName: 'Northside', rateCents: 3000 });
      const secondSite = app.addSite({ clientName: 'Bayview Homes', rateCents: 4000 });
      app.addEntries(
        buildEntry('6:00', '12:00', { siteId: firstSite.id }),
        buildEntry('13:00', '17:00', { siteId: secondSite.id }),
      );
      return app;
    }

    it('pays overtime at the rate of the entry that contains it', async () => {
      const app = await createTwoClientApp();

      expect(listPricedEntries(app.context, WEEK).map((entry) => entry.pay?.overtimeCents)).toEqual(
        [0, 12000],
      );
    });

    it("counts overtime from one client's entries when clientName is given", async () => {
      const app = await createTwoClientApp();

      expect(listPricedEntries(app.context, WEEK, { clientName: 'Bayview Homes' })).toMatchObject([
        { overtimeMinutes: 0, pay: { amountCents: 16000 } },
      ]);
    });

    it('matches clientName regardless of letter case and spacing', async () => {
      const app = await createTwoClientApp();

      expect(listPricedEntries(app.context, WEEK, { clientName: ' bayview  homes' })).toHaveLength(
        1,
      );
    });
  });

  describe('without a default rate', () => {
    it('reports the amount as null when no entry has a rate', async () => {
      const app = await createTestApp();
      app.addEntries(buildEntry('7:00', '9:00'));

      expect(sumEarnings(listPricedEntries(app.context, WEEK))).toMatchObject({
        amountCents: null,
        unratedMinutes: 120,
      });
    });

    it('reports the unrated minutes beside a partial amount', async () => {
      const app = await createTestApp();
      const site = app.addSite({ rateCents: 3000 });
      app.addEntries(buildEntry('7:00', '9:00'), buildEntry('9:00', '10:00', { siteId: site.id }));

      expect(sumEarnings(listPricedEntries(app.context, WEEK))).toMatchObject({
        amountCents: 3000,
        unratedMinutes: 120,
      });
    });
  });
});
