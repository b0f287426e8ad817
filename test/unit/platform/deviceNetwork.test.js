import NetInfo from '@react-native-community/netinfo';
import { expect, test, vi } from 'vitest';
import { createDeviceNetwork } from '../../../src/platform/createDeviceNetwork.js';

vi.mock('@react-native-community/netinfo', () => ({ default: { configure: vi.fn(), addEventListener: vi.fn() } }));

const emitConnectionState = (isConnected) => {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener({ isConnected });
};

test('reachability polling is disabled', () => {
  createDeviceNetwork();
  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test('an unknown connection state counts as online', () => {
  const network = createDeviceNetwork();
  emitConnectionState(null);
  expect(network.isOnline()).toBe(true);
});

test('a subscriber is notified only when the state changes', () => {
  const listener = vi.fn();
  createDeviceNetwork().subscribe(listener);
  [true, false, false, true].forEach(emitConnectionState);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});
