import {
  type PayloadAction,
  createSelector,
  createSlice,
  lruMemoize,
  original,
} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

import {type Roster, applyEvent, isInsider, peopleOf, withMembers} from '@jobsite/core/map';
import {EMPTY_LAYOUT, type Member, type SiteMap, type Standing} from '@jobsite/core/protocol';

import {serverEventReceived} from './serverEvents';
import type {RootState} from './store';

export interface MapState {
  /** The map that was open last. The sites slice has its sites, and `mapFeed` its positions. */
  current: Roster | null;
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
      state.current = {...payload, sites: payload.sites.map(({id}) => ({id}))};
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
    /** Someone who leaves with the map closed must not keep its crew on their phone. */
    crewForgotten(state) {
      for (const map of [state.current, state.lastKnown]) {
        if (map) Object.assign(map, {members: [], groups: [], layout: EMPTY_LAYOUT});
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(serverEventReceived, (state, {payload: event}) => {
      const {current, lastKnown} = original(state)!;
      if (current) state.current = applyEvent(current, event);
      // The name of someone who blocked the job or deleted their account leaves the saved copy too.
      if (lastKnown && event.type === 'member_update' && event.removedIds.length > 0) {
        state.lastKnown = {...lastKnown, members: applyEvent(lastKnown, event).members};
      }
    }),
});

export const {
  mapRequested,
  mapReceived,
  membersChanged,
  mapRemembered,
  mapFailed,
  mapRefused,
  crewForgotten,
} = mapSlice.actions;
export default mapSlice.reducer;

const NOBODY: Member[] = [];

export const showsSite = <Shown extends Roster>(map: Shown | null, siteId: string): map is Shown =>
  map !== null && map.sites.some(site => site.id === siteId);

const selectMapSites = createSelector(
  (state: RootState) => (state.map.current ?? state.map.lastKnown)?.sites,
  (state: RootState) => state.sites.byId,
  (sites = [], byId) => sites.flatMap(({id}) => byId[id] ?? []),
  // News of the user's other jobs leaves the map as it is.
  {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

const selectOpenMap = createSelector(
  (state: RootState) => state.map.current,
  selectMapSites,
  (roster, sites): SiteMap | null => roster && {...roster, sites},
);

/** The map that this site is on, once it is loaded. */
export const selectMap = (state: RootState, siteId: string): SiteMap | null =>
  showsSite(state.map.current, siteId) ? selectOpenMap(state) : null;

export const selectMaySeeCrew = (state: RootState, standing: Standing): boolean =>
  selectMapSites(state).some(site => isInsider(site, standing));

const selectMembers = (state: RootState): Member[] =>
  (state.map.current ?? state.map.lastKnown)?.members ?? NOBODY;

export const selectPeople = createSelector(selectMembers, peopleOf);
