import {type PayloadAction, createSelector, createSlice} from '@reduxjs/toolkit';

import {type Aim, type Chosen, EVERYONE, targetOf} from '@jobsite/core/map';
import type {Member} from '@jobsite/core/protocol';

import type {RootState} from './store';

type People = readonly Pick<Member, 'userId' | 'displayName'>[];

const namesOf = (people: People): Aim['selection'] =>
  Object.fromEntries(people.map(({userId, displayName}) => [userId, displayName]));

/** It reduces no server event and is saved, so that neither news nor a restart widens a target. */
const targetSlice = createSlice({
  name: 'target',
  initialState: EVERYONE,
  reducers: {
    /** Adds them, or takes them out if they are all in already. */
    peopleToggled(state, {payload}: PayloadAction<People>) {
      if (payload.every(({userId}) => userId in state.selection)) {
        for (const {userId} of payload) delete state.selection[userId];
      } else Object.assign(state.selection, namesOf(payload));
    },
    peopleAdded(state, {payload}: PayloadAction<People>) {
      Object.assign(state.selection, namesOf(payload));
    },
    selectionReplaced(state, {payload}: PayloadAction<People>) {
      state.selection = namesOf(payload);
    },
    /** A group, an Off Site, or null for everyone. It takes the selection's place. */
    targetChosen: (_state, {payload}: PayloadAction<Chosen | null>): Aim => ({
      selection: {},
      chosen: payload && {kind: payload.kind, id: payload.id, name: payload.name},
    }),
  },
});

export const {peopleToggled, peopleAdded, selectionReplaced, targetChosen} = targetSlice.actions;
export default targetSlice.reducer;

export const selectAim = (state: RootState): Aim => state.target;
export const selectSelection = (state: RootState): Aim['selection'] => state.target.selection;

/** Who a press is for, from any talk button. */
export const selectTarget = createSelector(selectAim, targetOf);
