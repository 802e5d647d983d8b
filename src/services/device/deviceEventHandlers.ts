import { SECOND_MS, type Timestamp } from '@/domain/dates';
import { REFRESH_REGION_ID } from '@/domain/detection/regions';
import type { Notice } from '@/domain/shiftOutcome';
import { AppError, getErrorMessage } from '@/locales/errorMessage';
import type { DeviceEventHandlers } from '@/ports/deviceEvents';
import type { RegionEvent } from '@/ports/geofencing';

import type { AppContext, LoadAppContext } from '../context';
import { runDeviceTask } from './deviceTask';
import { applyClockShortcut, applyNotificationResponse } from './externalActions';
import { publishNotice } from './notices';
import { syncDeviceState } from './syncDeviceState';
import { getReadingTime, recordReading } from '../detection/presence';
import { checkWifi } from '../detection/wifi';
import { getLocalization } from '../localization';
import { getShiftSnapshot } from '../surfaces/shiftSnapshot';

function applyRegionEvent(context: AppContext, event: RegionEvent, receivedAt: Timestamp): void {
  if (event.regionId === REFRESH_REGION_ID && event.kind === 'exit') {
    context.deviceSync.isPositionStale = true;
    void syncDeviceState(context);
    return;
  }
  const reading = event.kind === 'enter' ? 'insideRegion' : 'outsideRegion';
  recordReading(context, event.regionId, reading, getReadingTime(context, receivedAt));
}

async function handleRegionEvent(
  context: AppContext,
  event: RegionEvent,
  receivedAt: Timestamp,
): Promise<void> {
  try {
    applyRegionEvent(context, event, receivedAt);
  } catch (error) {
    context.logError(`Failed to store ${event.kind} event of region ${event.regionId}`, error);
    const message = getLocalization(context).t('shifts.errors.detectionNotSaved');
    await publishNotice(context, { status: 'failed', message });
  }
  // Joining a network never wakes the app, so each wake is a chance to notice one.
  await runDeviceTask(context, 'checkWifi', () => checkWifi(context, { isLiveChange: false }));
}

/** Applies a tap outside the app on `targetId`, and tells the user the result. */
async function handleTap(
  context: AppContext,
  targetId: string | null,
  applyTap: () => Notice,
): Promise<void> {
  let notice: Notice;
  try {
    notice = applyTap();
  } catch (error) {
    if (!(error instanceof AppError)) context.logError(`Tap on ${targetId} failed`, error);
    notice = { status: 'failed', message: getErrorMessage(error, getLocalization(context)) };
  }
  // The system can deliver one tap three times. The repeats must not replace its Undo.
  const isRepeat = notice.status === 'outdated' && targetId === context.notices.lastSavedTargetId;
  if (notice.status === 'saved') context.notices.lastSavedTargetId = targetId;
  if (!isRepeat) await publishNotice(context, notice);
}

/**
 * Each handler writes synchronously as soon as the context is loaded, so concurrent events apply in
 * order of receipt. It then waits for the sync, which never waits for a handler in turn.
 */
export function createDeviceEventHandlers(loadContext: LoadAppContext): DeviceEventHandlers {
  return {
    async onRegionEvent(event) {
      // The clock is part of the context, so a cold start's loading time is measured and deducted.
      const loadStart = performance.now();
      const context = await loadContext();
      const loadSeconds = Math.floor((performance.now() - loadStart) / SECOND_MS);
      await handleRegionEvent(context, event, context.clock.now() - loadSeconds * SECOND_MS);
      await context.deviceSync.latestSync;
    },
    async onNotificationResponse(response) {
      const context = await loadContext();
      await handleTap(context, response.notificationId, () =>
        applyNotificationResponse(context, response),
      );
      await context.deviceSync.latestSync;
    },
    async onClockShortcut(shortcut) {
      const context = await loadContext();
      const entryId = shortcut.action === 'clockOut' ? shortcut.entryId : null;
      await handleTap(context, entryId ?? null, () => applyClockShortcut(context, shortcut));
      // A quick action carries a single-use token, which needs renewing after a refusal too.
      await syncDeviceState(context);
    },
    loadShiftSnapshot: async () => getShiftSnapshot(await loadContext()),
  };
}
