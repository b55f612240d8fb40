import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import {selectStanding} from './standingSlice';
import type {RootState} from './store';

/** A screen that code with no navigator, such as a notification's tap, can ask for. */
export type Destination =
  {screen: 'Sites'} | {screen: 'SiteMap' | 'Pending' | 'Groups' | 'Tokens'; siteId: string};

export interface PhoneState {
  /** Null until the OS has said, which after a sign-out is at once. */
  appOpen: boolean | null;
  /** The shift was ended here, and the server has yet to hear of it. */
  endingShift: boolean;
  /** This device has sent a fix during this shift. */
  reportsShift: boolean;
  batteryAsked: boolean;
  /** Asked for, and not yet shown. */
  destination: Destination | null;
}

const initialState: PhoneState = {
  appOpen: null,
  endingShift: false,
  reportsShift: false,
  batteryAsked: false,
  destination: null,
};

const phoneSlice = createSlice({
  name: 'phone',
  initialState,
  reducers: {
    appOpenChanged(state, {payload}: PayloadAction<boolean>) {
      state.appOpen = payload;
    },
    batteryAsked(state) {
      state.batteryAsked = true;
    },
    destinationChanged(state, {payload}: PayloadAction<Destination | null>) {
      state.destination = payload;
    },
    endingShiftChanged(state, {payload}: PayloadAction<boolean>) {
      state.endingShift = payload;
    },
    shiftFixSent(state) {
      state.reportsShift = true;
    },
    /** The shift that this phone knew is over. */
    shiftForgotten(state) {
      state.endingShift = state.reportsShift = false;
    },
  },
});

export const {
  appOpenChanged,
  batteryAsked,
  destinationChanged,
  endingShiftChanged,
  shiftFixSent,
  shiftForgotten,
} = phoneSlice.actions;
export default phoneSlice.reducer;

export const selectAppOpen = (state: RootState): boolean => state.phone.appOpen === true;

/** On shift as far as this phone's GPS and microphone go: ending one needs no signal. */
export const selectWorking = (state: RootState): boolean =>
  selectStanding(state)?.onShift === true && !state.phone.endingShift;

/** The active site, during a shift. */
export const selectWorkedSiteId = (state: RootState): string | null =>
  selectWorking(state) ? selectStanding(state)!.activeSiteId : null;
