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
