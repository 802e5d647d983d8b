import { getEndTime, getStartTime, isFinished, type TimeEntry } from '@/domain/entry';
import type { WithSite } from '@/domain/site';

import type { Localization } from './localization';
import { getSiteName } from './siteName';

/** `7:00 AM – 11:30 AM`, or `7:00 AM – now` for a running entry. */
export function formatEntryTimes(entry: TimeEntry, localization: Localization): string {
  const { t, formatTime, formatTimeRange } = localization;
  return isFinished(entry)
    ? formatTimeRange(getStartTime(entry), getEndTime(entry))
    : t('entries.runningTimes', { start: formatTime(getStartTime(entry)) });
}

/** `Harbor Lofts, Thu 7:00 AM – 11:30 AM` */
export function describeEntry(entry: WithSite<TimeEntry>, localization: Localization): string {
  const siteName = getSiteName(entry.site, localization.t);
  const weekday = localization.formatDate(entry.date, 'weekday');
  return `${siteName}, ${weekday} ${formatEntryTimes(entry, localization)}`;
}
