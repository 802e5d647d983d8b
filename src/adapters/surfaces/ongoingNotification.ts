import * as ExpoNotifications from 'expo-notifications';

import type { AppState } from '@/ports/appState';
import type { ShiftSnapshot, ShiftSurface, SurfaceContent } from '@/ports/shiftSurfaces';

export const CLOCK_OUT_ACTION = 'clockOut';
const CHANNEL_ID = 'runningShift';
const CATEGORY_ID = 'runningShift';
/** The identifier contains `entryId`, so that a stale notification cannot end a later shift. */
const ID_PREFIX = 'runningShift.';

/** Returns the entry of an ongoing notification, or null for any other notification. */
export function parseOngoingEntryId(notificationId: string): string | null {
  return notificationId.startsWith(ID_PREFIX) ? notificationId.slice(ID_PREFIX.length) : null;
}

// The notification has no timer, so it shows the start time and no duration.
function createRequest({
  shift,
  statusText,
  detailText,
}: SurfaceContent): ExpoNotifications.NotificationRequestInput | null {
  if (shift === null) return null;
  return {
    identifier: `${ID_PREFIX}${shift.entryId}`,
    content: {
      title: shift.siteName,
      body: `${statusText} · ${detailText}`,
      categoryIdentifier: CATEGORY_ID,
      priority: ExpoNotifications.AndroidNotificationPriority.LOW,
      sound: false,
      data: { isSilent: true },
      sticky: true,
      autoDismiss: false,
    },
    trigger: { channelId: CHANNEL_ID },
  };
}

async function registerLabels(labels: ShiftSnapshot['labels']): Promise<void> {
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: labels.channelName,
    // Android hides LOW channels from the Lock Screen by default, so this one is DEFAULT and silent.
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
    sound: null,
    enableVibrate: false,
    showBadge: false,
  });
  await ExpoNotifications.setNotificationCategoryAsync(CATEGORY_ID, [
    {
      identifier: CLOCK_OUT_ACTION,
      buttonTitle: labels.clockOut,
      options: { opensAppToForeground: false },
    },
  ]);
}

async function dismissOtherShifts(currentId: string | undefined): Promise<void> {
  for (const { request } of await ExpoNotifications.getPresentedNotificationsAsync()) {
    if (request.identifier !== currentId && parseOngoingEntryId(request.identifier) !== null) {
      await ExpoNotifications.dismissNotificationAsync(request.identifier);
    }
  }
}

/** Android's counterpart of the Live Activity. */
export function createOngoingNotification(appState: AppState): ShiftSurface {
  let postedJson: string | null = null;
  return {
    name: 'ongoingNotification',
    async update({ current, labels }) {
      const request = createRequest(current);
      const json = JSON.stringify([request, labels]);
      // Since Android 14 the user can dismiss it, so every foreground update reposts it.
      if (json === postedJson && !appState.isForeground()) return;
      await dismissOtherShifts(request?.identifier);
      if (request) {
        await registerLabels(labels);
        await ExpoNotifications.scheduleNotificationAsync(request);
      }
      postedJson = json;
    },
  };
}
