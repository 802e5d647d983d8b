import {
  GeofencingEventType,
  GeofencingRegionState,
  type LocationRegion,
  startGeofencingAsync,
} from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import type { DeviceEventHandlers } from '@/ports/deviceEvents';
import type { Geofencing, Region } from '@/ports/geofencing';

import { logError } from './logError';

/** The system stores this name. Changing it stops detection until the app is next opened. */
export const GEOFENCING_TASK_NAME = 'geofencing';

type NativeRegion = LocationRegion & { identifier: string };

interface GeofencingTaskData {
  eventType: GeofencingEventType;
  region: NativeRegion;
}

function toNativeRegion({ id, lat, lng, radiusM }: Region): NativeRegion {
  return { identifier: id, latitude: lat, longitude: lng, radius: radiusM };
}

function toRegion({ identifier, latitude, longitude, radius }: NativeRegion): Region {
  return { id: identifier, lat: latitude, lng: longitude, radiusM: radius };
}

// Stopping and listing go through the task manager because expo-location's own functions for them
// throw on Android once the background permission has been revoked.
export const geofencing: Geofencing = {
  async setRegions(regions) {
    if (regions.length > 0) {
      await startGeofencingAsync(GEOFENCING_TASK_NAME, regions.map(toNativeRegion));
    } else if (await TaskManager.isTaskRegisteredAsync(GEOFENCING_TASK_NAME)) {
      await TaskManager.unregisterTaskAsync(GEOFENCING_TASK_NAME);
    }
  },
  async listRegions() {
    const options = await TaskManager.getTaskOptionsAsync<{ regions: NativeRegion[] } | null>(
      GEOFENCING_TASK_NAME,
    );
    return options?.regions.map(toRegion) ?? [];
  },
};

export function defineGeofencingTask(handlers: DeviceEventHandlers): void {
  TaskManager.defineTask<GeofencingTaskData>(GEOFENCING_TASK_NAME, async ({ data, error }) => {
    if (error) return logError('Region monitoring failed', error);
    // On iOS the library reports "state could not be determined" as an exit.
    if (data.region.state === GeofencingRegionState.Unknown) return;
    await handlers.onRegionEvent({
      regionId: data.region.identifier,
      kind: data.eventType === GeofencingEventType.Enter ? 'enter' : 'exit',
    });
  });
}
