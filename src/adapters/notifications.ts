import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { SECOND_MS, type Timestamp } from '@/domain/dates';
import {
  NOTIFICATION_ACTIONS,
  type NotificationLabels,
  type NotificationRequest,
  type Notifications,
} from '@/ports/notifications';

import { parseOngoingEntryId } from './surfaces/ongoingNotification';

const REMINDER_CHANNEL_ID = 'reminders';
/** Marks Android's own group summary, whose dismissal would remove the whole group. */
const FOREIGN_ID_PREFIX = 'expo-notifications://foreign_notifications';
/** iOS rejects a date trigger that is less than a second away, and Android drops a past one. */
const MIN_TRIGGER_DELAY_MS = 2 * SECOND_MS;

/** On Android the user can disable one channel while the permission stays granted. */
export async function isReminderChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await ExpoNotifications.getNotificationChannelAsync(REMINDER_CHANNEL_ID);
  return channel?.importance === ExpoNotifications.AndroidImportance.NONE;
}

async function registerLabels(labels: NotificationLabels): Promise<void> {
  if (Platform.OS === 'android') {
    await ExpoNotifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
      name: labels.channelName,
      importance: ExpoNotifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
  }
  for (const [category, actions] of Object.entries(NOTIFICATION_ACTIONS)) {
    // Android rejects a category without actions.
    if (actions.length === 0) continue;
    await ExpoNotifications.setNotificationCategoryAsync(
      category,
      actions.map((action) => ({
        identifier: action,
        buttonTitle: labels[action],
        // iOS does not deliver a background action to a process that is not running.
        options: { opensAppToForeground: Platform.OS === 'ios' },
      })),
    );
  }
}

function createTrigger(deliverAt: Timestamp | null): ExpoNotifications.NotificationTriggerInput {
  if (deliverAt === null || deliverAt - Date.now() < MIN_TRIGGER_DELAY_MS) {
    return { channelId: REMINDER_CHANNEL_ID };
  }
  return {
    type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
    date: deliverAt,
    channelId: REMINDER_CHANNEL_ID,
  };
}

async function scheduleNotification(request: NotificationRequest): Promise<void> {
  const hasActions = NOTIFICATION_ACTIONS[request.category].length > 0;
  // On Android an immediate notification does not replace a scheduled one with its identifier.
  await ExpoNotifications.cancelScheduledNotificationAsync(request.id);
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: request.id,
    content: {
      title: request.title,
      body: request.body,
      // On Android, content without a sound is also posted without a vibration or a banner.
      sound: !request.isSilent,
      interruptionLevel: request.isSilent ? 'passive' : 'timeSensitive',
      data: { isSilent: request.isSilent ?? false },
      priority: ExpoNotifications.AndroidNotificationPriority.HIGH,
      ...(hasActions && { categoryIdentifier: request.category }),
    },
    trigger: createTrigger(request.deliverAt),
  });
}

export function createNotifications(): Notifications {
  let registeredLabelsJson: string | null = null;
  return {
    async configure(labels) {
      const labelsJson = JSON.stringify(labels);
      if (labelsJson === registeredLabelsJson) return;
      await registerLabels(labels);
      registeredLabelsJson = labelsJson;
    },
    schedule: scheduleNotification,
    async remove(id) {
      await ExpoNotifications.cancelScheduledNotificationAsync(id);
      await ExpoNotifications.dismissNotificationAsync(id);
    },
    async listScheduledIds() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    async listPresentedIds() {
      const presented = await ExpoNotifications.getPresentedNotificationsAsync();
      return presented
        .map(({ request }) => request.identifier)
        .filter((id) => parseOngoingEntryId(id) === null && !id.startsWith(FOREIGN_ID_PREFIX));
    },
  };
}
