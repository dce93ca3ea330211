import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../connectivity';

/** Call once: configuring NetInfo again would drop its listeners. */
export function createDeviceConnectivity(): Connectivity {
  // By default NetInfo tests the connection by contacting Google.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    async isOnline() {
      // When the phone cannot say, trying the link beats refusing it.
      const state = await NetInfo.refresh().catch(() => null);
      return (
        state === null ||
        state.type === 'unknown' ||
        state.isConnected !== false
      );
    },
    onReconnect: listener =>
      NetInfo.addEventListener(state => {
        if (state.isConnected) {
          listener();
        }
      }),
  };
}
