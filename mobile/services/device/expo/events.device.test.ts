import { addEventListener, configure } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createDeviceEvents } from './events';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('reachability is probed at the Lotline server', () => {
  createDeviceEvents('https://crm.example');
  expect(configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://crm.example/health',
      useNativeReachability: false,
    }),
  );
});

test.each([
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('the network state %j is reported as online: %s', (state, expected) => {
  const listener = jest.fn();
  createDeviceEvents('https://crm.example').subscribeToNetwork(listener);
  addEventListener.mock.calls[0][0](state);
  expect(listener).toHaveBeenCalledWith(expected);
});

test('only the active app state is the foreground', () => {
  const listener = jest.fn();
  createDeviceEvents('https://crm.example').subscribeToForeground(listener);
  for (const state of ['inactive', 'background', 'active'])
    AppState.addEventListener.mock.calls[0][1](state);
  expect(listener.mock.calls).toEqual([[false], [false], [true]]);
});
