/** Multipliers are exact to nine decimals. */
const MULTIPLIER_SCALE = 1_000_000_000;
const MINUTES_PER_HOUR = 60;

/** Divides non-negative integers, rounding a tie up. */
export function divideHalfUp(dividend: bigint, divisor: bigint): number {
  return Number((2n * dividend + divisor) / (2n * divisor));
}

/**
 * Returns the pay for whole `minutes` at the hourly `rateCents` times `multiplier`, rounded half up.
 * It uses integers because a floating-point product can fall just below a tie.
 */
export function calculateAmountCents(
  minutes: number,
  rateCents: number,
  multiplier: number,
): number {
  const scaledMultiplier = Math.round(multiplier * MULTIPLIER_SCALE);
  return divideHalfUp(
    BigInt(minutes) * BigInt(rateCents) * BigInt(scaledMultiplier),
    BigInt(MINUTES_PER_HOUR * MULTIPLIER_SCALE),
  );
}
