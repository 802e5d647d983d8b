import type { CrewDependencies } from '@/ports/crew';

import { createFakePush, type FakePush } from './push';
import { createStoredCell, type SyncStorage } from './stateCell';

export interface FakeCrewDependencies extends CrewDependencies {
  push: FakePush;
}

/** The phone's side only. Tests and the preview each replace `crewServer` with their own. */
export function createFakeCrewDependencies(storage: SyncStorage): FakeCrewDependencies {
  const token = createStoredCell<string | null>(storage, 'sessionToken', null);
  return {
    crewServer: null,
    push: createFakePush(),
    tokenStorage: {
      readToken: async () => token.get(),
      writeToken: async (value) => token.set(value),
      deleteToken: async () => token.set(null),
    },
  };
}
