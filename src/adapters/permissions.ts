import AsyncStorage from '@react-native-async-storage/async-storage';
import * as ExpoLocation from 'expo-location';
import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { PermissionName, PermissionState, PermissionStatus } from '@/domain/permissions';
import type { Permissions } from '@/ports/permissions';

import { isReminderChannelBlocked } from './notifications';

/**
 * iOS shows its dialog for Always once per grant of While Using. expo-location records the request
 * only in memory, so after a restart it reports the permission as undetermined.
 */
const ALWAYS_REQUESTED_KEY = 'alwaysLocationRequested.v1';

const PERMISSION_REQUESTS: Record<PermissionName, () => Promise<void>> = {
  async foregroundLocation() {
    await ExpoLocation.requestForegroundPermissionsAsync();
    // An earlier grant was Allow Once or has been reset, so the dialog for Always can appear.
    await AsyncStorage.removeItem(ALWAYS_REQUESTED_KEY);
  },
  async backgroundLocation() {
    await ExpoLocation.requestBackgroundPermissionsAsync();
    if (Platform.OS === 'ios') await AsyncStorage.setItem(ALWAYS_REQUESTED_KEY, 'true');
  },
  async notifications() {
    await ExpoNotifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
  },
};

function toPermissionState(response: { status: string; canAskAgain: boolean }): PermissionState {
  if (response.status === 'granted') return 'granted';
  return response.canAskAgain ? 'requestable' : 'blocked';
}

async function getBackgroundLocationState(): Promise<PermissionState> {
  const state = toPermissionState(await ExpoLocation.getBackgroundPermissionsAsync());
  if (state !== 'requestable') return state;
  return (await AsyncStorage.getItem(ALWAYS_REQUESTED_KEY)) === null ? state : 'blocked';
}

async function getNotificationState(): Promise<PermissionState> {
  const response = await ExpoNotifications.getPermissionsAsync();
  if (!response.granted) return toPermissionState(response);
  // On Android, disabled notifications have `status` denied even when `granted` is true.
  const isDisabled = response.status !== 'granted' || (await isReminderChannelBlocked());
  return isDisabled ? 'blocked' : 'granted';
}

async function getStatus(): Promise<PermissionStatus> {
  const [isLocationServiceOn, foreground, backgroundLocation, notifications] = await Promise.all([
    ExpoLocation.hasServicesEnabledAsync(),
    ExpoLocation.getForegroundPermissionsAsync(),
    getBackgroundLocationState(),
    getNotificationState(),
  ]);
  return {
    isLocationServiceOn,
    isLocationPrecise:
      foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse',
    foregroundLocation: toPermissionState(foreground),
    backgroundLocation,
    notifications,
  };
}

export const permissions: Permissions = {
  getStatus,
  request: (name) => PERMISSION_REQUESTS[name](),
  openAppSettings: () => Linking.openSettings(),
  // iOS has no public link to Location Services.
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
