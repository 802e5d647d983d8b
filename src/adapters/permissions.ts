import * as ExpoLocation from 'expo-location';
import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { PermissionName, PermissionState, PermissionStatus } from '@/domain/permissions';
import type { Permissions } from '@/ports/permissions';

import { isReminderChannelBlocked } from './notifications';

const PERMISSION_REQUESTS: Record<PermissionName, () => Promise<unknown>> = {
  foregroundLocation: () => ExpoLocation.requestForegroundPermissionsAsync(),
  backgroundLocation: () => ExpoLocation.requestBackgroundPermissionsAsync(),
  notifications: () =>
    ExpoNotifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
};

function toPermissionState(response: { status: string; canAskAgain: boolean }): PermissionState {
  if (response.status === 'granted') return 'granted';
  return response.canAskAgain ? 'requestable' : 'blocked';
}

async function getNotificationState(): Promise<PermissionState> {
  const state = toPermissionState(await ExpoNotifications.getPermissionsAsync());
  return state === 'granted' && (await isReminderChannelBlocked()) ? 'blocked' : state;
}

async function getStatus(): Promise<PermissionStatus> {
  const [isLocationServiceOn, foreground, background, notifications] = await Promise.all([
    ExpoLocation.hasServicesEnabledAsync(),
    ExpoLocation.getForegroundPermissionsAsync(),
    ExpoLocation.getBackgroundPermissionsAsync(),
    getNotificationState(),
  ]);
  return {
    isLocationServiceOn,
    isLocationPrecise:
      foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse',
    foregroundLocation: toPermissionState(foreground),
    backgroundLocation: toPermissionState(background),
    notifications,
  };
}

export const permissions: Permissions = {
  getStatus,
  async request(name) {
    await PERMISSION_REQUESTS[name]();
  },
  openAppSettings: () => Linking.openSettings(),
  // iOS has no public link to Location Services.
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
