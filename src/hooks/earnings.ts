import type { DateRange, Timestamp } from '@/domain/dates';
import { calculateShiftCents, type EarningsTotals } from '@/domain/earnings';
import { useLocalization } from '@/locales/LocalizationContext';
import { getEarnings, getShiftPayBasis } from '@/services/pay/earnings';

import { useLocalQuery } from './localData';
import { useSettings } from './settings';

/** Returns a formatter for amounts in the user's currency. */
export function useMoneyFormatter(): (cents: number) => string {
  const { formatMoney } = useLocalization();
  const { currency } = useSettings();
  return (cents) => formatMoney(cents, currency);
}

/** Returns null without Pro. */
export function useEarnings(range: DateRange): EarningsTotals | null {
  return useLocalQuery(['earnings', range], (context) => getEarnings(context, range));
}

/**
 * Returns the running entry's formatted earnings at `now`, or null without Pro, a running entry or
 * a rate. A change of `now` runs no query.
 */
export function useShiftEarnings(now: Timestamp): string | null {
  const formatCents = useMoneyFormatter();
  const basis = useLocalQuery(['shiftPayBasis'], getShiftPayBasis);
  const cents = basis && calculateShiftCents(basis, now);
  return cents === null ? null : formatCents(cents);
}
