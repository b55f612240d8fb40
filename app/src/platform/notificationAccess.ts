import {getPermissionsAsync} from 'expo-notifications';

import type {Access} from './types';

export async function notificationAccess(): Promise<Access | null> {
  const {granted, canAskAgain} = await getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
