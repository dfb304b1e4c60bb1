import { createStore } from 'zustand';

/** NetInfo's state on iOS without its reachability polling. */
export const networkState = createStore(() => ({ isConnected: true, isInternetReachable: false }));
