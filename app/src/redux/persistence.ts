import AsyncStorage from '@react-native-async-storage/async-storage';
import type {Reducer} from '@reduxjs/toolkit';
import {type PersistConfig, createMigrate, persistReducer} from 'redux-persist';

import {MIGRATIONS, SAVED_VERSION} from './migrations';
import {signedOut} from './sessionSlice';

/** A slice that lives in memory, until sign-out. */
export function transient<State>(reducer: Reducer<State>): Reducer<State> {
  return (state, action) => reducer(signedOut.match(action) ? undefined : state, action);
}

/** A slice that survives a restart, and sign-out too. */
export function lasting<State>(
  key: string,
  reducer: Reducer<State>,
  options?: Partial<PersistConfig<State>>,
): Reducer<State> {
  const config = {
    key,
    // Keychain keys allow no colon.
    keyPrefix: 'jobsite.',
    storage: AsyncStorage,
    // With a timeout, a slow read would be saved over as empty.
    timeout: 0,
    version: SAVED_VERSION,
    migrate: createMigrate(MIGRATIONS[key] ?? {}),
    ...options,
  };
  return persistReducer(config, reducer) as unknown as Reducer<State>;
}

/** A slice that survives a restart, until sign-out. */
export const saved: typeof lasting = (key, reducer, options) =>
  lasting(key, transient(reducer), options);
