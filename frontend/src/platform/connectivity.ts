import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from 'expo-network';
import type { Watch } from './capabilities';

/** Not `isInternetReachable`: the server may be on a network with no internet. */
export const watchNetwork: Watch = (listener) => {
  const report = ({ isConnected }: NetworkState): void =>
    listener(isConnected !== false);
  getNetworkStateAsync().then(report, () => {});
  const subscription = addNetworkStateListener(report);
  return () => subscription.remove();
};
