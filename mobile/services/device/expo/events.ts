import { addEventListener, configure } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { DeviceEvents } from '../ports';

export function createDeviceEvents(serverUrl: string): DeviceEvents {
  // By default NetInfo probes a Google address. Configuring it later would drop its listeners.
  configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
    useNativeReachability: false,
  });

  return {
    subscribeToNetwork(listener) {
      // `null` means that the state is not known yet.
      return addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      );
    },
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
  };
}
