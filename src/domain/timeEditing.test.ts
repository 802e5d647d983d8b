import { parseZonedTime } from '@test/builders';
import { getTestOffset } from '@test/entryDrafts';

import { toWallTime } from './dates';
import { addCalendarDays, setWallTime } from './timeEditing';
import { createOffsetLookup } from './timeZone';

it('keeps the seconds when the wall time is unchanged', () => {
  const time = parseZonedTime('7:02:30');

  expect(setWallTime(time, toWallTime(time), getTestOffset)).toEqual(time);
});

it('edits a time in its recorded offset after the phone changes time zone', () => {
  const wallTime = { date: '2027-01-10', minuteOfDay: 22 * 60 };

  expect(
    setWallTime(
      parseZonedTime('2027-01-10 22:30'),
      wallTime,
      createOffsetLookup('America/New_York'),
    ),
  ).toEqual(parseZonedTime('2027-01-10 22:00'));
});

it('stays in the second occurrence of a repeated hour', () => {
  const time = { at: Date.parse('2027-11-07T09:30:00Z'), offsetMinutes: -480 };

  expect(setWallTime(time, { date: '2027-11-07', minuteOfDay: 105 }, getTestOffset).at).toBe(
    Date.parse('2027-11-07T09:45:00Z'),
  );
});

it('keeps the time of day when a date moves across daylight saving', () => {
  expect(addCalendarDays(parseZonedTime('2027-03-13 8:00'), 2, getTestOffset)).toEqual({
    at: Date.parse('2027-03-15T15:00:00Z'),
    offsetMinutes: -420,
  });
});

it('clamps a date before the year 2000', () => {
  const wallTime = { date: '0027-01-04', minuteOfDay: 8 * 60 };

  expect(setWallTime(parseZonedTime('8:00'), wallTime, getTestOffset)).toEqual(
    parseZonedTime('2000-01-01 8:00'),
  );
});
