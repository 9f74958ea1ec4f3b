import NetInfo from '@react-native-community/netinfo';

import type { Unsubscribe } from '../types';

export function watchConnectivity(
  apiUrl: string,
  listener: (isOnline: boolean) => void,
): Unsubscribe {
  // By default NetInfo probes a Google address. Any response from the API means there is a network.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });
  // Both are null until known, which counts as online so that no banner flashes at the start.
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    listener(isConnected !== false && isInternetReachable !== false),
  );
}
