import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from '../NetworkMonitor';

export function createNetworkMonitor(): NetworkMonitor {
  // The default reachability check polls a Google address. The app's own
  // requests already show whether its server is reachable.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    onChange(listener) {
      let wasOnline: boolean | undefined;
      // NetInfo also reports changes of signal strength and network type.
      return NetInfo.addEventListener(({isConnected}) => {
        const isOnline = isConnected !== false;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
