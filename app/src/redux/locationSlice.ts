import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import type {Circle} from '@jobsite/core/protocol';
import type {Estimate, Point} from '@jobsite/core/rules';

import {selectIsLocalMode} from './sessionSlice';
import type {RootState} from './store';

/** `unknown` lasts until the OS has been asked. A browser that allows location counts as `always`. */
export type LocationPermission = 'unknown' | 'undetermined' | 'denied' | 'while_open' | 'always';
export type LocationPrecision = 'precise' | 'approximate';

export interface LocationAccess {
  permission: LocationPermission;
  precision: LocationPrecision;
  /** When false, only the phone's settings can grant more. */
  canAskAgain: boolean;
}

export interface Fix extends Estimate {
  /** Epoch milliseconds on this device's clock. */
  takenAt: number;
}

/** The circles that the OS watches off shift. They hold good within `area`. */
export interface WakeRings {
  circles: Circle[];
  area: Circle;
  fetchedAt: number;
}

export interface LocationState extends LocationAccess {
  fix: Fix | null;
  pretend: Point | null;
  rings: WakeRings | null;
  /** When a ring last woke the app. Until this is cleared, fixes are taken in the background. */
  approach: number | null;
}

const initialState: LocationState = {
  permission: 'unknown',
  precision: 'precise',
  canAskAgain: true,
  fix: null,
  pretend: null,
  rings: null,
  approach: null,
};

const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    accessChanged: (state, {payload}: PayloadAction<LocationAccess>) => ({...state, ...payload}),
    fixTaken(state, {payload}: PayloadAction<Fix>) {
      state.fix = payload;
    },
    pretendChanged(state, {payload}: PayloadAction<Point | null>) {
      state.pretend = payload;
    },
    approachChanged(state, {payload}: PayloadAction<number | null>) {
      state.approach = payload;
    },
    ringsChanged(state, {payload}: PayloadAction<WakeRings | null>) {
      state.rings = payload;
    },
  },
});

export const {accessChanged, fixTaken, pretendChanged, approachChanged, ringsChanged} =
  locationSlice.actions;
export default locationSlice.reducer;

export const isGranted = (permission: LocationPermission): boolean =>
  permission === 'while_open' || permission === 'always';

/** A point saved against a local server means nothing to a real one. */
export const selectPretendLocation = (state: RootState): Point | null =>
  selectIsLocalMode(state) ? state.location.pretend : null;

/** A pretend location needs no permission, so it leaves nothing to warn of. */
export const selectLocationPermission = (state: RootState): LocationPermission =>
  selectPretendLocation(state) ? 'always' : state.location.permission;

export const selectHasLocation = (state: RootState): boolean =>
  isGranted(selectLocationPermission(state));

export const selectLocationPrecision = (state: RootState): LocationPrecision =>
  selectPretendLocation(state) ? 'precise' : state.location.precision;

export const selectOwnFix = (state: RootState): Fix | null => state.location.fix;
