import { createCrewDependencies } from '@/adapters/crew/crewDependencies';

import type { FakeCrewDependencies } from '../fakes/crew';
import { createFakePush } from '../fakes/push';

/** The real client and token storage with the fake Push, for a development build on a phone. */
export function createPhoneCrewDependencies(apiBaseUrl: string): FakeCrewDependencies {
  const { crewServer, tokenStorage } = createCrewDependencies(apiBaseUrl);
  const push = createFakePush();
  return { crewServer: crewServer && { ...crewServer, push }, tokenStorage, push };
}
