import { getPeriod, type SubmissionBody } from '@/domain/crew/submission';
import { countDaysBetween } from '@/domain/dates';
import { useToday } from '@/hooks/time';
import { useLocalization } from '@/locales/LocalizationContext';

const MAX_AGE_WITHOUT_YEAR_DAYS = 180;

/** Formats a submission's period for a list. The year is shown unless the period is recent. */
export function usePeriodLabel(submission: SubmissionBody): string {
  const { formatDateRange } = useLocalization();
  const today = useToday();
  const period = getPeriod(submission);
  if (Math.abs(countDaysBetween(period.start, today)) > MAX_AGE_WITHOUT_YEAR_DAYS) {
    return formatDateRange(period, 'monthDayYear');
  }
  return formatDateRange(period);
}
