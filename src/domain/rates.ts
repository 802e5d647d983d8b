import { getMinorUnitDigits } from './currency';
import type { LocalDate } from './dates';
import { divideHalfUp } from './money';
import { MAX_RATE_CENTS, type PastRates, type Settings } from './settings';

const EXAMPLE_RATE_MAJOR_UNITS = 30;

export const RATE_SCOPES = ['fromToday', 'allEntries'] as const;
export type RateScope = (typeof RATE_SCOPES)[number];

export interface RateChange {
  /** Null removes the rate. */
  rateCents: number | null;
  scope: RateScope;
}

/** A site's rates or the default rates. While a site's rate is null, the default applies. */
export interface RateHistory {
  rateCents: number | null;
  pastRates: PastRates;
}

export function getDefaultRateHistory(settings: Settings): RateHistory {
  return { rateCents: settings.defaultRateCents, pastRates: settings.pastDefaultRates };
}

export function findRateOnDate(history: RateHistory, date: LocalDate): number | null {
  return (history.pastRates.find((rate) => date < rate.replacedOn) ?? history).rateCents;
}

/** `fallbackRateCents` is the rate that applies while the history has none. */
export function applyRateChange(
  { rateCents: previousRateCents, pastRates }: RateHistory,
  { rateCents, scope }: RateChange,
  today: LocalDate,
  fallbackRateCents: number | null = null,
): RateHistory {
  if (scope === 'allEntries') return { rateCents, pastRates: [] };
  // The new rate also covers the earlier dates that had none.
  const wasUnrated = (previousRateCents ?? fallbackRateCents) === null;
  const wasSetToday = pastRates.some((rate) => rate.replacedOn >= today);
  if (wasUnrated || wasSetToday || rateCents === previousRateCents) return { rateCents, pastRates };
  return {
    rateCents,
    pastRates: [...pastRates, { rateCents: previousRateCents, replacedOn: today }],
  };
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

export function rescaleRateHistory(
  history: RateHistory,
  fromCurrency: string,
  toCurrency: string,
): RateHistory {
  const rescaleOptionalRate = (rateCents: number | null): number | null =>
    rateCents === null ? null : rescaleRate(rateCents, fromCurrency, toCurrency);
  return {
    rateCents: rescaleOptionalRate(history.rateCents),
    pastRates: history.pastRates.map((rate) => ({
      ...rate,
      rateCents: rescaleOptionalRate(rate.rateCents),
    })),
  };
}

/** Returns a rate to illustrate a setting with: the default rate when there is one. */
export function getExampleRate({ defaultRateCents, currency }: Settings): number {
  return defaultRateCents ?? EXAMPLE_RATE_MAJOR_UNITS * 10 ** getMinorUnitDigits(currency);
}
