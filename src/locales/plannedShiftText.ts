import { countDaysBetween, type LocalDate } from '@/domain/dates';
import type { CalendarShift } from '@/domain/schedule/calendarShift';

import type { Localization } from './localization';

/** `Tue, Jan 12, 7:00 AM – 3:30 PM` */
export function formatShiftTimes(
  { date, times }: CalendarShift,
  { formatDate, formatTimeRange }: Localization,
): string {
  return `${formatDate(date, 'short')}, ${formatTimeRange(times.start, times.end)}`;
}

export function describePlannedShift(shift: CalendarShift, localization: Localization): string {
  return `${shift.site.name}, ${formatShiftTimes(shift, localization)}`;
}

/** `Next: Mon 7:00 AM`. From a week ahead a weekday is ambiguous, so it is `Next: Jan 25`. */
export function describeNextShift(
  { date, times }: CalendarShift,
  today: LocalDate,
  { t, formatDate, formatTime }: Localization,
): string {
  if (countDaysBetween(today, date) >= 7) {
    return t('schedule.next', { start: formatDate(date, 'monthDay') });
  }
  const day = date === today ? t('schedule.today') : formatDate(date, 'weekday');
  return t('schedule.next', { start: `${day} ${formatTime(times.start)}` });
}
