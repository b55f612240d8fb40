import type * as Store from '../store';

/** What is on the phone's disk, by storage key. */
export type Disk = Record<string, string>;

const IN_KEYCHAIN = ['jobsite.session', 'jobsite.signOuts'];

const storage = () => require('@react-native-async-storage/async-storage');
const keychain = () => require('expo-secure-store');

export async function readDisk(): Promise<Disk> {
  await (require('../store') as typeof Store).persistor.flush();
  const disk = Object.fromEntries(await storage().multiGet(await storage().getAllKeys()));
  for (const key of IN_KEYCHAIN) disk[key] = await keychain().getItemAsync(key);
  return disk;
}

/** Loads the app's modules afresh on this disk, as a restart does. */
export async function restartOn(disk: Disk) {
  jest.resetModules();
  require('src/i18n');
  for (const [key, value] of Object.entries(disk)) {
    await (IN_KEYCHAIN.includes(key)
      ? keychain().setItemAsync(key, value)
      : storage().setItem(key, value));
  }
  const {store, whenRehydrated} = require('../store') as typeof Store;
  await whenRehydrated();
  return store;
}
