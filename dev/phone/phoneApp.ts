import Constants from 'expo-constants';
import { Storage } from 'expo-sqlite/kv-store';

import { createClock } from '@/adapters/clock';
import { createNetwork } from '@/adapters/network';
import { createPhoneDependencies } from '@/adapters/phoneDependencies';
import { createContextLoader } from '@/services/startup';
import { createPhoneCrewDependencies } from '@dev/crew/phoneCrew';
import { createFakeBilling } from '@dev/fakes/billing';
import type { SyncStorage } from '@dev/fakes/stateCell';
import { getDevServerUrl } from '@dev/serverAddress';

const storage: SyncStorage = {
  getItem: (key) => Storage.getItemSync(key),
  setItem: (key, value) => Storage.setItemSync(key, value),
};

const bundlerUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);

export const billing = createFakeBilling(storage, {
  clock: createClock(),
  network: createNetwork(),
});
export const crewDependencies = createPhoneCrewDependencies(getDevServerUrl(bundlerUrl.hostname));

/** The real adapters, except for billing and push. */
export const loadContext = createContextLoader(async () => ({
  ...(await createPhoneDependencies()),
  ...crewDependencies,
  billing,
}));
