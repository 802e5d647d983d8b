import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Network } from '@/ports/network';

// Android's `isInternetReachable` is false wherever its probe is blocked, although the API may be
// reachable. An unknown state counts as online, so that the request decides.
function isConnected(state: NetworkState): boolean {
  return state.isConnected ?? true;
}

function getSsid(state: NetInfoState): string | null {
  const { details } = state;
  return details && 'ssid' in details && typeof details.ssid === 'string' && details.ssid !== ''
    ? details.ssid
    : null;
}

export function createNetwork(): Network {
  // NetInfo only supplies the SSID. Its reachability check would poll a Google server.
  NetInfo.configure({ shouldFetchWiFiSSID: true, reachabilityShouldRun: () => false });

  return {
    isOnline: async () => isConnected(await getNetworkStateAsync()),
    onOnlineChange(listener) {
      const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
      return () => subscription.remove();
    },
    // Naming the interface bypasses NetInfo's cache and, unlike `refresh`, notifies no listener.
    getWifiSsid: async () => getSsid(await NetInfo.fetch('wifi')),
    onWifiChange(listener) {
      // Android also reports each change of signal strength.
      let previousSsid: string | null = null;
      return NetInfo.addEventListener((state) => {
        if (getSsid(state) === previousSsid) return;
        previousSsid = getSsid(state);
        listener();
      });
    },
  };
}
