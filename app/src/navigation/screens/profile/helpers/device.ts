import {File, Paths} from 'expo-file-system';

export type PhotoSource = 'camera' | 'library';

export const PHOTO_SOURCES: PhotoSource[] = ['camera', 'library'];

/** The app's own temporary folder on iOS, where the picker writes. It lies outside the cache. */
const IOS_TEMPORARY = /\/Application\/[^/]+\/tmp\//;

/** The picker and the shrinker each leave a copy of the photo, which would outlast sign-out. */
export function discardCopy(uri: string): void {
  // Some Android galleries hand over the original, which is not ours to delete.
  if (uri.startsWith(Paths.cache.uri) || IOS_TEMPORARY.test(uri)) new File(uri).delete();
}
