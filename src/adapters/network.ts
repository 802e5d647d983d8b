import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Network } from '@/ports/network';
import type { Unsubscribe } from '@/utils/emitter';

// Android's `isInternetReachable` is false wherever its probe is blocked, although the API may be
// reachable. An unknown state counts as online, so that the request is attempted.
function isConnected(state: NetworkState): boolean {
  return state.isConnected ?? true;
}

function getSsid({ details }: NetInfoState): string | null {
  return details && 'ssid' in details && typeof details.ssid === 'string' && details.ssid !== ''
    ? details.ssid
    : null;
}

/** Android repeats the state on each change of the network's capabilities, such as its bandwidth. */
function subscribeToConnection(listener: (isOnline: boolean) => void): Unsubscribe {
  let previousKey: string | undefined;
  const subscription = addNetworkStateListener((state) => {
    const key = [state.type, state.isConnected, state.isInternetReachable].join();
    if (key === previousKey) return;
    previousKey = key;
    listener(isConnected(state));
  });
  return () => subscription.remove();
}

/** NetInfo first emits the current network, which was joined at an unknown earlier time. */
function subscribeToSsid(listener: () => void): Unsubscribe {
  let previousSsid: string | null | undefined;
  return NetInfo.addEventListener((state) => {
    if (state.type === 'unknown') return;
    const ssid = getSsid(state);
    const hasChanged = previousSsid !== undefined && ssid !== previousSsid;
    previousSsid = ssid;
    if (hasChanged) listener();
  });
}

export function createNetwork(): Network {
  // NetInfo only supplies the SSID. Its reachability check would poll a Google server.
  NetInfo.configure({ shouldFetchWiFiSSID: true, reachabilityShouldRun: () => false });

  return {
    isOnline: async () => isConnected(await getNetworkStateAsync()),
    onOnlineChange: subscribeToConnection,
    // Naming the interface bypasses NetInfo's cache without replacing the cached state.
    getWifiSsid: async () => getSsid(await NetInfo.fetch('wifi')),
    onWifiChange: subscribeToSsid,
  };
}
