import type { Prompt } from '@/domain/detection/prompt';

import type { AppContext } from '../context';
import { getLocalization } from '../localization';
import { formatClockRange, formatClockTime } from '../shifts/timeText';

/** Tells the user what confirming `prompt` recorded. */
export function describeConfirmation(
  context: AppContext,
  { kind, site, times }: Prompt,
  runningSiteId: string | null,
): string {
  const { t } = getLocalization(context);
  const now = context.clock.now();
  switch (kind) {
    case 'arrival':
      return t('shifts.saved.clockedIn', { time: formatClockTime(context, times.start, now) });
    case 'departure':
      return t('shifts.saved.clockedOut', { time: formatClockTime(context, times.shiftEnd, now) });
    case 'switch':
      return t(site.id === runningSiteId ? 'shifts.saved.clockedIn' : 'shifts.saved.switched', {
        site: site.name,
        time: formatClockTime(context, times.start, now),
      });
    case 'visit':
      return t('shifts.saved.visit', {
        site: site.name,
        times: formatClockRange(context, times.start, times.end),
      });
    case 'absence':
      return t('shifts.saved.absence', {
        times: formatClockRange(context, times.shiftEnd, times.start),
      });
  }
}
