import { getPeriod, type SubmissionBody } from '@/domain/crew/submission';
import { countDaysBetween } from '@/domain/dates';
import { useToday } from '@/hooks/time';
import { useLocalization } from '@/locales/LocalizationContext';

const MAX_AGE_WITHOUT_YEAR_DAYS = 180;

/** Returns a function that formats a submission's period, with its year unless it is recent. */
export function usePeriodFormatter(): (submission: SubmissionBody) => string {
  const { formatDateRange } = useLocalization();
  const today = useToday();
  return (submission) => {
    const period = getPeriod(submission);
    const isRecent = Math.abs(countDaysBetween(period.start, today)) <= MAX_AGE_WITHOUT_YEAR_DAYS;
    return formatDateRange(period, isRecent ? 'monthDay' : 'monthDayYear');
  };
}
