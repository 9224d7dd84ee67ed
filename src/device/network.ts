import { getNetworkStateAsync } from 'expo-network';

import type { Network } from './device-types';

export const network: Network = {
  async isOnline() {
    // Not `isInternetReachable`: on Android it is false on any network that blocks the system's
    // connectivity probe, even where Firebase is reachable.
    const { isConnected } = await getNetworkStateAsync();
    return isConnected === true;
  },
};
