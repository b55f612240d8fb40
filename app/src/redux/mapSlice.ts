import {type PayloadAction, createSelector, createSlice, original} from '@reduxjs/toolkit';

import {applyEvent, isInsider, peopleOf, withMembers} from '@jobsite/core/map';
import {EMPTY_LAYOUT, type Member, type SiteMap} from '@jobsite/core/protocol';

import {serverEventReceived} from './serverEvents';
import type {RootState} from './store';

export interface MapState {
  /** The map that was open last. Its members' positions are not kept up: `mapFeed` has those. */
  current: SiteMap | null;
  /** A copy with positions, taken now and then. It alone is saved, for use offline. */
  lastKnown: SiteMap | null;
  error: string | null;
}

const initialState: MapState = {current: null, lastKnown: null, error: null};

const mapSlice = createSlice({
  name: 'map',
  initialState,
  reducers: {
    mapRequested(state) {
      state.error = null;
    },
    mapReceived(state, {payload}: PayloadAction<SiteMap>) {
      state.current = payload;
    },
    membersChanged(state, {payload}: PayloadAction<Member[]>) {
      // A draft would wrap each of thousands of members in a proxy.
      const {current} = original(state)!;
      if (current) state.current = withMembers(current, payload);
    },
    mapRemembered(state, {payload}: PayloadAction<SiteMap>) {
      state.lastKnown = payload;
    },
    mapFailed(state, {payload}: PayloadAction<string>) {
      state.error = payload;
    },
    /** The user may no longer see it, so nothing of it is kept. */
    mapRefused: (_state, {payload}: PayloadAction<string>) => ({...initialState, error: payload}),
  },
  extraReducers: builder =>
    builder.addCase(serverEventReceived, (state, {payload: event}) => {
      const held = original(state)!;
      for (const key of ['current', 'lastKnown'] as const) {
        const map = held[key];
        if (!map) continue;
        if (event.type === 'standing' && !map.sites.some(site => isInsider(site, event.standing))) {
          // Someone who leaves with the map closed must not keep its crew on their phone.
          state[key] = {...map, members: [], groups: [], layout: EMPTY_LAYOUT};
        } else if (
          key === 'current' ||
          (event.type === 'member_update' && event.removedIds.length > 0)
        ) {
          state[key] = applyEvent(map, event);
        }
      }
    }),
});

export const {mapRequested, mapReceived, membersChanged, mapRemembered, mapFailed, mapRefused} =
  mapSlice.actions;
export default mapSlice.reducer;

const NOBODY: Member[] = [];

export const showsSite = (map: SiteMap | null, siteId: string): map is SiteMap =>
  map !== null && map.sites.some(site => site.id === siteId);

/** The map that this site is on, once it is loaded. */
export const selectMap = (state: RootState, siteId: string): SiteMap | null =>
  showsSite(state.map.current, siteId) ? state.map.current : null;

const selectMembers = (state: RootState): Member[] =>
  (state.map.current ?? state.map.lastKnown)?.members ?? NOBODY;

export const selectPeople = createSelector(selectMembers, peopleOf);
