import NetInfo from '@react-native-community/netinfo';

import { useConnection } from '@/stores/connection';
import { serverUrl } from '@/stores/server';

/** Keeps `useOnline` true to our own server. Call it again when the address changes. */
export function watchConnection(): void {
  // Configuring also drops the listener of any earlier call.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl()}/health`,
    reachabilityMethod: 'GET',
    // A Wi-Fi portal answers 200 too, so the body counts.
    reachabilityTest: async (response) => /"status":"ok"/.test(await response.text()),
    reachabilityShouldRun: () => serverUrl() !== '',
    reachabilityShortTimeout: 3000,
    reachabilityRequestTimeout: 10_000,
    // Android's own check asks Google, and says nothing of a server on the home network.
    useNativeReachability: false,
  });
  NetInfo.addEventListener(({ isInternetReachable }) => {
    if (isInternetReachable !== null) useConnection.setState({ online: isInternetReachable });
  });
}

/** Asks the server now, without waiting for the next round. */
export const checkConnection = (): void => void NetInfo.refresh();
