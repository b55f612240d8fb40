import AsyncStorage from '@react-native-async-storage/async-storage';
import type {Reducer} from '@reduxjs/toolkit';
import {type PersistConfig, persistReducer} from 'redux-persist';

import {signedOut} from './sessionSlice';

/** A slice that lives in memory, until sign-out. */
export function transient<State>(reducer: Reducer<State>): Reducer<State> {
  return (state, action) => reducer(signedOut.match(action) ? undefined : state, action);
}

/** A slice that survives a restart, until sign-out. */
export function saved<State>(
  key: string,
  reducer: Reducer<State>,
  options: Partial<PersistConfig<State>> = {},
): Reducer<State> {
  // Keychain keys allow no colon. With a timeout, a slow read would be saved over as empty.
  const config = {key, keyPrefix: 'jobsite.', storage: AsyncStorage, timeout: 0, ...options};
  return persistReducer(config, transient(reducer)) as unknown as Reducer<State>;
}
