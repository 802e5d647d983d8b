import type { Trial } from '@/domain/billing';

const ISO_PERIOD_PATTERN = /^P(?:(\d+)Y)?(?:(\d+)M)?(?:(\d+)W)?(?:(\d+)D)?$/;
const DAYS_PER_MONTH = 30;

/** Converts `periodCount` repetitions of an ISO 8601 `period`, such as `P1W` or `P4W2D`. */
export function parseTrial(period: string, periodCount: number): Trial | null {
  const [, years = 0, months = 0, weeks = 0, days = 0] = ISO_PERIOD_PATTERN.exec(period) ?? [];
  const monthCount = periodCount * (Number(years) * 12 + Number(months));
  const dayCount = periodCount * (Number(weeks) * 7 + Number(days));
  if (dayCount > 0) return { unit: 'day', count: monthCount * DAYS_PER_MONTH + dayCount };
  return monthCount > 0 ? { unit: 'month', count: monthCount } : null;
}
