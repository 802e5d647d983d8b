import type { Coordinates } from '@/domain/site';
import type { Location } from '@/ports/location';

import type { FakePermissions } from './permissions';
import { createStoredCell, type StateCell, type SyncStorage } from './stateCell';

export const INITIAL_POSITION: Coordinates = { lat: 45.5231, lng: -122.6765 };

export interface FakeLocation extends Location {
  position: StateCell<Coordinates>;
}

export function createFakeLocation(
  storage: SyncStorage,
  permissions: FakePermissions,
): FakeLocation {
  const position = createStoredCell(storage, 'position', INITIAL_POSITION);

  function isAvailable(): boolean {
    const { isLocationServiceOn, foregroundLocation } = permissions.status.get();
    return isLocationServiceOn && foregroundLocation === 'granted';
  }

  return {
    position,
    async getCurrentPosition() {
      if (!isAvailable()) throw new Error('Location is switched off or not permitted');
      return position.get();
    },
    getRecentPosition: async () => (isAvailable() ? position.get() : null),
  };
}
