import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { AppDependencies } from '@/ports/dependencies';

import { createAppState } from './appState';
import { createStoreBilling } from './billing/storeBilling';
import { createClock } from './clock';
import { createCrewDependencies } from './crew/crewDependencies';
import { openDatabase } from './database';
import { readDeviceLocale } from './deviceLocale';
import { filePicker } from './filePicker';
import { geofencing } from './geofencing';
import { location } from './location';
import { logError } from './logError';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { permissions } from './permissions';
import { sharing } from './sharing';
import { createShiftSurfaces } from './surfaces/shiftSurfaces';
import { cacheSystemSetting } from './systemSettingCache';

export async function createPhoneDependencies(): Promise<AppDependencies> {
  // Opened first, so that a failed attempt leaks no listener.
  const db = openDatabase();
  const appState = createAppState();
  return {
    ...createCrewDependencies(),
    db,
    storage: AsyncStorage,
    clock: createClock(),
    appState,
    permissions,
    location,
    geofencing,
    network: createNetwork(),
    notifications: createNotifications(),
    shiftSurfaces: createShiftSurfaces(appState),
    filePicker,
    sharing,
    billing: createStoreBilling(),
    createId: randomUUID,
    getDeviceLocale: cacheSystemSetting(readDeviceLocale),
    logError,
  };
}
