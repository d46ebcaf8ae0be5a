import { useSyncExternalStore } from 'react';
import { BehaviorSubject } from 'rxjs';

export const ONLINE = { isConnected: true, isInternetReachable: true };
export const OFFLINE = { isConnected: false, isInternetReachable: false };

/** What expo-network reports. Tests call `networkState.next(OFFLINE)`. */
export const networkState = new BehaviorSubject(ONLINE);

function subscribeToNetworkState(listener) {
  const subscription = networkState.subscribe(listener);
  return () => subscription.unsubscribe();
}

export function useNetworkState() {
  return useSyncExternalStore(subscribeToNetworkState, () => networkState.value);
}
