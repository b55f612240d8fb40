import {type PayloadAction, createAsyncThunk, createSelector, createSlice} from '@reduxjs/toolkit';

import type {Site} from '@jobsite/core/protocol';
import {api, errorMessage} from 'src/apis';

import {mapReceived} from './mapSlice';
import {serverEventReceived} from './serverEvents';
import {selectUser} from './sessionSlice';
import type {RootState} from './store';

export interface SitesState {
  /** The user's own sites, and the others on the map that was open last. */
  byId: Record<string, Site>;
  /** Those where the user is a foreman or a member. */
  listedIds: string[];
  /** Whether the list has ever been fetched, which tells "no sites" from "not known yet". */
  loaded: boolean;
  error: string | null;
  /** The newest fetch under way, and the sites that changed since: its reply may be older. */
  fetching: {requestId: string; changedIds: string[]} | null;
}

const initialState: SitesState = {
  byId: {},
  listedIds: [],
  loaded: false,
  error: null,
  fetching: null,
};

export const loadSites = createAsyncThunk('sites/load', async () => (await api('listSites')).items);

/** A worker also hears of the other sites on their map, so only the list says which are theirs. */
function keep(state: SitesState, site: Site, listed = site.role === 'foreman'): void {
  state.byId[site.id] = site;
  if (listed && !state.listedIds.includes(site.id)) state.listedIds.push(site.id);
  state.fetching?.changedIds.push(site.id);
}

/** Its map may still be open, but nobody runs a site that is off their list. */
function unlist(state: SitesState, siteId: string): void {
  state.listedIds = state.listedIds.filter(id => id !== siteId);
  const site = state.byId[siteId];
  if (site) site.role = 'worker';
}

const sitesSlice = createSlice({
  name: 'sites',
  initialState,
  reducers: {
    siteReceived: (state, {payload}: PayloadAction<Site>) => keep(state, payload, true),
  },
  extraReducers: builder =>
    builder
      .addCase(serverEventReceived, (state, {payload: event}) => {
        if (event.type === 'site_update') keep(state, event.site);
        if (event.type === 'site_removed') unlist(state, event.siteId);
        if (event.type === 'site_counts') {
          const {type: _type, siteId, ...counts} = event;
          const site = state.byId[siteId];
          if (site) keep(state, {...site, ...counts});
        }
        if (event.type === 'map') for (const site of event.map.sites) keep(state, site);
      })
      .addCase(mapReceived, (state, {payload: {sites}}) => {
        // The map may be a saved one, so its sites only fill gaps.
        const shown = sites.map(site => state.byId[site.id] ?? site);
        const listed = state.listedIds.flatMap(id => state.byId[id] ?? []);
        state.byId = Object.fromEntries([...shown, ...listed].map(site => [site.id, site]));
      })
      .addCase(loadSites.pending, (state, {meta}) => {
        state.fetching = {requestId: meta.requestId, changedIds: []};
        state.error = null;
      })
      .addCase(loadSites.fulfilled, (state, {meta, payload}) => {
        if (state.fetching?.requestId !== meta.requestId) return;
        const newer = new Set(state.fetching.changedIds);
        const fetched = new Set(payload.map(site => site.id));
        state.loaded = true;
        state.fetching = null;
        for (const id of state.listedIds) if (!fetched.has(id) && !newer.has(id)) unlist(state, id);
        for (const site of payload)
          keep(state, (newer.has(site.id) && state.byId[site.id]) || site, true);
      })
      .addCase(loadSites.rejected, (state, {meta, error}) => {
        if (state.fetching?.requestId !== meta.requestId) return;
        state.error = errorMessage(error);
        state.fetching = null;
      }),
});

export const {siteReceived} = sitesSlice.actions;
export default sitesSlice.reducer;

export const selectSite = (
  state: RootState,
  siteId: string | null | undefined,
): Site | undefined => (siteId ? state.sites.byId[siteId] : undefined);

/** Newest Main Site first, each followed by its Off Sites, and archived sites last. */
export const selectSites = createSelector(
  (state: RootState) => state.sites.byId,
  (state: RootState) => state.sites.listedIds,
  (byId, listedIds) => {
    const mainOf = (site: Site): Site => byId[site.parentSiteId ?? site.id] ?? site;
    return listedIds
      .flatMap(id => byId[id] ?? [])
      .sort(
        (a, b) =>
          Number(a.status === 'archived') - Number(b.status === 'archived') ||
          mainOf(b).createdAt.localeCompare(mainOf(a).createdAt) ||
          mainOf(a).id.localeCompare(mainOf(b).id) ||
          Number(a.type === 'off') - Number(b.type === 'off') ||
          a.name.localeCompare(b.name),
      );
  },
);

/** The sites where the user is a foreman, as their owner or named by them, but for archived ones. */
export const selectForemanSites = createSelector(selectSites, sites =>
  sites.filter(site => site.role === 'foreman' && site.status !== 'archived'),
);

/** The sites that the user owns and pays for, but for archived ones. */
export const selectOwnSites = createSelector(selectForemanSites, selectUser, (sites, user) =>
  sites.filter(site => site.ownerId === user?.id),
);

/** A Main Site's Off Sites, but for archived ones. */
export const selectOffSites = createSelector(
  selectForemanSites,
  (_state: RootState, mainSiteId: string) => mainSiteId,
  (sites, mainSiteId) => sites.filter(site => site.parentSiteId === mainSiteId),
);

export const selectOwnsSite = (state: RootState, siteId: string | null | undefined): boolean => {
  const site = selectSite(state, siteId);
  return site !== undefined && site.ownerId === selectUser(state)?.id;
};

/** Every job has a "North gate", so away from its own map an Off Site is named with its Main Site. */
export function selectSiteLabel(state: RootState, site: Pick<Site, 'id' | 'name'>): string {
  const main = selectSite(state, selectSite(state, site.id)?.parentSiteId);
  return main ? `${site.name} (${main.name})` : site.name;
}
