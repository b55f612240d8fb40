import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import {serverEventReceived} from './serverEvents';

export interface GroupReviewState {
  /** By group: the people whom its trade took in, and whom its owner has seen there. */
  seenIds: Record<string, string[]>;
}

const initialState: GroupReviewState = {seenIds: {}};

const groupReviewSlice = createSlice({
  name: 'groupReview',
  initialState,
  reducers: {
    additionsSeen(state, {payload}: PayloadAction<{groupId: string; userIds: string[]}>) {
      const {groupId, userIds} = payload;
      state.seenIds[groupId] = [...new Set([...(state.seenIds[groupId] ?? []), ...userIds])];
    },
  },
  extraReducers: builder =>
    builder.addCase(serverEventReceived, (state, {payload: event}) => {
      if (event.type === 'group_removed') delete state.seenIds[event.groupId];
    }),
});

export const {additionsSeen} = groupReviewSlice.actions;
export default groupReviewSlice.reducer;
