import { parseZonedTime, US_LOCALE } from '@test/builders';

import { createLocalization } from './localization';

const english = createLocalization('en', US_LOCALE);
const spanish = createLocalization('es', {
  ...US_LOCALE,
  regionCode: 'ES',
  uses24HourClock: true,
  usesMetricSystem: true,
});

describe('formatDateRange', () => {
  it.each([
    ['2027-01-04', '2027-01-04', 'monthDay', 'Jan 4'],
    ['2027-01-04', '2027-01-10', 'monthDay', 'Jan 4 – 10'],
    ['2027-01-04', '2027-01-10', 'monthDayYear', 'Jan 4 – 10, 2027'],
    ['2027-01-25', '2027-02-07', 'monthDayYear', 'Jan 25 – Feb 7, 2027'],
    ['2026-12-28', '2027-01-03', 'monthDayYear', 'Dec 28, 2026 – Jan 3, 2027'],
  ] as const)('formats %s to %s in style %s as %s', (start, end, style, expected) => {
    expect(english.formatDateRange({ start, end }, style)).toBe(expected);
  });

  it('puts the days before the month in Spanish', () => {
    expect(spanish.formatDateRange({ start: '2027-01-04', end: '2027-01-10' })).toBe('4 – 10 ene');
  });
});

describe('formatTime', () => {
  it('uses the offset of the value, not of the process', () => {
    expect(english.formatTime(parseZonedTime('15:32', 'Asia/Kolkata'))).toBe('3:32\u00A0PM');
  });

  it('follows a 24-hour clock setting', () => {
    expect(spanish.formatTime(parseZonedTime('15:32'))).toBe('15:32');
  });
});

describe('formatTimeRange', () => {
  it('can wrap only after the dash', () => {
    const text = english.formatTimeRange(parseZonedTime('7:02'), parseZonedTime('15:32'));
    expect(text.split(' ')).toEqual(['7:02\u00A0AM\u00A0–', '3:32\u00A0PM']);
  });
});

describe('formatMinutes', () => {
  it.each([
    [45, '45\u00A0min'],
    [120, '2\u00A0h'],
    [125, '2\u00A0h\u00A05\u00A0min'],
  ])('formats %d minutes as %s, with no-break spaces', (minutes, expected) => {
    expect(english.formatMinutes(minutes)).toBe(expected);
  });
});

describe('formatMoney', () => {
  it.each([
    [104250, 'USD', '$1,042.50'],
    [3250, 'JPY', '¥3,250'],
  ])('formats %d minor units of %s as %s', (cents, currency, expected) => {
    expect(english.formatMoney(cents, currency)).toBe(expected);
  });
});

describe('formatDistance', () => {
  it('rounds feet to the nearest 10', () => {
    expect(english.formatDistance(150)).toBe('490 ft');
  });

  it('uses meters on a metric device', () => {
    expect(spanish.formatDistance(150)).toBe('150 m');
  });
});
