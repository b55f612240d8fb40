import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import type {Standing} from '@jobsite/core/protocol';

import {serverEventReceived} from './serverEvents';
import type {RootState} from './store';

export interface StandingState {
  /** The last that the server said. Null until it has said anything. */
  current: Standing | null;
}

const initialState: StandingState = {current: null};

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
    builder.addCase(serverEventReceived, (state, {payload: event}) => {
      if (event.type === 'standing') state.current = event.standing;
    }),
});

export const {standingReceived} = standingSlice.actions;
export default standingSlice.reducer;

export const selectStanding = (state: RootState): Standing | null => state.standing.current;
