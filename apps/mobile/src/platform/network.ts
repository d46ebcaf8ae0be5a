import { useNetworkState } from 'expo-network';

export function useIsOffline(): boolean {
  // isInternetReachable is ignored: it can be null or a stale false on a working connection.
  return useNetworkState().isConnected === false;
}
