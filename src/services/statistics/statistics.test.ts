import type { Settings } from '@/domain/settings';
import { buildEntry, buildRunningEntry } from '@test/builders';
import { createTestApp } from '@test/testApp';

import { getStatistics } from './statistics';

/** The current workweek is Monday, January 4 to Sunday, January 10. */
function createApp(settings: Partial<Settings> = {}) {
  return createTestApp({
    time: '2027-01-08 18:00',
    settings: { workweekStartDay: 1, ...settings },
  });
}

describe('range', () => {
  it.each([
    [4, '2026-12-14'],
    [8, '2026-11-16'],
    [52, '2026-01-12'],
  ])('of %i weeks starts on %s and ends with the current week', async (weekCount, start) => {
    const { range, weeks } = getStatistics((await createApp()).context, weekCount);

    expect(range).toEqual({ start, end: '2027-01-10' });
    expect(weeks).toHaveLength(weekCount);
  });

  it.each([
    [1, [0, 0, 480, 0]],
    [0, [0, 0, 0, 480]],
  ])('assigns a Sunday night entry by workweekStartDay %i', async (workweekStartDay, expected) => {
    const app = await createApp({ workweekStartDay });
    app.addEntries(buildEntry('2027-01-03 22:00', '2027-01-04 6:00'));

    expect(getStatistics(app.context, 4).weeks.map((week) => week.minutes)).toEqual(expected);
  });
});

describe('average', () => {
  async function calculateAverage(...dates: string[]) {
    const app = await createApp();
    app.addEntries(...dates.map((date) => buildEntry(`${date} 7:00`, '15:00')));
    return getStatistics(app.context, 4).average;
  }

  it('excludes the weeks before the first entry', async () => {
    expect(await calculateAverage('2026-12-28')).toEqual({ minutes: 480, weekCount: 1 });
  });

  it('excludes the unfinished week', async () => {
    const average = await calculateAverage('2026-12-28', '2026-12-29', '2027-01-04');
    expect(average).toEqual({ minutes: 960, weekCount: 1 });
  });

  it('includes an empty week after the first entry', async () => {
    expect(await calculateAverage('2026-12-21')).toEqual({ minutes: 240, weekCount: 2 });
  });

  it('includes leading empty weeks when an entry precedes the range', async () => {
    const average = await calculateAverage('2026-12-13', '2026-12-28');
    expect(average).toEqual({ minutes: 160, weekCount: 3 });
  });

  it('is null while only the unfinished week has hours', async () => {
    expect(await calculateAverage('2027-01-04')).toBeNull();
  });
});

describe('totals', () => {
  it('apply rounding and overtime', async () => {
    const app = await createApp({ roundingMinutes: 15, dailyOtHours: 8, defaultRateCents: 3000 });
    app.addEntries(buildEntry('7:00', '16:53'));

    const { totals, weeks } = getStatistics(app.context, 4);

    const expected = { minutes: 600, overtimeMinutes: 120, amountCents: 33_000 };
    expect(totals).toMatchObject(expected);
    expect(weeks.at(-1)).toMatchObject(expected);
  });

  it('report hours without a rate instead of pricing them at zero', async () => {
    const app = await createApp();
    const siteId = app.addSite({ rateCents: 4000 }).id;
    app.addEntries(buildEntry('2026-12-28 7:00', '9:00'), buildEntry('7:00', '8:00', { siteId }));

    const { totals, weeks } = getStatistics(app.context, 4);

    expect(totals).toMatchObject({ amountCents: 4000, unratedMinutes: 120 });
    expect(weeks.map((week) => week.amountCents)).toEqual([0, 0, null, 4000]);
  });

  it('exclude and report the running and unconfirmed entries of the range', async () => {
    const app = await createApp();
    const unconfirmedEntry = buildEntry('7:00', '9:00', { status: 'unconfirmed' });
    const earlierEntry = buildEntry('2026-12-13 7:00', '9:00', { status: 'unconfirmed' });
    const runningEntry = buildRunningEntry('2027-01-08 12:00');
    app.addEntries(earlierEntry, unconfirmedEntry, runningEntry);

    expect(getStatistics(app.context, 4)).toMatchObject({
      totals: { minutes: 0 },
      runningEntry,
      unconfirmedEntries: [unconfirmedEntry],
    });
  });

  it('per site are in descending order and include deleted sites and no site', async () => {
    const app = await createApp();
    const site = app.addSite({ deletedAt: 1 });
    app.addEntries(buildEntry('7:00', '8:00'), buildEntry('8:00', '11:00', { siteId: site.id }));

    expect(getStatistics(app.context, 4).siteTotals).toEqual([
      { site, minutes: 180 },
      { site: null, minutes: 60 },
    ]);
  });
});
