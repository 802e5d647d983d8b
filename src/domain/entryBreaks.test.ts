import { buildBreak, parseTime, parseZonedTime } from '@test/builders';
import { getTestOffset } from '@test/entryDrafts';

import { changeBreakStart, resolveBreakTime, suggestBreakInterval } from './entryBreaks';

function buildInterval(start: string, end: string) {
  return { start: parseTime(start), end: parseTime(end) };
}

describe('suggestBreakInterval', () => {
  it('suggests 30 minutes from the quarter hour at the middle', () => {
    expect(suggestBreakInterval(buildInterval('7:02', '15:30'), [])).toEqual(
      buildInterval('11:15', '11:45'),
    );
  });

  it('uses the longest stretch without a break', () => {
    expect(
      suggestBreakInterval(buildInterval('8:00', '16:00'), [buildBreak('9:30', '10:00')]),
    ).toEqual(buildInterval('13:00', '13:30'));
  });

  it('stays inside a short entry', () => {
    expect(suggestBreakInterval(buildInterval('8:00', '8:10'), [])).toEqual(
      buildInterval('8:05', '8:10'),
    );
  });

  it('returns null when breaks fill the entry', () => {
    expect(
      suggestBreakInterval(buildInterval('8:00', '8:10'), [buildBreak('8:00', '8:10')]),
    ).toBeNull();
  });
});

it.each([
  ['2:00', '2027-01-05 2:00'],
  ['2027-01-05 23:00', '23:00'],
  ['21:00', '21:00'],
])('resolves the break time %s of an overnight entry to %s', (picked, expected) => {
  expect(
    resolveBreakTime(
      parseZonedTime(picked),
      buildInterval('22:00', '2027-01-05 6:00'),
      getTestOffset,
    ),
  ).toBe(parseTime(expected));
});

it.each([
  ['12:10', '12:30'],
  ['14:00', '14:30'],
])('ends a 12:00 to 12:30 break whose start changes to %s at %s', (start, expectedEnd) => {
  expect(changeBreakStart(buildBreak('12:00', '12:30'), parseTime(start))).toMatchObject(
    buildInterval(start, expectedEnd),
  );
});
