import {combineReducers, configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {Image} from 'expo-image';
import {persistStore} from 'redux-persist';

import {linkSession} from 'src/apis/client';
import {queries} from 'src/apis/queries';

import groupReview from './groupReviewSlice';
import {keychain} from './keychain';
import location from './locationSlice';
import map, {crewForgotten, selectMaySeeCrew} from './mapSlice';
import moves from './movesSlice';
import {lasting, saved, transient} from './persistence';
import phone from './phoneSlice';
import push from './pushSlice';
import radio from './radioSlice';
import {savedMap} from './savedMap';
import {serverEventReceived} from './serverEvents';
import session, {signedOut} from './sessionSlice';
import settings from './settingsSlice';
import signOuts from './signOutsSlice';
import sites from './sitesSlice';
import standing from './standingSlice';
import target from './targetSlice';

export const rootReducer = combineReducers({
  session: saved('session', session, {storage: keychain}),
  signOuts: lasting('signOuts', signOuts, {storage: keychain}),
  settings: saved('settings', settings),
  sites: saved('sites', sites, {whitelist: ['byId', 'listedIds', 'loaded']}),
  standing: saved('standing', standing, {whitelist: ['current']}),
  map: saved('map', map, {whitelist: ['lastKnown'], transforms: [savedMap]}),
  target: saved('target', target, {blacklist: ['reply']}),
  groupReview: saved('groupReview', groupReview),
  moves: saved('moves', moves),
  location: saved('location', location, {
    whitelist: ['permission', 'pretend', 'rings', 'approach'],
  }),
  phone: saved('phone', phone, {whitelist: ['endingShift', 'reportsShift', 'batteryAsked']}),
  push: saved('push', push, {whitelist: ['told', 'pttToken']}),
  radio: transient(radio),
  queries: transient(queries.reducer),
});
export type RootState = ReturnType<typeof rootReducer>;

const listeners = createListenerMiddleware();

export const store = configureStore({
  reducer: rootReducer,
  // The development checks walk the whole state on each action, and a roster can hold thousands.
  middleware: defaults =>
    defaults({serializableCheck: false, immutableCheck: false})
      .prepend(listeners.middleware)
      .concat(queries.middleware),
});
export type AppDispatch = typeof store.dispatch;

let markRehydrated: () => void;
const rehydrated = new Promise<void>(resolve => (markRehydrated = resolve));

export const persistor = persistStore(store, null, () => markRehydrated());

/** Resolves once what was saved is back in the store. Code outside React waits for it. */
export const whenRehydrated = (): Promise<void> => rehydrated;

linkSession({
  token: () => store.getState().session.token,
  onRefused: () => store.dispatch(signedOut()),
});

listeners.startListening({
  actionCreator: signedOut,
  effect: async (_action, {dispatch}) => {
    dispatch(queries.util.resetApiState());
    await Promise.all([persistor.flush(), Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
});

listeners.startListening({
  actionCreator: serverEventReceived,
  effect({payload: event}, {dispatch}) {
    if (event.type === 'standing' && !selectMaySeeCrew(store.getState(), event.standing)) {
      dispatch(crewForgotten());
    }
  },
});
