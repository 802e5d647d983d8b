import { memoize } from '@/utils/memoize';

/** The currencies that the picker offers besides the phone's own, the most likely ones first. */
export const LISTED_CURRENCIES = [
  'USD',
  'CAD',
  'MXN',
  'EUR',
  'GBP',
  'AUD',
  'NZD',
  'AED',
  'ARS',
  'BOB',
  'BRL',
  'CHF',
  'CLP',
  'COP',
  'CRC',
  'DKK',
  'DOP',
  'GTQ',
  'HNL',
  'INR',
  'JPY',
  'KWD',
  'NOK',
  'PEN',
  'PHP',
  'PLN',
  'SEK',
  'SGD',
  'UYU',
  'ZAR',
] as const;

export function isListedCurrency(code: string): code is (typeof LISTED_CURRENCIES)[number] {
  return LISTED_CURRENCIES.some((currency) => currency === code);
}

/** Returns the number of decimals of an ISO 4217 `currency`: 2 for USD, 0 for JPY. */
export const getMinorUnitDigits = memoize((currency: string): number => {
  const formatter = new Intl.NumberFormat('en-US', { style: 'currency', currency });
  return formatter.resolvedOptions().maximumFractionDigits ?? 2;
});

/** Converts integer minor units to the major unit: 3250 USD cents is 32.5. */
export function toMajorUnits(cents: number, currency: string): number {
  return cents / 10 ** getMinorUnitDigits(currency);
}
