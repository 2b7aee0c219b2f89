import { addNetworkStateListener, type NetworkState, type NetworkStateType } from 'expo-network';

import { network } from '@/lib/device/network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const WIFI = { type: 'WIFI' as NetworkStateType, isConnected: true, isInternetReachable: true };

function emitStates(...states: NetworkState[]): boolean[] {
  const reportedValues: boolean[] = [];
  network.subscribe((isConnected) => reportedValues.push(isConnected));
  const [listener] = jest.mocked(addNetworkStateListener).mock.lastCall!;
  states.forEach((state) => listener(state));
  return reportedValues;
}

it('reports a lost and a regained connection', () => {
  expect(emitStates({ isConnected: false }, WIFI)).toEqual([false, true]);
});

it('ignores a repeated state, which Android sends when the signal strength changes', () => {
  expect(emitStates(WIFI, { ...WIFI }, { ...WIFI })).toEqual([true]);
});

it('reports that a connection has gained Internet access', () => {
  expect(emitStates({ ...WIFI, isInternetReachable: false }, WIFI)).toEqual([true, true]);
});
