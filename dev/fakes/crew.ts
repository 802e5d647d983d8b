import type { CrewDependencies } from '@/ports/crew';

import type { FakeNetwork } from './network';
import type { SyncStorage } from './stateCell';

export type FakeCrewDependencies = CrewDependencies;

export function createFakeCrewDependencies(
  _storage: SyncStorage,
  _network: FakeNetwork,
): FakeCrewDependencies {
  return { apiBaseUrl: null };
}
