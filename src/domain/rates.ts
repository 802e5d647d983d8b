import { getMinorUnitDigits } from './currency';
import { divideHalfUp } from './money';
import { MAX_RATE_CENTS, type Settings } from './settings';

const EXAMPLE_RATE_MAJOR_UNITS = 30;

export const RATE_SCOPES = ['fromToday', 'allEntries'] as const;
export type RateScope = (typeof RATE_SCOPES)[number];

export interface RateChange {
  /** Null removes the rate. */
  rateCents: number | null;
  scope: RateScope;
}

/**
 * Returns the rate with the same face value in another currency, without an exchange rate:
 * 32.50 USD becomes 32.500 KWD or 33 JPY. The result is clamped to the range of valid rates.
 */
export function rescaleRate(rateCents: number, fromCurrency: string, toCurrency: string): number {
  const rescaledCents = divideHalfUp(
    BigInt(rateCents * 10 ** getMinorUnitDigits(toCurrency)),
    BigInt(10 ** getMinorUnitDigits(fromCurrency)),
  );
  return Math.min(Math.max(rescaledCents, 1), MAX_RATE_CENTS);
}

/** Returns a rate to illustrate a setting with: the default rate when there is one. */
export function getExampleRate({ defaultRateCents, currency }: Settings): number {
  return defaultRateCents ?? EXAMPLE_RATE_MAJOR_UNITS * 10 ** getMinorUnitDigits(currency);
}
