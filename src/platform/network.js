import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

/** Whether the phone has a connection. A connection that passes no traffic fails by timeout. */
export function createNetwork() {
  const store = createStore(() => true);
  // The default reachability probe would contact a third party at regular intervals.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => store.setState(isConnected !== false, true));
  return { isOnline: store.getState, subscribe: store.subscribe };
}
