import fc from 'fast-check';

import { addDays, countDays, isDateInRange } from './dates';
import { getNextPayPeriod, getPayPeriod, getPreviousPayPeriod, PERIOD_TYPES } from './payPeriod';

describe('getPayPeriod', () => {
  it.each([
    ['weekly', '2027-01-04', '2027-01-04', '2027-01-04', '2027-01-10'],
    ['weekly', '2027-01-04', '2027-01-10', '2027-01-04', '2027-01-10'],
    ['weekly', '2027-01-04', '2027-01-03', '2026-12-28', '2027-01-03'],
    ['weekly', '2027-01-04', '2027-03-15', '2027-03-15', '2027-03-21'],
    ['biweekly', '2027-01-04', '2027-01-17', '2027-01-04', '2027-01-17'],
    ['biweekly', '2027-01-04', '2027-01-18', '2027-01-18', '2027-01-31'],
    ['biweekly', '2027-01-04', '2026-12-21', '2026-12-21', '2027-01-03'],
    ['semimonthly', '2027-01-04', '2027-01-15', '2027-01-01', '2027-01-15'],
    ['semimonthly', '2027-01-04', '2027-01-16', '2027-01-16', '2027-01-31'],
    ['semimonthly', '2027-01-04', '2027-02-20', '2027-02-16', '2027-02-28'],
    ['semimonthly', '2027-01-04', '2028-02-29', '2028-02-16', '2028-02-29'],
    ['monthly', '2027-01-01', '2027-02-10', '2027-02-01', '2027-02-28'],
    ['monthly', '2027-01-20', '2027-01-19', '2026-12-20', '2027-01-19'],
    ['monthly', '2027-01-31', '2027-02-27', '2027-01-31', '2027-02-27'],
    ['monthly', '2027-01-31', '2027-02-28', '2027-02-28', '2027-03-30'],
    ['monthly', '2027-01-31', '2027-03-31', '2027-03-31', '2027-04-29'],
    ['monthly', '2027-01-31', '2028-02-29', '2028-02-29', '2028-03-30'],
  ] as const)('%s from %s puts %s in %s to %s', (periodType, periodAnchor, date, start, end) => {
    expect(getPayPeriod({ periodType, periodAnchor }, date)).toEqual({ start, end });
  });

  const customRule = {
    periodType: 'custom',
    periodAnchor: '2024-01-01',
    periodStart: '2027-01-04',
    periodEnd: '2027-01-13',
  } as const;

  it.each([
    ['2027-01-08', '2027-01-04', '2027-01-13'],
    ['2027-01-14', '2027-01-14', '2027-01-23'],
    ['2027-01-03', '2026-12-25', '2027-01-03'],
  ])('repeats a 10-day custom period: %s is in %s to %s', (date, start, end) => {
    expect(getPayPeriod(customRule, date)).toEqual({ start, end });
  });

  it.each([null, '2027-01-03'])('rejects a custom period with periodEnd=%s', (periodEnd) => {
    expect(() => getPayPeriod({ ...customRule, periodEnd }, '2027-01-08')).toThrow(RangeError);
  });
});

describe.each(PERIOD_TYPES)('%s periods', (periodType) => {
  const options = { seed: 20270104, numRuns: 300 };
  const dates = fc.integer({ min: 0, max: 3000 }).map((index) => addDays('2023-01-01', index));
  const anchors = fc.oneof(dates, fc.constantFrom('2024-02-29', '2027-01-30', '2027-01-31'));
  const rules = fc.tuple(anchors, fc.integer({ min: 1, max: 366 })).map(([anchor, dayCount]) => ({
    periodType,
    periodAnchor: anchor,
    periodStart: anchor,
    periodEnd: addDays(anchor, dayCount - 1),
  }));

  it('tile the calendar without gap or overlap', () => {
    const property = fc.property(rules, dates, fc.nat(), (rule, date, dayIndex) => {
      const period = getPayPeriod(rule, date);

      expect(isDateInRange(date, period)).toBe(true);
      for (const innerDate of [
        period.start,
        addDays(period.start, dayIndex % countDays(period)),
        period.end,
      ]) {
        expect(getPayPeriod(rule, innerDate)).toEqual(period);
      }
      expect(getNextPayPeriod(rule, period).start).toBe(addDays(period.end, 1));
      expect(getPreviousPayPeriod(rule, period).end).toBe(addDays(period.start, -1));
    });
    fc.assert(property, options);
  });

  it('return to the same period after previous and next, in either order', () => {
    const property = fc.property(rules, dates, (rule, date) => {
      const period = getPayPeriod(rule, date);

      expect(getNextPayPeriod(rule, getPreviousPayPeriod(rule, period))).toEqual(period);
      expect(getPreviousPayPeriod(rule, getNextPayPeriod(rule, period))).toEqual(period);
    });
    fc.assert(property, options);
  });
});
