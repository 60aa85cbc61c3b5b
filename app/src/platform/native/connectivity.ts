import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../connectivity';

export const nativeConnectivity: Connectivity = {
  subscribe: (listener) =>
    NetInfo.addEventListener((state) =>
      // `isConnected` is null while the state is unknown. Requests are then worth trying.
      listener({
        isOnline: state.isConnected !== false,
        isMetered: state.details?.isConnectionExpensive ?? false,
      }),
    ),
};
