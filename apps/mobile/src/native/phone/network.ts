import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../network';

// The default reachability probe contacts Google. API calls show whether the server is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const phoneNetwork: Network = {
  subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
