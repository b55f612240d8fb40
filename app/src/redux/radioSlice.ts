import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import {
  type LinkState,
  type RadioState,
  type RecentCall,
  STOPPED_RADIO,
  type TalkState,
  type Talker,
} from '@jobsite/core/radio';

import type {RootState} from './store';

/** A mirror of the radio client's state, for screens. The client is the one that decides. */
const radioSlice = createSlice({
  name: 'radio',
  initialState: STOPPED_RADIO,
  reducers: {
    radioChanged: (_state, {payload}: PayloadAction<RadioState>) => payload,
  },
});

export const {radioChanged} = radioSlice.actions;
export default radioSlice.reducer;

export const selectLink = (state: RootState): LinkState => state.radio.link;
export const selectIsOnline = (state: RootState): boolean => state.radio.link === 'online';
export const selectTalk = (state: RootState): TalkState => state.radio.talk;
export const selectTalker = (state: RootState): Talker | null => state.radio.talker;
export const selectRecentCalls = (state: RootState): RecentCall[] => state.radio.recentCalls;
