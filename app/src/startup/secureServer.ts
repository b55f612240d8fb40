import {SERVER_URL} from 'src/env';

/** Voice, locations and the session token all travel to the server, so a release needs TLS. */
export function requireSecureServer(url = SERVER_URL, isRelease = !__DEV__): void {
  if (!isRelease || /^https:\/\/[^/]/.test(url)) return;
  throw new Error(`A release build needs EXPO_PUBLIC_SERVER_URL to be https://, not "${url}".`);
}
