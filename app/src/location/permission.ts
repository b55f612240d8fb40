import * as Location from 'expo-location';

import {store} from 'src/redux';
import {
  type LocationAccess,
  accessChanged,
  selectLocationPermission,
} from 'src/redux/locationSlice';

/** Reads what the OS allows into the store. */
export async function refreshLocationAccess(): Promise<LocationAccess> {
  const open = await Location.getForegroundPermissionsAsync();
  const always = open.granted ? await Location.getBackgroundPermissionsAsync() : null;
  const refusal = open.status === Location.PermissionStatus.DENIED ? 'denied' : 'undetermined';
  const approximate = open.ios?.accuracy === 'reduced' || open.android?.accuracy === 'coarse';
  const access: LocationAccess = {
    permission: !always ? refusal : always.granted ? 'always' : 'while_open',
    precision: open.granted && approximate ? 'approximate' : 'precise',
    canAskAgain: (always ?? open).canAskAgain,
  };
  store.dispatch(accessChanged(access));
  return access;
}

/** Asks for "Always", which both phones grant in two steps. Explain why before calling this. */
export async function requestLocationPermission(): Promise<LocationAccess> {
  const {granted} = await Location.requestForegroundPermissionsAsync();
  if (granted) await Location.requestBackgroundPermissionsAsync();
  return refreshLocationAccess();
}

/** Asks for location while the app is open, unless the user has already answered. */
export async function askForLocationOnce(): Promise<void> {
  await refreshLocationAccess();
  if (selectLocationPermission(store.getState()) !== 'undetermined') return;
  await Location.requestForegroundPermissionsAsync();
  await refreshLocationAccess();
}
