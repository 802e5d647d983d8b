import { MINUTE_MS, type Timestamp } from '@/domain/dates';
import type { Break } from '@/domain/entry';
import { sumBy } from '@/utils/collections';

import type { Localization } from './localization';

/** `30 min unpaid`, or `2 paid breaks` when none is deducted. An open break lasts until `now`. */
export function describeBreaks(
  breaks: Break[],
  now: Timestamp,
  { t, formatMinutes }: Localization,
): string {
  const unpaidBreaks = breaks.filter((item) => item.unpaid);
  if (unpaidBreaks.length === 0) return t('entries.breaks.paidOnly', { count: breaks.length });
  const unpaidMs = sumBy(unpaidBreaks, (item) => Math.max(0, (item.end ?? now) - item.start));
  return t('entries.breaks.unpaidTotal', {
    duration: formatMinutes(Math.floor(unpaidMs / MINUTE_MS)),
  });
}
