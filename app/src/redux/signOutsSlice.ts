import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

/** A sign-out that the server has yet to hear of. */
export interface SignOut {
  token: string;
  /** The `shiftEndsAt` of a shift whose end it has not heard of either. */
  endedShift: string | null;
}

export interface SignOutsState {
  queue: SignOut[];
}

const initialState: SignOutsState = {queue: []};

const signOutsSlice = createSlice({
  name: 'signOuts',
  initialState,
  reducers: {
    signOutQueued(state, {payload}: PayloadAction<SignOut>) {
      state.queue.push(payload);
    },
    signOutDelivered(state, {payload}: PayloadAction<SignOut>) {
      state.queue = state.queue.filter(({token}) => token !== payload.token);
    },
  },
});

export const {signOutQueued, signOutDelivered} = signOutsSlice.actions;
export default signOutsSlice.reducer;
