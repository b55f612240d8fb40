import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import type {NearbySite, Standing} from '@jobsite/core/protocol';

import {radioChanged} from './radioSlice';
import {serverEventReceived} from './serverEvents';
import type {RootState} from './store';

export interface StandingState {
  /** The last that the server said. Null until it has said anything. */
  current: Standing | null;
  /** It came over the link that is up now. Otherwise it may be yesterday's. */
  isLive: boolean;
}

const initialState: StandingState = {current: null, isLive: false};

const standingSlice = createSlice({
  name: 'standing',
  initialState,
  reducers: {
    /** For a standing that came over HTTP. The socket's own arrive by themselves. */
    standingReceived(state, {payload}: PayloadAction<Standing>) {
      state.current = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(serverEventReceived, (state, {payload: event}) =>
        event.type === 'standing' ? {current: event.standing, isLive: true} : state,
      )
      .addCase(radioChanged, (state, {payload}) => {
        if (payload.link !== 'online') state.isLive = false;
      }),
});

export const {standingReceived} = standingSlice.actions;
export default standingSlice.reducer;

export const selectStanding = (state: RootState): Standing | null => state.standing.current;

export function selectActiveSite(state: RootState): NearbySite | undefined {
  const standing = selectStanding(state);
  return standing?.sites.find(({siteId}) => siteId === standing.activeSiteId);
}
