import type { Billing } from '@/ports/billing';
import type { Clock } from '@/ports/clock';

import type { FakeNetwork } from './network';
import type { SyncStorage } from './stateCell';

export type FakeBilling = Billing;

export function createFakeBilling(
  _storage: SyncStorage,
  _device: { clock: Clock; network: Pick<FakeNetwork, 'isOnline'> },
): FakeBilling {
  return { getEntitlement: async () => ({ pro: false }) };
}
