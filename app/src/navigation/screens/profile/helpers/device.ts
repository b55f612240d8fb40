import {File, Paths} from 'expo-file-system';

export type PhotoSource = 'camera' | 'library';

export const PHOTO_SOURCES: PhotoSource[] = ['camera', 'library'];

/** The picker and the shrinker each leave a copy of the photo, which would outlast sign-out. */
export function discardCopy(uri: string): void {
  // Some Android galleries hand over the original, which is not ours to delete.
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}
