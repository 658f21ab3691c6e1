import NetInfo from '@react-native-community/netinfo';
import { apiAddress } from './api-address';

export function watchOnline(listener: (online: boolean) => void): () => void {
  // Left alone, the library would ask a Google address.
  NetInfo.configure({
    reachabilityUrl: `${apiAddress()}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false) listener(false);
    else if (isInternetReachable !== null) listener(isInternetReachable);
    else listener(true);
  });
}
