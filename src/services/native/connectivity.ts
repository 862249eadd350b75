import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../device.service';

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google address on iOS. The app needs only `isConnected`.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let wasConnected: boolean | undefined;
      return NetInfo.addEventListener(state => {
        // null means unknown, which must not hold requests back.
        const isConnected = state.isConnected !== false;
        if (isConnected !== wasConnected) {
          wasConnected = isConnected;
          listener(isConnected);
        }
      });
    },
  };
}
