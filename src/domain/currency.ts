import { memoize } from '@/utils/memoize';

/** Returns the number of decimals of an ISO 4217 `currency`: 2 for USD, 0 for JPY. */
export const getMinorUnitDigits = memoize((currency: string): number => {
  const formatter = new Intl.NumberFormat('en-US', { style: 'currency', currency });
  return formatter.resolvedOptions().maximumFractionDigits ?? 2;
});

/** Converts integer minor units to the major unit: 3250 USD cents is 32.5. */
export function toMajorUnits(cents: number, currency: string): number {
  return cents / 10 ** getMinorUnitDigits(currency);
}
