import * as ExpoNotifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { SECOND_MS, type Timestamp } from '@/domain/dates';
import type { DeviceEventHandlers } from '@/ports/deviceEvents';
import { NOTIFICATION_ACTIONS } from '@/ports/notifications';

import { logError } from './logError';
import { CLOCK_OUT_ACTION, parseOngoingEntryId } from './surfaces/ongoingNotification';

/** The system stores this name. Changing it disables buttons until the app is next opened. */
export const NOTIFICATION_TASK_NAME = 'notificationResponse';
/** The deliveries of one tap arrive within this time. A later one is a second tap. */
const DUPLICATE_WINDOW_MS = 5 * SECOND_MS;
const BUTTON_ACTIONS = Object.values(NOTIFICATION_ACTIONS).flat();

type NativeResponse = ExpoNotifications.NotificationResponse;
type HandleResponse = (response: NativeResponse) => Promise<void>;

async function dispatchResponse(
  handlers: DeviceEventHandlers,
  { actionIdentifier, notification }: NativeResponse,
): Promise<void> {
  const notificationId = notification.request.identifier;
  if (actionIdentifier === ExpoNotifications.DEFAULT_ACTION_IDENTIFIER) {
    return handlers.onNotificationResponse({ notificationId, action: 'open' });
  }
  const entryId = parseOngoingEntryId(notificationId);
  if (entryId !== null && actionIdentifier === CLOCK_OUT_ACTION) {
    return handlers.onClockShortcut({ action: 'clockOut', entryId });
  }
  const action = BUTTON_ACTIONS.find((name) => name === actionIdentifier);
  if (!action) return;
  // Android does not dismiss a notification after a tap on one of its buttons.
  await Promise.all([
    ExpoNotifications.dismissNotificationAsync(notificationId).catch((error: unknown) =>
      logError(`Dismissing notification ${notificationId} failed`, error),
    ),
    handlers.onNotificationResponse({ notificationId, action }),
  ]);
}

/**
 * One tap can arrive through the task, the listener and the last response. Its duplicates share
 * the first delivery's promise, so that the task keeps the process alive until the work is done.
 */
function createResponseHandler(handlers: DeviceEventHandlers): HandleResponse {
  const deliveries = new Map<string, { receivedAt: Timestamp; result: Promise<void> }>();
  return (response) => {
    const { request, date } = response.notification;
    const key = JSON.stringify([request.identifier, date, response.actionIdentifier]);
    const receivedAt = Date.now();
    const previous = deliveries.get(key);
    if (previous && Math.abs(receivedAt - previous.receivedAt) < DUPLICATE_WINDOW_MS) {
      return previous.result;
    }
    const result = dispatchResponse(handlers, response).catch((error: unknown) =>
      logError(`Handling notification response ${key} failed`, error),
    );
    deliveries.set(key, { receivedAt, result });
    return result;
  };
}

/** Android delivers a button tap through this task while the app is in the background or killed. */
function defineResponseTask(handleResponse: HandleResponse): void {
  defineTask<ExpoNotifications.NotificationTaskPayload>(
    NOTIFICATION_TASK_NAME,
    async ({ data }) => {
      if ('actionIdentifier' in data) await handleResponse(data);
    },
  );
  ExpoNotifications.registerTaskAsync(NOTIFICATION_TASK_NAME).catch((error: unknown) =>
    logError(`Registering task ${NOTIFICATION_TASK_NAME} failed`, error),
  );
}

export function listenToNotifications(handlers: DeviceEventHandlers): void {
  // Without a handler, a notification that arrives in the foreground is not shown.
  ExpoNotifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isAlert = request.content.data?.isSilent !== true;
      return {
        shouldShowList: true,
        shouldShowBanner: isAlert,
        shouldPlaySound: isAlert,
        shouldSetBadge: false,
      };
    },
  });

  const handleResponse = createResponseHandler(handlers);
  if (Platform.OS === 'android') defineResponseTask(handleResponse);

  function consumeResponse(response: NativeResponse): void {
    ExpoNotifications.clearLastNotificationResponse();
    void handleResponse(response);
  }

  ExpoNotifications.addNotificationResponseReceivedListener(consumeResponse);
  // The tap that started the process was emitted before the listener existed.
  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) consumeResponse(launchResponse);
}
