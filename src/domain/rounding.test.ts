import { getRoundingBounds, ROUNDING_INCREMENTS, ROUNDING_MODES, roundMinutes } from './rounding';

describe('roundMinutes', () => {
  it.each([
    ['7:52 to the nearest 15 is 7:45', 472, 'nearest', 465],
    ['7:53 to the nearest 15 is 8:00', 473, 'nearest', 480],
    ['7:52 rounded up to 15 is 8:00', 472, 'up', 480],
    ['7:59 rounded down to 15 is 7:45', 479, 'down', 465],
  ] as const)('%s', (_name, minutes, mode, expected) => {
    expect(roundMinutes(minutes, 15, mode)).toBe(expected);
  });

  it.each([
    [5, 482, 483],
    [6, 482, 483],
    [10, 484, 485],
    [15, 487, 488],
    [30, 494, 495],
  ] as const)('with nearest %i, rounds %i down and %i up', (increment, lastDown, firstUp) => {
    expect(roundMinutes(lastDown, increment, 'nearest')).toBe(480);
    expect(roundMinutes(firstUp, increment, 'nearest')).toBe(480 + increment);
  });

  it.each(ROUNDING_MODES)('returns the input for increment 0 in mode %s', (mode) => {
    expect(roundMinutes(472, 0, mode)).toBe(472);
  });

  it.each(ROUNDING_INCREMENTS.filter(Boolean))(
    'matches integer arithmetic for every duration up to 24 hours at increment %i',
    (increment) => {
      const durations = Array.from({ length: 1441 }, (_, minutes) => minutes);
      const expected = durations.map((minutes) => {
        const remainder = minutes % increment;
        const down = minutes - remainder;
        const up = remainder === 0 ? down : down + increment;
        return [2 * remainder >= increment ? up : down, up, down];
      });

      const actual = durations.map((minutes) =>
        (['nearest', 'up', 'down'] as const).map((mode) => roundMinutes(minutes, increment, mode)),
      );

      expect(actual).toEqual(expected);
    },
  );
});

it.each([
  [15, 'nearest', 473, 487],
  [30, 'nearest', 465, 494],
  [15, 'up', 466, 480],
  [15, 'down', 480, 494],
  [0, 'nearest', 480, 480],
] as const)(
  'getRoundingBounds of 480 at %i %s is %i to %i',
  (roundingMinutes, roundingMode, min, max) => {
    expect(getRoundingBounds(480, { roundingMinutes, roundingMode })).toEqual({ min, max });
  },
);
