export const ROUNDING_INCREMENTS = [0, 5, 6, 10, 15, 30] as const;
export type RoundingMinutes = (typeof ROUNDING_INCREMENTS)[number];

export const ROUNDING_MODES = ['nearest', 'up', 'down'] as const;
export type RoundingMode = (typeof ROUNDING_MODES)[number];

export interface RoundingRule {
  roundingMinutes: RoundingMinutes;
  roundingMode: RoundingMode;
}

const ROUNDING_FUNCTIONS = { nearest: Math.round, up: Math.ceil, down: Math.floor };

/** Rounds `minutes` to a multiple of `roundingMinutes`; 0 means no rounding. Ties round up. */
export function roundMinutes(
  minutes: number,
  roundingMinutes: RoundingMinutes,
  roundingMode: RoundingMode,
): number {
  if (roundingMinutes === 0) return minutes;
  return ROUNDING_FUNCTIONS[roundingMode](minutes / roundingMinutes) * roundingMinutes;
}

/** Returns the shortest and longest durations that `rule` rounds to `roundedMinutes`. */
export function getRoundingBounds(
  roundedMinutes: number,
  { roundingMinutes, roundingMode }: RoundingRule,
): { min: number; max: number } {
  const durations = Array.from(
    { length: 2 * roundingMinutes + 1 },
    (_, index) => roundedMinutes - roundingMinutes + index,
  ).filter((minutes) => roundMinutes(minutes, roundingMinutes, roundingMode) === roundedMinutes);
  return { min: Math.min(...durations), max: Math.max(...durations) };
}
