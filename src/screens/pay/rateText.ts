import type { Settings } from '@/domain/settings';
import type { Localization } from '@/locales/localization';

/** `$45.00/h`, or `Default · $30.00/h` for a site without its own rate. */
export function describeSiteRate(
  rateCents: number | null,
  { defaultRateCents, currency }: Settings,
  { t, formatMoney }: Localization,
): string {
  const appliedRateCents = rateCents ?? defaultRateCents;
  if (appliedRateCents === null) return t('pay.rates.noRate');
  const rate = t('pay.rates.hourly', { rate: formatMoney(appliedRateCents, currency) });
  return rateCents === null ? t('pay.rates.inherited', { rate }) : rate;
}
