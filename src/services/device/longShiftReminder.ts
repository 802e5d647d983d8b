import { findRunningEntry } from '@/db/entries';
import { findSite } from '@/db/sites';
import { LONG_SHIFT_MS } from '@/domain/detection/constants';
import type { NotificationRequest } from '@/ports/notifications';

import type { AppContext } from '../context';
import { getLocalization } from '../localization';
import { formatClockTime } from '../shifts/timeText';

/** Scheduled at clock-in, since the app may not run again before it is due. */
export function listLongShiftReminders(context: AppContext): NotificationRequest[] {
  const entry = findRunningEntry(context.db);
  if (!entry) return [];
  const { t } = getLocalization(context);
  const site = findSite(context.db, entry.siteId);
  return [
    {
      id: `longShift:${entry.id}@${entry.start}`,
      category: 'reminder',
      title: site
        ? t('notifications.longShift.title', { site: site.name })
        : t('notifications.longShift.titleWithoutSite'),
      body: t('notifications.longShift.body', { time: formatClockTime(context, entry.start) }),
      deliverAt: entry.start + LONG_SHIFT_MS,
    },
  ];
}
