import {type PayloadAction, createAction, createSlice} from '@reduxjs/toolkit';
import {v4 as uuid} from 'uuid';

import type {ServerInfo, User} from '@jobsite/core/protocol';

import type {RootState} from './store';

export interface SessionState {
  token: string | null;
  user: User | null;
  /** New at each sign-in, so that nothing links two users of one phone. */
  deviceId: string | null;
  serverInfo: ServerInfo | null;
}

const initialState: SessionState = {token: null, user: null, deviceId: null, serverInfo: null};

/** Resets every slice, and with them all that is saved on the phone. */
export const signedOut = createAction('session/signedOut');

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: {
      prepare: (reply: {token: string; user: User}) => ({payload: {...reply, deviceId: uuid()}}),
      reducer: (state, {payload}: PayloadAction<Omit<SessionState, 'serverInfo'>>) => ({
        ...state,
        ...payload,
      }),
    },
    userChanged(state, {payload}: PayloadAction<User>) {
      state.user = payload;
    },
    serverInfoReceived(state, {payload}: PayloadAction<ServerInfo>) {
      state.serverInfo = payload;
    },
  },
});

export const {signedIn, userChanged, serverInfoReceived} = sessionSlice.actions;
export default sessionSlice.reducer;

export const selectToken = (state: RootState): string | null => state.session.token;
export const selectUser = (state: RootState): User | null => state.session.user;
export const selectIsLocalMode = (state: RootState): boolean =>
  state.session.serverInfo?.mode === 'local';
