import fc from 'fast-check';

import { sumBy } from '@/utils/collections';

import { addDays } from './dates';
import { type OvertimeRule, resolveWorkweekStartDay, splitOvertime } from './overtime';

const MONDAY = '2027-01-04';
const NO_THRESHOLDS = { dailyOtHours: null, weeklyOtHours: null, workweekStartDay: 1 };

/** `minutesByDay` holds the entries of consecutive days from MONDAY. */
function listOvertimeMinutes(minutesByDay: number[][], rule: Partial<OvertimeRule>) {
  const entries = minutesByDay.flatMap((dayMinutes, index) =>
    dayMinutes.map((minutes) => ({ date: addDays(MONDAY, index), minutes })),
  );
  return splitOvertime(entries, { ...NO_THRESHOLDS, ...rule }).map((item) => item.overtimeMinutes);
}

describe('splitOvertime', () => {
  it('returns only regular minutes without thresholds', () => {
    expect(splitOvertime([{ date: MONDAY, minutes: 900 }], NO_THRESHOLDS)).toEqual([
      { regularMinutes: 900, overtimeMinutes: 0 },
    ]);
  });

  it('assigns daily overtime to the last minutes of the day', () => {
    expect(listOvertimeMinutes([[300, 240, 60], [480]], { dailyOtHours: 8 })).toEqual([
      0, 60, 60, 0,
    ]);
  });

  it('assigns weekly overtime to the last minutes of the workweek', () => {
    expect(listOvertimeMinutes(Array(5).fill([540]), { weeklyOtHours: 40 })).toEqual([
      0, 0, 0, 0, 300,
    ]);
  });

  it('excludes daily overtime from the weekly threshold', () => {
    const rule = { dailyOtHours: 8, weeklyOtHours: 40 };
    expect(listOvertimeMinutes(Array(6).fill([540]), rule)).toEqual([60, 60, 60, 60, 60, 540]);
  });

  it('resets the weekly threshold on workweekStartDay', () => {
    const rule = { weeklyOtHours: 40, workweekStartDay: 0 };
    expect(listOvertimeMinutes(Array(7).fill([480]), rule)).toEqual([0, 0, 0, 0, 0, 480, 0]);
  });

  it.each([
    [7.6, 144],
    [8.2, 108],
    [7.33, 160],
  ])('returns whole minutes for a threshold of %d hours', (dailyOtHours, expected) => {
    expect(listOvertimeMinutes([[600]], { dailyOtHours })).toEqual([expected]);
  });

  it('totals the greater of the daily and the weekly excess of a workweek', () => {
    const dayArbitrary = fc.array(fc.integer({ min: 0, max: 480 }), { maxLength: 3 });
    const property = fc.property(fc.array(dayArbitrary, { minLength: 7, maxLength: 7 }), (days) => {
      const dayTotals = days.map((day) => sumBy(day, Number));
      const dailyExcess = sumBy(dayTotals, (minutes) => Math.max(0, minutes - 8 * 60));
      const weeklyExcess = sumBy(dayTotals, Number) - 30 * 60;
      const overtime = listOvertimeMinutes(days, { dailyOtHours: 8, weeklyOtHours: 30 });
      expect(sumBy(overtime, Number)).toBe(Math.max(dailyExcess, weeklyExcess));
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('resolveWorkweekStartDay', () => {
  const thursday = '2027-01-07';

  it.each([
    ['weekly', 4],
    ['biweekly', 4],
    ['semimonthly', 1],
    ['monthly', 1],
    ['custom', 1],
  ] as const)('derives the day of a %s period anchored on a Thursday', (periodType, expected) => {
    const settings = { periodType, periodAnchor: thursday, workweekStartDay: null };
    expect(resolveWorkweekStartDay(settings)).toBe(expected);
  });

  it('prefers an explicit Sunday to the anchor', () => {
    expect(
      resolveWorkweekStartDay({
        periodType: 'weekly',
        periodAnchor: thursday,
        workweekStartDay: 0,
      }),
    ).toBe(0);
  });
});
