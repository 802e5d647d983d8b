import { addDays, countDays, getWeekday, listDates, resolveWallTime, toWallTime } from './dates';
import { createOffsetLookup } from './timeZone';

describe('calendar arithmetic', () => {
  it.each([
    ['2026-12-31', '2027-01-01'],
    ['2027-02-28', '2027-03-01'],
    ['2028-02-28', '2028-02-29'],
    // The daylight saving transitions of Los Angeles, Berlin and Auckland.
    ['2027-03-14', '2027-03-15'],
    ['2027-11-07', '2027-11-08'],
    ['2027-03-28', '2027-03-29'],
    ['2027-10-31', '2027-11-01'],
    ['2027-04-04', '2027-04-05'],
    ['2027-09-26', '2027-09-27'],
  ])('follows %s with %s', (date, nextDate) => {
    expect(addDays(date, 1)).toBe(nextDate);
    expect(addDays(nextDate, -1)).toBe(date);
    expect(listDates({ start: date, end: nextDate })).toEqual([date, nextDate]);
  });

  it('counts 366 days in a leap year', () => {
    expect(countDays({ start: '2028-01-01', end: '2028-12-31' })).toBe(366);
  });

  it('numbers weekdays from Sunday', () => {
    expect(['2027-01-03', '2027-01-04', '2027-01-09'].map(getWeekday)).toEqual([0, 1, 6]);
  });
});

describe('createOffsetLookup', () => {
  it.each(['h11', 'h12', 'h24'] as const)('is correct when the runtime forces %s', (hourCycle) => {
    const { DateTimeFormat } = Intl;
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation(
        (locale, options) => new DateTimeFormat(locale, { ...options, hourCycle }),
      );
    const getOffset = createOffsetLookup('America/Los_Angeles');

    const offsets = Array.from({ length: 24 }, (_, hour) => getOffset(Date.UTC(2027, 0, 4, hour)));

    expect(offsets).toEqual(Array(24).fill(-480));
  });

  it.each([
    ['America/Los_Angeles', '2027-03-14T09:59:59Z', -480],
    ['America/Los_Angeles', '2027-03-14T10:00:00Z', -420],
    ['America/Los_Angeles', '2027-01-04T08:00:00Z', -480],
    ['Europe/Berlin', '2027-07-01T12:00:30Z', 120],
    ['Pacific/Auckland', '2026-12-31T11:00:00Z', 780],
    ['Asia/Kathmandu', '2027-01-04T00:00:00Z', 345],
  ])('gives %s at %s the offset %i', (timeZone, instant, expected) => {
    expect(createOffsetLookup(timeZone)(Date.parse(instant))).toBe(expected);
  });
});

describe('resolveWallTime', () => {
  const getOffset = createOffsetLookup('America/Los_Angeles');

  it('moves a skipped time forward by the gap', () => {
    const time = resolveWallTime({ date: '2027-03-14', minuteOfDay: 150 }, getOffset);

    expect(toWallTime(time)).toEqual({ date: '2027-03-14', minuteOfDay: 210 });
  });

  it('resolves a repeated time to its first occurrence', () => {
    expect(resolveWallTime({ date: '2027-11-07', minuteOfDay: 90 }, getOffset)).toEqual({
      at: Date.parse('2027-11-07T08:30:00Z'),
      offsetMinutes: -420,
    });
  });

  it.each([
    ['America/Los_Angeles', '2027-11-07'],
    ['Europe/Berlin', '2027-10-31'],
    ['Pacific/Auckland', '2027-04-04'],
  ])('round-trips every hour in %s on %s, when the clocks go back', (timeZone, date) => {
    const getZoneOffset = createOffsetLookup(timeZone);
    const wallTimes = Array.from({ length: 24 }, (_, hour) => ({ date, minuteOfDay: hour * 60 }));

    expect(wallTimes.map((time) => toWallTime(resolveWallTime(time, getZoneOffset)))).toEqual(
      wallTimes,
    );
  });
});
