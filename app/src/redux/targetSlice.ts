import {type PayloadAction, createSelector, createSlice} from '@reduxjs/toolkit';

import {type Aim, type Chosen, EVERYONE, type Named, targetOf} from '@jobsite/core/map';
import {mapIdOf} from '@jobsite/core/rules';

import {selectSite} from './sitesSlice';
import {selectStanding} from './standingSlice';
import type {RootState} from './store';

/** A private caller, who stands in for an empty selection until `endsAt`. */
export interface Reply extends Named {
  mapId: string | null;
  /** On the server's clock. Null while either of them talks. */
  endsAt: number | null;
}

/** Its own `selection` and `chosen` are for the job that was opened last. */
interface TargetState extends Aim {
  mapId: string | null;
  /** The other jobs' aims, by map id. */
  parked: Record<string, Aim>;
  reply: Reply | null;
}

const initialState: TargetState = {...EVERYONE, mapId: null, parked: {}, reply: null};

const namesOf = (people: readonly Named[]): Aim['selection'] =>
  Object.fromEntries(people.map(({userId, displayName}) => [userId, displayName]));

/** A job that is not known yet is taken to be the open one. */
const isSameJob = (a: string | null, b: string | null): boolean => !a || !b || a === b;

function aimOn(state: TargetState, mapId: string | null): Aim {
  const {reply} = state;
  const {selection, chosen} = isSameJob(mapId, state.mapId)
    ? state
    : (state.parked[mapId!] ?? EVERYONE);
  return {selection: reply && isSameJob(reply.mapId, mapId) ? namesOf([reply]) : selection, chosen};
}

function takeOverFromReply(state: TargetState): void {
  if (state.reply && isSameJob(state.reply.mapId, state.mapId)) state.reply = null;
}

/** It is saved, and no news takes anyone out of it, so that a target never widens by itself. */
const targetSlice = createSlice({
  name: 'target',
  initialState,
  reducers: {
    /** Adds them, or takes them out if they are all in already. */
    peopleToggled(state, {payload}: PayloadAction<readonly Named[]>) {
      const {selection: shown} = aimOn(state, state.mapId);
      if (payload.every(({userId}) => userId in shown)) {
        for (const {userId} of payload) delete state.selection[userId];
      } else Object.assign(state.selection, namesOf(payload));
      takeOverFromReply(state);
    },
    peopleAdded(state, {payload}: PayloadAction<readonly Named[]>) {
      Object.assign(state.selection, namesOf(payload));
      takeOverFromReply(state);
    },
    selectionReplaced(state, {payload}: PayloadAction<readonly Named[]>) {
      state.selection = namesOf(payload);
      takeOverFromReply(state);
    },
    /** A group, an Off Site, or null for everyone. It takes the selection's place. */
    targetChosen(state, {payload}: PayloadAction<Chosen | null>) {
      state.selection = {};
      state.chosen = payload && {kind: payload.kind, id: payload.id, name: payload.name};
      takeOverFromReply(state);
    },
    jobOpened(state, {payload: mapId}: PayloadAction<string>) {
      if (state.mapId && state.mapId !== mapId) {
        // No news comes from a job that the user has left, so its names are not kept.
        const selection = Object.fromEntries(Object.keys(state.selection).map(id => [id, '']));
        state.parked[state.mapId] = {selection, chosen: state.chosen};
        Object.assign(state, state.parked[mapId] ?? EVERYONE);
        delete state.parked[mapId];
      }
      state.mapId = mapId;
    },
    /** They stay selected, with no name. */
    namesForgotten(state, {payload: userIds}: PayloadAction<readonly string[]>) {
      for (const userId of userIds) {
        if (userId in state.selection) state.selection[userId] = '';
        if (state.reply?.userId === userId) state.reply.displayName = '';
      }
    },
    replyOpened(state, {payload}: PayloadAction<Omit<Reply, 'endsAt'>>) {
      const endsAt = state.reply?.endsAt ?? null;
      state.reply = null;
      const {selection} = aimOn(state, payload.mapId);
      if (Object.keys(selection).length === 0) state.reply = {...payload, endsAt};
    },
    replyTimed(state, {payload}: PayloadAction<number | null>) {
      if (state.reply) state.reply.endsAt = payload;
    },
    replyEnded(state) {
      state.reply = null;
    },
  },
});

export const {
  peopleToggled,
  peopleAdded,
  selectionReplaced,
  targetChosen,
  jobOpened,
  namesForgotten,
  replyOpened,
  replyTimed,
  replyEnded,
} = targetSlice.actions;
export default targetSlice.reducer;

/** The job that a site belongs to, as far as this phone knows. */
export function selectMapIdOf(state: RootState, siteId: string | null | undefined): string | null {
  const nearby = selectStanding(state)?.sites.find(site => site.siteId === siteId);
  const listed = selectSite(state, siteId);
  return nearby?.mapId ?? (listed ? mapIdOf(listed) : null);
}

const selectActiveMapId = (state: RootState): string | null =>
  selectMapIdOf(state, selectStanding(state)?.activeSiteId);

const selectTargetState = (state: RootState): TargetState => state.target;

/** The aim on the job whose map was opened last. */
export const selectAim = createSelector(selectTargetState, state => aimOn(state, state.mapId));
export const selectSelection = (state: RootState): Aim['selection'] => selectAim(state).selection;
export const selectReply = (state: RootState): Reply | null => state.target.reply;

/** The aim on the job whose channel the user is on, which every button outside the map uses. */
export const selectActiveAim = createSelector(selectTargetState, selectActiveMapId, aimOn);
export const selectTarget = createSelector(selectActiveAim, targetOf);
