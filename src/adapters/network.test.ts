import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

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

test('does not report a change of signal strength', () => {
  const listener = jest.fn();
  createNetwork().onWifiChange(listener);
  const emitState = jest.mocked(NetInfo.addEventListener).mock.lastCall![0];

  emitState(buildState({ ssid: 'Maple Trailer', strength: 80 }));
  emitState(buildState({ ssid: 'Maple Trailer', strength: 60 }));

  expect(listener).toHaveBeenCalledTimes(1);
});

test('disables the reachability requests of NetInfo', () => {
  createNetwork();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});
