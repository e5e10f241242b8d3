import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { getAdapter } from 'axios';

import type { Network, Unsubscribe } from '../adapters';
import { openSocket } from './openSocket';
import { withoutKeepAlive } from './withoutKeepAlive';

/** The socket's heartbeat already detects a dead link, so frequent probes would waste data. */
const REACHABLE_PROBE_INTERVAL_MS = 10 * 60_000;

/** Reachability is null while a probe is in flight, which is not a loss of the network. */
function getConnectivityKey({ type, isConnected, isInternetReachable }: NetInfoState): string {
  return isConnected && isInternetReachable !== false ? type : 'none';
}

/** NetInfo also reports the initial state and every change of signal strength. */
function subscribeToChanges(listener: () => void): Unsubscribe {
  let previousKey: string | undefined;
  return NetInfo.addEventListener((state) => {
    const key = getConnectivityKey(state);
    const hasChanged = previousKey !== undefined && key !== previousKey;
    previousKey = key;
    if (hasChanged) listener();
  });
}

export function createNetwork(apiUrl: string): Network {
  // Android uses the system's own validation. On iOS the default probe would call Google.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/reachability`,
    reachabilityMethod: 'GET',
    reachabilityLongTimeout: REACHABLE_PROBE_INTERVAL_MS,
  });
  // Unlike Expo's fetch, XMLHttpRequest uploads files by URI and times out without a timer.
  const httpAdapter = withoutKeepAlive(getAdapter('xhr'));
  return { httpAdapter, openSocket, onChange: subscribeToChanges };
}
