import { type Timestamp, toLocalDate } from '@/domain/dates';

import type { AppContext } from '../context';
import { getLocalization } from '../localization';
import { toZonedTime } from '../time';

/** `3:30 PM`, or `Mon 3:30 PM` when `at` is on another date than `referenceTime`. */
export function formatClockTime(
  context: AppContext,
  at: Timestamp,
  referenceTime: Timestamp = at,
): string {
  const { formatDate, formatTime } = getLocalization(context);
  const time = toZonedTime(context.clock, at);
  const date = toLocalDate(time);
  const isSameDate = date === toLocalDate(toZonedTime(context.clock, referenceTime));
  return isSameDate ? formatTime(time) : `${formatDate(date, 'weekday')} ${formatTime(time)}`;
}

export function formatClockRange(context: AppContext, start: Timestamp, end: Timestamp): string {
  const { formatTimeRange } = getLocalization(context);
  return formatTimeRange(toZonedTime(context.clock, start), toZonedTime(context.clock, end));
}
