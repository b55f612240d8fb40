import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';

import type {Cancel} from '@jobsite/core/radio';

import {radio} from './radio';

// Left alone, NetInfo tests the connection against a third party's server.
NetInfo.configure({reachabilityShouldRun: () => false});

/** A socket seldom survives a change of this. */
function networkOf({type, isConnected, details}: NetInfoState): string {
  const address = details && 'ipAddress' in details ? details.ipAddress : null;
  return `${type} ${isConnected} ${address}`;
}

/** Android reports leaving a dead spot only as a change of `isInternetReachable`. */
function accessOf(state: NetInfoState): string {
  // Wi-Fi's strength and speed are no reason to test the link.
  const access = state.type === 'wifi' ? state.details.bssid : JSON.stringify(state.details);
  return `${access} ${state.isInternetReachable}`;
}

/** Tells the radio of each change of network that the OS reports. */
export function followNetwork(): Cancel {
  let last: NetInfoState | null = null;
  return NetInfo.addEventListener(state => {
    const before = last ?? state;
    last = state;
    if (networkOf(state) !== networkOf(before)) radio.onNetworkChange();
    else if (accessOf(state) !== accessOf(before)) radio.checkLink();
  });
}
