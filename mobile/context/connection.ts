import { routes } from '@cafeteria/contract';
import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';
import { serverAddress } from '../clients/serverAddress';

export const useConnection = create(() => ({ online: true }));

/** Whether our server can be reached. */
export function useOnline(): boolean {
  return useConnection(state => state.online);
}

export function watchConnection(): () => void {
  // Left alone, NetInfo would probe a Google address.
  NetInfo.configure({
    reachabilityUrl: serverAddress + routes.health.path,
    reachabilityMethod: 'GET',
    // The body tells our server from a Wi-Fi sign-in page.
    reachabilityTest: async response => (await response.json()).ok === true,
    reachabilityShortTimeout: 3000,
    useNativeReachability: false,
    shouldFetchWiFiSSID: false,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false) useConnection.setState({ online: false });
    // It is neither true nor false while a probe is under way.
    else if (typeof isInternetReachable === 'boolean')
      useConnection.setState({ online: isInternetReachable });
  });
}
