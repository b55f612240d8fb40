import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import type {MoveInput} from '@jobsite/core/protocol';

export interface SentMove extends MoveInput {
  sentAt: number;
}

export interface MovesState {
  /** Token moves with no answer yet, which the server may or may not have made. */
  unanswered: SentMove[];
}

const initialState: MovesState = {unanswered: []};

const movesSlice = createSlice({
  name: 'moves',
  initialState,
  reducers: {
    moveSent(state, {payload}: PayloadAction<SentMove>) {
      state.unanswered = [payload, ...state.unanswered.filter(move => move.id !== payload.id)];
    },
    moveRefused(state, {payload}: PayloadAction<MoveInput>) {
      state.unanswered = state.unanswered.filter(move => move.id !== payload.id);
    },
    /** The user now sees the site's true balance, so their next move is a new one. */
    moveMade(state, {payload}: PayloadAction<MoveInput>) {
      state.unanswered = state.unanswered.filter(move => move.siteId !== payload.siteId);
    },
  },
});

export const {moveSent, moveRefused, moveMade} = movesSlice.actions;
export default movesSlice.reducer;
