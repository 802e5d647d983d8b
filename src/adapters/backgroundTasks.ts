import { Platform } from 'react-native';

import type { DeviceEventHandlers } from '@/ports/deviceEvents';

import { defineGeofencingTask } from './geofencing';
import { listenToNotifications } from './notificationEvents';
import { defineAndroidWidgetTask } from './surfaces/androidWidget';
import { listenToQuickActions } from './surfaces/quickActions';

/**
 * Connects `handlers` to every event that can start the process. Call it at the entry file's module
 * scope: the system unregisters a task that is not defined when its event arrives.
 */
export function defineBackgroundTasks(handlers: DeviceEventHandlers): void {
  defineGeofencingTask(handlers);
  listenToNotifications(handlers);
  listenToQuickActions(handlers);
  if (Platform.OS === 'android') defineAndroidWidgetTask(handlers);
}
