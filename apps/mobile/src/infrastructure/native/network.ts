import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export function watchNetwork(onChange: (online: boolean) => void): () => void {
  const report = ({ isConnected }: NetworkState): void => onChange(isConnected !== false);
  const subscription = addNetworkStateListener(report);
  void getNetworkStateAsync().then(report);
  return () => subscription.remove();
}
