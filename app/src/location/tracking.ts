import type {RootState} from 'src/redux';
import {
  selectHasLocation,
  selectLocationPermission,
  selectPretendLocation,
} from 'src/redux/locationSlice';
import {selectAppOpen, selectWorking} from 'src/redux/phoneSlice';
import {selectUser} from 'src/redux/sessionSlice';

/** Nobody joins a site before they have a name to show there. */
export const selectCanJoin = (state: RootState): boolean => Boolean(selectUser(state)?.displayName);

/** Whether fixes are wanted with the app out of sight. */
export const selectTracksInPocket = (state: RootState): boolean =>
  selectCanJoin(state) &&
  selectLocationPermission(state) === 'always' &&
  (selectWorking(state) || state.location.approach !== null);

export const selectTracks = (state: RootState): boolean =>
  selectTracksInPocket(state) ||
  (selectCanJoin(state) && selectAppOpen(state) && selectHasLocation(state));

export const selectUsesGps = (state: RootState): boolean =>
  selectTracks(state) && !selectPretendLocation(state);
