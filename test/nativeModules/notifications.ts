import type {
  NotificationAction,
  NotificationChannelInput,
  NotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { addListener, type NativeNotification, system } from './system';

function getTriggerDate({ trigger }: NativeNotification) {
  return trigger && 'date' in trigger ? Number(trigger.date) : null;
}

function presentNotification(request: NativeNotification) {
  system.presentedNotifications.set(request.identifier, { ...request, presentedAt: Date.now() });
}

export function presentDueNotifications() {
  for (const request of system.scheduledNotifications.values()) {
    if (getTriggerDate(request)! > Date.now()) continue;
    system.scheduledNotifications.delete(request.identifier);
    presentNotification(request);
  }
}

/** Follows NotificationRecords.swift and NotificationSerializer.java. */
export function serializeNotification({ identifier, content, presentedAt }: NativeNotification) {
  if (Platform.OS === 'ios') {
    return { date: presentedAt! / 1000, request: { identifier, content, trigger: null } };
  }
  const { data, ...fields } = content;
  const androidContent = { ...fields, dataString: JSON.stringify(data) };
  return {
    date: presentedAt,
    request: { identifier, content: androidContent, trigger: { type: 'channel' } },
  };
}

// A phone shows such a notification on a fallback channel or without buttons. Here it is an error.
function assertConfigured({ content: { categoryIdentifier }, trigger }: NativeNotification) {
  if (Platform.OS === 'android' && !system.channels.has(trigger?.channelId ?? '')) {
    throw new Error(`Channel ${trigger?.channelId} does not exist`);
  }
  if (categoryIdentifier && !system.categories.has(categoryIdentifier)) {
    throw new Error(`Category ${categoryIdentifier} does not exist`);
  }
}

export const notificationFunctions = {
  getPermissionsAsync: async () => system.permissions.notifications,
  getNotificationChannelAsync: async (id: string) => system.channels.get(id) ?? null,
  setNotificationChannelAsync: async (id: string, channel: NotificationChannelInput) =>
    system.channels.set(id, channel),
  async setNotificationCategoryAsync(id: string, actions: NotificationAction[]) {
    if (Platform.OS === 'android' && actions.length === 0) {
      throw new Error(`Category ${id} has no actions`);
    }
    system.categories.set(id, actions);
  },
  async scheduleNotificationAsync(request: NativeNotification) {
    assertConfigured(request);
    const date = getTriggerDate(request);
    if (date === null) return presentNotification(request);
    // iOS truncates the date to whole seconds and requires a positive interval.
    if (date - (date % 1000) <= Date.now()) throw new Error(`Trigger date ${date} has passed`);
    system.scheduledNotifications.set(request.identifier, request);
  },
  cancelScheduledNotificationAsync: async (id: string) => system.scheduledNotifications.delete(id),
  dismissNotificationAsync: async (id: string) => system.presentedNotifications.delete(id),
  getAllScheduledNotificationsAsync: async () => [...system.scheduledNotifications.values()],
  getPresentedNotificationsAsync: async () =>
    [...system.presentedNotifications.values()].map(serializeNotification),
  registerTaskAsync: async (name: string) => system.registeredTasks.set(name, {}),
  setNotificationHandler(handler: NotificationHandler) {
    system.process.notificationHandler = handler;
  },
  addNotificationResponseReceivedListener: (listener: () => void) =>
    addListener('onDidReceiveNotificationResponse', listener),
  getLastNotificationResponse: () => system.process.lastNotificationResponse,
  clearLastNotificationResponse() {
    system.process.lastNotificationResponse = null;
  },
};
