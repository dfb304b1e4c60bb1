import { addEventListener, configure } from '@react-native-community/netinfo';

export interface Network {
  /** Calls `listener` with the current state and each change. Returns the unsubscribe function. */
  watchConnection: (listener: (isOffline: boolean) => void) => () => void;
}

let isConfigured = false;

export const nativeNetwork: Network = {
  watchConnection(listener) {
    // By default NetInfo polls a Google host on iOS. A second `configure` drops every subscription.
    if (!isConfigured) configure({ reachabilityShouldRun: () => false });
    isConfigured = true;
    // `isConnected` is null while unknown, and `isInternetReachable` needs the polling.
    return addEventListener((state) => listener(state.isConnected === false));
  },
};
