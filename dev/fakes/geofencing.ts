import { isPointWithinRadius } from 'geolib';

import { canMonitorRegions } from '@/domain/permissions';
import type { Coordinates } from '@/domain/site';
import type { Geofencing, Region, RegionEvent } from '@/ports/geofencing';

import type { FakeLocation } from './location';
import type { FakePermissions } from './permissions';
import { createStoredCell, type StateCell, type SyncStorage } from './stateCell';

const SYSTEM_REGION_LIMIT = 20;

export interface FakeGeofencing extends Geofencing {
  regions: StateCell<Region[]>;
  /** Moves the phone and delivers an event for each monitored boundary that it crosses. */
  moveTo(position: Coordinates): void;
}

export function createFakeGeofencing(
  storage: SyncStorage,
  { location, permissions }: { location: FakeLocation; permissions: FakePermissions },
  deliverEvent: (event: RegionEvent) => void,
): FakeGeofencing {
  const regions = createStoredCell<Region[]>(storage, 'regions', []);

  function listRegionStates(): RegionEvent[] {
    return regions.get().map((region) => ({
      regionId: region.id,
      kind: isPointWithinRadius(location.position.get(), region, region.radiusM) ? 'enter' : 'exit',
    }));
  }

  return {
    regions,
    listRegions: async () => regions.get(),
    async setRegions(newRegions) {
      if (newRegions.length > SYSTEM_REGION_LIMIT) {
        throw new Error(`${newRegions.length} regions exceed the limit of ${SYSTEM_REGION_LIMIT}`);
      }
      if (newRegions.length > 0 && !canMonitorRegions(permissions.status.get())) {
        throw new Error('Region monitoring requires precise background location');
      }
      regions.set(newRegions);
      listRegionStates().forEach(deliverEvent);
    },
    moveTo(position) {
      const previousStates = listRegionStates();
      location.position.set({ lat: position.lat, lng: position.lng });
      if (!canMonitorRegions(permissions.status.get())) return;
      const changes = listRegionStates().filter(
        (event, index) => event.kind !== previousStates[index]?.kind,
      );
      changes.filter((event) => event.kind === 'exit').forEach(deliverEvent);
      changes.filter((event) => event.kind === 'enter').forEach(deliverEvent);
    },
  };
}
