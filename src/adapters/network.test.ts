import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { addNetworkStateListener, type NetworkState } from 'expo-network';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

function buildState(details: object | null) {
  return { type: 'wifi', isConnected: true, details } as NetInfoState;
}

test.each([
  [{ ssid: 'Maple Trailer' }, 'Maple Trailer'],
  [{ ssid: null }, null],
  [{ ssid: '' }, null],
  [{}, null],
  [null, null],
])('reads the details %j as SSID %j', async (details, expectedSsid) => {
  jest.mocked(NetInfo.fetch).mockResolvedValue(buildState(details));

  expect(await createNetwork().getWifiSsid()).toBe(expectedSsid);
});

describe('onWifiChange', () => {
  const unknownState = { type: 'unknown', isConnected: false, details: {} };
  const cellularState = { type: 'cellular', isConnected: true, details: {} };
  const wifiState = buildState({ ssid: 'Maple Trailer' });

  test.each([
    ['the initial network', 0, [wifiState]],
    ['the initial network after an unknown state', 0, [unknownState, wifiState]],
    ['a joined network that is emitted twice', 1, [cellularState, wifiState, wifiState]],
    ['a lost network', 1, [wifiState, cellularState]],
  ])('for %s calls the listener %i times', (_name, expectedCallCount, states) => {
    const listener = jest.fn();
    createNetwork().onWifiChange(listener);
    const emitState = jest.mocked(NetInfo.addEventListener).mock.lastCall![0];

    for (const state of states) emitState(state as NetInfoState);

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  });
});

describe('onOnlineChange', () => {
  const online = { type: 'CELLULAR', isConnected: true, isInternetReachable: true };
  const offline = { type: 'NONE', isConnected: false, isInternetReachable: false };

  test.each([
    ['a repeated state', [true], [online, online]],
    ['a reconnection', [false, true], [offline, online]],
    ['restored reachability', [true, true], [{ ...online, isInternetReachable: false }, online]],
  ])('reports %s as %j', (_name, expectedValues, states) => {
    const listener = jest.fn();
    createNetwork().onOnlineChange(listener);
    const emitState = jest.mocked(addNetworkStateListener).mock.lastCall![0];

    for (const state of states) emitState(state as NetworkState);

    expect(listener.mock.calls.flat()).toEqual(expectedValues);
  });
});

test('disables the reachability requests of NetInfo', () => {
  createNetwork();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});
