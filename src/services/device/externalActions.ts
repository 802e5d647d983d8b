import { findRunningEntry } from '@/db/entries';
import { listActiveSites } from '@/db/sites';
import type { Notice } from '@/domain/shiftOutcome';
import type { ClockShortcut } from '@/ports/deviceEvents';
import type { NotificationResponse } from '@/ports/notifications';

import type { AppContext } from '../context';
import { listInsideSiteIds } from '../detection/presence';
import { confirmPrompt, reportOutdated } from '../detection/promptActions';
import { endShift, startShift } from '../shifts/clockActions';

export function applyNotificationResponse(
  context: AppContext,
  { notificationId, action }: NotificationResponse,
): Notice {
  if (action === 'open') return { status: 'opened' };
  return confirmPrompt(context, { promptId: notificationId, countDrive: action === 'countDrive' });
}

/** Clocks in at once when the site is not in doubt, and otherwise asks for the site picker. */
function applyClockInShortcut(context: AppContext): Notice {
  if (findRunningEntry(context.db)) return { status: 'alreadyRunning' };
  const [siteId, ...otherSiteIds] = listInsideSiteIds(context);
  if (siteId && otherSiteIds.length === 0) return startShift(context, { siteId });
  if (listActiveSites(context.db).length === 0) return startShift(context, { siteId: null });
  return { status: 'needsSite' };
}

export function applyClockShortcut(context: AppContext, shortcut: ClockShortcut): Notice {
  if (shortcut.action === 'clockIn') return applyClockInShortcut(context);
  // An ongoing notification that outlived its entry must not end the next one.
  if (shortcut.entryId && shortcut.entryId !== findRunningEntry(context.db)?.id) {
    return reportOutdated(context, 'recorded');
  }
  return endShift(context);
}
