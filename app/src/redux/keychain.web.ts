import AsyncStorage from '@react-native-async-storage/async-storage';
import type {Storage} from 'redux-persist';

/** A browser has no keychain, only its storage for this origin. */
export const keychain: Storage = AsyncStorage;
