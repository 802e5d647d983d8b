import type { LocationRegion } from 'expo-location';

import { addListener, system } from './system';

export const locationFunctions = {
  hasServicesEnabledAsync: async () => true,
  getForegroundPermissionsAsync: async () => system.permissions.foreground,
  getBackgroundPermissionsAsync: async () => system.permissions.background,
  requestForegroundPermissionsAsync: async () => system.permissions.foreground,
  requestBackgroundPermissionsAsync: async () => system.permissions.background,
  async startGeofencingAsync(taskName: string, regions: LocationRegion[]) {
    if (regions.length === 0) throw new Error('regions is empty');
    if (system.permissions.background.status !== 'granted') {
      throw new Error('Background location is not granted');
    }
    system.registeredTasks.set(taskName, { regions });
  },
};

export const taskManagerFunctions = {
  defineTask: addListener,
  isTaskRegisteredAsync: async (name: string) => system.registeredTasks.has(name),
  getTaskOptionsAsync: async (name: string) => system.registeredTasks.get(name) ?? null,
  async unregisterTaskAsync(name: string) {
    if (!system.registeredTasks.delete(name)) throw new Error(`Task ${name} is not registered`);
  },
};
