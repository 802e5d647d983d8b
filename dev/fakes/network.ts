import type { Network } from '@/ports/network';

import { createStoredCell, type StateCell, type SyncStorage } from './stateCell';

export interface FakeNetwork extends Network {
  online: StateCell<boolean>;
  wifiSsid: StateCell<string | null>;
}

export function createFakeNetwork(storage: SyncStorage): FakeNetwork {
  const online = createStoredCell(storage, 'online', true);
  const wifiSsid = createStoredCell<string | null>(storage, 'wifiSsid', null);
  return {
    online,
    wifiSsid,
    isOnline: async () => online.get(),
    onOnlineChange: online.subscribe,
    getWifiSsid: async () => wifiSsid.get(),
    onWifiChange: wifiSsid.subscribe,
  };
}
