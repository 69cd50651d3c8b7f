import { operatorRoutes } from '@frostlane/core';
import NetInfo from '@react-native-community/netinfo';
import type { Device } from '../services/device';

export function networkChanges(apiUrl: string): Device['onNetworkChange'] {
  // NetInfo otherwise checks an address of Google's.
  NetInfo.configure({
    reachabilityUrl: apiUrl + operatorRoutes.health.path,
    reachabilityMethod: operatorRoutes.health.method,
    reachabilityTest: async (response) => response.ok,
  });

  return (listener) => {
    let known: string | undefined;
    // It also reports the state at the start, and each change of signal strength.
    return NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) => {
      const state = `${type} ${isInternetReachable ?? isConnected}`;
      if (known && state !== known) listener();
      known = state;
    });
  };
}
