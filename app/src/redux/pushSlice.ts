import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import {TOLD_NOTHING, type Told} from 'src/push/messages';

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
  },
});

export const {pushChanged} = pushSlice.actions;
export default pushSlice.reducer;
