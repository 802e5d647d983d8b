import type { Coordinates } from '@/domain/site';
import type { Location } from '@/ports/location';

import type { FakePermissions } from './permissions';
import { createStoredCell, type StateCell, type SyncStorage } from './stateCell';

export const INITIAL_POSITION: Coordinates = { lat: 45.5231, lng: -122.6765 };

export interface FakeLocation extends Location {
  position: StateCell<Coordinates>;
  hasSignal: StateCell<boolean>;
}

export function createFakeLocation(
  storage: SyncStorage,
  permissions: FakePermissions,
): FakeLocation {
  const position = createStoredCell(storage, 'position', INITIAL_POSITION);
  const hasSignal = createStoredCell(storage, 'hasSignal', true);

  function isAvailable(): boolean {
    const { isLocationServiceOn, foregroundLocation } = permissions.status.get();
    return hasSignal.get() && isLocationServiceOn && foregroundLocation === 'granted';
  }

  return {
    position,
    hasSignal,
    async getCurrentPosition() {
      if (!isAvailable()) throw new Error('Location is off, not permitted or has no signal');
      return position.get();
    },
    getRecentPosition: async () => (isAvailable() ? position.get() : null),
  };
}
