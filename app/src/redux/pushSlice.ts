import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import type {NearbySite} from '@jobsite/core/protocol';

/** What the user has been told. The server repeats itself on every connection. */
export interface Told {
  /** These three are by site. */
  joinedAt: Record<string, string | null>;
  pendingCount: Record<string, number>;
  shortageSince: Record<string, string>;
  /** Names the reason, if one was given, why they are on shift with no radio or about to be. */
  warning: string | null;
  /** The site that they were last on in this shift, which the server forgets once they leave. */
  lastSite: NearbySite | null;
}

export const TOLD_NOTHING: Told = {
  joinedAt: {},
  pendingCount: {},
  shortageSince: {},
  warning: null,
  lastSite: null,
};

export interface PushState {
  told: Told;
  /** iOS gives a new one on each join of its push-to-talk channel. */
  pttToken: string | null;
  pushToken: string | null;
}

const initialState: PushState = {told: TOLD_NOTHING, pttToken: null, pushToken: null};

const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    pushChanged: (state, {payload}: PayloadAction<Partial<PushState>>) => ({...state, ...payload}),
    userTold(state, {payload}: PayloadAction<Partial<Told>>) {
      Object.assign(state.told, payload);
    },
  },
});

export const {pushChanged, userTold} = pushSlice.actions;
export default pushSlice.reducer;
