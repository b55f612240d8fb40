import type {Access} from './types';

/** Null in Safari on an iPhone, which has no notifications in a tab. */
export async function notificationAccess(): Promise<Access | null> {
  const permission = globalThis.Notification?.permission ?? null;
  return permission === 'default' ? 'undetermined' : permission;
}
