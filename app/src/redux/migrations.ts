import type {MigrationManifest, PersistedState} from 'redux-persist';

import {EMPTY_LAYOUT, type Site} from '@jobsite/core/protocol';

import type {MapState} from './mapSlice';
import {type PushState, TOLD_NOTHING} from './pushSlice';
import type {SessionState} from './sessionSlice';
import type {SitesState} from './sitesSlice';
import type {StandingState} from './standingSlice';

/**
 * Raise it, and add a step below, when the shape of anything saved changes. A slice's new top-level
 * field needs neither: it starts from the slice's initial state.
 */
export const SAVED_VERSION = 1;

/** A step gives the fields of its slice that change. */
const step =
  <State>(upgrade: (state: State) => Partial<State>) =>
  (state: PersistedState): PersistedState =>
    state && {...state, ...upgrade(state as State)};

const toSite1 = (site: Site): Site => ({...site, rememberApprovals: false, usedToday: 0});

/** By slice, the step that leads to each version. */
export const MIGRATIONS: Record<string, MigrationManifest> = {
  session: {
    // The contact comes with the profile, on the next connection.
    1: step<SessionState>(({user}) => ({user: user && {...user, contact: user.contact ?? ''}})),
  },
  sites: {
    1: step<SitesState>(({byId}) => ({
      byId: Object.fromEntries(Object.values(byId).map(site => [site.id, toSite1(site)])),
      listedIds: Object.keys(byId),
    })),
  },
  standing: {
    1: step<StandingState>(({current}) => ({
      current: current && {
        ...current,
        sites: current.sites.map((site, place) => ({
          ...site,
          paused: place === 0 && current.status === 'paused',
        })),
      },
    })),
  },
  map: {
    1: step<MapState>(({lastKnown: map}) => ({
      lastKnown: map && {
        ...map,
        layout: EMPTY_LAYOUT,
        sites: map.sites.map(toSite1),
        groups: map.groups.map(group => ({...group, trade: null, excludedIds: []})),
        members: map.members.map(member => ({
          ...member,
          approvedBefore: member.approvedToday,
          leftAt: null,
        })),
      },
    })),
  },
  push: {1: step<PushState>(({told}) => ({told: {...TOLD_NOTHING, ...told}}))},
};
